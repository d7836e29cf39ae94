import { createPatientCall, expectRingingSound } from '../support/browser/alerts';
import { getBoardCards, readLocalStorage } from '../support/browser/board';
import { expect, test } from '../support/browser/fixtures';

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
    await expect(getBoardCards(page)).toHaveCount(0);

    network.restore();

    await expect(banner).toBeHidden();
    await expect(getBoardCards(page)).toContainText(hospital.room.label);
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
  await expect.poll(() => readLocalStorage(page)).toContain(hospital.room.label);

  // The site stays reachable, as an installed app's own files do.
  await page.route(/googleapis\.com|cloudfunctions\.net/, (route) => route.abort());
  await page.reload();

  await expect(getBoardCards(page)).toContainText(hospital.room.label);
  await expect(page.getByText(t('connection.lost'))).toBeVisible();
  await expect(page.getByText(/Last update \d\d:\d\d:\d\d/)).toBeVisible();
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

test('at 1280×800 twelve waiting calls are whole on screen, and the rest are counted', async ({
  hospital,
  openMember,
}) => {
  const nurse = await hospital.addStaff({ device: 'none' });
  const heldFields = { status: 'coming', holderStaffId: nurse.id, holderName: 'Maria' } as const;
  await Promise.all([
    ...Array.from({ length: 20 }, () => hospital.addCall(heldFields)),
    ...Array.from({ length: 12 }, () => hospital.addCall({ text: 'My drip is beeping again' })),
    hospital.addRefusedCall(),
  ]);
  const { page } = await openMember(nurse, { path: '/station', size: 'desktop' });
  await page.setViewportSize({ width: 1280, height: 800 });

  const waitingCards = getBoardCards(page).filter({ hasText: 'My drip' });
  await expect(waitingCards).toHaveCount(12);
  for (const card of await waitingCards.all()) await expect(card).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: /^Off screen: \d+$/ })).toBeVisible();
});
