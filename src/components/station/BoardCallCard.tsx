import { compact } from 'es-toolkit';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallCard } from '../../../domain/calls/callCards';
import { isCallEscalated } from '../../../domain/calls/status';
import { useUnreadMessageCount } from '../../hooks/chat/useUnreadMessageCount';
import { useCallActions } from '../../hooks/useCallActions';
import { getCallTitle, listCallNotes } from '../../i18n/callLabels';
import { getCallIcon } from '../calls/reasonIcons';
import { Button } from '../common/Button';
import { BoardCard } from './BoardCard';
import { describeHolder } from './boardLabels';
import type { CardSize } from './boardLayout';
import { ANSWER_BUTTON_VARIANTS, getCallSurface } from './boardSurfaces';

interface BoardCallCardProps {
  call: CallCard;
  size: CardSize;
  ringingText: string | null;
  showsDepartment: boolean;
  isSelected: boolean;
  onOpen: (callId: string) => void;
}

export const BoardCallCard = memo(function BoardCallCard({
  call,
  size,
  ringingText,
  showsDepartment,
  isSelected,
  onOpen,
}: BoardCallCardProps) {
  const { t } = useTranslation();
  const [action] = useCallActions(call).progressActions;
  const unreadCount = useUnreadMessageCount(call.calls, 'staff');
  const surface = getCallSurface(call);

  return (
    <BoardCard
      testID="board-call"
      size={size}
      surface={surface}
      icon={getCallIcon(call)}
      title={getCallTitle(t, call)}
      startedAt={call.createdAt}
      roomLabel={call.roomLabel}
      details={compact([
        isCallEscalated(call) && t('call.escalated'),
        describeHolder(t, call) ?? ringingText,
        ...listCallNotes(t, call),
        showsDepartment && call.departmentName,
        unreadCount > 0 && t('myCalls.unreadMessages', { count: unreadCount }),
      ])}
      card={call}
      isSelected={isSelected}
      onPress={() => onOpen(call.id)}
    >
      {action && (
        // One action's progress must not appear on the next one.
        <Button
          key={action.kind}
          label={action.label}
          accessibilityLabel={action.accessibilityLabel}
          variant={action.kind === 'accept' ? ANSWER_BUTTON_VARIANTS[surface] : 'outline'}
          onPress={action.runAction}
        />
      )}
    </BoardCard>
  );
});

/** Only the tester answers a test call, so it has no action. */
export function BoardTestCard({ call }: { call: CallCard }) {
  const { t } = useTranslation();
  return (
    <BoardCard
      testID="board-test-call"
      size="row"
      surface="plain"
      icon={ClipboardCheck}
      title={getCallTitle(t, call)}
      startedAt={call.createdAt}
      roomLabel={call.roomLabel}
      details={[t('callPoints.testedBy', { name: call.tester?.displayName })]}
    />
  );
}
