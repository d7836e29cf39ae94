import { useStore } from 'zustand';
import { ringingStore } from '../../services/alerts/ringing';
import { audioStore } from '../../services/audio/audioStore';
import { playSoundOnce, prepareSounds } from '../../services/audio/ringer';
import { boardStore, endSnooze, startSnooze } from '../../services/station/boardStore';

function playTestSound(): void {
  prepareSounds();
  playSoundOnce('notice');
}

export function useBoardSound() {
  const isBlocked = useStore(audioStore, (state) => state.isBlocked);
  const { availableSnooze, isSnoozed } = useStore(ringingStore);
  const snoozeEndsAt = useStore(boardStore, ({ snooze }) =>
    isSnoozed ? snooze?.endsAt : undefined,
  );
  return { isBlocked, availableSnooze, snoozeEndsAt, startSnooze, endSnooze, playTestSound };
}
