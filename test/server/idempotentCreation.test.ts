import { randomUUID } from 'node:crypto';
import { findEndpointName } from '../../dev/operations';
import { TEST_ACCOUNT } from '../../dev/testLogins';
import { executeRequest } from '../../functions/src/endpoints';
import { getOutcome } from '../support/outcomes';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
let hospital: TestHospital;
let admin: TestStaff;

beforeEach(async () => {
  hospital = await server.createHospital();
  admin = await hospital.addAdmin();
});

const INPUT_BUILDERS: Record<string, (departmentId: string) => object> = {
  createDepartment: () => ({ name: 'Oncology', stationPhone: '' }),
  createRoom: (departmentId) => ({ departmentId, label: '12 A' }),
  createRole: () => ({ name: 'Porter', receivesEmergency: false }),
  createStaff: (id) => ({ ...TEST_ACCOUNT, roleIds: ['nurse'], departmentIds: [id] }),
  createInvite: (id) => ({ roleId: 'nurse', departmentIds: [id], validDays: 7, maxUses: 5 }),
  createSharedPost: (id) => ({ name: 'Station desk', departmentIds: [id], platform: 'web' }),
};

async function sendCreation(operation: string, idempotencyKey: string) {
  const input = { ...INPUT_BUILDERS[operation]?.(hospital.department.id), idempotencyKey };
  const { result } = await executeRequest(
    server.dependencies,
    findEndpointName(operation),
    admin.caller,
    { operation, input },
  );
  // A token holds the time of its signing.
  return { ...(result as object), customToken: undefined };
}

describe.each(Object.keys(INPUT_BUILDERS))('%s', (operation) => {
  test('a retry after a lost response returns the first result and creates nothing', async () => {
    const idempotencyKey = randomUUID();
    const firstResult = await sendCreation(operation, idempotencyKey);
    expect(await sendCreation(operation, idempotencyKey)).toEqual(firstResult);
    expect(await hospital.readLogEntries()).toHaveLength(1);
  });

  test('a retry that overlaps the first attempt gets the same result', async () => {
    const idempotencyKey = randomUUID();
    const [first, second] = await Promise.all(
      [1, 2].map(() => sendCreation(operation, idempotencyKey)),
    );
    expect(second).toEqual(first);
    expect(await hospital.readLogEntries()).toHaveLength(1);
  });
});

test('a request with another key is no retry, so its login is taken', async () => {
  await sendCreation('createStaff', randomUUID());
  expect(await getOutcome(sendCreation('createStaff', randomUUID()))).toBe('login_taken');
});
