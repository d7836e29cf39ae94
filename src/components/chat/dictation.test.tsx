import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, renderComposer } from '../../../test/support/chat/composerActions';
import {
  audioSession,
  mockRecorder,
  mockSpeechRecognizer,
} from '../../../test/support/chat/voiceMocks';

jest.mock('../../services/chat/recordingFiles');
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
}));
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  mockRecorder();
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

// Android has no audio session.
if (Platform.OS === 'ios') {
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
}
