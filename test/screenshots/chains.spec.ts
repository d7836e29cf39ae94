import { DEFAULT_CHAINS } from '../../domain/model/chain';
import { captureScreen } from '../support/browser/captureScreen';
import { captureWithText } from '../support/browser/captureWithText';
import { fillField, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import type { TestHospital } from '../support/TestHospital';

const NURSE_NAMES = [
  'Maria Santos',
  'James Okafor',
  'Aleksandra Wiśniewska-Kowalczyk',
  'Priya Nair',
];

/** Maria has the bed. */
async function addWardStaff(hospital: TestHospital) {
  const role = await hospital.addRole({ name: 'Care assistant' });
  const bedAssignments = [
    { departmentId: hospital.department.id, roomIds: [hospital.room.id], endedAt: null },
  ];
  const [headNurse] = await Promise.all([
    hospital.addStaff({ displayName: 'Grace Mensah', roleIds: ['head_nurse'] }),
    hospital.addStaff({ displayName: 'Tom Becker', roleIds: [role.id] }),
    ...NURSE_NAMES.map((displayName, index) =>
      hospital.addStaff({ displayName, bedAssignments: index === 0 ? bedAssignments : [] }),
    ),
  ]);
  return { headNurse, role };
}

test("the hospital's chains", async ({ hospital, server, openMember, t }) => {
  await addWardStaff(hospital);
  await hospital.addDepartment({ name: 'Orthopaedics' });
  await hospital.addRole({ receivesEmergency: true });
  const admin = await hospital.addAdmin({ departmentIds: [] });
  const { page } = await openMember(admin, { path: '/admin/chains' });

  await page.getByRole('radio', { name: t('chains.types.regular') }).click();
  await expect(page.getByText(t('chains.preview.hint'))).toBeVisible();
  await captureScreen(page, 'admin-chains');
  await pressButton(page, t('chains.editStep', { number: 3 }));
  await captureWithText(page, t('chains.loudHint'), 'admin-chain-step');
  await pressButton(page, t('common.done'));
  await page.getByRole('radio', { name: t('chains.types.emergency') }).click();
  await pressButton(page, t('chains.editStep', { number: 2 }));
  await fillField(page, t('chains.afterSeconds'), '30');
  await page.keyboard.press('Enter');
  await captureWithText(page, t('chains.unsaved'), 'admin-chains-unsaved');

  const steps = DEFAULT_CHAINS.emergency.map((step) => ({
    ...step,
    afterSeconds: step.afterSeconds * 2,
  }));
  await server.sendRequest(admin.caller, 'saveChain', { callType: 'emergency', steps });
  await pressButton(page, t('common.save'));
  await captureWithText(page, t('editConflict.title'), 'admin-chains-conflict');
});

test("a head nurse's chain", async ({ hospital, openMember, t }) => {
  const { headNurse, role } = await addWardStaff(hospital);
  const { page } = await openMember(headNurse, { path: '/admin/chains' });

  await page.getByRole('radio', { name: t('chains.presets.assigned_nurse_first') }).click();
  await page.getByRole('button', { name: t('call.reason.toilet') }).click();
  await captureWithText(page, t('chains.reasons.question'), 'chains-reason-role');
  await page.getByRole('radio', { name: t('chains.step', { number: 1 }) }).click();
  for (const reasonKey of ['water', 'toilet'] as const) {
    await page.getByRole('button', { name: t(`call.reason.${reasonKey}`) }).click();
    await page.getByRole('radio', { name: role.name }).click();
  }
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('common.saved'))).toBeVisible();

  await page.reload();
  await expect(page.getByText('Tom Becker')).toBeVisible();
  await captureScreen(page, 'chains-department');
  await captureScreen(page, 'chains-preview', {
    scrollTarget: page.getByText(t('chains.preview.hint')),
  });
});
