import Hospital from 'lucide-react-native/icons/hospital';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Monitor from 'lucide-react-native/icons/monitor';
import QrCode from 'lucide-react-native/icons/qr-code';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useStaffSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { staff, hospital } = useStaffSession();
  return (
    <ListSection title={t('profile.account')}>
      <ListRow
        icon={Hospital}
        tone="neutral"
        title={t('profile.hospitalCode')}
        value={hospital.code}
      />
      <ListRow icon={User} tone="neutral" title={t('profile.login')} value={staff.login} />
      <ListRow
        icon={Lock}
        title={t('profile.changePassword')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        icon={KeyRound}
        title={t('profile.pin')}
        value={staff.hasPin ? t('profile.pinSet') : t('profile.pinNotSet')}
        onPress={() => navigation.navigate('SetPin')}
      />
      <ListRow
        icon={Monitor}
        title={t('profile.sharedPost')}
        onPress={() => navigation.navigate('SharedPostSetup')}
      />
      <ListRow
        icon={QrCode}
        title={t('profile.openRoom')}
        onPress={() => navigation.navigate('EnterRoomCode')}
      />
    </ListSection>
  );
}
