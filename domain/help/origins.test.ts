import { addSeconds } from 'date-fns/addSeconds';
import { buildCall, buildHelpRequest } from '../../test/support/documents';
import { TEST_START_TIME } from '../../test/support/TestClock';
import { findLikelyLocation } from './origins';

const attendedCall = buildCall({
  roomLabel: '501 A',
  holderStaffId: 'ben',
  status: 'with_patient',
});

test('the call that a person attends comes before one that they accepted later', () => {
  const acceptedCall = buildCall({
    roomLabel: '502 A',
    holderStaffId: 'ben',
    status: 'accepted',
    statusChangedAt: addSeconds(TEST_START_TIME, 60),
  });
  expect(findLikelyLocation('ben', [acceptedCall, attendedCall], [])?.roomLabel).toBe('501 A');
});

test('their open request comes before their call', () => {
  const request = buildHelpRequest({ fromStaffId: 'ben', roomLabel: '505 A' });
  expect(findLikelyLocation('ben', [attendedCall], [request])?.roomLabel).toBe('505 A');
});

test("a colleague's call and a hand-over that is not yet accepted give no location", () => {
  const handOver = buildCall({ holderStaffId: 'aoife', status: 'received' });
  expect(findLikelyLocation('aoife', [attendedCall, handOver], [])).toBeNull();
});
