import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { MAX_VOICE_DURATION_MS } from '../../../domain/chat/limits';
import {
  changeHoldState,
  holdRecordButton,
  onSendRecording,
  pressButton,
  releaseFinger,
  renderComposer,
  slideFinger,
  tapRecordButton,
} from '../../../test/support/chat/composerActions';
import {
  advanceTime,
  audioSession,
  mockRecorder,
  RECORDING_URI,
} from '../../../test/support/chat/voiceMocks';
import { CANCEL_DISTANCE, LOCK_DISTANCE } from '../../hooks/chat/useRecordGesture';
import { deleteRecording } from '../../services/chat/recordingFiles';

jest.mock('../../services/chat/recordingFiles');

let recorder: ReturnType<typeof mockRecorder>;

function expectSentRecording(durationMs: number) {
  expect(onSendRecording.mock.calls).toMatchObject([[{ uri: RECORDING_URI, durationMs }]]);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  recorder = mockRecorder();
});

afterEach(() => jest.useRealTimers());

describe('recording', () => {
  test('quick replies stay available during a hands-free recording', async () => {
    renderComposer();

    await tapRecordButton();

    expect(screen.getByRole('button', { name: 'Yes' })).toBeVisible();
  });

  test('releasing the held button sends the recording', async () => {
    renderComposer();

    await holdRecordButton(3000);
    await releaseFinger();

    expectSentRecording(3000);
  });

  test('the elapsed time and the cancel hint show during a hold', async () => {
    renderComposer();

    await holdRecordButton(4000);

    expect(screen.getByText('0:04')).toBeOnTheScreen();
    expect(screen.getByText('Slide to cancel')).toBeOnTheScreen();
  });

  test('sliding left deletes the recording', async () => {
    renderComposer();

    await holdRecordButton(3000);
    await slideFinger({ translationX: -CANCEL_DISTANCE });
    await releaseFinger();

    expect(onSendRecording).not.toHaveBeenCalled();
    expect(deleteRecording).toHaveBeenCalledWith(RECORDING_URI);
  });

  test('a slide shorter than both thresholds still sends', async () => {
    renderComposer();

    await holdRecordButton(3000);
    await slideFinger({ translationX: 1 - CANCEL_DISTANCE, translationY: 1 - LOCK_DISTANCE });
    await releaseFinger();

    expectSentRecording(3000);
  });

  test('sliding up keeps recording after the release, until a tap sends', async () => {
    renderComposer();
    await holdRecordButton(1000);
    await slideFinger({ translationY: -LOCK_DISTANCE });
    await releaseFinger();

    await advanceTime(5000);
    await tapRecordButton();

    expectSentRecording(6000);
  });

  test('a locked recording can be deleted', async () => {
    renderComposer();
    await tapRecordButton();
    await advanceTime(2000);

    await pressButton('Delete recording');

    expect(onSendRecording).not.toHaveBeenCalled();
    expect(deleteRecording).toHaveBeenCalledWith(RECORDING_URI);
  });

  test('a hold that the system interrupts sends nothing', async () => {
    renderComposer();

    await holdRecordButton(3000);
    await changeHoldState(State.ACTIVE, State.CANCELLED);

    expect(recorder.stop).toHaveBeenCalled();
    expect(onSendRecording).not.toHaveBeenCalled();
  });

  test('recording stops at two minutes without sending', async () => {
    renderComposer();

    await holdRecordButton(MAX_VOICE_DURATION_MS);

    expect(recorder.stop).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Recording stopped at 2 minutes.')).toBeOnTheScreen();
    expect(onSendRecording).not.toHaveBeenCalled();
  });

  test('a recording that reached the limit can then be sent', async () => {
    renderComposer();
    await holdRecordButton(MAX_VOICE_DURATION_MS);

    await pressButton('Send voice message');

    expectSentRecording(MAX_VOICE_DURATION_MS);
  });

  test('a screen reader records and sends with two activations', async () => {
    renderComposer();
    const activateButton = (name: string) =>
      act(async () =>
        fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
          nativeEvent: { actionName: 'activate' },
        }),
      );

    await activateButton('Record a voice message');
    await advanceTime(2000);
    await activateButton('Send voice message');

    expectSentRecording(2000);
  });

  test('a recording under half a second is explained, not sent', async () => {
    renderComposer();

    await holdRecordButton(200);
    await releaseFinger();

    expect(onSendRecording).not.toHaveBeenCalled();
    expect(screen.getByText(/too short/)).toBeOnTheScreen();
  });

  test('a denied microphone permission leads to the settings', async () => {
    jest
      .mocked(requestRecordingPermissionsAsync)
      .mockResolvedValueOnce({ granted: false } as never);
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    renderComposer();

    await tapRecordButton();
    await pressButton('Open settings');

    expect(recorder.record).not.toHaveBeenCalled();
    expect(openSettings).toHaveBeenCalled();
  });
});

// Android has no audio session, and the app sets no audio mode there.
if (Platform.OS === 'ios') {
  describe('the audio session', () => {
    test('alerts stay audible while recording', async () => {
      renderComposer();

      await holdRecordButton(1000);

      expect(audioSession).toEqual({
        alertOutput: 'loudspeaker',
        isExclusive: false,
        isMicrophoneReserved: true,
      });
    });

    test('leaving the screen releases the microphone', async () => {
      renderComposer();
      await holdRecordButton(1000);

      screen.unmount();
      await advanceTime(0);

      expect(audioSession.isMicrophoneReserved).toBe(false);
    });
  });
}
