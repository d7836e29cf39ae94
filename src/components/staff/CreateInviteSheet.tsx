import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { staffAdminSchemas } from '../../../domain/requests/accounts';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useRequestForm } from '../../hooks/useRequestForm';
import { createInvite } from '../../services/staff/invites';
import { FormSheet } from '../auth/FormSheet';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormChipField } from '../common/FormChipField';
import { FormTextField } from '../common/FormTextField';
import { DepartmentsField } from './AssignmentFields';
import { InviteLinkCard } from './InviteLinkCard';

const DEFAULT_VALID_DAYS = 7;
const DEFAULT_MAX_USES = 10;

export function CreateInviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { roleOptions, defaultDepartmentIds } = useAssignmentOptions();
  const [token, setToken] = useState<string | null>(null);
  const form = useRequestForm({
    schema: staffAdminSchemas.createInvite,
    defaultValues: {
      roleId: 'nurse',
      departmentIds: defaultDepartmentIds,
      validDays: DEFAULT_VALID_DAYS,
      maxUses: DEFAULT_MAX_USES,
    },
    onSubmit: async (input) => setToken((await createInvite(input)).token),
  });
  const { control } = form;

  if (token !== null) {
    return (
      <BottomSheet
        title={t('invites.readyTitle')}
        subtitle={t('invites.linkHint')}
        onClose={onClose}
        footer={<Button size="large" label={t('common.done')} onPress={onClose} />}
      >
        <InviteLinkCard token={token} />
      </BottomSheet>
    );
  }
  return (
    <FormSheet
      title={t('invites.new')}
      onClose={onClose}
      form={form}
      submitLabel={t('invites.create')}
    >
      <FormChipField
        control={control}
        name="roleId"
        label={t('invites.role')}
        options={roleOptions}
      />
      <DepartmentsField control={control} />
      <FormTextField
        numeric
        control={control}
        name="maxUses"
        label={t('invites.maxUses')}
        onSubmitEditing={form.submit}
      />
      <FormTextField
        numeric
        control={control}
        name="validDays"
        label={t('invites.validDays')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
