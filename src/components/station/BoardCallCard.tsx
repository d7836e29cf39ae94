import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallCard } from '../../../domain/calls/callCards';
import { isCallEscalated, isCallUrgent, isCallWaiting } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import { useUnreadMessageCount } from '../../hooks/chat/useUnreadMessageCount';
import { useCallActions } from '../../hooks/useCallActions';
import { getCallTitle, listCallNotes } from '../../i18n/callLabels';
import { getCallIcon } from '../calls/reasonIcons';
import { Button } from '../common/Button';
import { ANSWER_BUTTON_VARIANTS, BoardCard, type BoardSurface } from './BoardCard';

interface BoardCallCardProps {
  call: CallCard;
  showsDepartment: boolean;
  isSelected: boolean;
  onOpen: (callId: string) => void;
}

function getSurface(call: Call): BoardSurface {
  if (isCallUrgent(call)) return isCallWaiting(call) ? 'emergency' : 'answeredEmergency';
  return isCallEscalated(call) ? 'escalated' : 'plain';
}

function describeHolder(t: TFunction, { status, holderName: name }: Call) {
  if (name === null || status === 'sent' || status === 'resolved' || status === 'cancelled')
    return null;
  return {
    name,
    description: t(`station.holder.${status}`, { name }),
    hasArrived: status === 'with_patient',
  };
}

export const BoardCallCard = memo(function BoardCallCard({
  call,
  showsDepartment,
  isSelected,
  onOpen,
}: BoardCallCardProps) {
  const { t } = useTranslation();
  const [action] = useCallActions(call).progressActions;
  const unreadCount = useUnreadMessageCount(call.calls, 'staff');
  const surface = getSurface(call);
  const label = isCallEscalated(call) ? t('station.acceptEscalated') : action?.label;
  const details = [
    ...listCallNotes(t, call),
    ...(showsDepartment ? [call.departmentName] : []),
    ...(unreadCount > 0 ? [t('myCalls.unreadMessages', { count: unreadCount })] : []),
  ];

  return (
    <BoardCard
      testID="board-call"
      surface={surface}
      icon={getCallIcon(call)}
      title={getCallTitle(t, call)}
      startedAt={call.createdAt}
      roomLabel={call.roomLabel}
      details={details}
      card={call}
      holder={describeHolder(t, call)}
      isSelected={isSelected}
      onPress={() => onOpen(call.id)}
    >
      {action && label && (
        // The list recycles cards, and one call's progress must not appear on another.
        <Button
          key={`${call.id}:${action.kind}`}
          label={label}
          accessibilityLabel={t('myCalls.actionInRoom', { action: label, room: call.roomLabel })}
          variant={action.kind === 'accept' ? ANSWER_BUTTON_VARIANTS[surface] : 'outline'}
          onPress={action.runAction}
        />
      )}
    </BoardCard>
  );
});
