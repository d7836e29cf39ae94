import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaffSession } from '../../hooks/useSession';
import { replaceRecoveryCode } from '../../services/admin/hospital';
import { RecoveryCodeCard } from '../auth/RecoveryCodeCard';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { requestConfirmation } from '../../services/feedback/confirmation';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';

function RecoveryCodeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { hasRecoveryCode } = useStaffSession().hospital;
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);

  const replaceCode = () =>
    runWithErrorToast(async () => {
      setRecoveryCode((await replaceRecoveryCode({})).recoveryCode);
    });

  async function confirmClose() {
    const isConfirmed = await requestConfirmation({
      title: t('recovery.leave.title'),
      message: t('recovery.shownOnce'),
      confirmLabel: t('recovery.leave.confirm'),
    });
    if (isConfirmed) onClose();
  }

  if (recoveryCode === null) {
    return (
      <BottomSheet
        title={t('recovery.title')}
        onClose={onClose}
        footer={
          <Button
            size="large"
            label={t(hasRecoveryCode ? 'recovery.replace' : 'recovery.missing.title')}
            onPress={replaceCode}
          />
        }
      >
        <AppText>{t(hasRecoveryCode ? 'recovery.replaceMessage' : 'recovery.codeHint')}</AppText>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={t('recovery.title')}
      onClose={() => void confirmClose()}
      footer={<Button size="large" label={t('recovery.saved')} onPress={onClose} />}
    >
      <RecoveryCodeCard recoveryCode={recoveryCode} />
    </BottomSheet>
  );
}

/** With `isReminder`, it shows only while the hospital has no code. */
export function RecoveryCodeSection({ isReminder = false }) {
  const { t } = useTranslation();
  const { hasRecoveryCode } = useStaffSession().hospital;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {!(isReminder && hasRecoveryCode) && (
        <ListSection title={isReminder ? undefined : t('recovery.title')}>
          <ListRow
            icon={KeyRound}
            tone={hasRecoveryCode ? 'primary' : 'warning'}
            title={t(hasRecoveryCode ? 'recovery.replace' : 'recovery.missing.title')}
            subtitle={t(hasRecoveryCode ? 'recovery.replaceHint' : 'recovery.missing.message')}
            onPress={() => setIsSheetVisible(true)}
          />
        </ListSection>
      )}
      {isSheetVisible && <RecoveryCodeSheet onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
