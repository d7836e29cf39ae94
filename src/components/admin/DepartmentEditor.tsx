import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Department } from '../../../domain/model/hospital';
import { hospitalSchemas } from '../../../domain/requests/hospital';
import { sendAdminRequest } from '../../services/admin/adminRequests';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { requestConfirmation } from '../common/confirmation';
import { FormSwitchRow } from '../common/FormSwitchRow';
import { FormTextField } from '../common/FormTextField';
import { runWithErrorToast } from '../common/runWithErrorToast';
import { showToast } from '../common/toast';
import { saveNamedItem } from './saveNamedItem';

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
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: department?.name ?? '',
      stationPhone: department?.stationPhone ?? '',
      active: department?.active ?? true,
    },
  });

  const submit = handleSubmit(({ active, ...fields }) =>
    saveNamedItem(
      async () => {
        if (department) {
          await sendAdminRequest('updateDepartment', {
            ...fields,
            active,
            departmentId: department.id,
          });
          showToast(t('common.saved'));
        } else {
          const { departmentId } = await sendAdminRequest('createDepartment', fields);
          onCreated?.(departmentId);
        }
        onClose();
      },
      (error) => setError('name', error),
    ),
  );

  async function deleteDepartment({ id: departmentId, name }: Department) {
    const isConfirmed = await requestConfirmation({
      title: t('departments.deleteTitle', { name }),
      message: t('departments.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await runWithErrorToast(async () => {
      await sendAdminRequest('deleteDepartment', { departmentId });
      showToast(t('departments.deleted', { name }));
      onDeleted?.();
    });
  }

  return (
    <BottomSheet
      title={t(department ? 'departments.edit' : 'departments.add')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Button
          size="large"
          label={t(department ? 'common.save' : 'common.add')}
          loading={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('departments.name')}
        autoFocus={!department}
      />
      <FormTextField
        control={control}
        name="stationPhone"
        label={t('hospitalSettings.stationPhone')}
        hint={t('departments.stationPhoneHint')}
        inputMode="tel"
      />
      {department && (
        <>
          <FormSwitchRow
            control={control}
            name="active"
            title={t('departments.active')}
            subtitle={t('departments.activeHint')}
          />
          <Button
            variant="emergencyTint"
            label={t('common.delete')}
            onPress={() => deleteDepartment(department)}
          />
        </>
      )}
    </BottomSheet>
  );
}
