import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import { useHelpRequestActions } from '../../hooks/useHelpActions';
import { useOwnStaffId } from '../../hooks/useSession';
import { RequestCard } from '../calls/RequestCard';
import { Button } from '../common/Button';
import { Pill } from '../common/Pill';
import { HELP_LEVEL_STYLES } from './helpLevels';

export function HelpRequestCard({ request }: { request: HelpRequest }) {
  const { t } = useTranslation();
  const ownStaffId = useOwnStaffId();
  const { canAnswer, canClose, answerRequest, closeRequest } = useHelpRequestActions(request);
  const { icon, tone } = HELP_LEVEL_STYLES[request.level];
  const isOpen = request.status === 'open';
  const isOnGradient = isOpen && request.level !== 'need_help';
  const isSender = request.fromStaffId === ownStaffId;

  function getStatusLabel(): string {
    if (isOpen) return t('help.waiting');
    return request.answeredBy === ownStaffId
      ? t('myCalls.badge.own.coming')
      : t('help.coming', { name: request.answeredByName ?? '' });
  }

  const answerButton = canAnswer && (
    <Button
      key={`${request.id}:answer`}
      label={t('call.action.answerHelp')}
      variant={isOnGradient ? 'onGradient' : 'primary'}
      onPress={answerRequest}
      style={styles.action}
    />
  );
  const closeButton = canClose && (
    <Button
      key={`${request.id}:close`}
      label={isOpen ? t('help.withdraw') : t('common.done')}
      variant={isOnGradient ? 'onGradientSecondary' : 'outline'}
      onPress={closeRequest}
      style={styles.action}
    />
  );
  const sender = isSender ? t('help.fromYou') : request.fromStaffName;

  return (
    <RequestCard
      testID="help-request-card"
      icon={icon}
      title={t(`call.helpLevel.${request.level}`)}
      subtitle={[request.roomLabel, request.departmentName, sender].filter(Boolean).join(' · ')}
      createdAt={request.createdAt}
      tone={isOnGradient ? 'onGradient' : tone}
      badges={
        <Pill
          label={getStatusLabel()}
          tone={isOnGradient ? 'onGradient' : isOpen ? 'warning' : 'success'}
        />
      }
      actions={[answerButton, closeButton].filter(Boolean)}
    />
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
