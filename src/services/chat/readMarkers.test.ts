import { buildCall } from '../../../test/support/documents';
import { buildStaffSession } from '../../../test/support/sessions';
import { setSession } from '../session/sessionStore';
import { countUnreadMessages, markChatRead, readMarkerStore } from './readMarkers';

const call = buildCall({ patientMessageCount: 2 });

const signInAs = (id: string) => setSession(buildStaffSession({ id }));
const getMarkers = () => readMarkerStore.getState().markers ?? [];

beforeEach(async () => {
  signInAs('first-nurse');
  await markChatRead(call, 'staff');
});

test('only messages after the last reading are unread', () => {
  expect(countUnreadMessages(getMarkers(), { ...call, patientMessageCount: 3 }, 'staff')).toBe(1);
});

test('a colleague who signs in on the same phone has their own count', () => {
  signInAs('second-nurse');

  expect(countUnreadMessages(getMarkers(), call, 'staff')).toBe(2);
});

test('a further written reason is not an unread message', () => {
  const reason = { at: new Date(), reasonKey: null, text: 'And a blanket', messageId: 'message-1' };
  const callWithReason = { ...call, patientMessageCount: 3, addedReasons: [reason] };

  expect(countUnreadMessages(getMarkers(), callWithReason, 'staff')).toBe(0);
});
