import {
  getRingingSound,
  setOpenCalls,
  startBoardServices,
} from '../../../test/support/boardScreen';
import { buildCall } from '../../../test/support/documents';
import { buildSharedPostSession } from '../../../test/support/sessions';
import { setStoreState } from '../../../test/support/stores';
import { sendRequest } from '../firebase/requests';
import { sessionStore } from '../session/sessionStore';

jest.mock('expo-keep-awake');
jest.mock('../firebase/database');
jest.mock('../firebase/requests');
jest.useFakeTimers();

describe('a shared post without a mounted board', () => {
  beforeEach(() => {
    jest.mocked(sendRequest).mockClear();
    const session = buildSharedPostSession();
    setStoreState(sessionStore, { session });
    setOpenCalls({ status: 'live', calls: [] });
    startBoardServices(session);
  });

  it('rings for a new emergency', () => {
    setOpenCalls({ calls: [buildCall({ type: 'emergency' })] });
    expect(getRingingSound()).toBe('emergency');
  });

  it('acknowledges a new call', () => {
    setOpenCalls({ calls: [buildCall()] });
    expect(sendRequest).toHaveBeenCalledWith('handleCallRequest', 'acknowledgeCalls', {
      callIds: ['call-1'],
    });
  });
});
