import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { Columns } from '../../components/admin/Columns';
import { CopyableValue } from '../../components/auth/CopyableValue';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { FormSelectField } from '../../components/common/FormSelectField';
import { FormTextField } from '../../components/common/FormTextField';
import { FormTimeZoneField } from '../../components/common/FormTimeZoneField';
import { LANGUAGE_OPTIONS } from '../../components/common/languageOptions';
import { RecoveryCodeSection } from '../../components/staff/RecoveryCodeSection';
import { EditConflictContext } from '../../context/EditConflictContext';
import { useHospitalSettingsForm } from '../../hooks/admin/useHospitalSettingsForm';
import { useStaffSession } from '../../hooks/useSession';
import { describeError } from '../../i18n/labels';
import { useLeaveConfirmation } from '../../hooks/navigation/useLeaveConfirmation';
import { createThemedStyles } from '../../theme';

interface SettingsFieldsProps {
  control: ReturnType<typeof useHospitalSettingsForm>['control'];
  hospitalCode: string;
}

/** Memoized, because a save renders the screen three times and each field subscribes to its value. */
const SettingsFields = memo(function SettingsFields({
  control,
  hospitalCode,
}: SettingsFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Columns>
      <View style={styles.fields}>
        <CopyableValue
          label={t('hospitalSettings.code')}
          value={hospitalCode}
          hint={t('hospitalSettings.codeHint')}
        />
        <Card style={styles.fields}>
          <AppText role="heading" variant="subheading">
            {t('hospitalSettings.details')}
          </AppText>
          <FormTextField control={control} name="name" label={t('hospitalSettings.name')} />
          <FormSelectField
            control={control}
            name="defaultLang"
            label={t('hospitalSettings.defaultLang')}
            hint={t('hospitalSettings.defaultLangHint')}
            options={LANGUAGE_OPTIONS}
          />
          <FormTimeZoneField control={control} name="timeZone" />
          <FormTextField
            control={control}
            name="stationPhone"
            label={t('hospitalSettings.stationPhone')}
            hint={t('hospitalSettings.stationPhoneHint')}
            inputMode="tel"
          />
        </Card>
      </View>
      <View style={styles.fields}>
        <Card style={styles.fields}>
          <AppText role="heading" variant="subheading">
            {t('hospitalSettings.alerts')}
          </AppText>
          <FormTextField
            numeric="minutes"
            control={control}
            name="longWaitSeconds"
            label={t('hospitalSettings.longWait')}
            hint={t('hospitalSettings.longWaitHint')}
          />
          <FormTextField
            numeric="minutes"
            control={control}
            name="emergencyArrivalSeconds"
            label={t('hospitalSettings.emergencyArrival')}
          />
          <FormTextField
            numeric="minutes"
            control={control}
            name="regularArrivalSeconds"
            label={t('hospitalSettings.regularArrival')}
            hint={t('hospitalSettings.arrivalHint')}
          />
        </Card>
        <Card style={styles.fields}>
          <AppText role="heading" variant="subheading">
            {t('hospitalSettings.targetsTitle')}
          </AppText>
          <FormTextField
            numeric="minutes"
            control={control}
            name="emergencyTargetSeconds"
            label={t('hospitalSettings.emergencyTarget')}
          />
          <FormTextField
            numeric="minutes"
            control={control}
            name="regularTargetSeconds"
            label={t('hospitalSettings.regularTarget')}
            hint={t('hospitalSettings.targetsHint')}
          />
        </Card>
        <Card style={styles.fields}>
          <AppText role="heading" variant="subheading">
            {t('hospitalSettings.retentionTitle')}
          </AppText>
          <FormTextField
            numeric
            control={control}
            name="retentionDays"
            label={t('hospitalSettings.retention')}
            hint={t('hospitalSettings.retentionHint')}
          />
          <FormTextField
            numeric
            control={control}
            name="logRetentionDays"
            label={t('hospitalSettings.logRetention')}
            hint={t('hospitalSettings.logRetentionHint')}
          />
        </Card>
        <RecoveryCodeSection />
      </View>
    </Columns>
  );
});

export function HospitalSettingsScreen() {
  const { t } = useTranslation();
  const { hospital } = useStaffSession();
  const { control, submit, submitError, isDirty, isSubmitting, conflicts } =
    useHospitalSettingsForm();
  useLeaveConfirmation(isDirty);

  return (
    <AdminLayout
      section="AdminHospital"
      action={{
        label: t('common.save'),
        disabled: !isDirty && submitError === null,
        loading: isSubmitting,
        onPress: submit,
      }}
      footer={
        submitError !== null && <Banner tone="emergency" message={describeError(t, submitError)} />
      }
    >
      <EditConflictContext value={conflicts}>
        <SettingsFields control={control} hospitalCode={hospital.code} />
      </EditConflictContext>
    </AdminLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ fields: { gap: spacing.lg } }));
