import { act, fireEvent, screen } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import {
  CHAIN_TYPES,
  createChainSteps,
  DEFAULT_CHAINS,
  PRESET_CHAINS,
} from '../../../domain/model/chain';
import {
  getSentRequests,
  resetScreenState,
  stubCollections,
} from '../../../test/support/adminScreens';
import { buildDepartment, buildRole, buildStaff } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { buildAdminSession, buildStaffSession } from '../../../test/support/sessions';
import { clearBedLists } from '../../services/careTeams/bedLists';
import { sendRequest } from '../../services/firebase/requests';
import { ChainsScreen } from './ChainsScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');

const READ_RESULTS: Record<string, object> = {
  listBeds: { beds: [{ id: 'room-1', label: '204 B' }] },
  previewChain: { alerts: [{ afterSeconds: 0, loud: false, staffIds: ['staff-1'] }] },
};
const chainSteps = CHAIN_TYPES.flatMap((type) =>
  createChainSteps('hospital-1', type, DEFAULT_CHAINS[type]),
);

let saveError: RequestError | null;

beforeEach(() => {
  resetScreenState();
  clearBedLists();
  saveError = null;
  jest.mocked(sendRequest).mockImplementation(async (_endpoint, operation) => {
    if (saveError && !(operation in READ_RESULTS)) throw saveError;
    return READ_RESULTS[operation];
  });
});

async function renderScreen(session = buildAdminSession(), staff = [buildStaff()]) {
  stubCollections({ staff, chainSteps });
  renderWithProviders(<ChainsScreen />, { session });
  await screen.findByText(/^If nobody answers/);
}

function getSaveRequests() {
  return getSentRequests().filter(([operation]) => !(String(operation) in READ_RESULTS));
}

function selectChip(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

async function setSecondStepTime(seconds: string) {
  await pressButton('Edit step 2');
  fireEvent.changeText(screen.getByLabelText('Seconds after the call'), seconds);
  await pressButton('Done');
}

test('a role that receives emergencies keeps step 1 from reaching nobody', async () => {
  const roles = [buildRole({ id: 'resus', receivesEmergency: true })];
  await renderScreen(buildAdminSession({ roles }), [buildStaff({ roleIds: ['resus'] })]);

  expect(screen.queryByText(/reaches nobody/)).toBeNull();
});

test("the hospital's chain names the departments that do not use it", async () => {
  const chains = { emergency: null, regular: PRESET_CHAINS.assigned_nurse_first };
  await renderScreen(buildAdminSession({ departments: [buildDepartment({ chains })] }));
  await selectChip('Regular');

  expect(screen.getByText(/have their own chain.*Cardiology/)).toBeOnTheScreen();
});

describe('an administrator', () => {
  beforeEach(() => renderScreen());

  test('sees who would be rung', () => {
    expect(screen.getByText('Maria Santos')).toBeOnTheScreen();
  });

  test('is warned about a step that reaches nobody', async () => {
    await selectChip('Regular');

    expect(
      screen.getByText(/^Right now step 3 reaches nobody in Cardiology[^\n]*$/),
    ).toBeOnTheScreen();
  });

  test('is refused the time of another step at the field', async () => {
    await setSecondStepTime('0');

    expect(await screen.findByText('Another step already starts at this time')).toBeOnTheScreen();
  });

  test('saves the steps in time order', async () => {
    await selectChip('Regular');
    await setSecondStepTime('200');
    await screen.findByText('After 200 s');
    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    const steps = [0, 180, 200].map((afterSeconds) => ({ afterSeconds }));
    expect(getSaveRequests()).toMatchObject([
      ['saveChain', { callType: 'regular', steps, expected: { steps: DEFAULT_CHAINS.regular } }],
    ]);
  });

  test('keeps an edit after a failed save', async () => {
    saveError = new RequestError('unreachable', '');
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

  describe('whose save conflicts', () => {
    const newerSteps = [
      { afterSeconds: 0, targets: ['head_nurse'], loud: true, repeatEverySeconds: null },
    ];

    beforeEach(async () => {
      saveError = new RequestError('edit_conflict', '', {}, { steps: newerSteps });
      await setSecondStepTime('30');
      await screen.findByText('After 30 s');
      await pressButton('Save changes');
      await screen.findByText('Someone else saved this:');
    });

    test('sees the newer chain beside the edit', () => {
      expect(screen.getByText('At once · Head nurse · Loud')).toBeOnTheScreen();
      expect(screen.getByText('After 30 s')).toBeOnTheScreen();
    });

    test('replaces the newer chain with a second save', async () => {
      saveError = null;
      await pressButton('Save changes');

      await screen.findByText('Changes saved');
      expect(getSaveRequests().at(-1)).toMatchObject([
        'saveChain',
        { expected: { steps: newerSteps } },
      ]);
    });

    test('can drop the edit', async () => {
      await pressButton('Use theirs');

      expect(screen.queryByText('After 30 s')).toBeNull();
    });
  });
});

describe('a head nurse', () => {
  beforeEach(() => renderScreen(buildStaffSession({ roleIds: ['head_nurse'] })));

  test('cannot edit steps', () => {
    expect(screen.queryByRole('button', { name: /^(Edit step|Add a step)/ })).toBeNull();
  });

  test('applies the preset to her department', async () => {
    await selectChip('Assigned nurse first');
    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(getSaveRequests()).toMatchObject([
      ['applyChainPreset', { departmentId: 'department-1', preset: 'assigned_nurse_first' }],
    ]);
  });

  test('names a role for a reason', async () => {
    await pressButton(/^Toilet/);
    await selectChip('Other staff');
    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(getSaveRequests()).toMatchObject([
      ['setReasonRole', { reasonKey: 'toilet', roleId: 'other' }],
    ]);
  });
});
