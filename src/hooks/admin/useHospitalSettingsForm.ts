import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Hospital } from '../../../domain/model/hospital';
import {
  hospitalSchemas,
  logRetentionDaysSchema,
  waitSecondsSchema,
} from '../../../domain/requests/hospital';
import { updateAlertSettings, updateHospital } from '../../services/admin/hospital';
import { requestConfirmation } from '../../services/feedback/confirmation';
import { showToast } from '../../services/feedback/toast';
import { useRequestForm } from '../useRequestForm';
import { useStaffSession } from '../useSession';

const SECONDS_PER_MINUTE = 60;

/** The form shows minutes where the server takes seconds. */
const minutesSchema = z
  .number('waitMinutesRange')
  .refine(
    (minutes) => waitSecondsSchema.safeParse(minutes * SECONDS_PER_MINUTE).success,
    'waitMinutesRange',
  );

const formSchema = z.object({
  details: hospitalSchemas.updateHospital,
  alerts: z.object({
    longWaitMinutes: minutesSchema,
    emergencyArrivalMinutes: minutesSchema,
    regularArrivalMinutes: minutesSchema,
    retentionDays: hospitalSchemas.updateAlertSettings.shape.retentionDays,
    logRetentionDays: logRetentionDaysSchema,
  }),
});

const SHORTENING_TEXTS = [
  { field: 'retentionDays', title: 'shortenTitle', message: 'shortenMessage' },
  { field: 'logRetentionDays', title: 'shortenLogTitle', message: 'shortenLogMessage' },
] as const;

function getFormValues(hospital: Hospital): z.input<typeof formSchema> {
  const { name, defaultLang, timeZone, stationPhone, alertSettings } = hospital;
  return {
    details: { name, defaultLang, timeZone, stationPhone: stationPhone ?? '' },
    alerts: {
      longWaitMinutes: alertSettings.longWaitSeconds / SECONDS_PER_MINUTE,
      emergencyArrivalMinutes: alertSettings.emergencyArrivalSeconds / SECONDS_PER_MINUTE,
      regularArrivalMinutes: alertSettings.regularArrivalSeconds / SECONDS_PER_MINUTE,
      retentionDays: alertSettings.retentionDays,
      logRetentionDays: alertSettings.logRetentionDays,
    },
  };
}

export function useHospitalSettingsForm() {
  const { t } = useTranslation();
  const { hospital } = useStaffSession();

  async function confirmShorterRetention(alerts: z.output<typeof formSchema>['alerts']) {
    for (const { field, title, message } of SHORTENING_TEXTS) {
      if (alerts[field] >= hospital.alertSettings[field]) continue;
      const isConfirmed = await requestConfirmation({
        title: t(`hospitalSettings.${title}`, { days: alerts[field] }),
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
    defaultValues: getFormValues(hospital),
    onSubmit: async ({ details, alerts }): Promise<void> => {
      if (!(await confirmShorterRetention(alerts))) return;
      await updateHospital(details);
      await updateAlertSettings({
        longWaitSeconds: alerts.longWaitMinutes * SECONDS_PER_MINUTE,
        emergencyArrivalSeconds: alerts.emergencyArrivalMinutes * SECONDS_PER_MINUTE,
        regularArrivalSeconds: alerts.regularArrivalMinutes * SECONDS_PER_MINUTE,
        retentionDays: alerts.retentionDays,
        logRetentionDays: alerts.logRetentionDays,
      });
      form.reset(form.getValues());
      showToast(t('common.saved'));
    },
  });
  return form;
}
