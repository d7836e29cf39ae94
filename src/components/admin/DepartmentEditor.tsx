import { useTranslation } from 'react-i18next';
import type { Department } from '../../../domain/model/hospital';
import { hospitalSchemas } from '../../../domain/requests/hospital';
import { useRequestForm } from '../../hooks/useRequestForm';
import {
  createDepartment,
  deleteDepartment,
  updateDepartment,
} from '../../services/admin/departments';
import { SubmitSection } from '../auth/SubmitSection';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { requestConfirmation } from '../../services/feedback/confirmation';
import { FormSwitchRow } from '../common/FormSwitchRow';
import { FormTextField } from '../common/FormTextField';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';

const formSchema = hospitalSchemas.updateDepartment.omit({ departmentId: true });

interface DepartmentEditorProps {
  /** Omit to add a department. */
  department?: Department;
  onClose: () => void;
  onCreated?: (departmentId: string) => void;
  onDeleted?: () => void;
}

export function DepartmentEditor({
  department,
  onClose,
  onCreated,
  onDeleted,
}: DepartmentEditorProps) {
  const { t } = useTranslation();
  const form = useRequestForm({
    schema: formSchema,
    defaultValues: {
      name: department?.name ?? '',
      stationPhone: department?.stationPhone ?? '',
      active: department?.active ?? true,
    },
    errorFields: { department_name_taken: 'name' },
    onSubmit: async ({ active, ...fields }) => {
      if (department) {
        await updateDepartment({ ...fields, active, departmentId: department.id });
        showToast(t('common.saved'));
      } else {
        const { departmentId } = await createDepartment(fields);
        onCreated?.(departmentId);
      }
      onClose();
    },
  });

  async function confirmDeletion({ id: departmentId, name }: Department) {
    const isConfirmed = await requestConfirmation({
      title: t('departments.deleteTitle', { name }),
      message: t('departments.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await runWithErrorToast(async () => {
      await deleteDepartment({ departmentId });
      showToast(t('departments.deleted', { name }));
      onDeleted?.();
    });
  }

  return (
    <BottomSheet
      title={t(department ? 'departments.edit' : 'departments.add')}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty}
      footer={<SubmitSection label={t(department ? 'common.save' : 'common.add')} form={form} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('departments.name')}
        autoFocus={!department}
      />
      <FormTextField
        control={form.control}
        name="stationPhone"
        label={t('hospitalSettings.stationPhone')}
        hint={t('departments.stationPhoneHint')}
        inputMode="tel"
      />
      {department && (
        <>
          <FormSwitchRow
            control={form.control}
            name="active"
            title={t('departments.active')}
            subtitle={t('departments.activeHint')}
          />
          <Button
            variant="emergencyTint"
            label={t('common.delete')}
            onPress={() => confirmDeletion(department)}
          />
        </>
      )}
    </BottomSheet>
  );
}
