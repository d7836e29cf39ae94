import { useTranslation } from 'react-i18next';
import { accountSchemas } from '../../../domain/requests/accounts';
import { useRequestForm } from '../../hooks/useRequestForm';
import { replaceTemporaryPassword, type SignInDetails } from '../../services/accounts/accounts';
import { AuthLayout } from './AuthLayout';
import { NewPasswordField } from './NewPasswordField';
import { SubmitSection } from './SubmitSection';

const newPasswordSchema = accountSchemas.replaceTemporaryPassword.pick({ newPassword: true });

interface OwnPasswordStepProps {
  details: SignInDetails;
  onBack: () => void;
}

/** Completes a sign-in with a password that an administrator chose. */
export function OwnPasswordStep({ details, onBack }: OwnPasswordStepProps) {
  const { t } = useTranslation();
  const form = useRequestForm({
    schema: newPasswordSchema,
    defaultValues: { newPassword: '' },
    errorFields: { password_unchanged: 'newPassword' },
    onSubmit: ({ newPassword }) => replaceTemporaryPassword(details, newPassword),
  });

  return (
    <AuthLayout title={t('ownPassword.title')} subtitle={t('ownPassword.subtitle')} onBack={onBack}>
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={form.submit} />
      <SubmitSection label={t('ownPassword.submit')} form={form} />
    </AuthLayout>
  );
}
