import { act, fireEvent, screen } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import type { Notice } from '../../../domain/model/notice';
import { stubCollections } from '../../../test/support/adminScreens';
import { buildDepartment } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import {
  fillFields,
  getRequestInputs,
  mockResponses,
  pressButton,
} from '../../../test/support/screenActions';
import { buildAdminSession, buildStaffSession } from '../../../test/support/sessions';
import { NoticeBell } from '../../components/notices/NoticeBell';
import { updateDocument } from '../../services/firebase/database';
import { sendRequest } from '../../services/firebase/requests';
import { SERVER_TIME } from '../../services/firebase/types';
import { setSession } from '../../services/session/sessionStore';
import { NoticesScreen } from './NoticesScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');

const TEAM_NOTICE: Notice = {
  id: 'notice-1',
  hospitalId: 'hospital-1',
  departmentId: null,
  kind: 'team',
  title: 'Fire drill',
  body: 'Thursday at 14:00.',
  authorId: 'staff-2',
  authorName: 'James Okafor',
  createdAt: new Date('2026-03-03'),
};
const RELEASE_NOTICE: Notice = {
  ...TEAM_NOTICE,
  id: 'notice-2',
  kind: 'release',
  title: 'Version 1.1',
  authorId: null,
  authorName: null,
  createdAt: new Date('2026-03-01'),
};

beforeEach(() => {
  jest.clearAllMocks();
  stubCollections({ notices: [TEAM_NOTICE], releaseNotices: [RELEASE_NOTICE] });
});

test('the bell counts only what is newer than the read marker', () => {
  const session = buildStaffSession({ noticesReadAt: new Date('2026-03-02') });
  renderWithProviders(<NoticeBell />, { session });
  expect(screen.getByRole('button', { name: 'Messages and news, 1 unread' })).toBeOnTheScreen();
});

test('the bell does not count a person’s own message', () => {
  renderWithProviders(<NoticeBell />, { session: buildStaffSession({ id: 'staff-2' }) });
  expect(screen.getByRole('button', { name: 'Messages and news, 1 unread' })).toBeOnTheScreen();
});

test('opening the screen moves the read marker', () => {
  renderWithProviders(<NoticesScreen />);
  expect(updateDocument).toHaveBeenCalledWith('hospitals/hospital-1/staff/staff-1', {
    noticesReadAt: SERVER_TIME,
  });
});

test('new notices stay marked while the screen is open', () => {
  renderWithProviders(<NoticesScreen />);
  act(() => setSession(buildStaffSession({ noticesReadAt: new Date() })));
  expect(screen.getAllByText('New')).toHaveLength(2);
});

test('a nurse can neither post nor delete', () => {
  renderWithProviders(<NoticesScreen />);
  expect(screen.queryByRole('button', { name: /New message|Delete/ })).toBeNull();
});

test('a failed post says so and keeps the text', async () => {
  jest.mocked(sendRequest).mockRejectedValueOnce(new RequestError('unreachable', 'Timeout'));
  renderWithProviders(<NoticesScreen />, { session: buildAdminSession() });
  await pressButton('New message');
  fireEvent.changeText(screen.getByLabelText('Subject'), 'Bed 207');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Out of use');
  await pressButton('Post message');
  await screen.findByText('Can’t reach the server, try again');
  expect(screen.getByDisplayValue('Out of use')).toBeOnTheScreen();
});

test('a message to a department names it', () => {
  const department = buildDepartment();
  stubCollections({ departmentNotices: [{ ...TEAM_NOTICE, departmentId: department.id }] });
  renderWithProviders(<NoticesScreen />);
  expect(screen.getByText(department.name)).toBeOnTheScreen();
});

test('a head nurse’s message goes to her department by default', async () => {
  mockResponses({});
  const departments = [buildDepartment(), buildDepartment({ id: 'department-2', name: 'Surgery' })];
  const session = buildStaffSession({ roleIds: ['head_nurse'] }, { departments });
  renderWithProviders(<NoticesScreen />, { session });
  await pressButton('New message');
  fillFields({ Subject: 'Linen', Message: 'Delivery at ten.' });
  await pressButton('Post message');
  expect(getRequestInputs('postNotice')).toMatchObject([{ departmentId: 'department-1' }]);
});
