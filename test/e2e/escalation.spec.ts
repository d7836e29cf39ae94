import { DEFAULT_CHAINS } from '../../domain/model/chain';
import {
  createPatientCall,
  expectRingingSound,
  waitUntilAlertsWork,
} from '../support/browser/alerts';
import { expect, test } from '../support/browser/fixtures';

test('the running job makes an unaccepted call louder, then rings the head nurse', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const steps = DEFAULT_CHAINS.regular.map((step, index) => ({ ...step, afterSeconds: index * 4 }));
  await hospital.setChain('regular', steps);
  const nurse = await openMember(await hospital.addStaff({ device: 'none' }));
  const headNurse = await openMember(
    await hospital.addStaff({ roleIds: ['head_nurse'], device: 'none' }),
  );
  await waitUntilAlertsWork(nurse.page, t);
  await waitUntilAlertsWork(headNurse.page, t);

  await createPatientCall(server, hospital.room);

  await expectRingingSound(headNurse.page, 'regular_loud');
  await expect(headNurse.page.getByTestId('incoming-alert')).toContainText(hospital.room.label);
  expect([...new Set(nurse.playedSounds)]).toEqual(['regular', 'regular_loud']);
  expect(headNurse.playedSounds).not.toContain('regular');
});
