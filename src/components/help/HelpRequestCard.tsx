import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isResponder } from '../../../domain/help/helpState';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import { useCallDepartmentName } from '../../hooks/useCallDepartmentName';
import { openHelpRequest, useHelpRequestActions } from '../../hooks/useHelpActions';
import { useOwnStaffId } from '../../hooks/useSession';
import { RequestCard } from '../calls/RequestCard';
import { Button } from '../common/Button';
import { Pill } from '../common/Pill';
import { describeResponders, HELP_LEVEL_STYLES } from './helpLevels';

export function HelpRequestCard({ request }: { request: HelpRequest }) {
  const { t } = useTranslation();
  const ownStaffId = useOwnStaffId();
  const departmentName = useCallDepartmentName(request);
  const { answerAction, endAction } = useHelpRequestActions(request);
  const { icon, tone } = HELP_LEVEL_STYLES[request.level];
  const isOpen = request.status === 'open';
  const isOnGradient = isOpen && request.level !== 'need_help';
  const isSender = ownStaffId !== null && request.fromStaffId === ownStaffId;

  const statusLabel = isResponder(request, ownStaffId)
    ? t('myCalls.badge.own.coming')
    : (describeResponders(t, request) ?? (isOpen ? t('help.waiting') : t('help.ringingEnded')));

  const answerButton = answerAction && (
    <Button
      key={`${request.id}:answer`}
      variant={isOnGradient ? 'onGradient' : 'primary'}
      style={styles.action}
      {...answerAction}
    />
  );
  const endButton = endAction && (
    <Button
      key={`${request.id}:end`}
      variant={isOnGradient ? 'onGradientSecondary' : 'outline'}
      style={styles.action}
      {...endAction}
    />
  );
  const sender = isSender ? t('help.fromYou') : request.fromStaffName;

  return (
    <RequestCard
      testID="help-request-card"
      icon={icon}
      title={request.roomLabel ?? request.departmentName}
      subtitle={compact([
        t(`call.helpLevel.${request.level}`),
        request.roomLabel && departmentName,
        sender,
      ]).join(' · ')}
      createdAt={request.createdAt}
      tone={isOnGradient ? 'onGradient' : tone}
      badges={
        <Pill
          label={statusLabel}
          tone={isOnGradient ? 'onGradient' : isOpen ? 'warning' : 'success'}
        />
      }
      actions={[answerButton, endButton].filter(Boolean)}
      onPress={() => openHelpRequest(request.id)}
    />
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
