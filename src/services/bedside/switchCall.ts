import { playSoundOnce } from '../audio/ringer';
import type { RoomSession } from '../patient/roomSession';
import { hasRequest, isRefusal, type CallDraft, type RoomState } from '../patient/roomState';

export const SWITCH_DRAFT: CallDraft = {
  type: 'regular',
  reasonKey: null,
  text: null,
  recording: null,
};

type CallProgress = 'sending' | 'delayed' | 'sent' | 'failed';

function getCallProgress(state: RoomState): CallProgress {
  if (hasRequest(state, 'create')) return state.delivery === 'normal' ? 'sending' : 'delayed';
  return state.activeCall && !isRefusal(state.outcome) ? 'sent' : 'failed';
}

/**
 * Tells someone who cannot see the screen what became of the queued call: a rising tone once the
 * server has it, and a falling one if it is delayed or refused. Returns a function that stops it.
 */
export function playCallProgress({ store }: RoomSession): () => void {
  let previousProgress: CallProgress = 'sending';
  const unsubscribe = store.subscribe(playChange);

  function playChange(state: RoomState): void {
    const progress = getCallProgress(state);
    if (progress === previousProgress) return;
    previousProgress = progress;
    if (progress !== 'sending') playSoundOnce(progress === 'sent' ? 'notice' : 'connection_lost');
    if (progress === 'sent' || progress === 'failed') unsubscribe();
  }

  playChange(store.getState());
  return unsubscribe;
}
