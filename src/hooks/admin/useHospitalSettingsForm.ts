import { isEmptyObject } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { AlertSettings } from '../../../domain/model/hospital';
import { alertSettingsFieldsSchema, hospitalFieldsSchema } from '../../../domain/requests/hospital';
import { updateAlertSettings, updateHospital } from '../../services/admin/hospital';
import { requestConfirmation } from '../../services/feedback/confirmation';
import { showToast } from '../../services/feedback/toast';
import { useEditBaseline } from '../useEditBaseline';
import { useRequestForm } from '../useRequestForm';
import { useStaffSession } from '../useSession';

const formSchema = hospitalFieldsSchema.extend(alertSettingsFieldsSchema.shape);

const SHORTENING_TEXTS = [
  { field: 'retentionDays', title: 'shortenTitle', message: 'shortenMessage' },
  { field: 'logRetentionDays', title: 'shortenLogTitle', message: 'shortenLogMessage' },
] as const;

export function useHospitalSettingsForm() {
  const { t } = useTranslation();
  const { hospital } = useStaffSession();
  const details = useEditBaseline({
    name: hospital.name,
    defaultLang: hospital.defaultLang,
    timeZone: hospital.timeZone,
    stationPhone: hospital.stationPhone ?? '',
  });
  const alerts = useEditBaseline(hospital.alertSettings);

  async function confirmShorterRetention(alertSettings: AlertSettings) {
    for (const { field, title, message } of SHORTENING_TEXTS) {
      if (alertSettings[field] >= alerts.baseline[field]) continue;
      const isConfirmed = await requestConfirmation({
        title: t(`hospitalSettings.${title}`, { days: alertSettings[field] }),
        message: t(`hospitalSettings.${message}`),
        confirmLabel: t('common.save'),
        destructive: true,
      });
      if (!isConfirmed) return false;
    }
    return true;
  }

  const form = useRequestForm({
    schema: formSchema,
    defaultValues: { ...details.baseline, ...alerts.baseline },
    errorFields: { phone_invalid: 'stationPhone' },
    onSubmit: async (values): Promise<void> => {
      const { name, defaultLang, timeZone, stationPhone, ...alertSettings } = values;
      if (!(await confirmShorterRetention(alertSettings))) return;
      await details.saveEdit({ name, defaultLang, timeZone, stationPhone }, async (edit) => {
        if (!isEmptyObject(edit.expected)) await updateHospital(edit);
      });
      await alerts.saveEdit(alertSettings, async (edit) => {
        if (!isEmptyObject(edit.expected)) await updateAlertSettings(edit);
      });
      form.reset(form.getValues());
      showToast(t('common.saved'));
    },
  });
  return { ...form, conflicts: { ...details.conflicts, ...alerts.conflicts } };
}
