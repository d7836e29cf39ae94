import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../domain/errors';
import { isAdminRole, type Staff } from '../../../domain/model/staff';
import { staffFieldsSchema } from '../../../domain/requests/accounts';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useEditBaseline } from '../../hooks/useEditBaseline';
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
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { DepartmentsField, RolesField } from './AssignmentFields';
import { LeaverSheet } from './LeaverSheet';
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
  const [step, setStep] = useState<'reset' | 'deactivation' | 'demotion' | null>(null);
  const closeStep = () => setStep(null);
  const { id: staffId, displayName: name } = staff;
  const isOwnAccount = useOwnStaffId() === staffId;
  const isActive = staff.status === 'active';
  const savedValues = { displayName: name, ...getExistingIds(staff) };
  const { baseline, conflicts, saveEdit } = useEditBaseline(savedValues);
  const form = useRequestForm({
    schema: staffFieldsSchema,
    defaultValues: savedValues,
    onSubmit: (input): Promise<void> | void => {
      const isDemotion =
        isActive && baseline.roleIds.some(isAdminRole) && !input.roleIds.some(isAdminRole);
      return isDemotion ? setStep('demotion') : saveChanges([]);
    },
  });

  async function saveChanges(keptPostIds: string[]): Promise<void> {
    await saveEdit(form.getValues(), (edit) => updateStaff({ ...edit, staffId, keptPostIds }));
    onClose();
    showToast(t('common.saved'));
  }

  /** A conflict is shown at its field, which the confirmation covers. */
  const submitDemotion = (keptPostIds: string[]) =>
    saveChanges(keptPostIds).catch((error: unknown) => {
      if (!hasErrorCode(error, 'edit_conflict')) throw error;
      closeStep();
      form.reportError(error);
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

  async function submitDeactivation(keptPostIds: string[]) {
    await deactivateStaff({ staffId, keptPostIds });
    onClose();
  }

  return (
    <FormSheet
      title={name}
      subtitle={t('staffAdmin.login', { login: staff.login })}
      onClose={onClose}
      form={form}
      conflicts={conflicts}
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
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <RolesField control={form.control} />
      <DepartmentsField control={form.control} />
      {!isOwnAccount && (
        <Button
          variant="outline"
          icon={KeyRound}
          label={t('staffAdmin.resetPassword')}
          onPress={() => setStep('reset')}
        />
      )}
      {!isOwnAccount && isActive && (
        <Button
          variant="emergencyTint"
          icon={UserX}
          label={t('staffAdmin.deactivate')}
          onPress={() => setStep('deactivation')}
        />
      )}
      {/* Inside this sheet, because iOS drops a Modal that is presented while another is closing. */}
      {step === 'reset' && (
        <BottomSheet title={t('staffAdmin.resetPassword')} subtitle={name} onClose={closeStep}>
          <ResetPasswordForm staffId={staffId} onReset={closeStep} />
        </BottomSheet>
      )}
      {step === 'deactivation' && (
        <LeaverSheet
          staff={staff}
          title={t('staffAdmin.deactivateTitle', { name })}
          message={t('staffAdmin.deactivateMessage')}
          confirmLabel={t('staffAdmin.deactivate')}
          onConfirm={submitDeactivation}
          onClose={closeStep}
        />
      )}
      {step === 'demotion' && (
        <LeaverSheet
          staff={staff}
          title={isOwnAccount ? t('leaver.demoteOwnTitle') : t('leaver.demoteTitle', { name })}
          message={isOwnAccount ? t('leaver.demoteOwnMessage') : undefined}
          confirmLabel={t('leaver.demote')}
          onConfirm={submitDemotion}
          onClose={closeStep}
        />
      )}
    </FormSheet>
  );
}
