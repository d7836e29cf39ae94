import {
  createPatientCall,
  expectRingingSound,
  waitUntilAlertsWork,
} from '../support/browser/alerts';
import { getButton, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

test('after a head nurse assigns a bed, its call rings one phone only', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  async function openPhone(displayName: string) {
    const phone = await openMember(await hospital.addStaff({ displayName, device: 'none' }));
    await waitUntilAlertsWork(phone.page, t);
    return phone;
  }
  const [aoife, ben] = await Promise.all([openPhone('Aoife'), openPhone('Ben')]);
  const headNurse = await hospital.addStaff({
    roleIds: ['head_nurse'],
    onShift: false,
    device: 'none',
  });
  const { page } = await openMember(headNurse);

  await page.getByRole('tab', { name: 'Manage' }).click();
  await pressButton(page, /^Assign beds/);
  await page.getByRole('radio', { name: /^Ben/ }).click();
  await page.getByRole('checkbox', { name: hospital.room.label }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Ring the bed’s nurse first');
  await expect(page.getByRole('heading', { name: 'Manage' })).toBeVisible();
  await createPatientCall(server, hospital.room);

  await expect(ben.page.getByTestId('incoming-alert')).toContainText(hospital.room.label);
  await expectRingingSound(ben.page, 'regular');
  await expect(aoife.page.getByTestId('call-card')).toContainText('Ringing Ben');
  expect(aoife.playedSounds).not.toContain('regular');
});

test('a call that a nurse adds from the room is hers, and the timeline names her', async ({
  hospital,
  openMember,
  t,
}) => {
  const { page } = await openMember(
    await hospital.addStaff({ displayName: 'Aoife', device: 'none' }),
  );
  await waitUntilAlertsWork(page, t);

  await pressButton(page, 'Add call');
  await pressButton(page, hospital.room.label);
  await page.getByRole('switch', { name: 'I am already in the room' }).click();
  await pressButton(page, 'Add call');

  await expect(getButton(page, `Resolve: ${hospital.room.label}`)).toBeVisible();
  await page.getByText('Entered by Aoife').click();
  await expect(page.getByText('Aoife entered a call')).toBeVisible();
});
