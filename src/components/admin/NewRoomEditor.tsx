import { useTranslation } from 'react-i18next';
import type { Department } from '../../../domain/model/hospital';
import { hospitalSchemas } from '../../../domain/requests/hospital';
import { useRequestForm } from '../../hooks/useRequestForm';
import { createRoom } from '../../services/admin/rooms';
import { FormSheet } from '../auth/FormSheet';
import { FormTextField } from '../common/FormTextField';
import { showToast } from '../../services/feedback/toast';

export function NewRoomEditor({
  department,
  onClose,
}: {
  department: Department;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const form = useRequestForm({
    schema: hospitalSchemas.createRoom,
    defaultValues: { departmentId: department.id, label: '' },
    errorFields: { room_label_taken: 'label' },
    onSubmit: async (values) => {
      await createRoom(values);
      showToast(t('rooms.added', { name: values.label }));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('rooms.add')}
      subtitle={department.name}
      onClose={onClose}
      form={form}
      submitLabel={t('common.add')}
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('rooms.label')}
        hint={t('rooms.labelHint')}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
