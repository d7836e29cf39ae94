import { subscribeToDocument, updateDocument } from '../firebase/database';
import { startDeviceHeartbeat } from './deviceHeartbeat';

jest.mock('../firebase/database');

const flushPromises = () => new Promise(setImmediate);

function startHeartbeat() {
  const onMissing = jest.fn();
  const onConfirmed = jest.fn();
  const heartbeat = startDeviceHeartbeat('hospitals/hospital-1/devices/device-1', onMissing);
  const observer = jest.mocked(subscribeToDocument).mock.lastCall?.[1];
  const deliverSnapshot = (device: object | null) => observer?.onData(device);
  deliverSnapshot({ lastSeen: new Date(1000) });
  void heartbeat.writeHeartbeat({}).then(onConfirmed);
  return { deliverSnapshot, onConfirmed, onMissing };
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
