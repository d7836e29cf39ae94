import type { DocumentReference } from 'firebase-admin/firestore';
import { buildEdit } from '../../domain/edits';
import { executeRequest } from '../../functions/src/endpoints';
import { countOutcomes, getOutcome } from '../support/outcomes';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
let hospital: TestHospital;
let admin: TestStaff;

beforeEach(async () => {
  hospital = await server.createHospital();
  admin = await hospital.addAdmin();
});

interface EditCase {
  operation: string;
  /** Resolves to the request's id field and the edited document. */
  createTarget: () => Promise<[object, DocumentReference<object>]>;
  /** Two different changes of one field, and a change of another field. */
  changes: [Record<string, unknown>, Record<string, unknown>, Record<string, unknown>];
}

const EDIT_CASES: EditCase[] = [
  {
    operation: 'updateHospital',
    createTarget: async () => [{}, hospital.collections.hospital],
    changes: [{ name: 'Hillside' }, { name: 'Lakeside' }, { defaultLang: 'de' }],
  },
  {
    operation: 'updateAlertSettings',
    createTarget: async () => [{}, hospital.collections.hospital],
    changes: [{ retentionDays: 60 }, { retentionDays: 7 }, { longWaitSeconds: 90 }],
  },
  {
    operation: 'updateDepartment',
    createTarget: async () => {
      const { id } = hospital.department;
      return [{ departmentId: id }, hospital.collections.departments.doc(id)];
    },
    changes: [{ name: 'Ward 1' }, { name: 'Ward 2' }, { active: false }],
  },
  {
    operation: 'updateRoom',
    createTarget: async () => [
      { roomId: hospital.room.id },
      hospital.collections.rooms.doc(hospital.room.id),
    ],
    changes: [{ label: '1 A' }, { label: '2 A' }, { active: false }],
  },
  {
    operation: 'updateStaff',
    createTarget: async () => {
      const { id } = await hospital.addStaff();
      return [{ staffId: id }, hospital.collections.staff.doc(id)];
    },
    changes: [{ roleIds: ['doctor'] }, { roleIds: ['other'] }, { displayName: 'Mara Santos' }],
  },
  {
    operation: 'updateRole',
    createTarget: async () => {
      const { id } = await hospital.addRole({ receivesEmergency: false });
      return [{ roleId: id }, hospital.collections.roles.doc(id)];
    },
    changes: [{ name: 'Porter' }, { name: 'Orderly' }, { receivesEmergency: true }],
  },
];

describe.each(EDIT_CASES)('$operation', ({ operation, createTarget, changes }) => {
  const [change, conflictingChange, otherChange] = changes;
  let readValues: () => Promise<object>;
  /** Sends an edit from a form that was opened before any of the test's changes. */
  let saveChange: (values: object) => Promise<unknown>;

  beforeEach(async () => {
    const [idField, reference] = await createTarget();
    readValues = async () => {
      const snapshot = await reference.get();
      return { ...snapshot.data(), ...snapshot.get('alertSettings') };
    };
    const savedValues = await readValues();
    saveChange = (values) =>
      executeRequest(server.dependencies, 'handleAdminRequest', admin.caller, {
        operation,
        input: { ...idField, ...buildEdit(savedValues, values) },
      });
  });

  test('keeps a change that someone else made to another field', async () => {
    await saveChange(change);
    await saveChange(otherChange);
    expect(await readValues()).toMatchObject({ ...change, ...otherChange });
  });

  test('refuses a second change of one field, and returns the newer value', async () => {
    await saveChange(change);
    await expect(saveChange(conflictingChange)).rejects.toMatchObject({
      code: 'edit_conflict',
      currentValues: change,
    });
    expect(await readValues()).toMatchObject(change);
  });

  test('accepts one of two simultaneous changes of one field', async () => {
    expect(await countOutcomes([saveChange(change), saveChange(conflictingChange)])).toEqual({
      ok: 1,
      edit_conflict: 1,
    });
  });

  test('accepts a retry after a lost response', async () => {
    await saveChange(change);
    expect(await getOutcome(saveChange(change))).toBe('ok');
  });
});
