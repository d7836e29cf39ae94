import { getChain } from '../../domain/chains/chainEditing';
import { DEFAULT_CHAINS, type StepSettings } from '../../domain/model/chain';
import { DEFAULT_ALERT_SETTINGS } from '../../domain/model/hospital';
import { readQuery, readRequiredDocument } from '../../functions/src/core/collections';
import { countOutcomes } from '../support/outcomes';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let hospital: TestHospital;
let admin: TestStaff;

beforeEach(async () => {
  server = createTestServer();
  hospital = await server.createHospital();
  admin = await hospital.addAdmin();
});

describe('settings', () => {
  const updateAlertSettings = (changes: object) =>
    server.sendRequest(admin.caller, 'updateAlertSettings', {
      ...DEFAULT_ALERT_SETTINGS,
      ...changes,
    });

  test('the log holds only the hospital fields that changed', async () => {
    const { name, defaultLang, timeZone, stationPhone } = hospital.document;
    await server.sendRequest(admin.caller, 'updateHospital', {
      name,
      defaultLang,
      timeZone,
      stationPhone: '',
    });

    expect(await hospital.readLogEntries()).toMatchObject([
      {
        action: 'hospital_updated',
        changes: [{ field: 'stationPhone', before: stationPhone, after: null }],
      },
    ]);
  });

  test('an alert setting is logged with its old and new value', async () => {
    await updateAlertSettings({ retentionDays: 7 });

    expect(await hospital.readLogEntries()).toMatchObject([
      {
        action: 'alert_settings_updated',
        changes: [{ field: 'retentionDays', before: 30, after: 7 }],
      },
    ]);
  });

  test('saving unchanged settings logs nothing', async () => {
    await updateAlertSettings({});

    expect(await hospital.readLogEntries()).toEqual([]);
  });

  test.each([89, 2556, 90.5])('a log retention of %d days is refused', async (logRetentionDays) => {
    await expect(updateAlertSettings({ logRetentionDays })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  test('an app that sends no log retention leaves it unchanged', async () => {
    await updateAlertSettings({ logRetentionDays: 1000 });
    await updateAlertSettings({ logRetentionDays: undefined, retentionDays: 7 });

    const { alertSettings } = await readRequiredDocument(hospital.collections.hospital);
    expect(alertSettings).toMatchObject({ logRetentionDays: 1000, retentionDays: 7 });
  });

  test.each([6, 91, 7.5])('a retention of %d days is refused', async (retentionDays) => {
    await expect(updateAlertSettings({ retentionDays })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});

describe('saveChain', () => {
  const buildStep = (
    afterSeconds: number,
    overrides: Partial<StepSettings> = {},
  ): StepSettings => ({
    afterSeconds,
    targets: ['department_nurses'],
    loud: false,
    repeatEverySeconds: null,
    ...overrides,
  });
  const saveChain = (steps: StepSettings[]) =>
    server.sendRequest(admin.caller, 'saveChain', { callType: 'regular', steps });

  test('a shorter chain replaces every old step of its type only', async () => {
    await saveChain([buildStep(0)]);

    const chainSteps = await readQuery(hospital.collections.chainSteps);
    expect(getChain(chainSteps, 'regular')).toEqual([buildStep(0)]);
    expect(getChain(chainSteps, 'emergency')).toEqual(DEFAULT_CHAINS.emergency);
  });

  describe('by two administrators who opened the same chain', () => {
    let otherAdmin: TestStaff;
    const saveEdit = ({ caller }: TestStaff, steps: StepSettings[]) =>
      server.sendRequest(caller, 'saveChain', {
        callType: 'regular',
        steps,
        expected: { steps: DEFAULT_CHAINS.regular },
      });

    beforeEach(async () => {
      otherAdmin = await hospital.addAdmin();
    });

    test('refuses the later save, and returns the newer chain', async () => {
      await saveEdit(admin, [buildStep(0)]);

      await expect(saveEdit(otherAdmin, [buildStep(0), buildStep(30)])).rejects.toMatchObject({
        code: 'edit_conflict',
        currentValues: { steps: [buildStep(0)] },
      });
      const chainSteps = await readQuery(hospital.collections.chainSteps);
      expect(getChain(chainSteps, 'regular')).toEqual([buildStep(0)]);
    });

    test('accepts one of two simultaneous saves', async () => {
      const saves = [
        saveEdit(admin, [buildStep(0)]),
        saveEdit(otherAdmin, [buildStep(0), buildStep(30)]),
      ];
      expect(await countOutcomes(saves)).toEqual({ ok: 1, edit_conflict: 1 });
    });
  });

  test('the log names the step, the role and both values', async () => {
    const role = await hospital.addRole({ name: 'Porters' });
    await saveChain([
      buildStep(0, { targets: [`role:${role.id}`] }),
      ...DEFAULT_CHAINS.regular.slice(1),
    ]);

    expect(await hospital.readLogEntries()).toMatchObject([
      {
        action: 'chain_updated',
        changes: [
          { field: 'targets', position: 1, before: ['department_nurses'], after: ['Porters'] },
        ],
      },
    ]);
  });

  test('a role that does not exist is refused', async () => {
    await expect(saveChain([buildStep(0, { targets: ['role:missing'] })])).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test.each([
    ['no steps', []],
    ['no step at 0 s', [buildStep(1)]],
    ['two steps at the same time', [buildStep(0), buildStep(30), buildStep(30)]],
    ['steps out of order', [buildStep(0), buildStep(60), buildStep(30)]],
    ['a step after 3600 s', [buildStep(0), buildStep(3601)]],
    ['a step without targets', [buildStep(0, { targets: [] })]],
    ['a repeat under 10 s', [buildStep(0, { repeatEverySeconds: 9 })]],
  ])('a chain with %s is refused', async (_name, steps) => {
    await expect(saveChain(steps)).rejects.toMatchObject({ code: 'invalid_request' });
  });
});
