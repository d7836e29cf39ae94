import { resumeHospital, suspendHospital } from '../../functions/src/operator/hospitals';
import { captureScreen } from '../support/browser/captureScreen';
import { captureWithText } from '../support/browser/captureWithText';
import { expect, test } from '../support/browser/fixtures';

test('a suspended hospital', async ({ server, hospital, openMember, openPatient, t }) => {
  const admin = await openMember(await hospital.addAdmin(), { path: '/admin/hospital' });
  const patient = await openPatient(hospital.room);
  await expect(patient.page.getByText(hospital.room.label)).toBeVisible();
  const logRetentionField = admin.page.getByLabel(t('hospitalSettings.logRetention'));
  await expect(logRetentionField).toBeVisible();

  await suspendHospital(server.dependencies, hospital.document);
  await captureWithText(admin.page, t('suspension.title'), 'suspended-staff');
  await patient.page.reload();
  await captureWithText(patient.page, t('patient.suspended.title'), 'suspended-patient');

  await resumeHospital(server.dependencies, hospital.document);
  await admin.page.goto('/admin/hospital');
  await expect(logRetentionField).toBeVisible();
  await captureScreen(admin.page, 'admin-hospital-retention', { scrollTarget: logRetentionField });
});
