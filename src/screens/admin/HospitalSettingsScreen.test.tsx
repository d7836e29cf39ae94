import { fireEvent, screen } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import { getSentRequests, resetScreenState } from '../../../test/support/adminScreens';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { fillFields, pressButton } from '../../../test/support/screenActions';
import { buildAdminSession } from '../../../test/support/sessions';
import { sendRequest } from '../../services/firebase/requests';
import { HospitalSettingsScreen } from './HospitalSettingsScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');

const session = buildAdminSession();

beforeEach(() => {
  resetScreenState();
  renderWithProviders(<HospitalSettingsScreen />, { session });
});

/** Adds one character at a time to what the field shows, as a keyboard does. */
function typeText(label: string, text: string) {
  fillFields({ [label]: '' });
  for (const character of text) {
    fillFields({ [label]: screen.getByLabelText(label).props.value + character });
  }
}

test('sends the entered minutes as seconds', async () => {
  fireEvent.changeText(screen.getByLabelText('Long-wait hint, in minutes'), '3');
  await pressButton('Save changes');

  await screen.findByText('Changes saved');
  expect(getSentRequests()).toContainEqual([
    'updateAlertSettings',
    { longWaitSeconds: 180, expected: { longWaitSeconds: 300 } },
  ]);
});

test('asks before a shorter retention deletes calls', async () => {
  fireEvent.changeText(screen.getByLabelText('Days to keep finished calls'), '7');
  await pressButton('Save changes');

  expect(await screen.findByText('Delete calls older than 7 days?')).toBeOnTheScreen();
  expect(getSentRequests()).toEqual([]);
});

test('asks before a shorter retention deletes log entries', async () => {
  fireEvent.changeText(screen.getByLabelText('Days to keep the activity log'), '90');
  await pressButton('Save changes');

  expect(await screen.findByText('Delete log entries older than 90 days?')).toBeOnTheScreen();
  expect(getSentRequests()).toEqual([]);
});

test('saves a longer log retention without asking', async () => {
  fireEvent.changeText(screen.getByLabelText('Days to keep the activity log'), '2555');
  await pressButton('Save changes');

  await screen.findByText('Changes saved');
  expect(getSentRequests()).toContainEqual([
    'updateAlertSettings',
    { logRetentionDays: 2555, expected: { logRetentionDays: 365 } },
  ]);
});

test('1.5 minutes is saved as 90 seconds', async () => {
  typeText('Long-wait hint, in minutes', '1.5');
  await pressButton('Save changes');

  await screen.findByText('Changes saved');
  expect(getSentRequests()).toMatchObject([['updateAlertSettings', { longWaitSeconds: 90 }]]);
});

test('a fraction in a whole-number field stays as typed, with an error', async () => {
  typeText('Days to keep finished calls', '7.5');
  await pressButton('Save changes');

  expect(await screen.findByText('Enter 7 to 90 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Days to keep finished calls')).toHaveDisplayValue('7.5');
});

describe('after someone else has renamed the hospital', () => {
  beforeEach(async () => {
    jest
      .mocked(sendRequest)
      .mockRejectedValueOnce(new RequestError('edit_conflict', '', {}, { name: 'Lakeside' }));
    fillFields({ 'Hospital name': 'Hillside' });
    await pressButton('Save changes');
    await screen.findByText('Someone else saved this:');
  });

  test('their name shows beside the typed one', () => {
    expect(screen.getByText('Lakeside')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hospital name')).toHaveDisplayValue('Hillside');
  });

  test('a second save replaces their name', async () => {
    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(getSentRequests().at(-1)).toEqual([
      'updateHospital',
      { name: 'Hillside', expected: { name: 'Lakeside' } },
    ]);
  });

  test('"Use theirs" puts their name in the field', async () => {
    await pressButton('Use theirs');

    expect(screen.getByLabelText('Hospital name')).toHaveDisplayValue('Lakeside');
    expect(screen.queryByText('Someone else saved this:')).not.toBeOnTheScreen();
  });
});
