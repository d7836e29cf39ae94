import { RequestError } from '../../../domain/errors';
import {
  advanceTime,
  countAlertsInQuery,
  deliverAlert,
  deliverCall,
  DEVICE_TOKEN,
  getRequestInputs,
  getRingingSound,
  restartAlertDevice,
  setOpenCalls,
  setRequestError,
  startAlertDevice,
  stopAlertDevice,
} from '../../../test/support/alertDevice';
import { buildCall } from '../../../test/support/documents';

jest.mock('../audio/ringer');
jest.mock('../firebase/database');
jest.mock('../firebase/requests');

const UNREACHABLE = new RequestError('unreachable', 'Timed out');

const getAcknowledgements = () => getRequestInputs('acknowledgeAlerts') as { alertIds: string[] }[];

async function deliverClosedCalls(count: number, intervalMs: number) {
  for (let index = 0; index < count; index += 1) {
    await deliverAlert({ callId: `closed-call-${index}` });
    await advanceTime(intervalMs);
  }
}

beforeEach(() => startAlertDevice());
afterEach(stopAlertDevice);

describe('an older open call', () => {
  it('keeps ringing after 250 newer alerts', async () => {
    await deliverCall(buildCall());

    await deliverClosedCalls(250, 100);

    expect(getRingingSound()).toBe('regular');
  });

  it('rings after a restart with 250 newer alerts', async () => {
    await deliverCall(buildCall());
    await deliverClosedCalls(250, 100);

    await restartAlertDevice();

    expect(getRingingSound()).toBe('regular');
  });

  it('rings after a restart just before its hourly repeat', async () => {
    await deliverCall(buildCall());
    await advanceTime(59 * 60_000);
    await deliverAlert({ kind: 'message' });

    await restartAlertDevice();

    expect(getRingingSound()).toBe('regular');
  });
});

it('reads at most 10 old alerts again when it reconnects late in a shift', async () => {
  const readCounts = [];
  for (let index = 0; index < 50; index += 1) {
    await deliverClosedCalls(1, 180_000);
    readCounts.push(countAlertsInQuery());
  }

  expect(Math.max(...readCounts)).toBeLessThanOrEqual(10);
});

it('receives alerts on a device whose clock is a day ahead', async () => {
  const serverTime = new Date();
  jest.setSystemTime(Date.now() + 86_400_000);
  await restartAlertDevice();
  await setOpenCalls([buildCall()]);

  await deliverAlert({ createdAt: serverTime });

  expect(getRingingSound()).toBe('regular');
});

describe('acknowledgement', () => {
  it('is sent at once for the first alert', async () => {
    await deliverAlert({ id: 'first' });

    expect(getAcknowledgements()).toEqual([{ token: DEVICE_TOKEN, alertIds: ['first'] }]);
  });

  it('covers 30 alerts in 10 s with three requests', async () => {
    await deliverClosedCalls(30, 333);
    await advanceTime(10_000);

    expect(getAcknowledgements()).toHaveLength(3);
    expect(getAcknowledgements().flatMap(({ alertIds }) => alertIds)).toHaveLength(30);
  });

  it('is skipped for the repeat of a call that a device has received', async () => {
    await deliverCall(buildCall({ status: 'received' }));

    expect(getAcknowledgements()).toEqual([]);
  });

  it('is skipped for an alert that already has one', async () => {
    await deliverAlert({ acknowledgedAt: new Date() });

    expect(getAcknowledgements()).toEqual([]);
  });

  it('is retried until the server has it', async () => {
    setRequestError('acknowledgeAlerts', UNREACHABLE);
    await deliverAlert();

    setRequestError('acknowledgeAlerts', null);
    await advanceTime(60_000);

    expect(getAcknowledgements()).toHaveLength(2);
  });

  it('is not retried after sign-out', async () => {
    setRequestError('acknowledgeAlerts', UNREACHABLE);
    await deliverAlert();

    await stopAlertDevice();
    await advanceTime(60_000);

    expect(getAcknowledgements()).toHaveLength(1);
  });
});
