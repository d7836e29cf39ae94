import type { Page } from '@playwright/test';
import { TEST_PIN } from '../../dev/testLogins';
import {
  createPatientCall,
  expectRingingSound,
  waitUntilAlertsWork,
} from '../support/browser/alerts';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

async function sendCriticalWithTwoTaps(page: Page): Promise<void> {
  await pressButton(page, 'Get help');
  await pressButton(page, /^Critical — all hands Loud/);
}

const getRequestScreen = (page: Page) => page.getByTestId('help-request');

test('Critical takes two taps with seven calls ringing, and its bed follows on every phone', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const doctor = await openMember(await hospital.addStaff({ roleIds: ['doctor'], device: 'none' }));
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }));
  await Promise.all([waitUntilAlertsWork(page, t), waitUntilAlertsWork(doctor.page, t)]);
  for (let number = 501; number <= 507; number += 1) {
    await createPatientCall(server, await hospital.addRoom({ label: `${number} A` }));
  }
  await expect(page.getByTestId('incoming-alert')).toBeVisible();

  await sendCriticalWithTwoTaps(page);

  const doctorAlert = doctor.page.getByTestId('incoming-alert');
  await expect(doctorAlert).toContainText('Bed not given yet');
  await pressButton(page, 'Which bed?');
  await pressButton(page, '505 A');
  await expect(doctorAlert.getByRole('heading', { name: '505 A' })).toBeVisible();
});

test("a care assistant's answer opens the request and leaves the doctor's phone ringing", async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const [sender, assistant, doctor] = await Promise.all([
    hospital.addStaff({ displayName: 'Ben Okoro' }),
    hospital
      .addStaff({ displayName: 'Sam Cole', roleIds: ['other'], device: 'none' })
      .then(openMember),
    hospital
      .addStaff({ displayName: 'Dr Rao', roleIds: ['doctor'], device: 'none' })
      .then(openMember),
  ]);
  await Promise.all([waitUntilAlertsWork(assistant.page, t), waitUntilAlertsWork(doctor.page, t)]);
  await server.sendRequest(sender.caller, 'requestHelp', {
    idempotencyKey: 'first-request',
    level: 'critical_all',
    departmentId: hospital.department.id,
    callId: null,
    location: '505 A',
  });

  await expect(assistant.page.getByTestId('incoming-alert')).toBeVisible();
  await pressButton(assistant.page, 'I’m coming');

  await expect(getRequestScreen(assistant.page)).toContainText(/505 A.*Ben Okoro.*Sam Cole/);
  await expect(doctor.page.getByTestId('incoming-alert')).toContainText(/Sam Cole.*No doctor yet/);
  await expectRingingSound(assistant.page, null);
  await expectRingingSound(doctor.page, 'emergency');
  await pressButton(doctor.page, 'I’m coming');
  await expect(getRequestScreen(assistant.page)).toContainText(/Dr Rao\s*Doctor/);
});

test("Critical from a sheet on an admin page names the bed of the sender's call", async ({
  hospital,
  openMember,
}) => {
  const [admin] = await Promise.all([hospital.addAdmin(), hospital.addStaff()]);
  await hospital.addCall({ roomLabel: '505 A', status: 'with_patient', holderStaffId: admin.id });
  const { page } = await openMember(admin, { path: '/admin/roles' });
  await pressButton(page, /^Nurse/);
  await expect(page.getByRole('dialog')).toBeVisible();

  await sendCriticalWithTwoTaps(page);

  await expect(getRequestScreen(page).getByRole('heading', { name: '505 A' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a shared post sends Critical first and then asks who sent it', async ({
  hospital,
  openMember,
}) => {
  await Promise.all([
    hospital.addStaff({ displayName: 'Ben Okoro', pin: TEST_PIN }),
    hospital.addStaff(),
  ]);
  const { page } = await openMember(await hospital.addSharedPost(), { size: 'desktop' });

  await sendCriticalWithTwoTaps(page);

  await expect(page.getByText('Who are you?')).toBeVisible();
  expect(await hospital.readLogEntries()).toMatchObject([{ action: 'help_requested' }]);
  await pressButton(page, /Ben Okoro/);
  await page.keyboard.type(TEST_PIN);
  await expect(getRequestScreen(page)).toContainText('Asked by Ben Okoro');
});

test('Critical whose response is lost warns aloud, and its retry rings nobody twice', async ({
  hospital,
  openMember,
}) => {
  await hospital.addStaff();
  const nurse = await openMember(await hospital.addStaff({ device: 'none' }), { path: '/profile' });
  nurse.network.dropResponses('requestHelp', 1);

  await sendCriticalWithTwoTaps(nurse.page);

  await expect(nurse.page.getByText('Not sent. Call out loud for help.')).toBeVisible();
  await expect.poll(() => nurse.playedSounds).toContain('connection_lost');
  await pressButton(nurse.page, 'Try again');
  await expect(getRequestScreen(nurse.page)).toBeVisible();
  expect(await hospital.readLogEntries()).toMatchObject([{ action: 'help_requested' }]);
});
