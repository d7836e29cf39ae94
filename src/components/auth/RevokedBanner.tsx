import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { Banner } from '../common/Banner';

/** Explains a sign-out that the user did not ask for. */
export function RevokedBanner() {
  const { t } = useTranslation();
  const session = useSession();
  if (session.status !== 'signedOut' || !session.wasRevoked) return null;
  return (
    <Banner
      tone="emergency"
      icon={BellOff}
      title={t('signIn.revoked.title')}
      message={t('signIn.revoked.message')}
    />
  );
}
