import { fireEvent, screen } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import { CHAIN_TYPES, createChainSteps, DEFAULT_CHAINS } from '../../../domain/model/chain';
import {
  getSentRequests,
  resetScreenState,
  stubCollections,
} from '../../../test/support/adminScreens';
import { buildStaff } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { buildAdminSession } from '../../../test/support/sessions';
import { sendRequest } from '../../services/firebase/requests';
import { ChainsScreen } from './ChainsScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');

const session = buildAdminSession();

beforeEach(() => {
  resetScreenState();
  stubCollections({
    staff: [buildStaff()],
    chainSteps: CHAIN_TYPES.flatMap((type) =>
      createChainSteps('hospital-1', type, DEFAULT_CHAINS[type]),
    ),
  });
});

describe('ChainsScreen', () => {
  beforeEach(() => renderWithProviders(<ChainsScreen />, { session }));

  async function setSecondStepTime(seconds: string) {
    await pressButton('Edit step 2');
    fireEvent.changeText(screen.getByLabelText('Seconds after the call'), seconds);
    await pressButton('Done');
  }

  test('warns about a step that reaches nobody', () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Regular' }));

    expect(
      screen.getByText(/^Right now step 3 reaches nobody in Cardiology[^\n]*$/),
    ).toBeOnTheScreen();
  });

  test('refuses the time of another step at the field', async () => {
    await setSecondStepTime('0');

    expect(await screen.findByText('Another step already starts at this time')).toBeOnTheScreen();
  });

  test('saves the steps in time order', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Regular' }));
    await setSecondStepTime('200');
    await screen.findByText('After 200 s');
    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    const steps = [0, 180, 200].map((afterSeconds) => ({ afterSeconds }));
    expect(getSentRequests()).toMatchObject([['saveChain', { callType: 'regular', steps }]]);
  });

  test('keeps an edit after a failed save', async () => {
    jest.mocked(sendRequest).mockRejectedValue(new RequestError('unreachable', ''));
    await setSecondStepTime('30');
    await screen.findByText('After 30 s');
    await pressButton('Save changes');

    await screen.findByText('Can’t reach the server, try again');
    expect(screen.getByText('After 30 s')).toBeOnTheScreen();
  });

  test('resets an edited chain to the default', async () => {
    await setSecondStepTime('30');
    await screen.findByText('After 30 s');
    await pressButton('Reset to default');

    expect(screen.getByText('After 60 s')).toBeOnTheScreen();
  });
});
