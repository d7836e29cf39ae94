import { applyEdit } from '../../../domain/edits';
import type { HospitalInput } from '../../../domain/requests/hospital';
import { listChanges, logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import { requireDialablePhone } from '../core/stationPhones';
import { markTimeZoneChange } from '../shifts/scheduleChanges';

export async function updateHospital(
  context: StaffContext,
  input: HospitalInput<'updateHospital'>,
): Promise<void> {
  const { collections } = context;
  requireDialablePhone(input.stationPhone ?? '');

  await runConfigurationTransaction(context, async (transaction) => {
    const hospital = await transaction.getRequired(collections.hospital);
    const { name, defaultLang, timeZone, stationPhone } = hospital;
    const edited = applyEdit(
      { name, defaultLang, timeZone, stationPhone: stationPhone ?? '' },
      input,
    );
    const fields = { ...edited, stationPhone: edited.stationPhone || null };
    const changes = listChanges(hospital, fields);
    if (changes.length === 0) return;

    if (fields.timeZone !== hospital.timeZone) {
      const timeZones = { before: hospital.timeZone, after: fields.timeZone };
      await markTimeZoneChange(transaction, collections, timeZones, context.getCurrentTime());
    }
    transaction.update(collections.hospital, fields);
    logAction(transaction, context, {
      action: 'hospital_updated',
      targetId: hospital.id,
      targetLabel: fields.name,
      changes,
    });
  });
}

export async function updateAlertSettings(
  context: StaffContext,
  input: HospitalInput<'updateAlertSettings'>,
): Promise<void> {
  await runConfigurationTransaction(context, async (transaction) => {
    const hospital = await transaction.getRequired(context.collections.hospital);
    const alertSettings = applyEdit(hospital.alertSettings, input);
    const changes = listChanges(hospital.alertSettings, alertSettings);
    if (changes.length === 0) return;

    transaction.update(context.collections.hospital, { alertSettings });
    logAction(transaction, context, {
      action: 'alert_settings_updated',
      targetId: hospital.id,
      targetLabel: hospital.name,
      changes,
    });
  });
}

export async function recordSheetsPrinted({
  collections,
  getCurrentTime,
}: StaffContext): Promise<void> {
  const { sheetsPrintedAt } = await readRequiredDocument(collections.hospital);
  if (sheetsPrintedAt === null) {
    await collections.hospital.update({ sheetsPrintedAt: getCurrentTime() });
  }
}
