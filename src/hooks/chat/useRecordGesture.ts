import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';

import type { VoiceRecorder } from './useVoiceRecorder';

const HOLD_DELAY_MS = 200;
export const CANCEL_DISTANCE = 96;
export const LOCK_DISTANCE = 64;

/** Hold to record and release to finish; slide along the text box to cancel, or up to lock. */
export function useRecordGesture(recorder: VoiceRecorder, onTap: () => void) {
  const { i18n } = useTranslation();
  // The button sits at the end of the row, so the text box is to its right in Arabic.
  const cancelDirection = i18n.dir() === 'rtl' ? 1 : -1;

  const holdGesture = Gesture.Pan()
    .withTestId('record-hold')
    .runOnJS(true)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onStart(() => recorder.startRecording('held'))
    .onUpdate(({ translationX, translationY }) => {
      if (!recorder.isHeld()) return;
      if (translationX * cancelDirection >= CANCEL_DISTANCE) recorder.cancelRecording();
      else if (-translationY >= LOCK_DISTANCE) recorder.lockRecording();
    })
    .onEnd((_event, wasReleased) => {
      if (!recorder.isHeld()) return;
      // The system interrupts a gesture for a dialog, such as the permission request.
      if (wasReleased) recorder.finishRecording();
      else recorder.cancelRecording();
    });

  const tapGesture = Gesture.Tap().withTestId('record-tap').runOnJS(true).onStart(onTap);
  return Gesture.Race(holdGesture, tapGesture);
}
