import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { staffAdminSchemas } from '../../../domain/requests/accounts';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useStaffSession } from '../../hooks/useSession';
import { createStaff } from '../../services/staff/staff';
import { CopyableValue } from '../auth/CopyableValue';
import { EMPTY_ACCOUNT, NewAccountFields } from '../auth/NewAccountFields';
import { FormSheet } from '../auth/FormSheet';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { DepartmentsField, RolesField } from './AssignmentFields';

export function CreateStaffSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { hospital } = useStaffSession();
  const { defaultDepartmentIds } = useAssignmentOptions();
  const [created, setCreated] = useState<z.output<typeof staffAdminSchemas.createStaff> | null>(
    null,
  );
  const form = useRequestForm({
    schema: staffAdminSchemas.createStaff,
    defaultValues: { ...EMPTY_ACCOUNT, roleIds: ['nurse'], departmentIds: defaultDepartmentIds },
    errorFields: { login_taken: 'login' },
    onSubmit: async (input) => {
      await createStaff(input);
      setCreated(input);
    },
  });

  if (created) {
    return (
      <BottomSheet
        title={t('staffAdmin.createdTitle')}
        subtitle={t('staffAdmin.createdSubtitle', { name: created.displayName })}
        onClose={onClose}
        footer={<Button size="large" label={t('common.done')} onPress={onClose} />}
      >
        <CopyableValue label={t('account.hospitalCode')} value={hospital.code} />
        <CopyableValue label={t('account.login')} value={created.login} />
        <CopyableValue label={t('account.password')} value={created.password} />
        <Banner tone="primary" message={t('staffAdmin.createdHint')} />
      </BottomSheet>
    );
  }
  return (
    <FormSheet
      title={t('staffAdmin.newAccount')}
      onClose={onClose}
      form={form}
      submitLabel={t('account.create')}
    >
      <NewAccountFields form={form} isOwnAccount={false} />
      <RolesField control={form.control} />
      <DepartmentsField control={form.control} />
    </FormSheet>
  );
}
