import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { noticeTextSchema } from '../../../domain/requests/notices';
import { useManagedDepartments } from '../../hooks/useManagedDepartments';
import { useStaffSession } from '../../hooks/useSession';
import { postNotice } from '../../services/notices/notices';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { SelectField } from '../common/SelectField';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';

const WHOLE_HOSPITAL = 'hospital';

export function NoticeComposer({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { staff, departments } = useStaffSession();
  const managedDepartments = useManagedDepartments();
  const hasAudienceChoice = departments.length > 1 && managedDepartments.length > 0;
  const ownDepartment = hasAudienceChoice && !staff.isAdmin ? managedDepartments[0] : undefined;
  const [audience, setAudience] = useState(ownDepartment?.id ?? WHOLE_HOSPITAL);
  const departmentId = audience === WHOLE_HOSPITAL ? null : audience;
  // One key for the sheet, so that editing and resending after a lost response posts only once.
  const [idempotencyKey] = useState(randomUUID);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(noticeTextSchema),
    defaultValues: { title: '', body: '' },
  });

  const submit = handleSubmit(async (text) => {
    if (!(await runWithErrorToast(() => postNotice({ ...text, departmentId }, idempotencyKey))))
      return;
    onClose();
    showToast(t('notices.posted'));
  });

  return (
    <BottomSheet
      title={t('notices.compose')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button size="large" label={t('notices.post')} onPress={() => submit()} />}
    >
      {hasAudienceChoice && (
        <SelectField
          label={t('notices.audience')}
          options={[
            { value: WHOLE_HOSPITAL, label: t('notices.wholeHospital') },
            ...managedDepartments.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={audience}
          onChange={setAudience}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('notices.subject')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('notices.body')}
        hint={t('notices.composeHint')}
        multiline
      />
    </BottomSheet>
  );
}
