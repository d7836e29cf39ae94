import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HelpLevel, HelpRequest } from '../../domain/model/helpRequest';
import { requestConfirmation } from '../services/feedback/confirmation';
import { runWithErrorToast } from '../services/feedback/runWithErrorToast';
import { showToast } from '../services/feedback/toast';
import { answerHelpRequest, closeHelpRequest, requestHelp } from '../services/calls/helpActions';
import { createIdempotencyKeyCache } from '../services/idempotencyKeys';
import { useOwnStaffId } from './useSession';

/** A later tap is a new request, even if the outcome of the first was never learned. */
const RETRY_WINDOW_MS = 60_000;

interface HelpOrigin {
  departmentId: string;
  callId: string | null;
  location: string | null;
}

/** The returned function resolves to whether the server accepted the request. */
export function useSendHelpRequest(): (level: HelpLevel, origin: HelpOrigin) => Promise<boolean> {
  const { t } = useTranslation();
  // Repeating a request whose outcome is unknown reuses its key, so it cannot be created twice.
  const [keyCache] = useState(() => createIdempotencyKeyCache(RETRY_WINDOW_MS));

  return async (level, origin) => {
    const input = { ...origin, level };
    const isSent = await runWithErrorToast(() => requestHelp(keyCache.addKey(input)));
    if (isSent) {
      keyCache.deleteKey(input);
      showToast(t('help.sent'));
    }
    return isSent;
  };
}

export function useHelpRequestActions(request: HelpRequest) {
  const { t } = useTranslation();
  const ownStaffId = useOwnStaffId();
  const isSender = request.fromStaffId === ownStaffId;

  async function closeRequest(): Promise<void> {
    const isConfirmed =
      request.status === 'answered' ||
      (await requestConfirmation({
        title: t('help.withdrawTitle'),
        message: t('help.withdrawMessage'),
        confirmLabel: t('help.withdraw'),
        cancelLabel: t('help.keep'),
        destructive: true,
      }));
    if (isConfirmed) await runWithErrorToast(() => closeHelpRequest(request.id));
  }

  return {
    canAnswer: request.status === 'open' && !isSender,
    // A shared post learns who is acting only from the PIN prompt.
    canClose: ownStaffId === null || isSender || request.answeredBy === ownStaffId,
    answerRequest: () => runWithErrorToast(() => answerHelpRequest(request.id)),
    closeRequest,
  };
}
