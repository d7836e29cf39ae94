import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { RequestError } from '../../../domain/errors';
import { WEEKDAYS } from '../../../domain/model/shift';
import {
  getSentRequests,
  resetScreenState,
  stubCollections,
} from '../../../test/support/adminScreens';
import { buildStaff } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import {
  buildScheduleDay,
  buildWeeklyShift,
  DAY_TIMES,
  NIGHT_TIMES,
} from '../../../test/support/schedules';
import { pressButton } from '../../../test/support/screenActions';
import { buildAdminSession } from '../../../test/support/sessions';
import { NextShiftsSection } from '../../components/profile/NextShiftsSection';
import { sendRequest } from '../../services/firebase/requests';
import { ShiftsScreen } from './ShiftsScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.mock('../../services/serverClock', () => ({
  ...jest.requireActual('../../services/serverClock'),
  getServerTime: () => new Date('2027-02-08T09:00Z'),
}));
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const session = buildAdminSession();
const mariaId = session.staff.id;

const toggleChip = (name: string) => fireEvent.press(screen.getByRole('checkbox', { name }));

async function saveChanges() {
  await pressButton('Save changes');
  await screen.findByText('Changes saved');
}

// Maria works days and Grace nights. Ewa replaces Maria on Wednesday, and Saturday's night nurse has left.
beforeEach(() => {
  resetScreenState();
  stubCollections({
    staff: [
      buildStaff({ id: mariaId }),
      buildStaff({ id: 'ewa', displayName: 'Ewa Nowak' }),
      buildStaff({ id: 'grace', displayName: 'Grace Lim' }),
    ],
    shifts: WEEKDAYS.flatMap((weekday) => [
      buildWeeklyShift(mariaId, weekday),
      buildWeeklyShift(weekday === 6 ? 'deactivated' : 'grace', weekday, NIGHT_TIMES),
    ]),
    scheduleDays: [
      buildScheduleDay('2027-02-10', [{ ...DAY_TIMES, staffIds: ['ewa'] }], [mariaId, 'ewa']),
    ],
  });
});

describe('ShiftsScreen', () => {
  beforeEach(() => renderWithProviders(<ShiftsScreen />, { session }));

  test('counts the hours of a deactivated person as a gap', () => {
    expect(
      screen.getByText('No nurse is scheduled on Saturday, February 13 from 19:00 to 07:00.'),
    ).toBeOnTheScreen();
  });

  test('changes only the chosen date by default', async () => {
    await pressButton(/February 9.*Maria Santos/);
    toggleChip('Maria Santos');
    toggleChip('Ewa Nowak');
    await saveChanges();

    expect(getSentRequests()).toMatchObject([
      [
        'saveScheduleDay',
        {
          day: '2027-02-09',
          slots: [{ staffIds: ['ewa'] }, { staffIds: ['grace'] }],
          expected: { '2027-02-09': [{ staffIds: [mariaId] }, { staffIds: ['grace'] }] },
        },
      ],
    ]);
  });

  test('an edit for every week does not make a substitute weekly', async () => {
    await pressButton(/February 10.*Ewa Nowak/);
    toggleChip('Grace Lim');
    fireEvent.press(screen.getByRole('radio', { name: 'Every week' }));
    await saveChanges();

    expect(getSentRequests()).toMatchObject([
      ['saveSchedule', { weekdays: [3], slots: [{ staffIds: ['grace', mariaId].sort() }, {}] }],
    ]);
  });

  test('after a conflict, shows the newer shifts and keeps those that were not edited', async () => {
    const newerSlots = [
      { ...DAY_TIMES, staffIds: [mariaId] },
      { ...NIGHT_TIMES, staffIds: ['ewa'] },
    ];
    const conflict = new RequestError('edit_conflict', 'Stub', {}, { '2027-02-09': newerSlots });
    jest.mocked(sendRequest).mockRejectedValueOnce(conflict);
    await pressButton(/February 9.*Maria Santos/);
    toggleChip('Maria Santos');
    toggleChip('Grace Lim');
    await pressButton('Save changes');

    expect(await screen.findByText(/19:00–07:00. Ewa Nowak/)).toBeOnTheScreen();
    await saveChanges();
    expect(getSentRequests()[1]?.[1]).toMatchObject({
      slots: [{ staffIds: ['grace'] }, { staffIds: ['ewa'] }],
      expected: { '2027-02-09': newerSlots },
    });
  });

  test('copies a weekday to the chosen ones', async () => {
    await pressButton('Copy to other days');
    toggleChip('Saturday');
    await pressButton('Copy shifts');

    await screen.findByText('Changes saved');
    expect(getSentRequests()).toMatchObject([
      ['saveSchedule', { weekdays: [6], slots: [DAY_TIMES, { staffIds: ['grace'] }] }],
    ]);
  });

  test('saves the time chosen in the system picker', async () => {
    await pressButton(/February 8.*Grace Lim/);
    if (Platform.OS === 'android') await pressButton('Starts');
    const [startPicker] = screen.UNSAFE_getAllByType(DateTimePicker);
    fireEvent(startPicker!, 'valueChange', {}, new Date(2001, 0, 15, 21, 30));
    await saveChanges();

    expect(getSentRequests()).toMatchObject([
      ['saveScheduleDay', { slots: [DAY_TIMES, { start: '21:30', end: '07:00' }] }],
    ]);
  });
});

test('Next shifts starts with the running shift and omits a date that was given away', () => {
  const staff = { ...session.staff, departmentIds: ['department-1'] };
  renderWithProviders(<NextShiftsSection />, { session: { ...session, staff } });

  expect(screen.getAllByText(/February/).map(({ props }) => props.children)).toEqual([
    'Monday, February 8',
    'Tuesday, February 9',
    'Thursday, February 11',
    'Friday, February 12',
    'Saturday, February 13',
  ]);
});
