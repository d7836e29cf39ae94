import { useTranslation } from 'react-i18next';
import type { Staff } from '../../../domain/model/staff';
import { staffAdminSchemas } from '../../../domain/requests/accounts';
import { useRequestForm } from '../../hooks/useRequestForm';
import { sendStaffAdminRequest } from '../../services/accounts/staffAdministration';
import { SubmitSection } from '../auth/SubmitSection';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { FormTextField } from '../common/FormTextField';
import { showToast } from '../common/toast';

export function ResetPasswordSheet({ staff, onClose }: { staff: Staff; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useRequestForm({
    schema: staffAdminSchemas.resetPassword,
    defaultValues: { staffId: staff.id, password: '' },
    onSubmit: async (input) => {
      await sendStaffAdminRequest('resetPassword', input);
      onClose();
      showToast(t('changePassword.changed'));
    },
  });

  return (
    <BottomSheet
      title={t('staffAdmin.resetPassword')}
      subtitle={staff.displayName}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
      footer={<SubmitSection label={t('recovery.submit')} form={form} />}
    >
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
    </BottomSheet>
  );
}
