import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRoleInUse, type RoleUsage } from '../../../domain/accounts/roleUsage';
import type { Role } from '../../../domain/model/staff';
import { roleFieldsSchema } from '../../../domain/requests/accounts';
import { useEditBaseline } from '../../hooks/useEditBaseline';
import { useRequestForm } from '../../hooks/useRequestForm';
import { getRoleName } from '../../i18n/labels';
import { createRole, deleteRole, updateRole } from '../../services/staff/roles';
import { FormSheet } from '../auth/FormSheet';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FormSwitchRow } from '../common/FormSwitchRow';
import { FormTextField } from '../common/FormTextField';
import { runDestructiveAction } from '../../services/feedback/runWithErrorToast';
import { RoleUsageSection } from './RoleUsageSection';

interface ExistingRole {
  role: Role;
  usage: RoleUsage;
}

function DeleteRoleButton({ role, usage }: ExistingRole) {
  const { t } = useTranslation();
  const [isRefused, setIsRefused] = useState(false);

  async function confirmDeletion() {
    if (isRoleInUse(usage)) return setIsRefused(true);
    await runDestructiveAction(() => deleteRole({ roleId: role.id }), {
      title: t('roles.deleteTitle', { name: role.name }),
      confirmLabel: t('common.delete'),
    });
  }

  if (isRefused && isRoleInUse(usage)) return <Banner tone="warning" message={t('roles.inUse')} />;
  return (
    <Button
      variant="emergencyTint"
      icon={Trash}
      label={t('roles.delete')}
      onPress={confirmDeletion}
    />
  );
}

/** Creates a role if `role` is absent. */
export function RoleSheet({
  role,
  usage,
  onClose,
}: Partial<ExistingRole> & { onClose: () => void }) {
  const { t } = useTranslation();
  const isCustom = !role?.builtIn;
  const savedValues = {
    name: role?.name ?? '',
    receivesEmergency: role?.receivesEmergency ?? false,
  };
  const { conflicts, saveEdit } = useEditBaseline(savedValues);
  const form = useRequestForm({
    schema: roleFieldsSchema,
    defaultValues: savedValues,
    errorFields: { role_name_taken: 'name' },
    onSubmit: async (settings) => {
      if (role) await saveEdit(settings, (edit) => updateRole({ ...edit, roleId: role.id }));
      else await createRole(settings);
      onClose();
    },
  });

  return (
    <FormSheet
      title={role ? getRoleName(t, role) : t('roles.new')}
      subtitle={role?.builtIn ? t(`roles.descriptions.${role.builtIn}`) : undefined}
      onClose={onClose}
      form={form}
      conflicts={conflicts}
      submitLabel={t(role ? 'common.save' : 'roles.create')}
    >
      {isCustom && (
        <FormTextField
          control={form.control}
          name="name"
          label={t('roles.name')}
          autoFocus={!role}
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      )}
      <FormSwitchRow
        control={form.control}
        name="receivesEmergency"
        title={t('roles.receivesEmergency')}
        subtitle={t('roles.receivesEmergencyHint')}
      />
      {usage && isRoleInUse(usage) && <RoleUsageSection {...usage} />}
      {role && usage && isCustom && <DeleteRoleButton role={role} usage={usage} />}
    </FormSheet>
  );
}
