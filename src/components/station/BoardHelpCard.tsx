import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import type { Staff } from '../../../domain/model/staff';
import { openHelpRequest, useHelpRequestActions } from '../../hooks/useHelpActions';
import { Button } from '../common/Button';
import { describeMissingAnswer, describeResponders, HELP_LEVEL_STYLES } from '../help/helpLevels';
import { BoardCard } from './BoardCard';
import type { CardSize } from './boardLayout';
import { ANSWER_BUTTON_VARIANTS, getHelpSurface } from './boardSurfaces';

interface BoardHelpCardProps {
  request: HelpRequest;
  size: CardSize;
  colleagues: Staff[] | undefined;
  showsDepartment: boolean;
}

export const BoardHelpCard = memo(function BoardHelpCard({
  request,
  size,
  colleagues,
  showsDepartment,
}: BoardHelpCardProps) {
  const { t } = useTranslation();
  const { answerAction, endAction } = useHelpRequestActions(request);
  const { roomLabel, departmentName, fromStaffId, fromStaffName, status } = request;
  const surface = getHelpSurface(request);

  function markIfOffShift(staffId: string | null, name: string): string {
    const isOffShift = colleagues?.some(({ id, onShift }) => id === staffId && !onShift);
    return isOffShift ? t('station.offShiftName', { name }) : name;
  }
  const responders = request.responders.map((responder) => ({
    ...responder,
    name: markIfOffShift(responder.staffId, responder.name),
  }));

  const answerButton = answerAction && (
    <Button key="answer" variant={ANSWER_BUTTON_VARIANTS[surface]} {...answerAction} />
  );
  const endButton = endAction && (
    <Button
      key="end"
      variant={surface === 'emergency' ? 'onGradientSecondary' : 'outline'}
      {...endAction}
    />
  );
  const buttons = compact(
    status === 'open' ? [answerButton, endButton] : [endButton, answerButton],
  );

  return (
    <BoardCard
      testID="board-help-request"
      size={size}
      surface={surface}
      icon={HELP_LEVEL_STYLES[request.level].icon}
      title={t(`call.helpLevel.${request.level}`)}
      startedAt={request.createdAt}
      roomLabel={roomLabel || departmentName}
      details={compact([
        describeResponders(t, { ...request, responders }),
        describeMissingAnswer(t, request),
        t('station.askedBy', { name: markIfOffShift(fromStaffId, fromStaffName) }),
        showsDepartment && roomLabel && departmentName,
      ])}
      onPress={() => openHelpRequest(request.id)}
    >
      {/* The request's own screen has every action. */}
      {size === 'large' ? buttons : buttons[0]}
    </BoardCard>
  );
});
