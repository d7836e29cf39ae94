import { useTranslation } from 'react-i18next';
import type { Staff } from '../../../domain/model/staff';
import { staffAdminSchemas } from '../../../domain/requests/accounts';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useRequestForm } from '../../hooks/useRequestForm';
import { approveJoinRequest } from '../../services/staff/staff';
import { FormSheet } from '../auth/FormSheet';
import { Banner } from '../common/Banner';
import { showToast } from '../../services/feedback/toast';
import { DepartmentsField, RolesField } from './AssignmentFields';

export function ApproveSheet({ applicant, onClose }: { applicant: Staff; onClose: () => void }) {
  const { t } = useTranslation();
  const { getExistingIds } = useAssignmentOptions();
  const { departmentIds } = getExistingIds(applicant);
  const form = useRequestForm({
    schema: staffAdminSchemas.approveJoinRequest,
    defaultValues: { staffId: applicant.id, roleIds: ['nurse'], departmentIds },
    onSubmit: async (input) => {
      await approveJoinRequest(input);
      onClose();
      showToast(t('staffAdmin.reactivated', { name: applicant.displayName }));
    },
  });

  return (
    <FormSheet
      title={applicant.displayName}
      subtitle={t('staffAdmin.login', { login: applicant.login })}
      onClose={onClose}
      form={form}
      submitLabel={t('joinRequests.approve')}
    >
      <RolesField control={form.control} />
      <DepartmentsField control={form.control} />
      <Banner tone="primary" message={t('joinRequests.verifyHint')} />
    </FormSheet>
  );
}
