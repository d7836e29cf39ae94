import type { Page } from '@playwright/test';
import { TEST_PASSWORD, TEST_PIN } from '../../dev/testLogins';
import { createPatientCall, expectRingingSound } from '../support/browser/alerts';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

const getCards = (page: Page) => page.getByTestId('board-call');

for (const outage of ['reset', 'blackhole'] as const) {
  test(`acceptance 9: after a ${outage} the board warns within 20 s, then refreshes`, async ({
    hospital,
    server,
    openMember,
    t,
  }) => {
    await hospital.addStaff();
    const post = await hospital.addSharedPost();
    const { page, network } = await openMember(post, { size: 'desktop' });
    await expect(page.getByText(t('connection.status.connected'), { exact: true })).toBeVisible();

    network[outage]();
    const { callId } = await createPatientCall(server, hospital.room);

    const banner = page.getByText(t('connection.lost'));
    await expect(banner).toBeVisible({ timeout: 20_000 });
    await expect(page.getByText(/Last update \d\d:\d\d:\d\d/)).toBeVisible();
    await expectRingingSound(page, 'connection_lost');
    await expect(getCards(page)).toHaveCount(0);

    network.restore();

    await expect(banner).toBeHidden();
    await expect(getCards(page)).toContainText(hospital.room.label);
    await expectRingingSound(page, 'regular');
    await expect.poll(async () => (await hospital.readCall(callId)).status).toBe('received');
  });
}

test('a board that restarts without the server shows its last calls as stale', async ({
  hospital,
  openMember,
  t,
}) => {
  await hospital.addCall({ status: 'received' });
  const { page } = await openMember(await hospital.addSharedPost(), { size: 'desktop' });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(hospital.room.label);

  // The site stays reachable, as an installed app's own files do.
  await page.route(/googleapis\.com|cloudfunctions\.net/, (route) => route.abort());
  await page.reload();

  await expect(getCards(page)).toContainText(hospital.room.label);
  await expect(page.getByText(t('connection.lost'))).toBeVisible();
  await expect(page.getByText(/Last update \d\d:\d\d:\d\d/)).toBeVisible();
});

test('a nurse sets a PIN, shares the device, accepts with the PIN and leaves again', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const nurse = await hospital.addStaff({ device: 'none', password: TEST_PASSWORD });
  const { page } = await openMember(nurse, { path: '/shared-post', size: 'desktop' });

  await pressButton(page, t('sharedPost.setup.setPin'));
  await expect(page.getByText(t('pin.choose'))).toBeVisible();
  await page.keyboard.type(TEST_PIN + TEST_PIN);
  await expect(page.getByText(t('pin.saved'))).toBeVisible();
  await page.getByLabel(t('sharedPost.setup.name')).fill('Front desk');
  await pressButton(page, t('sharedPost.setup.submit'));
  await pressButton(page, t('sharedPost.setup.confirm'));
  await expect(page.getByTestId('station-board')).toContainText('Front desk');

  await page.reload();
  const { callId } = await createPatientCall(server, hospital.room);
  await pressButton(page, new RegExp(`^${t('call.action.accept')}`));
  await pressButton(page, new RegExp(nurse.displayName));
  await page.keyboard.type('0000');
  await expect(page.getByText(t('errors.wrong_pin'))).toBeVisible();
  await page.keyboard.type(TEST_PIN);
  await expect(getCards(page)).toContainText(`${nurse.displayName} accepted`);
  await expect
    .poll(() => hospital.readLogEntries())
    .toContainEqual(
      expect.objectContaining({ action: 'call_accepted', targetId: callId, actorId: nurse.id }),
    );

  await pressButton(page, t('station.menu'));
  await pressButton(page, t('sharedPost.leave.action'));
  await page.getByLabel(t('sharedPost.leave.login')).fill(nurse.login);
  await page.getByLabel(t('sharedPost.leave.password'), { exact: true }).fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('station-board')).toBeHidden();
});

test('a revoked shared post stops showing calls and erases its stored ones', async ({
  hospital,
  openMember,
  t,
}) => {
  await hospital.addCall({ status: 'received' });
  const post = await hospital.addSharedPost();
  const { page } = await openMember(post, { size: 'desktop' });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(hospital.room.label);
  const admin = await openMember(await hospital.addAdmin({ departmentIds: [] }), {
    path: '/admin/devices',
  });

  await admin.page.getByRole('button', { name: `${t('devices.revoke')} ${post.name}` }).click();
  await admin.page.getByRole('button', { name: t('devices.revoke'), exact: true }).click();

  await expect(page.getByTestId('station-board')).toBeHidden();
  await expectRingingSound(page, null);
  await expect.poll(readStorage).not.toContain(hospital.room.label);
});

test("a nurse's revoked device is signed out", async ({ hospital, server, openMember, t }) => {
  const admin = await hospital.addAdmin();
  const nurse = await hospital.addStaff({ device: 'none' });
  const { page } = await openMember(nurse, { path: '/station', size: 'desktop' });
  const boardQuery = hospital.collections.devices.where('departmentIds', '!=', []);
  await expect.poll(async () => (await boardQuery.get()).size).toBe(1);
  const [deviceId = ''] = (await hospital.readStaff(nurse.id)).pushTokens;

  await server.sendRequest(admin.caller, 'revokeDevice', { deviceId });

  await expect(page.getByText(t('signIn.revoked.title'))).toBeVisible();
});
