import AsyncStorage from '@react-native-async-storage/async-storage';
import { EMERGENCY_DRAFT, enqueueCall, INITIAL_ROOM_STATE } from './roomState';
import { readRoomState, writeRoomState } from './roomStorage';

const ROOM_CODE = 'ABCDEFGH23';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

it('restores a queued call with its idempotency key', async () => {
  const state = enqueueCall(INITIAL_ROOM_STATE, EMERGENCY_DRAFT, 'key-1', 0);
  writeRoomState(ROOM_CODE, state);
  expect((await readRoomState(ROOM_CODE))?.requests).toEqual(state.requests);
});

it.each(['{', 'null', '[]', '{"room":null,"activeCall":null,"requests":[{"kind":"cancel"}]}'])(
  'treats the stored text %s as absent',
  async (json) => {
    await AsyncStorage.setItem(`wardlight.room.v1.${ROOM_CODE}`, json);
    expect(await readRoomState(ROOM_CODE)).toBeNull();
  },
);
