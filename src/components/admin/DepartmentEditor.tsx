import { useTranslation } from 'react-i18next';
import type { Department } from '../../../domain/model/hospital';
import { departmentFieldsSchema } from '../../../domain/requests/hospital';
import { useEditBaseline } from '../../hooks/useEditBaseline';
import { useRequestForm } from '../../hooks/useRequestForm';
import {
  createDepartment,
  deleteDepartment,
  updateDepartment,
} from '../../services/admin/departments';
import { FormSheet } from '../auth/FormSheet';
import { Button } from '../common/Button';
import { FormSwitchRow } from '../common/FormSwitchRow';
import { FormTextField } from '../common/FormTextField';
import { runDestructiveAction } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';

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
  const savedValues = {
    name: department?.name ?? '',
    stationPhone: department?.stationPhone ?? '',
    active: department?.active ?? true,
  };
  const { conflicts, saveEdit } = useEditBaseline(savedValues);
  const form = useRequestForm({
    schema: departmentFieldsSchema,
    defaultValues: savedValues,
    errorFields: { department_name_taken: 'name', phone_invalid: 'stationPhone' },
    onSubmit: async ({ active, ...fields }) => {
      if (department) {
        await saveEdit({ ...fields, active }, (edit) =>
          updateDepartment({ ...edit, departmentId: department.id }),
        );
        showToast(t('common.saved'));
      } else {
        const { departmentId } = await createDepartment(fields);
        onCreated?.(departmentId);
      }
      onClose();
    },
  });

  async function confirmDeletion({ id: departmentId, name }: Department) {
    const isDeleted = await runDestructiveAction(() => deleteDepartment({ departmentId }), {
      title: t('departments.deleteTitle', { name }),
      message: t('departments.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isDeleted) return;
    showToast(t('departments.deleted', { name }));
    onDeleted?.();
  }

  return (
    <FormSheet
      title={t(department ? 'departments.edit' : 'departments.add')}
      onClose={onClose}
      form={form}
      conflicts={conflicts}
      submitLabel={t(department ? 'common.save' : 'common.add')}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('departments.name')}
        autoFocus={!department}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormTextField
        control={form.control}
        name="stationPhone"
        label={t('hospitalSettings.stationPhone')}
        hint={t('departments.stationPhoneHint')}
        inputMode="tel"
        onSubmitEditing={form.submit}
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
    </FormSheet>
  );
}
