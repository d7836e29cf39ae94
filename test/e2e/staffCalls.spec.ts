import {
  createPatientCall,
  expectRingingSound,
  waitUntilAlertsWork,
} from '../support/browser/alerts';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

test('every status that a nurse sets is logged under her name', async ({
  hospital,
  server,
  openMember,
}) => {
  const maria = await hospital.addStaff({ device: 'none' });
  const { callId } = await createPatientCall(server, hospital.room);
  await server.sendRequest(maria.caller, 'acceptCall', { callId });
  const { page } = await openMember(maria, { path: `/calls/${callId}` });

  await pressButton(page, 'I’m coming');
  await expect(page.getByText('You are on the way')).toBeVisible();
  await pressButton(page, 'I’m with the patient');
  await expect(page.getByText('You arrived')).toBeVisible();
  await pressButton(page, 'Resolve');

  await expect(page.getByText('No open calls')).toBeVisible();
  const readActions = async () =>
    (await hospital.readLogEntries())
      .filter(({ actorId }) => actorId === maria.id)
      .map(({ action }) => action);
  await expect
    .poll(readActions)
    .toEqual(['call_accepted', 'call_coming', 'call_with_patient', 'call_resolved']);
});

test('a call handed to a colleague rings on her phone until she accepts', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const maria = await hospital.addStaff({ device: 'none' });
  const { callId } = await createPatientCall(server, hospital.room);
  await server.sendRequest(maria.caller, 'acceptCall', { callId });
  const amina = await openMember(await hospital.addStaff({ displayName: 'Amina', device: 'none' }));
  await waitUntilAlertsWork(amina.page, t);
  const { page } = await openMember(maria, { path: `/calls/${callId}` });

  await pressButton(page, 'More actions');
  await pressButton(page, 'Can’t go — hand over');
  await pressButton(page, /^Amina/);
  await expect.poll(() => amina.playedSounds).not.toEqual([]);
  await amina.page.getByTestId('incoming-alert').getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByTestId('call-detail').getByText('Amina accepted')).toBeVisible();
  await expectRingingSound(amina.page, null);
});

test('a nurse who asks for help sees who is coming', async ({ hospital, openMember, t }) => {
  const tom = await openMember(await hospital.addStaff({ displayName: 'Tom', device: 'none' }));
  await waitUntilAlertsWork(tom.page, t);
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }), { path: '/help' });

  await pressButton(page, /^Need help/);
  await tom.page.getByTestId('incoming-alert').getByRole('button', { name: 'I’m coming' }).click();

  await expect(page.getByTestId('help-responders')).toContainText('Tom');
});
