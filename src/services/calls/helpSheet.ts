import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { hasErrorCode } from '../../../domain/errors';
import { getCallLocation } from '../../../domain/help/origins';
import type { Call } from '../../../domain/model/call';
import type { HelpLocation } from '../../../domain/model/helpRequest';
import type { HelpInput } from '../../../domain/requests/help';
import { playSoundOnce } from '../audio/ringer';
import { declineConfirmation } from '../feedback/confirmation';
import { playHaptic } from '../feedback/haptics';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { requestHelp } from './helpActions';

export type HelpDraft = Omit<HelpInput<'requestHelp'>, 'idempotencyKey'>;

export interface HelpSheet {
  /** Changes on each opening, so that the sheet mounts again above whatever has covered it. */
  id: number;
  /** The call or bed from whose screen the sheet was opened. */
  origin: HelpLocation | null;
  failure: { draft: HelpDraft; idempotencyKey: string; error: unknown } | null;
}

const store = createStore<{ sheet: HelpSheet | null }>(() => ({ sheet: null }));

/** The sheet with the three levels, which opens above any screen, sheet or alert. */
export const helpSheetStore: ReadonlyStore<{ sheet: HelpSheet | null }> = store;

let sheetCount = 0;

function showSheet(changes: Partial<HelpSheet>): void {
  // A confirmation is drawn above the topmost sheet, and would cover the three levels.
  declineConfirmation();
  sheetCount += 1;
  store.setState(({ sheet }) => ({
    sheet: { origin: null, failure: null, ...sheet, ...changes, id: sheetCount },
  }));
}

export function openHelpSheet(call: Call | null = null): void {
  showSheet({ origin: call && getCallLocation(call) });
}

export function openHelpSheetAtBed(origin: HelpLocation): void {
  showSheet({ origin });
}

export function closeHelpSheet(): void {
  store.setState({ sheet: null });
}

/**
 * Resolves to the request's id, or to null if it was not sent. A failure opens the sheet with a
 * sound, and sending the same draft from there reuses its idempotency key.
 */
export async function sendHelpDraft(draft: HelpDraft): Promise<string | null> {
  const failure = store.getState().sheet?.failure;
  const isRetry = failure && isEqual(failure.draft, draft);
  const idempotencyKey = isRetry ? failure.idempotencyKey : randomUUID();
  try {
    const helpRequestId = await requestHelp({ ...draft, idempotencyKey });
    closeHelpSheet();
    playHaptic('success');
    return helpRequestId;
  } catch (error) {
    // `pin_required` means that the user dismissed "Who are you?".
    if (hasErrorCode(error, 'pin_required')) return null;
    showSheet({ failure: { draft, idempotencyKey, error } });
    playHaptic('error');
    playSoundOnce('connection_lost');
    return null;
  }
}
