import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { useState } from 'react';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MAX_VOICE_DURATION_MS } from '../../../domain/chat/limits';
import {
  advanceTime,
  audioSession,
  mockRecorder,
  mockSpeechRecognizer,
  RECORDING_URI,
} from '../../../test/support/chat/voiceMocks';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { CANCEL_DISTANCE, LOCK_DISTANCE } from '../../hooks/chat/useRecordGesture';
import { deleteRecording } from '../../services/chat/recordingFiles';
import { Button } from '../common/Button';
import { Composer } from './Composer';

jest.mock('../../services/chat/recordingFiles');
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
}));

const onSendRecording = jest.fn();
let recorder: ReturnType<typeof mockRecorder>;

function ComposerWithText({ initialText }: { initialText: string }) {
  const [text, setText] = useState(initialText);
  return (
    <Composer
      senderKind="staff"
      text={text}
      onChangeText={setText}
      onSendText={jest.fn()}
      onSendRecording={onSendRecording}
      quickReplies={<Button label="Yes" onPress={jest.fn()} />}
    />
  );
}

const renderComposer = (initialText = '') =>
  renderWithProviders(<ComposerWithText initialText={initialText} />);

const pressButton = (name: string) =>
  userEvent
    .setup({ advanceTimers: jest.advanceTimersByTime })
    .press(screen.getByRole('button', { name }));

/** `fireGestureHandler` plays a whole gesture at once, but time must pass during a hold. */
async function emitHoldEvent(eventName: string, event: object) {
  const { handlerTag } = getByGestureTestId('record-hold');
  const position = { translationX: 0, translationY: 0 };
  await act(async () => DeviceEventEmitter.emit(eventName, { handlerTag, ...position, ...event }));
}

const changeHoldState = (oldState: State, state: State) =>
  emitHoldEvent('onGestureHandlerStateChange', { oldState, state });
const slideFinger = (translation: { translationX?: number; translationY?: number }) =>
  emitHoldEvent('onGestureHandlerEvent', { state: State.ACTIVE, ...translation });
const releaseFinger = () => changeHoldState(State.ACTIVE, State.END);
const tapRecordButton = () => act(async () => fireGestureHandler(getByGestureTestId('record-tap')));

async function holdRecordButton(durationMs: number) {
  await changeHoldState(State.UNDETERMINED, State.BEGAN);
  await changeHoldState(State.BEGAN, State.ACTIVE);
  await advanceTime(durationMs);
}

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

describe('dictation', () => {
  test('appends the latest transcript to the typed text', async () => {
    const recognizer = mockSpeechRecognizer(['en-GB']);
    renderComposer('Hello.');

    await pressButton('Dictate text');
    await recognizer.emitEvent('result', { results: [{ transcript: 'I am' }] });
    await recognizer.emitEvent('result', { results: [{ transcript: 'I am coming' }] });
    await recognizer.emitEvent('end');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello. I am coming');
  });

  test('needs no server, so speech stays on the phone', async () => {
    const recognizer = mockSpeechRecognizer(['en-GB']);
    renderComposer();

    await pressButton('Dictate text');
    await recognizer.emitEvent('result', { results: [{ transcript: 'I am coming' }] });

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('I am coming');
  });

  test('does not start in a language that the phone lacks', async () => {
    const recognizer = mockSpeechRecognizer(['de-DE']);
    renderComposer();

    await pressButton('Dictate text');

    expect(recognizer.start).not.toHaveBeenCalled();
    expect(screen.getByText(/can’t take dictation/)).toBeOnTheScreen();
  });

  test('reports speech that was not recognized', async () => {
    const recognizer = mockSpeechRecognizer(['en-GB']);
    renderComposer();

    await pressButton('Dictate text');
    await recognizer.emitEvent('error', { error: 'no-speech' });
    await recognizer.emitEvent('end');

    expect(screen.getByText(/didn’t catch that/)).toBeOnTheScreen();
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

    test('alerts stay audible during dictation', async () => {
      mockSpeechRecognizer(['en-GB']);
      renderComposer();

      await pressButton('Dictate text');

      expect(audioSession).toEqual({
        alertOutput: 'loudspeaker',
        isExclusive: false,
        isMicrophoneReserved: true,
      });
    });
  });
}
