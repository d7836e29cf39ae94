import { compact } from 'es-toolkit';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CallCard as Card } from '../../../domain/calls/callCards';
import { isCallEscalated, isCallUrgent, isCallWaiting } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import { useUnreadMessageCount } from '../../hooks/chat/useUnreadMessageCount';
import { useCallActions, type CallAction } from '../../hooks/useCallActions';
import { useCallDepartmentName } from '../../hooks/useCallDepartmentName';
import { useOwnStaffId } from '../../hooks/useSession';
import { getCallTitle, listCallNotes } from '../../i18n/callLabels';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import type { ButtonVariant } from '../common/buttonColors';
import { Pill } from '../common/Pill';
import { getCallBadge } from './callBadge';
import { CallWords } from './CallWords';
import { getCallIcon } from './reasonIcons';
import { RequestCard } from './RequestCard';

interface CallCardProps {
  call: Card;
  isSelected: boolean;
  onOpen: (callId: string) => void;
}

function getCardTone(call: Call) {
  if (isCallUrgent(call)) return isCallWaiting(call) ? 'onGradient' : 'emergency';
  if (!isCallWaiting(call)) return 'success';
  return isCallEscalated(call) ? 'warning' : 'primary';
}

function getButtonVariant({ kind }: CallAction, isOnGradient: boolean): ButtonVariant {
  if (isOnGradient) return kind === 'accept' ? 'onGradient' : 'onGradientSecondary';
  if (kind === 'accept') return 'primary';
  return kind === 'coming' ? 'primaryTint' : 'successTint';
}

export const CallCard = memo(function CallCard({ call, isSelected, onOpen }: CallCardProps) {
  const { t } = useTranslation();
  const ownStaffId = useOwnStaffId();
  const { progressActions } = useCallActions(call);
  const unreadCount = useUnreadMessageCount(call.calls, 'staff');
  const tone = getCardTone(call);
  const isOnGradient = tone === 'onGradient';
  const notes = listCallNotes(t, call);
  const badge = getCallBadge(t, call, ownStaffId);
  const departmentName = useCallDepartmentName(call);

  return (
    <RequestCard
      testID="call-card"
      icon={getCallIcon(call)}
      title={call.roomLabel}
      subtitle={compact([getCallTitle(t, call), departmentName]).join(' · ')}
      createdAt={call.createdAt}
      tone={tone}
      isSelected={isSelected}
      onPress={() => onOpen(call.id)}
      details={
        <>
          <CallWords card={call} tone={isOnGradient ? tone : 'default'} />
          {notes.length > 0 && (
            <AppText variant="label" tone={isOnGradient ? tone : 'warning'}>
              {notes.join(' · ')}
            </AppText>
          )}
        </>
      }
      badges={
        <>
          {unreadCount > 0 && (
            <Pill
              icon={MessageSquareText}
              label={t('myCalls.unreadMessages', { count: unreadCount })}
              tone={isOnGradient ? tone : 'primary'}
            />
          )}
          {badge && <Pill label={badge.label} tone={isOnGradient ? tone : badge.tone} />}
        </>
      }
      actions={progressActions.map((action) => (
        <Button
          key={`${call.id}:${action.kind}`}
          label={action.label}
          accessibilityLabel={action.accessibilityLabel}
          variant={getButtonVariant(action, isOnGradient)}
          onPress={action.runAction}
          style={styles.action}
        />
      ))}
    />
  );
});

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
