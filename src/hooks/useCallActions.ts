import { useTranslation } from 'react-i18next';
import { getProgressActions, type ProgressAction } from '../../domain/calls/availableActions';
import { isUrgentAlertPending } from '../../domain/calls/status';
import type { Call } from '../../domain/model/call';
import { requestConfirmation } from '../services/feedback/confirmation';
import { playHaptic } from '../services/feedback/haptics';
import { runWithErrorToast } from '../services/feedback/runWithErrorToast';
import { acceptCall, changeCallStatus, handOverCall } from '../services/calls/callActions';
import { useUnreadConfirmation } from './chat/useUnreadConfirmation';
import { useOwnStaffId } from './useSession';

export interface CallAction {
  kind: ProgressAction;
  label: string;
  /** Names the room, for a button in a list. */
  accessibilityLabel: string;
  /** Shows its own confirmation and error, and resolves to whether the server made the change. */
  runAction: () => Promise<boolean>;
}

export function useCallActions(call: Call, onResolved?: () => void) {
  const { t } = useTranslation();
  const staffId = useOwnStaffId();
  const room = call.roomLabel;
  const confirmUnreadMessages = useUnreadConfirmation(call);

  async function resolveCall(): Promise<boolean> {
    if (!(await confirmUnreadMessages())) return false;
    const isResolved = await runWithErrorToast(() => changeCallStatus(call, 'resolved'));
    if (isResolved) onResolved?.();
    return isResolved;
  }

  async function cancelCall(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('callDetail.cancel.title', { room }),
      message: t(
        isUrgentAlertPending(call) ? 'callDetail.urgentUnanswered' : 'callDetail.cancel.message',
      ),
      confirmLabel: t('call.action.cancelled'),
      cancelLabel: t('callDetail.keepCall'),
      destructive: true,
    });
    return isConfirmed && runWithErrorToast(() => changeCallStatus(call, 'cancelled'));
  }

  async function runProgressAction(kind: ProgressAction): Promise<boolean> {
    if (kind === 'resolved') return resolveCall();
    const isDone = await runWithErrorToast(() =>
      kind === 'accept' ? acceptCall(call) : changeCallStatus(call, kind),
    );
    if (isDone) playHaptic('success');
    return isDone;
  }

  const progressActions = getProgressActions(call, staffId).map((kind): CallAction => {
    const label = t(`call.action.${kind}`);
    return {
      kind,
      label,
      accessibilityLabel: t('myCalls.actionInRoom', { action: label, room }),
      runAction: () => runProgressAction(kind),
    };
  });

  return {
    progressActions,
    resolveCall,
    cancelCall,
    handOver: (colleagueId: string | null) =>
      runWithErrorToast(() => handOverCall(call.id, colleagueId)),
  };
}
