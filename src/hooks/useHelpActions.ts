import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isHelpRequestRinging, isParticipant, isSender } from '../../domain/help/helpState';
import type { HelpRequest } from '../../domain/model/helpRequest';
import { minimizeAlerts } from '../services/alerts/alertActions';
import {
  answerHelpRequest,
  closeHelpRequest,
  declineHelpRequest,
  identifyHelpSender,
  reportEnoughHelp,
} from '../services/calls/helpActions';
import { sendHelpDraft, type HelpDraft } from '../services/calls/helpSheet';
import { buildHelpRequestRef } from '../services/calls/openCallQueries';
import { openCallsStore } from '../services/calls/openCallsStore';
import { runDestructiveAction, runWithErrorToast } from '../services/feedback/runWithErrorToast';
import { getMember, getMemberSession } from '../services/session/sessionStore';
import { openLink } from './navigation/openLink';
import { useLiveDocument, type LiveData } from './useLiveData';
import { useMemberSession } from './useSession';

export function openHelpRequest(id: string): void {
  openLink({ screen: 'help', id });
}

/** At a shared post, "Who are you?" follows a Critical request that is already ringing. */
export async function sendAndOpenHelpRequest(draft: HelpDraft): Promise<void> {
  const helpRequestId = await sendHelpDraft(draft);
  if (helpRequestId === null) return;
  minimizeAlerts();
  openHelpRequest(helpRequestId);
  if (draft.level === 'critical_all' && getMemberSession().status === 'sharedPost') {
    void runWithErrorToast(() => identifyHelpSender(helpRequestId));
  }
}

/** An active request comes from the list, at once and also offline. Its own listener shows its end. */
export function useHelpRequest(helpRequestId: string): LiveData<HelpRequest | null> {
  const { hospital } = useMemberSession();
  const listedRequest = useStore(openCallsStore, ({ helpRequests }) =>
    helpRequests.find(({ id }) => id === helpRequestId),
  );
  const liveRequest = useLiveDocument(buildHelpRequestRef(hospital.id, helpRequestId));
  return listedRequest
    ? { status: 'ready', data: listedRequest, retry: liveRequest.retry }
    : liveRequest;
}

/**
 * Each action is a button's props, or null if this member cannot take it now. `onClosed` runs once
 * the server has confirmed this member's Done or Withdraw.
 */
export function useHelpRequestActions(request: HelpRequest, onClosed?: () => void) {
  const { t } = useTranslation();
  const session = useMemberSession();
  const { id, level, status, responders } = request;
  const memberId = getMember(session).id;
  // A shared post learns who is acting only from the PIN prompt, so it offers every action.
  const isSharedPost = session.status === 'sharedPost';
  const isInvolved = isParticipant(request, memberId);
  const isCritical = level === 'critical_all';
  const takesAnswers = status === 'open' || (status === 'answered' && isCritical);

  async function answerRequest() {
    const isAnswered = await runWithErrorToast(() => answerHelpRequest(id));
    if (isAnswered && !isSharedPost) openHelpRequest(id);
  }

  async function closeRequest(label: string) {
    await closeHelpRequest(id, label);
    onClosed?.();
  }

  function getEndAction() {
    if (status === 'closed' || !(isInvolved || isSharedPost)) return null;
    if (status === 'answered') {
      return {
        label: t('common.done'),
        onPress: () => runWithErrorToast(() => closeRequest(t('common.done'))),
      };
    }
    if (isCritical && responders.length > 0) {
      const question = {
        title: t('help.enoughTitle'),
        message: t('help.enoughMessage'),
        confirmLabel: t('help.enough'),
        cancelLabel: t('help.keepRinging'),
      };
      return {
        label: t('help.enough'),
        onPress: () => runDestructiveAction(() => reportEnoughHelp(id), question),
      };
    }
    if (!isSharedPost && !isSender(request, memberId)) return null;
    const question = {
      title: t('help.withdrawTitle'),
      message: t('help.withdrawMessage'),
      confirmLabel: t('help.withdraw'),
      cancelLabel: t('help.keep'),
    };
    return {
      label: t('help.withdraw'),
      onPress: () => runDestructiveAction(() => closeRequest(t('help.withdraw')), question),
    };
  }

  return {
    answerAction:
      takesAnswers && (isSharedPost || !isInvolved)
        ? { label: t('call.action.answerHelp'), onPress: answerRequest }
        : null,
    declineAction:
      !isSharedPost && isHelpRequestRinging(request, memberId)
        ? {
            label: t('call.action.cannotGo'),
            onPress: () => runWithErrorToast(() => declineHelpRequest(id)),
          }
        : null,
    endAction: getEndAction(),
    canPickBed: isInvolved && status !== 'closed',
  };
}
