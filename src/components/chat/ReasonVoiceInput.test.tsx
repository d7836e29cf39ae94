import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import type { VoiceRecording } from '../../../domain/model/message';
import { advanceTime, mockRecorder, RECORDING_URI } from '../../../test/support/chat/voiceMocks';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { deleteRecording } from '../../services/chat/recordingFiles';
import { ReasonVoiceInput } from './ReasonVoiceInput';

jest.mock('../../services/chat/recordingFiles');

function ReasonForm() {
  const [recording, setRecording] = useState<VoiceRecording | null>(null);
  return (
    <ReasonVoiceInput
      text=""
      onChangeText={jest.fn()}
      recording={recording}
      onChangeRecording={setRecording}
    />
  );
}

async function recordReason(durationMs: number) {
  await pressButton('Record a voice message');
  await advanceTime(durationMs);
  await pressButton('Stop recording');
}

beforeEach(() => {
  jest.useFakeTimers();
  mockRecorder();
  renderWithProviders(<ReasonForm />);
});

afterEach(() => jest.useRealTimers());

test('a stopped recording can be played before the call is sent', async () => {
  await recordReason(4000);

  expect(screen.getByRole('button', { name: 'Play voice message, 0:04' })).toBeOnTheScreen();
});

test('deleting the recording removes its file and offers another', async () => {
  await recordReason(4000);

  await pressButton('Delete recording');

  expect(deleteRecording).toHaveBeenCalledWith(RECORDING_URI);
  expect(screen.getByRole('button', { name: 'Record a voice message' })).toBeOnTheScreen();
});
