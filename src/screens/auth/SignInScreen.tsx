import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../domain/errors';
import { accountSchemas } from '../../../domain/requests/accounts';
import { ButtonRow } from '../../components/admin/ButtonRow';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { ForgotPasswordSheet } from '../../components/auth/ForgotPasswordSheet';
import { HospitalCodeField } from '../../components/auth/HospitalCodeField';
import { LOGIN_INPUT_PROPS, NEXT_INPUT_PROPS } from '../../components/auth/inputProps';
import { JoinDecisionStep } from '../../components/auth/JoinDecisionStep';
import { OwnPasswordStep } from '../../components/auth/OwnPasswordStep';
import { RevokedBanner } from '../../components/auth/RevokedBanner';
import { SignInErrorBanner } from '../../components/auth/SignInErrorBanner';
import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useAppNavigation, useGoBack } from '../../hooks/navigation/useAppNavigation';
import { signIn, type SignInDetails } from '../../services/accounts/accounts';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const [applicant, setApplicant] = useState<SignInDetails | null>(null);
  const [temporaryDetails, setTemporaryDetails] = useState<SignInDetails | null>(null);
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const { control, setFocus, submit, submitError, isSubmitting } = useRequestForm({
    schema: accountSchemas.signIn,
    defaultValues: { hospitalCode: '', login: '', password: '' },
    onSubmit: (details) =>
      signIn(details).catch((error: unknown) => {
        if (hasErrorCode(error, 'request_pending')) setApplicant(details);
        else if (hasErrorCode(error, 'password_change_required')) setTemporaryDetails(details);
        else throw error;
      }),
  });

  function openRecovery() {
    setIsHelpVisible(false);
    navigation.navigate('RecoverAdmin');
  }

  if (temporaryDetails) {
    return <OwnPasswordStep details={temporaryDetails} onBack={() => setTemporaryDetails(null)} />;
  }
  if (applicant) return <JoinDecisionStep details={applicant} onBack={() => setApplicant(null)} />;
  return (
    <AuthLayout title={t('signIn.title')} subtitle={t('signIn.subtitle')} onBack={goBack}>
      <RevokedBanner />
      <HospitalCodeField
        control={control}
        name="hospitalCode"
        onSubmitEditing={() => setFocus('login')}
      />
      <FormTextField
        control={control}
        name="login"
        label={t('account.login')}
        {...LOGIN_INPUT_PROPS}
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('account.password')}
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {submitError !== null && <SignInErrorBanner error={submitError} />}
      <Button size="large" label={t('signIn.submit')} loading={isSubmitting} onPress={submit} />
      <ButtonRow
        fill
        buttons={[
          { label: t('signIn.forgot.title'), onPress: () => setIsHelpVisible(true) },
          { label: t('join.title'), onPress: () => navigation.navigate('JoinHospital') },
        ]}
      />
      {isHelpVisible && (
        <ForgotPasswordSheet onRecover={openRecovery} onClose={() => setIsHelpVisible(false)} />
      )}
    </AuthLayout>
  );
}
