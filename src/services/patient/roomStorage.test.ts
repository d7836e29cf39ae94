import AsyncStorage from '@react-native-async-storage/async-storage';
import { expectLog } from '../../../test/support/expectLog';
import { enqueueCall } from './queueUpdates';
import { EMERGENCY_DRAFT, INITIAL_ROOM_STATE } from './roomState';
import { createStoredRoom } from './roomStorage';

const ROOM_CODE = 'ABCDEFGH23';
const storedRoom = createStoredRoom(ROOM_CODE);

it('restores a queued call with its idempotency key', async () => {
  const state = enqueueCall(INITIAL_ROOM_STATE, EMERGENCY_DRAFT);
  storedRoom.write(state);
  expect((await storedRoom.read())?.requests).toEqual(state.requests);
});

it.each(['{', 'null', '[]', '{"room":null,"activeCall":null,"requests":[{"kind":"cancel"}]}'])(
  'treats the stored text %s as absent',
  async (json) => {
    expectLog(/AsyncStorage failed for key/);
    await AsyncStorage.setItem(`wardlight.room.v1.${ROOM_CODE}`, json);
    expect(await storedRoom.read()).toBeNull();
  },
);
