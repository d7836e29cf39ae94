import { addMinutes } from 'date-fns/addMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import { TEST_PIN } from '../../dev/testLogins';
import type { Call } from '../../domain/model/call';
import type { Staff } from '../../domain/model/staff';
import { captureScreen } from '../support/browser/captureScreen';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { VIEWPORTS } from '../support/browser/site';
import { addBays } from '../support/browser/ward';
import type { StaffOptions, TestHospital } from '../support/TestHospital';

const getPastTime = (ageSeconds: number) => subSeconds(new Date(), ageSeconds);
const getHolderFields = (staff: Staff) => ({
  holderStaffId: staff.id,
  holderName: staff.displayName,
});

function addCall(hospital: TestHospital, ageSeconds: number, fields: Partial<Call>) {
  return hospital.addCall({ status: 'received', createdAt: getPastTime(ageSeconds), ...fields });
}

/** 32 beds, four nurses with eight each, a care assistant and an offline doctor. */
async function addWard(hospital: TestHospital) {
  await hospital.collections.rooms.doc(hospital.room.id).delete();
  const rooms = await addBays(hospital, { firstBay: 501, bayCount: 8 });
  const addNurse = (displayName: string, firstIndex: number, options: StaffOptions = {}) => {
    const roomIds = rooms.slice(firstIndex, firstIndex + 8).map(({ id }) => id);
    const bedAssignments = [{ departmentId: hospital.department.id, roomIds, endedAt: null }];
    return hospital.addStaff({ displayName, bedAssignments, pin: TEST_PIN, ...options });
  };
  const [aoife, ben, carmen, , sam, doctor] = await Promise.all([
    addNurse('Aoife Byrne', 0),
    addNurse('Ben Okoro', 8),
    addNurse('Carmen Diaz', 16),
    addNurse('Deepa Menon', 26, { breakEndsAt: addMinutes(new Date(), 15) }),
    hospital.addStaff({ displayName: 'Sam Cole', roleIds: ['other'] }),
    hospital.addStaff({ displayName: 'Dr. Chen', roleIds: ['doctor'] }),
  ]);
  await hospital.collections.devices.doc(doctor.token).update({ lastSeen: getPastTime(190) });

  const addBedCall = (roomLabel: string, ageSeconds: number, fields: Partial<Call>) => {
    const roomId = rooms.find(({ label }) => label === roomLabel)?.id;
    return addCall(hospital, ageSeconds, { roomId, roomLabel, ...fields });
  };
  const nurseIds = [aoife.id, ben.id, carmen.id];
  await Promise.all([
    addBedCall('502 B', 12, { type: 'emergency', ringingStaffIds: nurseIds }),
    addBedCall('506 C', 111, {
      reasonKey: 'pain',
      escalationStep: 1,
      requestCount: 2,
      ringingStaffIds: [carmen.id],
    }),
    addBedCall('507 A', 41, {
      reasonKey: null,
      text: 'My drip is beeping and my arm is swollen',
      textLang: 'en',
      ringingStaffIds: nurseIds,
    }),
    addBedCall('503 D', 19, { ringingStaffIds: [sam.id] }),
    addBedCall('501 A', 262, {
      reasonKey: 'toilet',
      status: 'with_patient',
      ...getHolderFields(aoife),
    }),
    addBedCall('504 B', 65, {
      reasonKey: 'help_moving',
      status: 'coming',
      ...getHolderFields(ben),
    }),
    hospital.addRefusedCall({ roomLabel: '505 A' }),
    hospital.addRefusedCall({ id: 'second', roomLabel: '508 B' }),
  ]);
  return { addBedCall, rooms, nurseIds, sam };
}

test('twelve waiting calls, a test call and the notices', async ({ hospital, openMember, t }) => {
  const { addBedCall, rooms, nurseIds, sam } = await addWard(hospital);
  await addBedCall('508 A', 3, { tester: { id: sam.id, displayName: sam.displayName } });
  for (const { label } of rooms.slice(14, 22)) {
    await addBedCall(label, 30, { reasonKey: 'drip', ringingStaffIds: nurseIds.slice(0, 1) });
  }
  const { page } = await openMember(await hospital.addSharedPost(), { size: 'desktop' });
  await expect(page.getByTestId('bed-grid')).toBeAttached();
  await captureScreen(page, 'station-twelve-calls');

  await pressButton(page, new RegExp(t('station.notices.count', { count: 2 })));
  await captureScreen(page, 'station-notices');
});

test('400 beds', async ({ hospital, openMember }) => {
  const departmentIds = [];
  for (let floor = 1; floor <= 10; floor += 1) {
    const { id } = await hospital.addDepartment({ name: `Ward ${floor}` });
    await addBays(hospital, { firstBay: floor * 100 + 1, bayCount: 10 }, id);
    departmentIds.push(id);
  }
  const nurse = await hospital.addStaff({ device: 'none', departmentIds });
  const { page } = await openMember(nurse, { path: '/station', size: 'desktop' });
  await expect(page.getByTestId('bed-tile')).toHaveCount(400);
  await captureScreen(page, 'station-400-beds');
});

test('the board of a shared post', async ({ hospital, openMember, t }) => {
  await addWard(hospital);
  const { page, network } = await openMember(await hospital.addSharedPost(), { size: 'desktop' });
  await expect(page.getByTestId('bed-grid')).toBeVisible();
  await captureScreen(page, 'station-board');

  await page.getByTestId('board-call').getByText('504 B').click();
  await captureScreen(page, 'station-detail');
  await pressButton(page, t('common.close'));

  await pressButton(
    page,
    t('myCalls.actionInRoom', { action: t('call.action.accept'), room: '502 B' }),
  );
  await captureScreen(page, 'station-who-are-you');
  await pressButton(page, /Carmen/);
  await page.keyboard.type('0000');
  await expect(page.getByText(t('errors.wrong_pin'))).toBeVisible();
  await captureScreen(page, 'station-wrong-pin');
  await pressButton(page, t('common.close'));

  await page.setViewportSize(VIEWPORTS.tablet);
  await pressButton(page, t('station.roster.summaryWithOffline', { total: 6, offline: 1 }));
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
  await expect(page.getByTestId('bed-grid')).toBeVisible();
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
  await pressButton(page, t('common.done'));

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
