import { useTranslation } from 'react-i18next';
import { staffAdminSchemas } from '../../../domain/requests/accounts';
import { useRequestForm } from '../../hooks/useRequestForm';
import { resetPassword } from '../../services/staff/staff';
import { SubmitSection } from '../auth/SubmitSection';
import { Banner } from '../common/Banner';
import { FormTextField } from '../common/FormTextField';
import { showToast } from '../../services/feedback/toast';

export function ResetPasswordForm({ staffId, onReset }: { staffId: string; onReset: () => void }) {
  const { t } = useTranslation();
  const form = useRequestForm({
    schema: staffAdminSchemas.resetPassword,
    defaultValues: { staffId, password: '' },
    onSubmit: async (input) => {
      await resetPassword(input);
      onReset();
      showToast(t('changePassword.changed'));
    },
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="password"
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
      <Banner tone="primary" message={t('staffAdmin.resetHint')} />
      <SubmitSection label={t('recovery.submit')} form={form} />
    </>
  );
}
