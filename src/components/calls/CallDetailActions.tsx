import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  canCancel,
  canHandOver,
  canResolveWithoutArrival,
  type ProgressAction,
} from '../../../domain/calls/availableActions';
import type { CallCard } from '../../../domain/calls/callCards';
import { isCallOpen, isCallUrgent } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import { useUnreadMessageCount } from '../../hooks/chat/useUnreadMessageCount';
import { useCallActions } from '../../hooks/useCallActions';
import { useOwnStaffId } from '../../hooks/useSession';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { openHelpSheet } from '../../services/calls/helpSheet';
import { getPhoneLabel } from '../../i18n/callLabels';
import { createThemedStyles } from '../../theme';
import { Button } from '../common/Button';
import type { ButtonVariant } from '../common/buttonColors';
import { HandOverSheet } from './HandOverSheet';

const ACTION_ICONS: Record<ProgressAction, LucideIcon> = {
  accept: Check,
  coming: Footprints,
  with_patient: UserCheck,
  resolved: CheckCheck,
};

interface CallButtonsProps {
  call: CallCard;
  onResolved: () => void;
}

function getFilledVariant(call: Call, kind: ProgressAction): ButtonVariant {
  if (kind === 'accept') return isCallUrgent(call) ? 'emergency' : 'primary';
  return kind === 'with_patient' ? 'success' : 'primary';
}

/** The actions that move the call forward. The expected one is filled and lowest, under the thumb. */
export function CallProgressButtons({ call, onResolved }: CallButtonsProps) {
  const { progressActions } = useCallActions(call, onResolved);
  return progressActions
    .map(({ kind, label, runAction }, index) => (
      <Button
        key={kind}
        size={index === 0 ? 'large' : 'medium'}
        variant={index === 0 ? getFilledVariant(call, kind) : 'successTint'}
        icon={ACTION_ICONS[kind]}
        label={label}
        onPress={runAction}
      />
    ))
    .reverse();
}

/** Each phone at a bed has its own chat. */
function ChatButton({ call, namesPhone }: { call: Call; namesPhone: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadMessageCount(call, 'staff');
  const label = t('call.action.chat');
  return (
    <Button
      variant="outline"
      icon={MessageSquareText}
      label={namesPhone ? `${label} · ${getPhoneLabel(t, call)}` : label}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('CallChat', { callId: call.id })}
      style={styles.button}
    />
  );
}

export function CallSecondaryButtons({ call, onResolved }: CallButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ownStaffId = useOwnStaffId();
  const { resolveCall, cancelCall } = useCallActions(call, onResolved);
  const [isHandingOver, setIsHandingOver] = useState(false);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {canResolveWithoutArrival(call, ownStaffId) && (
          <Button
            variant="text"
            label={t('call.action.resolved')}
            onPress={resolveCall}
            style={styles.button}
          />
        )}
        {canCancel(call) && (
          <Button
            variant="emergencyText"
            label={t('call.action.cancelled')}
            onPress={cancelCall}
            style={styles.button}
          />
        )}
      </View>
      <View style={styles.row}>
        {call.calls.map((phoneCall) => (
          <ChatButton key={phoneCall.id} call={phoneCall} namesPhone={call.calls.length > 1} />
        ))}
        {isCallOpen(call) && (
          <Button
            variant="outline"
            icon={Megaphone}
            label={t('call.action.callForHelp')}
            onPress={() => openHelpSheet(call)}
            style={styles.button}
          />
        )}
      </View>
      {canHandOver(call, ownStaffId) && (
        <Button
          variant="outline"
          icon={Repeat2}
          label={t('call.action.handOver')}
          onPress={() => setIsHandingOver(true)}
        />
      )}
      {isHandingOver && <HandOverSheet call={call} onClose={() => setIsHandingOver(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  container: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, flexShrink: 1, minWidth: sizes.contentWidth.narrow / 3 },
}));
