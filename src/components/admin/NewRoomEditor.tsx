import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Department } from '../../../domain/model/hospital';
import { hospitalSchemas } from '../../../domain/requests/hospital';
import { sendAdminRequest } from '../../services/admin/adminRequests';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { showToast } from '../common/toast';
import { saveNamedItem } from './saveNamedItem';

export function NewRoomEditor({
  department,
  onClose,
}: {
  department: Department;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(hospitalSchemas.createRoom),
    defaultValues: { departmentId: department.id, label: '' },
  });

  const submit = handleSubmit((values) =>
    saveNamedItem(
      async () => {
        await sendAdminRequest('createRoom', values);
        showToast(t('rooms.added', { name: values.label }));
        onClose();
      },
      (error) => setError('label', error),
    ),
  );

  return (
    <BottomSheet
      title={t('rooms.add')}
      subtitle={department.name}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Button
          size="large"
          label={t('common.add')}
          loading={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={control}
        name="label"
        label={t('rooms.label')}
        hint={t('rooms.labelHint')}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={formState.isSubmitting ? undefined : () => submit()}
      />
    </BottomSheet>
  );
}
