import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Forward from 'lucide-react-native/icons/forward';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  canCancel,
  canHandOver,
  canResolveWithoutArrival,
  type ProgressAction,
} from '../../../domain/calls/availableActions';
import type { CallCard } from '../../../domain/calls/callCards';
import { isCallOpen, isCallUrgent, isCallWaiting } from '../../../domain/calls/status';
import { useCallActions } from '../../hooks/useCallActions';
import { useOwnStaffId } from '../../hooks/useSession';
import { openHelpSheet } from '../../services/calls/helpSheet';
import { createThemedStyles } from '../../theme';
import { ActionMenuButton, type MenuAction } from '../common/ActionMenu';
import { Button } from '../common/Button';
import { CallChatButton } from './CallChatButton';

const ACTION_ICONS: Record<ProgressAction, LucideIcon> = {
  accept: Check,
  coming: Footprints,
  with_patient: UserCheck,
  resolved: CheckCheck,
};

export type CallSheetName = 'handOver' | 'sendTo';

interface CallDetailActionsProps {
  call: CallCard;
  onOpenSheet: (name: CallSheetName) => void;
  onResolved: () => void;
  onClose: () => void;
}

/** The next step is the one filled button, lowest. Above it are two buttons and a menu. */
export function CallDetailActions({
  call,
  onOpenSheet,
  onResolved,
  onClose,
}: CallDetailActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ownStaffId = useOwnStaffId();
  const { progressActions, resolveCall, cancelCall } = useCallActions(call, onResolved);
  // A holder who is already at the bed skips "I'm coming", so that step keeps a button.
  const [nextAction, laterAction] = progressActions;
  const isOpen = isCallOpen(call);
  const isHandOverAllowed = canHandOver(call, ownStaffId);

  const helpAction = {
    icon: Megaphone,
    label: t('call.action.callForHelp'),
    onPress: () => openHelpSheet(call),
  };
  const menuActions: (MenuAction | false)[] = [
    laterAction !== undefined && { ...helpAction, tone: 'emergency' },
    isHandOverAllowed && {
      icon: Repeat2,
      label: t('call.action.handOver'),
      onPress: () => onOpenSheet('handOver'),
    },
    !isHandOverAllowed &&
      isCallWaiting(call) && {
        icon: Forward,
        label: t('sendTo.action'),
        onPress: () => onOpenSheet('sendTo'),
      },
    canResolveWithoutArrival(call, ownStaffId) && {
      icon: CheckCheck,
      tone: 'success',
      label: t('call.action.resolved'),
      onPress: resolveCall,
    },
    canCancel(call) && {
      icon: X,
      tone: 'neutral',
      label: t('call.action.cancelled'),
      onPress: cancelCall,
    },
  ];

  return (
    <>
      <View style={styles.row}>
        <View style={styles.buttons}>
          <CallChatButton card={call} style={styles.button} />
          {laterAction && (
            <Button
              variant="successTint"
              label={laterAction.label}
              onPress={laterAction.runAction}
              style={styles.button}
            />
          )}
          {isOpen && !laterAction && (
            <Button variant="emergencyTint" {...helpAction} style={styles.button} />
          )}
        </View>
        <ActionMenuButton title={call.roomLabel} actions={menuActions} />
      </View>
      {nextAction && (
        <Button
          key={nextAction.kind}
          size="large"
          variant={isCallUrgent(call) && isCallWaiting(call) ? 'emergency' : 'primary'}
          icon={ACTION_ICONS[nextAction.kind]}
          label={nextAction.label}
          onPress={nextAction.runAction}
        />
      )}
      {!isOpen && <Button size="large" label={t('common.done')} onPress={onClose} />}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
}));
