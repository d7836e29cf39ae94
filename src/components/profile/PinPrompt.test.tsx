import { act, screen } from '@testing-library/react-native';
import type { Call } from '../../../domain/model/call';
import type { Staff } from '../../../domain/model/staff';
import { buildCall } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { buildSharedPostSession, buildStaffSession } from '../../../test/support/sessions';
import { setStoreState } from '../../../test/support/stores';
import { openCallsStore } from '../../services/calls/openCallsStore';
import { fetchQuery, updateDocument } from '../../services/firebase/database';
import { PinPrompt } from './PinPrompt';

jest.mock('../../services/firebase/database');
jest.useFakeTimers();

interface Options {
  staff?: Partial<Staff>;
  calls?: Call[];
  hasPost?: boolean;
}

async function renderPrompt({ staff, calls = [], hasPost = true }: Options = {}) {
  jest.mocked(fetchQuery).mockResolvedValue(hasPost ? [buildSharedPostSession().device] : []);
  setStoreState(openCallsStore, { status: 'live', calls });
  const session = buildStaffSession({ hasPin: false, ...staff });
  const result = renderWithProviders(<PinPrompt />, { session });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return result;
}

test('leads to the PIN screen in a department with a shared post', async () => {
  const { onNavigate } = await renderPrompt();
  await pressButton('Set my PIN');
  expect(onNavigate.mock.calls).toMatchObject([[{ payload: { name: 'SetPin' } }]]);
});

test('"Not now" is stored on the account', async () => {
  await renderPrompt();
  await pressButton('Not now');
  expect(updateDocument).toHaveBeenCalledWith(expect.stringMatching(/staff-1$/), {
    isPinPromptDismissed: true,
  });
});

test.each<[string, Options]>([
  ['without a shared post', { hasPost: false }],
  ['with a PIN', { staff: { hasPin: true } }],
  ['after "Not now"', { staff: { isPinPromptDismissed: true } }],
  ['while a call is open', { calls: [buildCall()] }],
])('is hidden %s', async (_name, options) => {
  await renderPrompt(options);
  expect(screen.queryByText('Set my PIN')).not.toBeOnTheScreen();
});
