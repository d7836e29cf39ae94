import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { TEST_PASSWORD, TEST_PIN } from '../../dev/testLogins';
import { createPatientCall, expectRingingSound } from '../support/browser/alerts';
import { getBoardCards, readLocalStorage } from '../support/browser/board';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

const SETUP_OPTIONS = { path: '/shared-post', size: 'desktop' } as const;

async function enterSharedMode(page: Page, t: TFunction): Promise<void> {
  await page.getByLabel(t('sharedPost.setup.name')).fill('Front desk');
  await pressButton(page, t('sharedPost.setup.submit'));
  await pressButton(page, t('sharedPost.setup.confirm'));
  await expect(page.getByTestId('station-board')).toContainText('Front desk');
}

/** For a ward with one nurse, whose name needs no choosing. */
async function acceptWithPin(page: Page, t: TFunction, pin: string): Promise<void> {
  await pressButton(page, new RegExp(`^${t('call.action.accept')}`));
  await expect(page.getByTestId('pin-pad')).toBeVisible();
  await page.keyboard.type(pin);
}

test('a nurse without a PIN sets one from the set-up screen', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const nurse = await hospital.addStaff({ device: 'none' });
  const { page } = await openMember(nurse, SETUP_OPTIONS);

  await pressButton(page, t('sharedPost.setup.setPin'));
  await expect(page.getByText(t('pin.choose'))).toBeVisible();
  await page.keyboard.type(TEST_PIN + TEST_PIN);

  await expect(page.getByText(t('pin.saved'))).toBeVisible();
  await expect(page.getByLabel(t('sharedPost.setup.name'))).toBeVisible();
  const [post, call] = await Promise.all([hospital.addSharedPost(), hospital.addCall()]);
  const actor = { staffId: nurse.id, pin: TEST_PIN };
  await server.sendRequest(post.caller, 'acceptCall', { callId: call.id }, actor);
  expect((await hospital.readCall(call.id)).holderStaffId).toBe(nurse.id);
});

test('a shared device accepts a call in the name of the PIN’s owner, also after a reload', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const nurse = await hospital.addStaff({ device: 'none', pin: TEST_PIN });
  const { page } = await openMember(nurse, SETUP_OPTIONS);
  await enterSharedMode(page, t);
  await page.reload();
  const { callId } = await createPatientCall(server, hospital.room);

  await acceptWithPin(page, t, TEST_PIN);

  await expect(getBoardCards(page)).toContainText(`${nurse.displayName} accepted`);
  await expect
    .poll(() => hospital.readLogEntries())
    .toContainEqual(
      expect.objectContaining({ action: 'call_accepted', targetId: callId, actorId: nurse.id }),
    );
});

test('a wrong PIN is refused and can be typed again', async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ pin: TEST_PIN });
  await hospital.addCall({ status: 'received' });
  const { page } = await openMember(await hospital.addSharedPost(), { size: 'desktop' });

  await acceptWithPin(page, t, '0000');
  await expect(page.getByText(t('errors.wrong_pin'))).toBeVisible();
  await page.keyboard.type(TEST_PIN);

  await expect(getBoardCards(page)).toContainText(`${nurse.displayName} accepted`);
});

test('a nurse’s login and password end shared mode', async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none', password: TEST_PASSWORD });
  const { page } = await openMember(await hospital.addSharedPost(), { size: 'desktop' });

  await pressButton(page, t('station.menu'));
  await pressButton(page, t('sharedPost.leave.action'));
  await page.getByLabel(t('sharedPost.leave.login')).fill(nurse.login);
  await page.getByLabel(t('sharedPost.leave.password'), { exact: true }).fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');

  await expect(page.getByTestId('station-board')).toBeHidden();
});

test('a shared post that an administrator revokes stops showing and ringing calls', async ({
  hospital,
  openMember,
  t,
}) => {
  await hospital.addCall({ status: 'received' });
  const post = await hospital.addSharedPost();
  const { page } = await openMember(post, { size: 'desktop' });
  await expect(getBoardCards(page)).toContainText(hospital.room.label);
  const admin = await openMember(await hospital.addAdmin({ departmentIds: [] }), {
    path: '/admin/devices',
  });

  await admin.page.getByRole('button', { name: `${t('devices.revoke')} ${post.name}` }).click();
  await admin.page.getByRole('button', { name: t('devices.revoke'), exact: true }).click();

  await expect(page.getByTestId('station-board')).toBeHidden();
  await expectRingingSound(page, null);
});

test('a revoked shared post erases its stored calls', async ({ hospital, server, openMember }) => {
  await hospital.addCall({ status: 'received' });
  const admin = await hospital.addAdmin();
  const post = await hospital.addSharedPost();
  const { page } = await openMember(post, { size: 'desktop' });
  await expect.poll(() => readLocalStorage(page)).toContain(hospital.room.label);

  await server.sendRequest(admin.caller, 'revokeDevice', { deviceId: post.id });

  await expect.poll(() => readLocalStorage(page)).not.toContain(hospital.room.label);
});
