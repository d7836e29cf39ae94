import { useTranslation } from 'react-i18next';
import { staffFieldsSchema } from '../../../domain/requests/accounts';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useEditBaseline } from '../../hooks/useEditBaseline';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useStaffSession } from '../../hooks/useSession';
import { updateStaff } from '../../services/staff/staff';
import { FormSheet } from '../auth/FormSheet';
import { DepartmentsField } from './AssignmentFields';

const departmentIdsSchema = staffFieldsSchema.pick({ departmentIds: true });

interface OwnDepartmentsSheetProps {
  /** Selected beside her present departments. */
  suggestedIds: string[];
  onSaved?: () => void;
  onClose: () => void;
}

/** Lets an administrator join departments, without which she reads none of their calls. */
export function OwnDepartmentsSheet({ suggestedIds, onSaved, onClose }: OwnDepartmentsSheetProps) {
  const { t } = useTranslation();
  const { staff } = useStaffSession();
  const { departmentIds } = useAssignmentOptions().getExistingIds(staff);
  const { conflicts, saveEdit } = useEditBaseline({ departmentIds });
  const form = useRequestForm({
    schema: departmentIdsSchema,
    defaultValues: { departmentIds: [...departmentIds, ...suggestedIds] },
    onSubmit: async (values) => {
      await saveEdit(values, (edit) =>
        updateStaff({ ...edit, staffId: staff.id, keptPostIds: [] }),
      );
      onClose();
      onSaved?.();
    },
  });

  return (
    <FormSheet
      title={t('staffAdmin.chooseOwnDepartments')}
      subtitle={t('staffAdmin.ownDepartmentsHint')}
      form={form}
      conflicts={conflicts}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <DepartmentsField control={form.control} />
    </FormSheet>
  );
}
