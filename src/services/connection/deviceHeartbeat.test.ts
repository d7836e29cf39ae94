import { subscribeToDocument, updateDocument } from '../firebase/database';
import { MIN_HEARTBEAT_INTERVAL_MS, startDeviceHeartbeat } from './deviceHeartbeat';

jest.mock('../firebase/database');

const flushPromises = () => new Promise(setImmediate);

function startHeartbeat(changes = {}) {
  const onMissing = jest.fn();
  const onConfirmed = jest.fn();
  const heartbeat = startDeviceHeartbeat('hospitals/hospital-1/devices/device-1', onMissing);
  const observer = jest.mocked(subscribeToDocument).mock.lastCall?.[1];
  const deliverSnapshot = (device: object | null) => observer?.onData(device);
  deliverSnapshot({ lastSeen: new Date(1000) });
  void heartbeat.writeHeartbeat(changes).then(onConfirmed);
  return { heartbeat, deliverSnapshot, onConfirmed, onMissing };
}

test('a committed write alone does not confirm the heartbeat', async () => {
  const { onConfirmed } = startHeartbeat();

  await flushPromises();

  expect(updateDocument).toHaveBeenCalled();
  expect(onConfirmed).not.toHaveBeenCalled();
});

test('a snapshot alone does not confirm the heartbeat', async () => {
  jest.mocked(updateDocument).mockReturnValueOnce(new Promise(() => {}));
  const { deliverSnapshot, onConfirmed } = startHeartbeat();

  deliverSnapshot({ lastSeen: new Date(2000) });
  await flushPromises();

  expect(onConfirmed).not.toHaveBeenCalled();
});

test('a write that comes back through the listener confirms it with the commit time', async () => {
  const { deliverSnapshot, onConfirmed } = startHeartbeat();
  await flushPromises();

  deliverSnapshot({ lastSeen: new Date(2000) });
  await flushPromises();

  expect(onConfirmed).toHaveBeenCalledWith(new Date(2000));
});

test('reports a deleted device document', () => {
  const { deliverSnapshot, onMissing } = startHeartbeat();

  deliverSnapshot(null);

  expect(onMissing).toHaveBeenCalledTimes(1);
});

describe('after a confirmed heartbeat', () => {
  const NO_BOARD = { departmentIds: [] };
  const OPEN_BOARD = { departmentIds: ['department-1'] };
  const SHARED_POST = {};

  async function confirmHeartbeat(changes: object) {
    const { heartbeat, deliverSnapshot } = startHeartbeat(changes);
    await flushPromises();
    deliverSnapshot({ lastSeen: new Date(2000) });
    await flushPromises();
    return heartbeat;
  }

  test.each([
    ['a phone without a board', false, NO_BOARD, NO_BOARD],
    ['a phone that opens its board', true, NO_BOARD, OPEN_BOARD],
    ['a phone that closes its board', true, OPEN_BOARD, NO_BOARD],
    ['an open board', true, OPEN_BOARD, OPEN_BOARD],
    ['a shared post', true, SHARED_POST, SHARED_POST],
  ])('the next probe of %s writes: %s', async (_name, isDue, previousChanges, changes) => {
    const heartbeat = await confirmHeartbeat(previousChanges);
    expect(heartbeat.isWriteDue(changes)).toBe(isDue);
  });

  test('a phone without a board writes again after the minimum interval', async () => {
    const heartbeat = await confirmHeartbeat(NO_BOARD);
    const dueAtMs = Date.now() + MIN_HEARTBEAT_INTERVAL_MS;
    jest.spyOn(Date, 'now').mockReturnValueOnce(dueAtMs);
    expect(heartbeat.isWriteDue(NO_BOARD)).toBe(true);
  });
});
