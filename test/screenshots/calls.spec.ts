import { buildEvent } from '../../domain/model/callEvent';
import { subSeconds } from 'date-fns/subSeconds';
import { captureScreen } from '../support/browser/captureScreen';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import type { TestHospital, TestStaff } from '../support/TestHospital';

const getPastTime = (seconds: number) => subSeconds(new Date(), seconds);

function addOwnCall(hospital: TestHospital, nurse: TestStaff) {
  return hospital.addCall({
    roomLabel: 'Room 204 · B',
    status: 'coming',
    holderStaffId: nurse.id,
    holderName: nurse.displayName,
    patientLang: 'es',
    text: 'No alcanzo mi vaso.',
    createdAt: getPastTime(84),
    receivedAt: getPastTime(83),
    comingAt: getPastTime(14),
    events: [
      {
        kind: 'accepted',
        at: getPastTime(33),
        staffId: nurse.id,
        staffName: nurse.displayName,
        colleagueName: null,
      },
    ],
  });
}

test('My calls', async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none' });
  const { page, network } = await openMember(nurse);
  await expect(page.getByText(t('shiftStatus.working'))).toBeVisible();
  await captureScreen(page, 'calls-empty');

  await addOwnCall(hospital, nurse);
  await hospital.addCall({ roomLabel: 'Room 211', type: 'emergency', createdAt: getPastTime(8) });
  await hospital.addCall({
    roomLabel: 'Room 207 · A',
    reasonKey: 'pain',
    escalationStep: 1,
    createdAt: getPastTime(107),
  });
  await hospital.addCall({
    roomLabel: 'Room 215',
    reasonKey: 'toilet',
    status: 'with_patient',
    holderStaffId: 'tom',
    holderName: 'Tom',
    createdAt: getPastTime(51),
  });
  await expect(page.getByText('Room 215')).toBeVisible();
  await captureScreen(page, 'calls-list');

  await hospital.addHelpRequest({ level: 'doctor_urgent' });
  await hospital.addCall({
    roomLabel: 'Isolation suite 14, bathroom by window',
    type: 'urgent_worse',
    status: 'accepted',
    holderStaffId: 'long',
    holderName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
    createdAt: getPastTime(4000),
  });
  await expect(page.getByText(/^Isolation suite/)).toBeVisible();
  await captureScreen(page, 'calls-long-names');

  network.reset();
  await expect(page.getByText(t('connection.lost'))).toBeVisible({ timeout: 25_000 });
  await captureScreen(page, 'calls-offline');
});

test('an urgent call beside the list', async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none' });
  await addOwnCall(hospital, nurse);
  const call = await hospital.addCall({
    roomLabel: 'Room 211',
    type: 'urgent_worse',
    events: [buildEvent('felt_worse', null, getPastTime(0))],
  });
  const { page } = await openMember(nurse, { size: 'desktop' });
  await page.getByText(call.roomLabel).click();
  await expect(page.getByText(t('callDetail.urgentUnanswered'))).toBeVisible();
  await captureScreen(page, 'calls-list-and-detail');

  await page.goto(`/calls/${call.id}`);
  await pressButton(page, t('actionMenu.open'));
  await pressButton(page, t('call.action.cancelled'));
  await captureScreen(page, 'calls-cancel');
});

test('My calls off shift', async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none', onShift: false });
  const { page, network } = await openMember(nurse);
  await expect(page.getByText(t('myCalls.empty.offShift'))).toBeVisible();
  await captureScreen(page, 'calls-off-shift');

  network.reset();
  await expect(page.getByText(t('myCalls.unknown.title'))).toBeVisible({ timeout: 25_000 });
  await captureScreen(page, 'calls-empty-offline');
});

test('My calls without a department', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addStaff({ device: 'none', departmentIds: [] }));
  await expect(page.getByText(t('myCalls.noDepartment.title'))).toBeVisible();
  await captureScreen(page, 'calls-no-department');
});

test('call detail', async ({ hospital, server, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none' });
  await hospital.addStaff({ displayName: 'Tom Becker' });
  await hospital.addStaff({ displayName: 'Amina Yusuf', roleIds: ['head_nurse'] });
  const call = await addOwnCall(hospital, nurse);
  const { page } = await openMember(nurse, { path: `/calls/${call.id}` });
  await expect(page.getByText(t('callDetail.timeline'))).toBeVisible();
  await expect(page.getByText('No alcanzo mi vaso.')).toHaveCount(0);
  await captureScreen(page, 'calls-detail');

  await pressButton(page, t('actionMenu.open'));
  await pressButton(page, t('call.action.handOver'));
  await expect(page.getByText('Tom Becker')).toBeVisible();
  await captureScreen(page, 'calls-hand-over');
  await pressButton(page, t('common.close'));

  await server.sendRequest(nurse.caller, 'changeCallStatus', {
    callId: call.id,
    status: 'resolved',
  });
  await expect(page.getByText(t('callDetail.resolved'))).toBeVisible();
  await captureScreen(page, 'calls-detail-resolved');

  await page.goto('/calls/unknown');
  await expect(page.getByText(t('callDetail.notFound'))).toBeVisible();
  await captureScreen(page, 'calls-detail-error');
});
