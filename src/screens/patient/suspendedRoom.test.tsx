import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  gateway,
  openRoom,
  receiveCall,
  sendWaterCall,
  setUpRoomTests,
  tapButton,
} from '../../../test/support/roomScreen';

const WARNING = 'Nurse calls are switched off here';
const EMERGENCY_BUTTON = { name: /^Emergency/ };

setUpRoomTests();

test("a suspended hospital's room shows the station's phone in place of the call buttons", async () => {
  gateway.isSuspended = true;
  await openRoom();
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /7946 0100/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', EMERGENCY_BUTTON)).toBeNull();
});

test('a page that was opened before the suspension says so at its next call', async () => {
  await openRoom();
  gateway.isSuspended = true;
  await tapButton(EMERGENCY_BUTTON.name);
  await advanceTime(0);
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test('a patient whose call the suspension closes is told why', async () => {
  await sendWaterCall();
  gateway.isSuspended = true;
  receiveCall({ status: 'cancelled', statusActorId: null });
  await advanceTime(0);
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test('the warning stays while the server cannot be reached', async () => {
  gateway.isSuspended = true;
  await openRoom();
  gateway.network = 'offline';
  await tapButton('Try again');
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test('the call buttons return by themselves after the hospital is resumed', async () => {
  await openRoom();
  gateway.isSuspended = true;
  await tapButton(EMERGENCY_BUTTON.name);
  await advanceTime(0);
  gateway.isSuspended = false;
  await advanceTime(60_000);
  expect(screen.getByRole('button', EMERGENCY_BUTTON)).toBeOnTheScreen();
  expect(gateway.calls).toEqual([]);
});
