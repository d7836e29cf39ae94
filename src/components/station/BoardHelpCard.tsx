import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import { useHelpRequestActions } from '../../hooks/useHelpActions';
import { Button } from '../common/Button';
import { HELP_LEVEL_STYLES } from '../help/helpLevels';
import { ANSWER_BUTTON_VARIANTS, BoardCard, type BoardSurface } from './BoardCard';

interface BoardHelpCardProps {
  request: HelpRequest;
  showsDepartment: boolean;
}

function getSurface({ level, status }: HelpRequest): BoardSurface {
  if (level === 'need_help') return status === 'open' ? 'escalated' : 'plain';
  return status === 'open' ? 'emergency' : 'answeredEmergency';
}

export const BoardHelpCard = memo(function BoardHelpCard({
  request,
  showsDepartment,
}: BoardHelpCardProps) {
  const { t } = useTranslation();
  const { canAnswer, canClose, answerRequest, closeRequest } = useHelpRequestActions(request);
  const { roomLabel, departmentName, answeredByName: name } = request;
  const surface = getSurface(request);
  const isOpen = request.status === 'open';

  return (
    <BoardCard
      testID="board-help-request"
      surface={surface}
      icon={HELP_LEVEL_STYLES[request.level].icon}
      title={t(`call.helpLevel.${request.level}`)}
      startedAt={request.createdAt}
      roomLabel={roomLabel || departmentName}
      details={[
        t('station.askedBy', { name: request.fromStaffName }),
        ...(showsDepartment && roomLabel ? [departmentName] : []),
      ]}
      holder={
        isOpen || name === null
          ? null
          : { name, description: t('help.coming', { name }), hasArrived: false }
      }
    >
      {canAnswer && (
        <Button
          key={`${request.id}:answer`}
          label={t('call.action.answerHelp')}
          variant={ANSWER_BUTTON_VARIANTS[surface]}
          onPress={answerRequest}
        />
      )}
      {canClose && (
        <Button
          key={`${request.id}:close`}
          label={isOpen ? t('help.withdraw') : t('common.done')}
          variant={surface === 'emergency' ? 'onGradientSecondary' : 'outline'}
          onPress={closeRequest}
        />
      )}
    </BoardCard>
  );
});
