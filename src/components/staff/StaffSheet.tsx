import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Staff } from '../../../domain/model/staff';
import { staffAdminSchemas } from '../../../domain/requests/accounts';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useOwnStaffId } from '../../hooks/useSession';
import {
  deactivateStaff,
  reactivateStaff,
  unlockStaff,
  updateStaff,
} from '../../services/staff/staff';
import { FormSheet } from '../auth/FormSheet';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { runDestructiveAction, runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { DepartmentsField, RolesField } from './AssignmentFields';
import { ResetPasswordForm } from './ResetPasswordForm';

interface StaffSheetProps {
  staff: Staff;
  canUnlock: boolean;
  onUnlocked: () => void;
  onClose: () => void;
}

export function StaffSheet({ staff, canUnlock, onUnlocked, onClose }: StaffSheetProps) {
  const { t } = useTranslation();
  const { getExistingIds } = useAssignmentOptions();
  const [isResetVisible, setIsResetVisible] = useState(false);
  const { id: staffId, displayName: name } = staff;
  const isOwnAccount = useOwnStaffId() === staffId;
  const isActive = staff.status === 'active';
  const form = useRequestForm({
    schema: staffAdminSchemas.updateStaff,
    defaultValues: { staffId, displayName: name, ...getExistingIds(staff) },
    onSubmit: async (input) => {
      await updateStaff(input);
      onClose();
      showToast(t('common.saved'));
    },
  });

  const submitUnlock = () =>
    runWithErrorToast(async () => {
      await unlockStaff({ staffId });
      showToast(t('staffAdmin.unlocked', { name }));
      onUnlocked();
    });

  const submitReactivation = () =>
    runWithErrorToast(async () => {
      await reactivateStaff({ staffId });
      showToast(t('staffAdmin.reactivated', { name }));
    });

  async function confirmDeactivation() {
    const isDeactivated = await runDestructiveAction(() => deactivateStaff({ staffId }), {
      title: t('staffAdmin.deactivateTitle', { name }),
      message: t('staffAdmin.deactivateMessage'),
      confirmLabel: t('staffAdmin.deactivate'),
    });
    if (isDeactivated) onClose();
  }

  if (isResetVisible) {
    const closeReset = () => setIsResetVisible(false);
    return (
      <BottomSheet title={t('staffAdmin.resetPassword')} subtitle={name} onClose={closeReset}>
        <ResetPasswordForm staffId={staffId} onReset={closeReset} />
      </BottomSheet>
    );
  }
  return (
    <FormSheet
      title={name}
      subtitle={t('staffAdmin.login', { login: staff.login })}
      onClose={onClose}
      form={form}
      submitLabel={t('common.save')}
    >
      {canUnlock && (
        <Button
          variant="warningTint"
          icon={LockOpen}
          label={t('staffAdmin.unlock')}
          onPress={submitUnlock}
        />
      )}
      {!isActive && (
        <Button
          variant="successTint"
          icon={UserCheck}
          label={t('staffAdmin.reactivate')}
          onPress={submitReactivation}
        />
      )}
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('account.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <RolesField control={form.control} />
      <DepartmentsField control={form.control} />
      {!isOwnAccount && (
        <Button
          variant="outline"
          icon={KeyRound}
          label={t('staffAdmin.resetPassword')}
          onPress={() => setIsResetVisible(true)}
        />
      )}
      {!isOwnAccount && isActive && (
        <Button
          variant="emergencyTint"
          icon={UserX}
          label={t('staffAdmin.deactivate')}
          onPress={confirmDeactivation}
        />
      )}
    </FormSheet>
  );
}
