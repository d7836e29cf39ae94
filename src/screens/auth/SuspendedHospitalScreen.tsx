import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { WarningCard } from '../../components/patient/WarningCard';
import { useProfileActions } from '../../hooks/useProfileActions';
import type { MemberSession } from '../../services/session/sessionStore';

/** Replaces every other screen, since none of their actions works. The sign-in is kept. */
export function SuspendedHospitalScreen({ session }: { session: MemberSession }) {
  const { t } = useTranslation();
  const { signOut } = useProfileActions();
  return (
    <ScreenLayout
      title={session.hospital.name}
      maxWidth="medium"
      footer={
        session.status === 'staff' && (
          <Button variant="outline" label={t('common.signOut')} onPress={signOut} />
        )
      }
    >
      <WarningCard icon={BellOff} title={t('suspension.title')} message={t('suspension.message')} />
    </ScreenLayout>
  );
}
