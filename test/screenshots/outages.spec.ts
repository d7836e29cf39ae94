import { createPatientCall, waitUntilAlertsWork } from '../support/browser/alerts';
import { captureWithText } from '../support/browser/captureWithText';
import { expect, test } from '../support/browser/fixtures';
import { addBays } from '../support/browser/ward';

const HEARTBEAT_PATH = 'system/escalationJob';

test('failing services on a board and a phone', async ({
  hospital,
  server,
  jobs,
  openMember,
  t,
}) => {
  await addBays(hospital, { firstBay: 205, bayCount: 6 });
  const nurse = await openMember(await hospital.addStaff({ device: 'none' }));
  const board = await openMember(await hospital.addSharedPost(), { size: 'desktop' });
  await waitUntilAlertsWork(nurse.page, t);
  await expect(board.page.getByTestId('bed-grid')).toBeVisible();
  // The probe would overwrite the faults below.
  await jobs.stop();
  const setFailingServices = (...failingServices: string[]) =>
    server.database.doc(HEARTBEAT_PATH).update({ failingServices, lastRunAt: new Date(2100, 0) });

  await setFailingServices('callFunction');
  await captureWithText(board.page, t('outage.callFunction.title'), 'outage-board-call-function');
  await captureWithText(nurse.page, t('outage.callFunction.title'), 'outage-calls-call-function');

  await setFailingServices('auth', 'site');
  await hospital.addCall({ reasonKey: 'pain', nextEscalationAt: null });
  await createPatientCall(server, await hospital.addRoom({ label: '211' }), { type: 'emergency' });
  await captureWithText(board.page, t('outage.site.title'), 'outage-board-auth-and-site');

  await server.database.doc(HEARTBEAT_PATH).delete();
  await hospital.collections.roles.withConverter(null).doc('invalid').set({ name: 5 });
  await expect(board.page.getByText(t('outage.escalation.title'))).toBeVisible();
  await captureWithText(
    board.page,
    t('outage.hospitalData.title'),
    'outage-board-escalation-and-data',
  );
});

test('a patient’s page in the tab of a nurse', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }));
  await waitUntilAlertsWork(page, t);

  await page.goto(`/r/${hospital.room.roomCode}?as=patient`);

  await expect(page.getByText(hospital.room.label)).toBeVisible();
  await captureWithText(page, t('patient.staffTab.message'), 'outage-staff-tab');
});
