import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  getSentRequests,
  resetScreenState,
  stubCollections,
} from '../../../test/support/adminScreens';
import { buildStaff } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { buildWeeklyShift, DAY_TIMES, NIGHT_TIMES } from '../../../test/support/schedules';
import { pressButton } from '../../../test/support/screenActions';
import { buildAdminSession } from '../../../test/support/sessions';
import { subscribeToDocument } from '../../services/firebase/database';
import { RosterImportScreen } from './RosterImportScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function pasteRoster(...lines: string[]) {
  fireEvent.press(screen.getByRole('radio', { name: 'Paste rows' }));
  fireEvent.changeText(screen.getByLabelText('Rows from a spreadsheet'), lines.join('\n'));
}

async function selectOption(label: string, value: string) {
  if (Platform.OS === 'ios') await pressButton(label);
  const pickers = screen.UNSAFE_getAllByType(Picker);
  fireEvent(
    pickers.find(({ props }) => props.prompt === label)!,
    'valueChange',
    value,
  );
}

// Ben works Mondays, and the department knows that D is a day shift. 1 February 2027 is a Monday.
beforeEach(() => {
  resetScreenState();
  stubCollections({
    staff: [
      buildStaff({ id: 'ana', displayName: 'Ana Soto' }),
      buildStaff({ id: 'ben', displayName: 'Ben Cole' }),
    ],
    shifts: [buildWeeklyShift('ben', 1)],
  });
  jest.mocked(subscribeToDocument).mockImplementation((_ref, observer) => {
    observer.onData({ codes: [{ code: 'd', times: DAY_TIMES }] });
    return () => undefined;
  });
  renderWithProviders(<RosterImportScreen />, { session: buildAdminSession() });
});

test('asks only about the code that is not remembered, and sends the answer along', async () => {
  pasteRoster('Name\t2027-02-02\t2027-02-03', 'Ana Soto\tD\tN');
  expect(screen.getByRole('button', { name: 'Save shifts' })).toBeDisabled();

  await selectOption('N', '19:00–07:00');
  await pressButton('Save shifts');

  await screen.findByText('Roster imported');
  expect(getSentRequests()[0]?.[1]).toMatchObject({
    slotsByDay: { '2027-02-02': [DAY_TIMES], '2027-02-03': [NIGHT_TIMES] },
    codes: [{ code: 'd' }, { code: 'n', times: NIGHT_TIMES }],
  });
});

test('shows the shifts that would be removed, and asks before it sends anything', async () => {
  pasteRoster('Name\t2027-02-01', 'Ana Soto\tD');
  expect(screen.getByText('Ben Cole')).toBeOnTheScreen();

  await pressButton('Save shifts');

  expect(await screen.findByText(/^Replace the shifts of/)).toBeOnTheScreen();
  expect(getSentRequests()).toEqual([]);
});

test('a person whose row is unreadable keeps their shift', async () => {
  pasteRoster('Date\tShift\tName', '2027-02-01\tD\tAna Soto', '2027-02-01\t\tBen Cole');

  await pressButton('Save shifts');
  await pressButton('Replace');

  await screen.findByText('Roster imported');
  expect(getSentRequests()[0]?.[1]).toMatchObject({
    slotsByDay: { '2027-02-01': [{ ...DAY_TIMES, staffIds: ['ana', 'ben'] }] },
  });
});

test('an answer about the date order does not carry over to another table', async () => {
  pasteRoster('Date\tShift\tName', '01/04/2027\tD\tAna Soto');
  await selectOption('Which date is 01/04/2027?', 'dayFirst');
  expect(screen.getByRole('button', { name: 'Save shifts' })).toBeEnabled();

  pasteRoster('Date\tShift\tName', '02/05/2027\tD\tAna Soto');

  expect(screen.getByRole('button', { name: 'Save shifts' })).toBeDisabled();
});

test('the preview counts the shifts that an unreadable row keeps', async () => {
  pasteRoster('Date\tShift\tName', '2027-02-01\tD\tAna Soto', '2027-02-01\t\tBen Cole');

  expect(await screen.findByText('Kept: 1')).toBeOnTheScreen();
});

test('a roster of one date is headed by that date, not by a range', async () => {
  pasteRoster('Date\tShift\tName', '2027-02-01\tD\tAna Soto');

  expect(await screen.findByText('Feb 1, 2027')).toBeOnTheScreen();
});
