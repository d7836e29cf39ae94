import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { TEST_PIN } from '../../../dev/testLogins';
import type { Staff } from '../../../domain/model/staff';
import { resetScreenState, stubCollections } from '../../../test/support/adminScreens';
import { buildDepartment, buildStaff } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { getRequestInputs, mockResponses, pressButton } from '../../../test/support/screenActions';
import {
  buildAdminSession,
  buildSharedPostSession,
  buildStaffSession,
} from '../../../test/support/sessions';
import { sendRequest } from '../../services/firebase/requests';
import type { Session } from '../../services/session/sessionStore';
import { actorPromptStore } from '../../services/sharedPost/actorPrompt';
import { AssignBedsScreen } from './AssignBedsScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.mock('../../hooks/navigation/useAppNavigation', () => ({
  ...jest.requireActual('../../hooks/navigation/useAppNavigation'),
  useGoBack: () => jest.fn(),
}));

const ROOM_IDS = range(501, 533).map(String);
const listBeds = { beds: ROOM_IDS.map((id) => ({ id, label: id })) };
const HEAD_NURSE = buildStaffSession({ id: 'head', displayName: 'Helen', roleIds: ['head_nurse'] });
const DOCTOR = buildStaff({ id: 'omar', displayName: 'Dr Omar Haddad', roleIds: ['doctor'] });

function buildNurse(name: string, roomIds: string[] = [], endedAt: Date | null = null): Staff {
  const bedAssignments = [{ departmentId: 'department-1', roomIds, endedAt }];
  return buildStaff({ id: name, displayName: name, onShift: endedAt === null, bedAssignments });
}

async function renderScreen(staff: Staff[], session: Session = HEAD_NURSE) {
  stubCollections({ staff });
  renderWithProviders(<AssignBedsScreen />, { session });
  await screen.findByRole('checkbox', { name: /^501,/ });
}

const pressBed = (label: string) =>
  fireEvent.press(screen.getByRole('checkbox', { name: new RegExp(`^${label},`) }));
const choosePerson = (name: string) =>
  fireEvent.press(screen.getByRole('radio', { name: new RegExp(`^${name},`) }));

function expectSaved(assignments: { staffId: string; roomIds: string[] }[]) {
  expect(getRequestInputs('saveAssignments')).toEqual([
    { departmentId: 'department-1', assignments },
  ]);
}

beforeEach(() => {
  resetScreenState();
  mockResponses({ listBeds, saveAssignments: { shouldOfferPreset: false } });
});

test('a nurse is chosen at first, although a doctor’s name sorts before hers', async () => {
  await renderScreen([DOCTOR, buildNurse('Maria')]);
  expect(screen.getByRole('radio', { name: /^Maria,/ })).toBeChecked();
});

test('a name that starts with a title is not shortened to the title', async () => {
  await renderScreen([DOCTOR]);
  expect(screen.getByText('Dr Omar Haddad 0')).toBeOnTheScreen();
});

test('three taps give 32 beds to the 4 nurses on shift', async () => {
  await renderScreen([
    HEAD_NURSE.staff,
    ...['Ana', 'Ben', 'Cem', 'Dia'].map((name) => buildNurse(name)),
  ]);
  for (const buttonName of ['Split evenly', 'Split evenly', 'Save']) await pressButton(buttonName);
  expectSaved([
    { staffId: 'Ana', roomIds: ROOM_IDS.slice(0, 8) },
    { staffId: 'Ben', roomIds: ROOM_IDS.slice(8, 16) },
    { staffId: 'Cem', roomIds: ROOM_IDS.slice(16, 24) },
    { staffId: 'Dia', roomIds: ROOM_IDS.slice(24) },
  ]);
});

test('a tapped bed goes to the chosen person', async () => {
  await renderScreen([buildNurse('Ana'), buildNurse('Ben', ['501'])]);
  choosePerson('Ben');
  pressBed('502');
  await pressButton('Save');
  expectSaved([{ staffId: 'Ben', roomIds: ['501', '502'] }]);
});

test('a second tap gives a colleague’s bed back to her', async () => {
  await renderScreen([buildNurse('Ana'), buildNurse('Ben', ['501'])]);
  pressBed('501');
  pressBed('501');
  expect(screen.getByRole('checkbox', { name: '501, Ben' })).toBeOnTheScreen();
});

test('one tap takes over the beds of someone whose shift has ended', async () => {
  await renderScreen([buildNurse('Ana'), buildNurse('Ben', ['501', '502'], new Date())]);
  await pressButton('Take over from Ben');
  await pressButton('Save');
  expectSaved([{ staffId: 'Ana', roomIds: ['501', '502'] }]);
});

test('a nurse who is back on shift is not treated as her own namesake', async () => {
  await renderScreen([{ ...buildNurse('Ana', ['501'], new Date()), onShift: true }]);
  expect(screen.getByText('Shift ended: Ana')).toBeOnTheScreen();
});

test('the menu takes over the beds of a colleague who is about to leave', async () => {
  await renderScreen([buildNurse('Ana', ['503']), buildNurse('Ben', ['501'])]);
  await pressButton('More actions');
  await pressButton(/^Take over from Ben/);
  await pressButton('Save');
  expectSaved([{ staffId: 'Ana', roomIds: ['501', '503'] }]);
});

test('the preset is applied when the first save offers it and the head nurse agrees', async () => {
  mockResponses({ listBeds, saveAssignments: { shouldOfferPreset: true } });
  await renderScreen([buildNurse('Ana')]);
  pressBed('501');
  await pressButton('Save');
  await pressButton('Ring the bed’s nurse first');
  expect(getRequestInputs('applyChainPreset')).toEqual([
    { departmentId: 'department-1', preset: 'assigned_nurse_first' },
  ]);
});

test('a failed save keeps the tapped beds', async () => {
  mockResponses({ listBeds, saveAssignments: 'unreachable' });
  await renderScreen([buildNurse('Ana')]);
  pressBed('501');
  await pressButton('Save');
  expect(screen.getByRole('checkbox', { name: '501, Ana' })).toBeChecked();
});

test('a nurse takes and releases beds for herself', async () => {
  const nurse = buildNurse('Ben', ['501']);
  await renderScreen([buildNurse('Ana', ['502']), nurse], buildStaffSession(nurse));
  pressBed('501');
  pressBed('502');
  await pressButton('Save');
  expectSaved([{ staffId: 'Ben', roomIds: ['502'] }]);
});

test('a nurse who is off shift is told how to take beds', async () => {
  await renderScreen([buildNurse('Ana')], buildStaffSession({ onShift: false }));
  expect(screen.getByText('Go on shift in this department to take beds.')).toBeOnTheScreen();
});

test('a shared post asks the PIN only of the person concerned or the head nurse', async () => {
  const staff = [buildNurse('Ana'), buildNurse('Ben'), HEAD_NURSE.staff];
  await renderScreen(staff, buildSharedPostSession());
  pressBed('501');
  await pressButton('Save');
  const { prompt } = actorPromptStore.getState();
  expect(staff.filter((member) => prompt?.subject?.canAct?.(member)).map(({ id }) => id)).toEqual([
    'Ana',
    'head',
  ]);
  await act(async () => prompt?.dismissPrompt());
});

test('at a shared post, the PIN of the save also applies the offered preset', async () => {
  const sharedPostActor = { staffId: 'head', pin: TEST_PIN };
  mockResponses({ listBeds, saveAssignments: { shouldOfferPreset: true } });
  await renderScreen([buildNurse('Ana'), HEAD_NURSE.staff], buildSharedPostSession());
  pressBed('501');
  await pressButton('Save');
  await act(async () => actorPromptStore.getState().prompt?.submitActor(sharedPostActor));
  await pressButton('Ring the bed’s nurse first');
  expect(sendRequest).toHaveBeenLastCalledWith(
    'handleCallRequest',
    'applyChainPreset',
    { departmentId: 'department-1', preset: 'assigned_nurse_first' },
    { sharedPostActor },
  );
});

test('an administrator is led to add the rooms of a department without beds', async () => {
  mockResponses({ listBeds: { beds: [] } });
  stubCollections({});
  const session = buildAdminSession({ departments: [buildDepartment({ id: 'empty' })] });
  const { onNavigate } = renderWithProviders(<AssignBedsScreen />, { session });
  await pressButton('Add rooms');
  expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({
    name: 'AdminRoomImport',
    params: { departmentId: 'empty' },
  });
});
