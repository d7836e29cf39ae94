import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import { openHelpRequest, useHelpRequestActions } from '../../hooks/useHelpActions';
import { Button } from '../common/Button';
import { describeMissingAnswer, describeResponders, HELP_LEVEL_STYLES } from '../help/helpLevels';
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
  const { answerAction, endAction } = useHelpRequestActions(request);
  const { roomLabel, departmentName, responders } = request;
  const surface = getSurface(request);
  const description = describeResponders(t, request);

  return (
    <BoardCard
      testID="board-help-request"
      surface={surface}
      icon={HELP_LEVEL_STYLES[request.level].icon}
      title={t(`call.helpLevel.${request.level}`)}
      startedAt={request.createdAt}
      roomLabel={roomLabel || departmentName}
      details={compact([
        t('station.askedBy', { name: request.fromStaffName }),
        showsDepartment && roomLabel && departmentName,
        describeMissingAnswer(t, request),
      ])}
      holder={
        description === null
          ? null
          : { name: responders[0]?.name ?? '', description, hasArrived: false }
      }
      onPress={() => openHelpRequest(request.id)}
    >
      {answerAction && (
        <Button
          key={`${request.id}:answer`}
          variant={ANSWER_BUTTON_VARIANTS[surface]}
          {...answerAction}
        />
      )}
      {endAction && (
        <Button
          key={`${request.id}:end`}
          variant={surface === 'emergency' ? 'onGradientSecondary' : 'outline'}
          {...endAction}
        />
      )}
    </BoardCard>
  );
});
