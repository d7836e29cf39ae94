import { act, fireEvent, screen } from '@testing-library/react-native';

import { RequestError } from '../../../domain/errors';
import type { Call } from '../../../domain/model/call';
import { SAMPLE_LEVELS } from '../../../test/support/chat/messages';
import { advanceTime } from '../../../test/support/chat/voiceMocks';
import { buildCall } from '../../../test/support/documents';
import { expectLog } from '../../../test/support/expectLog';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { getRequestInputs, pressButton } from '../../../test/support/screenActions';
import { resetStore } from '../../../test/support/stores';
import { translationRequestStore } from '../../services/chat/translationRequests';
import { createVoicePlayer } from '../../services/chat/voicePlayer';
import { fetchDocument } from '../../services/firebase/database';
import { sendRequest } from '../../services/firebase/requests';
import { CallReason } from './CallReason';

jest.mock('../../services/firebase/requests');
jest.mock('../../services/firebase/database');
jest.mock('../../services/chat/voicePlayer');

const SPANISH_REASON: Partial<Call> = { patientLang: 'es', text: 'Tengo sed', textLang: 'es' };
const TRANSLATED_REASON = { ...SPANISH_REASON, textTranslations: { en: 'I am thirsty' } };

async function renderReason(overrides: Partial<Call>) {
  renderWithProviders(<CallReason call={buildCall(overrides)} />);
  await advanceTime(100);
}

afterEach(() => jest.useRealTimers());

beforeEach(() => {
  jest.useFakeTimers();
  resetStore(translationRequestStore);
  jest.mocked(sendRequest).mockReset().mockResolvedValue(null);
});

describe('a written reason', () => {
  test('shows the original while it is being translated', async () => {
    await renderReason(SPANISH_REASON);

    expect(screen.getByText('Tengo sed')).toBeOnTheScreen();
    expect(screen.getByText('Translating…')).toBeOnTheScreen();
  });

  test('shows a stored translation without a request', async () => {
    await renderReason(TRANSLATED_REASON);

    expect(screen.getByText('I am thirsty')).toBeOnTheScreen();
    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('switches to the original', async () => {
    await renderReason(TRANSLATED_REASON);

    await pressButton('Translated from Spanish · Show original');

    expect(screen.getByText('Tengo sed')).toBeOnTheScreen();
    expect(screen.queryByText('I am thirsty')).toBeNull();
  });

  test('shows both texts when the original has a digit', async () => {
    const textTranslations = { en: 'I took two tablets' };
    await renderReason({ ...SPANISH_REASON, text: 'Tomé 2 pastillas', textTranslations });

    expect(screen.getByText('I took two tablets')).toBeOnTheScreen();
    expect(screen.getByText('Tomé 2 pastillas')).toBeOnTheScreen();
  });

  test.each(['translation_failed', 'unreachable'] as const)(
    'is marked as not translated after %s',
    async (code) => {
      jest.mocked(sendRequest).mockRejectedValue(new RequestError(code, 'Injected'));

      await renderReason(SPANISH_REASON);

      expect(screen.getByText('Tengo sed')).toBeOnTheScreen();
      expect(screen.getByText(/Not translated/)).toBeOnTheScreen();
    },
  );

  test('is requested again only when the reader asks', async () => {
    jest.mocked(sendRequest).mockRejectedValue(new RequestError('unreachable', 'Injected'));
    await renderReason(SPANISH_REASON);

    await pressButton(/Not translated/);

    expect(sendRequest).toHaveBeenCalledTimes(2);
  });

  test('has no mark in the reader’s own language', async () => {
    await renderReason({ text: 'I am thirsty' });

    expect(screen.queryByText(/translat/i)).toBeNull();
  });

  test.each([
    ['was taken for the reader’s own', { text: 'Estoy sangrando', textLang: 'en' }],
    ['was guessed wrongly', { ...TRANSLATED_REASON, textLang: 'it' }],
  ] as const)(
    'is translated from the language that the reader names if it %s',
    async (_name, reason) => {
      await renderReason(reason);

      await pressButton('Translate from another language');
      fireEvent.press(screen.getByRole('radio', { name: 'Spanish' }));
      await advanceTime(0);

      expect(getRequestInputs('translateText')).toMatchObject([{ lang: 'en', sourceLang: 'es' }]);
    },
  );

  test('in an unsupported language is marked as not translated, without a request', async () => {
    await renderReason({ text: 'Boli mnie głowa', textLang: 'unknown' });

    expect(screen.getByText('Not translated · Choose the language')).toBeOnTheScreen();
    expect(sendRequest).not.toHaveBeenCalled();
  });
});

describe('a spoken reason', () => {
  const player = { play: jest.fn(async () => undefined), pause: jest.fn(), release: jest.fn() };
  const getPlayerEvents = () => jest.mocked(createVoicePlayer).mock.lastCall?.[1];

  beforeEach(async () => {
    jest.clearAllMocks();
    jest.mocked(createVoicePlayer).mockReturnValue(player);
    jest.mocked(fetchDocument).mockResolvedValue({ audio: { toBase64: () => 'AAAA' } });
    const voiceSummary = { durationMs: 6000, levels: SAMPLE_LEVELS };
    await renderReason({ voiceFileId: 'voice-1', voiceSummary });
  });

  test('is not downloaded before it is played', () => {
    expect(fetchDocument).not.toHaveBeenCalled();
  });

  test('shows its position during playback', async () => {
    await pressButton('Play voice message, 0:06');

    act(() => getPlayerEvents()?.onProgress(2500));

    expect(screen.getByText('0:02')).toBeOnTheScreen();
  });

  test('can be paused', async () => {
    await pressButton(/^Play/);

    await pressButton(/^Pause/);

    expect(player.pause).toHaveBeenCalled();
  });

  test('stops when it leaves the screen', async () => {
    await pressButton(/^Play/);

    screen.unmount();

    expect(player.release).toHaveBeenCalled();
  });

  test('reports a failed download', async () => {
    expectLog(/Voice playback failed/);
    jest.mocked(fetchDocument).mockRejectedValue(new RequestError('unreachable', 'Injected'));

    await pressButton(/^Play/);

    expect(screen.getByText(/Couldn’t play this/)).toBeOnTheScreen();
  });
});
