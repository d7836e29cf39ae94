import { subSeconds } from 'date-fns/subSeconds';
import { TEST_PIN } from '../../dev/testLogins';
import type { Call } from '../../domain/model/call';
import type { Staff } from '../../domain/model/staff';
import { captureScreen } from '../support/browser/captureScreen';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { VIEWPORTS } from '../support/browser/site';
import type { TestHospital } from '../support/TestHospital';

const getPastTime = (ageSeconds: number) => subSeconds(new Date(), ageSeconds);
const getHolderFields = (staff: Staff) => ({
  holderStaffId: staff.id,
  holderName: staff.displayName,
});

function addCall(hospital: TestHospital, ageSeconds: number, fields: Partial<Call>) {
  return hospital.addCall({ status: 'received', createdAt: getPastTime(ageSeconds), ...fields });
}

async function addBusyWard(hospital: TestHospital) {
  const maria = await hospital.addStaff({ displayName: 'Maria', pin: TEST_PIN });
  const tom = await hospital.addStaff({ displayName: 'Tom', pin: TEST_PIN });
  await hospital.addStaff({ displayName: 'Amina', roleIds: ['head_nurse'], pin: TEST_PIN });
  await hospital.addStaff({ displayName: 'Lucas', onShift: false, device: 'offline' });
  const doctor = await hospital.addStaff({ displayName: 'Dr. Chen', roleIds: ['doctor'] });
  await hospital.collections.devices.doc(doctor.token).update({ lastSeen: getPastTime(190) });

  await addCall(hospital, 8, { type: 'emergency', roomLabel: '211' });
  await addCall(hospital, 107, { reasonKey: 'pain', roomLabel: '207 · A', escalationStep: 1 });
  await addCall(hospital, 22, { reasonKey: 'help_moving', roomLabel: '209' });
  await addCall(hospital, 84, {
    roomLabel: '204 · B',
    status: 'coming',
    ...getHolderFields(maria),
  });
  await addCall(hospital, 51, {
    reasonKey: 'toilet',
    roomLabel: '215',
    status: 'with_patient',
    ...getHolderFields(tom),
  });
}

test('the board of a shared post', async ({ hospital, openMember, t }) => {
  await addBusyWard(hospital);
  const { page, network } = await openMember(await hospital.addSharedPost(), { size: 'desktop' });
  await expect(page.getByTestId('shift-roster')).toBeVisible();
  await captureScreen(page, 'station-board');

  await page.getByTestId('board-call').getByText('204 · B').click();
  await captureScreen(page, 'station-detail');
  await pressButton(page, t('common.close'));

  await pressButton(
    page,
    t('myCalls.actionInRoom', { action: t('call.action.accept'), room: '211' }),
  );
  await captureScreen(page, 'station-who-are-you');
  await pressButton(page, /Amina/);
  await page.keyboard.type('0000');
  await expect(page.getByText(t('errors.wrong_pin'))).toBeVisible();
  await captureScreen(page, 'station-wrong-pin');
  await pressButton(page, t('common.close'));

  await page.setViewportSize(VIEWPORTS.tablet);
  await pressButton(page, t('station.roster.summaryWithOffline', { total: 4, offline: 1 }));
  await captureScreen(page, 'station-roster');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('tabs.Help'));
  await captureScreen(page, 'station-help');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('station.menu'));
  await pressButton(page, new RegExp(t('sharedPost.leave.action')));
  await captureScreen(page, 'station-leave');
  await pressButton(page, t('common.close'));

  network.blackhole();
  await expect(page.getByText(t('connection.lost'))).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'station-connection-lost');
});

test("a staff member's board with long names and warnings", async ({ hospital, openMember, t }) => {
  const surgery = await hospital.addDepartment({ name: 'Orthopaedic and trauma surgery' });
  const departmentIds = [hospital.department.id, surgery.id];
  const member = await hospital.addStaff({ device: 'none', onShift: false, departmentIds });
  const colleague = await hospital.addStaff({ displayName: 'Alexandra Konstantinopoulou-Weber' });
  const { page } = await openMember(member, { path: '/station', size: 'desktop' });
  await expect(page.getByText(t('station.empty.title'))).toBeVisible();
  await captureScreen(page, 'station-empty');

  await hospital.addHelpRequest({ level: 'doctor_urgent' });
  await addCall(hospital, 4000, {
    type: 'urgent_worse',
    roomLabel: 'Isolation room 12, bathroom',
    status: 'coming',
    ...getHolderFields(colleague),
  });
  for (let index = 0; index < 12; index += 1) {
    await addCall(hospital, 80 - index, {
      roomLabel: `Bay ${index + 1} bed 4`,
      departmentId: surgery.id,
      departmentName: surgery.name,
    });
  }
  const cancelledCall = await addCall(hospital, 30, { type: 'emergency', roomLabel: '302' });
  await expect(page.getByTestId('board-call').getByText('302')).toBeVisible();
  await hospital.collections.calls
    .doc(cancelledCall.id)
    .update({ status: 'cancelled', statusChangedAt: new Date() });
  await expect(page.getByText(t('station.emergencyCancelled', { room: '302' }))).toBeVisible();
  await captureScreen(page, 'station-many-calls');

  await page.getByRole('button', { name: t('station.departmentFilter', { total: 2 }) }).click();
  await page.getByRole('checkbox', { name: surgery.name }).click();
  await captureScreen(page, 'station-department-filter');
  await page.getByRole('button', { name: t('common.done') }).click();

  await page.getByRole('button', { name: t('station.menu') }).click();
  await captureScreen(page, 'station-options');
});

test('set-up, PIN and the device list', async ({ hospital, openMember, t }) => {
  await hospital.addDepartment({ name: 'Surgery' });
  await hospital.addSharedPost();
  await hospital.addStaff();
  await hospital.addStaff({ displayName: 'Tom Becker', device: 'offline' });
  const { page } = await openMember(await hospital.addAdmin(), { path: '/shared-post' });
  await expect(page.getByText(t('sharedPost.setup.heading'))).toBeVisible();
  await captureScreen(page, 'station-setup');

  await page.goto('/pin');
  await expect(page.getByText(t('pin.choose'))).toBeVisible();
  await page.keyboard.type('48');
  await captureScreen(page, 'station-set-pin');

  await page.goto('/admin/devices');
  await expect(page.getByText('Tom Becker')).toBeVisible();
  await captureScreen(page, 'admin-devices');
});
