import {
  createPatientCall,
  expectRingingSound,
  waitUntilAlertsWork,
} from '../support/browser/alerts';
import { expect, test } from '../support/browser/fixtures';

test('accepting on one phone stops the other from ringing', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const firstNurse = await openMember(await hospital.addStaff({ device: 'none' }));
  const secondNurse = await openMember(await hospital.addStaff({ device: 'none' }));
  await waitUntilAlertsWork(firstNurse.page, t);
  await waitUntilAlertsWork(secondNurse.page, t);
  await createPatientCall(server, hospital.room);
  await expectRingingSound(secondNurse.page, 'regular');

  const incomingAlert = firstNurse.page.getByTestId('incoming-alert');
  await incomingAlert.getByRole('button', { name: t('call.action.accept') }).click();

  await expectRingingSound(secondNurse.page, null);
  await expect(secondNurse.page.getByTestId('incoming-alert')).toBeHidden();
});

test('after an outage only the call that is still open rings', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const { page, network, playedSounds } = await openMember(
    await hospital.addStaff({ device: 'none' }),
  );
  await waitUntilAlertsWork(page, t);
  network.reset();
  const otherRoom = await hospital.addRoom({ label: '211' });
  const { patient, ...emergency } = await createPatientCall(server, otherRoom, {
    type: 'emergency',
  });
  await server.sendRequest(patient, 'cancelOwnCall', emergency);
  await createPatientCall(server, hospital.room);

  network.restore();

  await expect(page.getByTestId('incoming-alert')).toContainText(hospital.room.label);
  await expectRingingSound(page, 'regular');
  expect(playedSounds).not.toContain('emergency');
});

test('an alert covers an open sheet and keeps the text typed in it', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const { page } = await openMember(
    await hospital.addAdmin({ onShift: true, roleIds: ['admin', 'nurse'] }),
  );
  await waitUntilAlertsWork(page, t);
  await page.goto('/admin/departments');
  await page
    .getByRole('button', { name: t('departments.add') })
    .first()
    .click();
  const nameField = page.getByRole('dialog').getByRole('textbox').first();
  await nameField.fill('Maternity');

  await createPatientCall(server, hospital.room, { type: 'emergency' });
  await expectRingingSound(page, 'emergency');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: t('call.action.cannotGo'), exact: true }).click();

  await expect(nameField).toHaveValue('Maternity');
  await expectRingingSound(page, null);
});

test('going on shift makes a device ready for alerts', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addStaff({ device: 'none', onShift: false }));

  await page.getByRole('button', { name: t('shiftStatus.goOnShift') }).click();

  await expect(page.getByText(t('shiftStatus.working'))).toBeVisible();
});

test('a test alert arrives through the server and sounds once', async ({
  hospital,
  openMember,
  t,
}) => {
  const { page, playedSounds } = await openMember(await hospital.addStaff({ device: 'none' }));
  await waitUntilAlertsWork(page, t);

  await page.getByRole('tab', { name: t('tabs.Profile') }).click();
  await page.getByRole('button', { name: t('profile.sendTest') }).click();

  await expect(page.getByText(t('alert.test'))).toBeVisible();
  await expect.poll(() => playedSounds).toEqual(['regular']);
});

test('without notification permission the shift does not start, and the screen says why', async ({
  hospital,
  openMember,
  t,
}) => {
  const nurse = await hospital.addStaff({ device: 'none', onShift: false });
  const { page } = await openMember(nurse, { hasNotificationPermission: false });

  await page.getByRole('button', { name: t('shiftStatus.goOnShift') }).click();

  await expect(page.getByText(t('errors.notifications_required'))).toBeVisible();
  await expect(page.getByText(t('readiness.permission.problem'))).toBeVisible();
  expect((await hospital.readStaff(nurse.id)).onShift).toBe(false);
});
