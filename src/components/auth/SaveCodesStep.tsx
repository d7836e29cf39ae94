import { useTranslation } from 'react-i18next';
import { useLeaveConfirmation } from '../../hooks/navigation/useLeaveConfirmation';
import { signIn, type SignInDetails } from '../../services/accounts/accounts';
import { Button } from '../common/Button';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { AuthLayout } from './AuthLayout';
import { CopyableValue } from './CopyableValue';
import { RecoveryCodeCard } from './RecoveryCodeCard';

export interface IssuedCodes {
  details: SignInDetails;
  recoveryCode: string;
}

/** Signing in replaces this screen, so it waits until the user has saved the recovery code. */
export function SaveCodesStep({ title, details, recoveryCode }: IssuedCodes & { title: string }) {
  const { t } = useTranslation();
  useLeaveConfirmation(true, {
    title: t('recovery.leave.title'),
    message: t('recovery.shownOnce'),
    confirmLabel: t('recovery.leave.confirm'),
  });

  return (
    <AuthLayout isComplete title={title} subtitle={t('recovery.saveCodes')}>
      <CopyableValue
        label={t('account.hospitalCode')}
        value={details.hospitalCode}
        hint={t('account.hospitalCodeUse')}
        testID="hospital-code"
      />
      <RecoveryCodeCard recoveryCode={recoveryCode} />
      <Button
        size="large"
        label={t('recovery.saved')}
        onPress={() => runWithErrorToast(() => signIn(details))}
      />
    </AuthLayout>
  );
}
