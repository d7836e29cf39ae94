import { addMinutes } from 'date-fns/addMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import { range } from 'es-toolkit';
import type { Call } from '../../domain/model/call';
import { buildEvent } from '../../domain/model/callEvent';
import { captureScreen } from '../support/browser/captureScreen';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import type { TestHospital, TestStaff } from '../support/TestHospital';

const getPastTime = (seconds: number) => subSeconds(new Date(), seconds);

/** 32 beds. Aoife has 8, Ben 6, and Eli has just handed back 4. */
async function addWard(hospital: TestHospital) {
  const labels = range(501, 509).flatMap((room) => [...'ABCD'].map((bed) => `${room} ${bed}`));
  await hospital.collections.rooms.doc(hospital.room.id).update({ active: false });
  const rooms = await Promise.all(labels.map((label) => hospital.addRoom({ label })));
  const assignRooms = (start: number, end: number, endedAt: Date | null = null) => [
    {
      departmentId: hospital.department.id,
      roomIds: rooms.slice(start, end).map(({ id }) => id),
      endedAt,
    },
  ];
  const [aoife, ben, sam, headNurse] = await Promise.all([
    hospital.addStaff({
      displayName: 'Aoife Byrne',
      device: 'none',
      bedAssignments: assignRooms(0, 8),
    }),
    hospital.addStaff({ displayName: 'Ben Okoro', bedAssignments: assignRooms(8, 14) }),
    hospital.addStaff({ displayName: 'Sam Cole', roleIds: ['other'] }),
    hospital.addStaff({ displayName: 'Helen Carter', roleIds: ['head_nurse'], device: 'none' }),
    hospital.addStaff({ displayName: 'Carmen Diaz' }),
    hospital.addStaff({ displayName: 'Deepa Menon', breakEndsAt: addMinutes(new Date(), 15) }),
    hospital.addStaff({
      displayName: 'Eli Novak',
      onShift: false,
      bedAssignments: assignRooms(28, 32, new Date()),
    }),
  ]);
  const addCallAt = (roomLabel: string, ageSeconds: number, fields: Partial<Call>) =>
    hospital.addCall({
      roomId: rooms[labels.indexOf(roomLabel)]?.id,
      roomLabel,
      createdAt: getPastTime(ageSeconds),
      ...fields,
    });
  return { addCallAt, aoife, ben, sam, headNurse };
}

const buildHolderFields = ({ id, displayName }: TestStaff) => ({
  holderStaffId: id,
  holderName: displayName,
});

test('a nurse’s phone on a ward with assignments', async ({ hospital, openMember, t }) => {
  const { addCallAt, aoife, ben, sam } = await addWard(hospital);
  await addCallAt('502 A', 41, {
    reasonKey: null,
    text: 'My drip is beeping',
    ringingStaffIds: [aoife.id],
  });
  await addCallAt('501 A', 262, {
    ...buildHolderFields(aoife),
    reasonKey: 'toilet',
    status: 'with_patient',
    arrivedAt: getPastTime(200),
  });
  await addCallAt('501 B', 95, {
    ...buildHolderFields(aoife),
    reasonKey: 'pain',
    status: 'accepted',
    enteredBy: { id: sam.id, displayName: sam.displayName, isInRoom: false },
    events: [
      buildEvent('entered', sam, getPastTime(95)),
      buildEvent('accepted', aoife, getPastTime(80)),
    ],
  });
  await addCallAt('503 D', 19, { ringingStaffIds: [sam.id] });
  await addCallAt('504 B', 65, {
    ...buildHolderFields(ben),
    reasonKey: 'help_moving',
    status: 'coming',
  });
  const { page } = await openMember(aoife);
  await page.getByText('501 A–502 D').waitFor();
  await page.getByText(t('shiftStatus.working')).waitFor();
  await captureScreen(page, 'ward-my-calls');

  await pressButton(page, t('shiftStatus.working'));
  await captureScreen(page, 'ward-shift-menu');
  await pressButton(page, t('profile.endShiftConfirm'));
  await captureScreen(page, 'ward-go-off-shift');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('addCall.title'));
  await captureScreen(page, 'ward-add-call-bed');
  await pressButton(page, '503 D');
  await captureScreen(page, 'ward-add-call');
  await pressButton(page, t('common.close'));

  await page.getByText('501 B', { exact: true }).click();
  await captureScreen(page, 'ward-call-accepted');
  await pressButton(page, t('actionMenu.open'));
  await captureScreen(page, 'ward-call-menu');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));

  await page.getByText('504 B', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ward-rest-of-ward', {
    scrollTarget: page.getByText('504 B', { exact: true }),
  });
  await page.getByText('503 D', { exact: true }).click();
  await captureScreen(page, 'ward-call-waiting');
  await pressButton(page, t('actionMenu.open'));
  await pressButton(page, t('sendTo.action'));
  await page.getByText('Carmen Diaz').waitFor();
  await captureScreen(page, 'ward-send-to');
});

test('a nurse’s beds, break and first end of shift', async ({ hospital, openMember, t }) => {
  const { aoife } = await addWard(hospital);
  const { page } = await openMember(aoife, { path: '/beds' });
  await page.getByText('508 D', { exact: true }).waitFor();
  await captureScreen(page, 'ward-own-beds');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('shiftStatus.working'));
  await pressButton(page, t('shiftStatus.startBreak', { minutes: 15 }));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(t('shiftStatus.breakHint'))).toBeVisible();
  await captureScreen(page, 'ward-break');

  const surgery = await hospital.addDepartment({ name: 'Surgery' });
  await hospital.collections.staff.doc(aoife.id).update({
    onShift: false,
    offShiftPrompt: 'due',
    departmentIds: [hospital.department.id, surgery.id],
  });
  await page.getByText(t('offShiftAlerts.title')).waitFor();
  await captureScreen(page, 'ward-alerts-at-home');
  await pressButton(page, t('shiftStatus.goOnShift'));
  await captureScreen(page, 'ward-shift-departments');
});

test('a head nurse assigns beds', async ({ hospital, openMember, t }) => {
  const { headNurse } = await addWard(hospital);
  const { page } = await openMember(headNurse, { path: '/admin' });
  await page.getByText(t('admin.sections.AssignBeds.description')).waitFor();
  await captureScreen(page, 'ward-management');

  await page.getByText(t('admin.sections.AssignBeds.description')).click();
  await page.getByRole('radio', { name: /^Ben/ }).click();
  await captureScreen(page, 'ward-assign-beds');
  await pressButton(page, t('assignBeds.split'));
  await captureScreen(page, 'ward-split-evenly');
  await pressButton(page, t('assignBeds.split'));
  await pressButton(page, t('assignBeds.save'));
  await page.getByText(t('assignBeds.preset.title')).waitFor();
  await captureScreen(page, 'ward-preset-offer');
  await pressButton(page, t('assignBeds.preset.decline'));

  await page.getByText(t('admin.sections.OnShift.description')).click();
  await page.getByText('Ben Okoro').waitFor();
  await captureScreen(page, 'ward-on-shift');
  await pressButton(page, `${t('endShift.action')}: Ben Okoro`);
  await captureScreen(page, 'ward-end-shift');
});
