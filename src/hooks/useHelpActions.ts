import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { HelpLevel, HelpRequest } from '../../domain/model/helpRequest';
import { requestConfirmation } from '../components/common/confirmation';
import { runWithErrorToast } from '../components/common/runWithErrorToast';
import { showToast } from '../components/common/toast';
import { answerHelpRequest, closeHelpRequest, requestHelp } from '../services/calls/helpActions';

/** A later tap is a new request, even if the outcome of the first was never learned. */
const RETRY_WINDOW_MS = 60_000;

export interface HelpTarget {
  departmentId: string;
  callId: string | null;
  location: string | null;
}

/** The returned function resolves to whether the server accepted the request. */
export function useSendHelpRequest(): (level: HelpLevel, target: HelpTarget) => Promise<boolean> {
  const { t } = useTranslation();
  // Repeating a request whose outcome is unknown reuses its key, so it cannot be created twice.
  const unconfirmedKeys = useRef(
    new Map<string, { idempotencyKey: string; expiresAtMs: number }>(),
  );

  return async (level, target) => {
    const signature = JSON.stringify([level, target]);
    const previous = unconfirmedKeys.current.get(signature);
    const attempt =
      previous && previous.expiresAtMs > Date.now()
        ? previous
        : { idempotencyKey: randomUUID(), expiresAtMs: Date.now() + RETRY_WINDOW_MS };
    unconfirmedKeys.current.set(signature, attempt);
    const { idempotencyKey } = attempt;
    const isSent = await runWithErrorToast(() => requestHelp({ ...target, level, idempotencyKey }));
    if (isSent) {
      unconfirmedKeys.current.delete(signature);
      showToast(t('help.sent'));
    }
    return isSent;
  };
}

export function useHelpRequestActions(request: HelpRequest) {
  const { t } = useTranslation();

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
    answerRequest: () => runWithErrorToast(() => answerHelpRequest(request.id)),
    closeRequest,
  };
}
