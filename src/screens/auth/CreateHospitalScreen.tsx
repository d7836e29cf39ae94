import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { hasErrorCode } from '../../../domain/errors';
import { accountSchemas, newAccountSchema } from '../../../domain/requests/accounts';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { EMPTY_ACCOUNT, NewAccountFields } from '../../components/auth/NewAccountFields';
import { SaveCodesStep, type IssuedCodes } from '../../components/auth/SaveCodesStep';
import { SubmitSection } from '../../components/auth/SubmitSection';
import { FormSelectField } from '../../components/common/FormSelectField';
import { FormTextField } from '../../components/common/FormTextField';
import { FormTimeZoneField } from '../../components/common/FormTimeZoneField';
import { LANGUAGE_OPTIONS } from '../../components/common/languageOptions';
import { SegmentedProgress } from '../../components/common/SegmentedProgress';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useRequestResult } from '../../hooks/useAsyncState';
import { useLanguage } from '../../i18n/useLanguage';
import { useGoBack } from '../../hooks/navigation/useAppNavigation';
import { useLeaveConfirmation } from '../../hooks/navigation/useLeaveConfirmation';
import { createHospital, getRegistrationPolicy } from '../../services/accounts/accounts';
import { getDeviceTimeZone } from '../../services/accounts/deviceTimeZone';

const STEP_COUNT = 2;

const settingsSchema = accountSchemas.createHospital.pick({
  hospitalName: true,
  defaultLang: true,
  timeZone: true,
  stationPhone: true,
  operatorKey: true,
});
const settingsWithKeySchema = settingsSchema.refine(({ operatorKey }) => operatorKey !== '', {
  path: ['operatorKey'],
  error: 'operator_key_required',
});

function StepProgress({ step }: { step: number }) {
  const { t } = useTranslation();
  return (
    <SegmentedProgress
      completedCount={step}
      totalCount={STEP_COUNT}
      accessibilityLabel={t('createHospital.step', { step, total: STEP_COUNT })}
    />
  );
}

export function CreateHospitalScreen() {
  const { t } = useTranslation();
  const lang = useLanguage();
  const goBack = useGoBack();
  const addIdempotencyKey = useIdempotencyKey();
  const [settings, setSettings] = useState<z.output<typeof settingsSchema> | null>(null);
  const [codes, setCodes] = useState<IssuedCodes | null>(null);
  const policy = useRequestResult('', getRegistrationPolicy);
  // The lookup can fail, and someone else can create the first hospital after it.
  const [wasKeyRefused, setWasKeyRefused] = useState(false);
  const isKeyRequired = wasKeyRefused || policy.data?.isOperatorKeyRequired === true;

  const settingsForm = useRequestForm({
    schema: isKeyRequired ? settingsWithKeySchema : settingsSchema,
    defaultValues: {
      hospitalName: '',
      defaultLang: lang,
      timeZone: getDeviceTimeZone(),
      stationPhone: '',
      operatorKey: '',
    },
    errorFields: { operator_key_required: 'operatorKey', phone_invalid: 'stationPhone' },
    onSubmit: setSettings,
  });
  const adminForm = useRequestForm({
    schema: newAccountSchema,
    defaultValues: EMPTY_ACCOUNT,
    onSubmit: async (account) => {
      const input = addIdempotencyKey({ ...settingsForm.getValues(), ...account, lang });
      try {
        const { hospitalCode, recoveryCode } = await createHospital(input);
        const { login, password } = account;
        setCodes({ recoveryCode, details: { hospitalCode, login, password } });
      } catch (error) {
        if (!hasErrorCode(error, 'operator_key_required', 'phone_invalid')) throw error;
        settingsForm.reportError(error);
        if (error.code === 'operator_key_required') setWasKeyRefused(true);
        setSettings(null);
      }
    },
  });
  useLeaveConfirmation(settings === null && (settingsForm.isDirty || adminForm.isDirty));
  // At step 2, the system's back button and swipe return to step 1 like the header's button.
  usePreventRemove(settings !== null && codes === null, () => setSettings(null));

  if (codes) return <SaveCodesStep title={t('createHospital.readyTitle')} {...codes} />;
  if (settings) {
    return (
      <AuthLayout
        key="admin"
        title={t('createHospital.adminTitle')}
        subtitle={t('createHospital.adminSubtitle', { hospitalName: settings.hospitalName })}
        onBack={() => setSettings(null)}
      >
        <StepProgress step={2} />
        <NewAccountFields form={adminForm} onSubmitEditing={adminForm.submit} />
        <SubmitSection label={t('createHospital.submit')} form={adminForm} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      key="settings"
      title={t('createHospital.title')}
      subtitle={t('createHospital.subtitle')}
      onBack={goBack}
    >
      <StepProgress step={1} />
      {isKeyRequired && (
        <FormTextField
          control={settingsForm.control}
          name="operatorKey"
          label={t('createHospital.operatorKey')}
          hint={t('createHospital.operatorKeyHint')}
          secureTextEntry
          autoComplete="off"
        />
      )}
      <FormTextField
        control={settingsForm.control}
        name="hospitalName"
        label={t('createHospital.name')}
        autoCapitalize="words"
      />
      <FormSelectField
        control={settingsForm.control}
        name="defaultLang"
        label={t('createHospital.language')}
        options={LANGUAGE_OPTIONS}
      />
      <FormTimeZoneField control={settingsForm.control} name="timeZone" />
      <FormTextField
        control={settingsForm.control}
        name="stationPhone"
        label={t('createHospital.phone')}
        hint={t('createHospital.phoneHint')}
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={settingsForm.submit}
      />
      <SubmitSection label={t('account.continue')} form={settingsForm} />
    </AuthLayout>
  );
}
