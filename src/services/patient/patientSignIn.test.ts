import { RequestError } from '../../../domain/errors';
import { getCurrentUid, signInAnonymously, signInWithToken } from '../firebase/auth';
import { sendRequest } from '../firebase/requests';
import { ensurePatientSignIn } from './patientSignIn';

jest.mock('../firebase/auth');
jest.mock('../firebase/requests');

const ROOM_CODE = 'ABCDEFGH23';

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(getCurrentUid).mockResolvedValue(null);
});

it('keeps an existing sign-in', async () => {
  jest.mocked(getCurrentUid).mockResolvedValue('patient-1');
  await ensurePatientSignIn(ROOM_CODE);
  expect(signInAnonymously).not.toHaveBeenCalled();
});

it('creates one account for concurrent callers', async () => {
  await Promise.all([ensurePatientSignIn(ROOM_CODE), ensurePatientSignIn(ROOM_CODE)]);
  expect(signInAnonymously).toHaveBeenCalledTimes(1);
});

it('signs in with a token for the room when the anonymous quota is used up', async () => {
  jest.mocked(signInAnonymously).mockRejectedValue(new RequestError('rate_limited', ''));
  jest.mocked(sendRequest).mockResolvedValue({ customToken: 'room-token' });
  await ensurePatientSignIn(ROOM_CODE);
  expect(signInWithToken).toHaveBeenCalledWith('patient', 'room-token');
});

it('tries again after a failed attempt', async () => {
  jest.mocked(signInAnonymously).mockRejectedValueOnce(new RequestError('unreachable', ''));
  await expect(ensurePatientSignIn(ROOM_CODE)).rejects.toMatchObject({ code: 'unreachable' });
  await expect(ensurePatientSignIn(ROOM_CODE)).resolves.toBeUndefined();
});
