import { subSeconds } from 'date-fns/subSeconds';
import { TEST_PIN } from '../../dev/testLogins';
import { waitUntilAlertsWork } from '../support/browser/alerts';
import { captureScreen } from '../support/browser/captureScreen';
import { getButton, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

const RESPONDERS = [
  { staffId: 'sam', name: 'Sam Cole', roleIds: ['other'] },
  { staffId: 'aoife', name: 'Aoife Byrne', roleIds: ['nurse'] },
];
const BED_LABELS = [501, 502, 503, 504, 505, 506].flatMap((room) =>
  ['A', 'B', 'C', 'D'].map((bed) => `${room} ${bed}`),
);

test('sending Critical', async ({ hospital, openMember, t }) => {
  const orthopaedics = await hospital.addDepartment({ name: 'Orthopaedics' });
  const departmentIds = [hospital.department.id, orthopaedics.id];
  const [sender] = await Promise.all([
    hospital.addStaff({ displayName: 'Ben Okoro', device: 'none', departmentIds }),
    hospital.addStaff(),
    ...[...BED_LABELS, 'Shower room'].map((label) => hospital.addRoom({ label })),
  ]);
  const { page, network } = await openMember(sender, { path: '/help' });
  await expect(page.getByText(t('help.chooseDepartment'))).toBeVisible();
  await captureScreen(page, 'help-tab');

  network.rejectRequests('requestHelp', 1);
  await pressButton(page, new RegExp(t('call.helpLevel.critical_all')));
  await expect(page.getByText(t('help.notSent'))).toBeVisible();
  await captureScreen(page, 'help-not-sent');

  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('help.noBed'))).toBeVisible();
  await captureScreen(page, 'help-sent');

  await pressButton(page, t('help.pickBed'));
  await expect(page.getByText('505 A')).toBeVisible();
  await captureScreen(page, 'help-bed-picker');

  await pressButton(page, '505 A');
  await expect(page.getByText(t('help.changeBed'))).toBeVisible();
  const [snapshot] = (await hospital.collections.helpRequests.get()).docs;
  await snapshot?.ref.update({
    responders: [
      ...RESPONDERS,
      { staffId: 'rao', name: 'Dr Anjali Rao-Whitfield', roleIds: ['doctor', 'on_call_doctor'] },
    ],
    declinedStaffIds: ['carmen', 'deepa'],
  });
  await expect(getButton(page, t('help.enough'))).toBeVisible();
  await captureScreen(page, 'help-responders');

  await pressButton(page, t('help.enough'));
  await expect(page.getByText(t('help.enoughTitle'))).toBeVisible();
  await captureScreen(page, 'help-enough');

  await pressButton(page, t('help.enough'));
  await expect(page.getByTestId('help-request').getByText(t('help.ringingEnded'))).toBeVisible();
  await captureScreen(page, 'help-ringing-ended');

  await snapshot?.ref.update({ status: 'closed' });
  await expect(page.getByText(t('errors.help_closed'))).toBeVisible();
  await captureScreen(page, 'help-closed');
});

test('receiving Critical', async ({ hospital, server, openMember, t }) => {
  const sender = await hospital.addStaff({ displayName: 'Ben Okoro' });
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }));
  await waitUntilAlertsWork(page, t);
  const { helpRequestId } = await server.sendRequest(sender.caller, 'requestHelp', {
    idempotencyKey: 'first-request',
    level: 'critical_all',
    departmentId: hospital.department.id,
    callId: null,
    location: '505 A',
  });
  await hospital.collections.helpRequests.doc(helpRequestId).update({ responders: RESPONDERS });
  await expect(page.getByTestId('incoming-alert')).toContainText('Aoife Byrne');
  await captureScreen(page, 'help-incoming');
});

test('"Need help" from a call', async ({ hospital, openMember, t }) => {
  const [sender] = await Promise.all([hospital.addStaff({ device: 'none' }), hospital.addStaff()]);
  await hospital.addCall({
    status: 'with_patient',
    holderStaffId: sender.id,
    holderName: sender.displayName,
  });
  const { page } = await openMember(sender);
  await waitUntilAlertsWork(page, t);
  await pressButton(page, t('tabs.Help'));
  await expect(page.getByText(t('help.where'))).toBeVisible();
  await captureScreen(page, 'help-sheet');

  await pressButton(page, new RegExp(t('call.helpLevel.need_help')));
  await expect(page.getByTestId('help-request')).toBeVisible();
  await captureScreen(page, 'help-need-help');
});

test('help requests at a shared post', async ({ hospital, openMember }) => {
  const createdAt = subSeconds(new Date(), 41);
  await Promise.all([
    hospital.addStaff({ pin: TEST_PIN }),
    hospital.addHelpRequest({ level: 'critical_all', responders: RESPONDERS, createdAt }),
    hospital.addHelpRequest({ level: 'doctor_urgent', roomLabel: '503 C', createdAt }),
    hospital.addHelpRequest({
      status: 'answered',
      roomLabel: '506 B',
      responders: RESPONDERS.slice(1),
    }),
  ]);
  const { page } = await openMember(await hospital.addSharedPost());
  await expect(page.getByTestId('board-help-request').first()).toBeVisible();
  await captureScreen(page, 'help-board');
});
