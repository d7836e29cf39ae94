import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountSchemas } from '../../../domain/requests/accounts';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { HospitalCodeField } from '../../components/auth/HospitalCodeField';
import { LOGIN_INPUT_PROPS, NEXT_INPUT_PROPS } from '../../components/auth/inputProps';
import { SaveCodesStep, type IssuedCodes } from '../../components/auth/SaveCodesStep';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { SubmitSection } from '../../components/auth/SubmitSection';
import { FormTextField } from '../../components/common/FormTextField';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useGoBack } from '../../hooks/navigation/useAppNavigation';
import { useLeaveConfirmation } from '../../hooks/navigation/useLeaveConfirmation';
import { recoverAdmin } from '../../services/accounts/accounts';

const recoverySchema = accountSchemas.recoverAdmin.omit({ idempotencyKey: true });

export function RecoverAdminScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const addIdempotencyKey = useIdempotencyKey();
  const [codes, setCodes] = useState<IssuedCodes | null>(null);
  const form = useRequestForm({
    schema: recoverySchema,
    defaultValues: { hospitalCode: '', recoveryCode: '', login: '', password: '' },
    onSubmit: async (input) => {
      const { recoveryCode: _usedCode, ...details } = input;
      const { recoveryCode } = await recoverAdmin(addIdempotencyKey(input));
      setCodes({ recoveryCode, details });
    },
  });
  const { control, setFocus } = form;
  useLeaveConfirmation(codes === null && form.formState.dirtyFields.recoveryCode === true);

  if (codes) return <SaveCodesStep title={t('recovery.recoveredTitle')} {...codes} />;
  return (
    <AuthLayout title={t('recovery.title')} subtitle={t('recovery.subtitle')} onBack={goBack}>
      <HospitalCodeField
        control={control}
        name="hospitalCode"
        onSubmitEditing={() => setFocus('recoveryCode')}
      />
      <FormTextField
        control={control}
        name="recoveryCode"
        label={t('recovery.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => setFocus('login')}
      />
      <FormTextField
        control={control}
        name="login"
        label={t('recovery.login')}
        {...LOGIN_INPUT_PROPS}
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField control={control} name="password" onSubmitEditing={form.submit} />
      <SubmitSection label={t('recovery.submit')} form={form} />
    </AuthLayout>
  );
}
