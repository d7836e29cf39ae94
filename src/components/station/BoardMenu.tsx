import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Tablet from 'lucide-react-native/icons/tablet';
import { useTranslation } from 'react-i18next';
import { useMemberSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { setThemePreference, useAppTheme } from '../../theme';
import { BottomSheet } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { SwitchRow } from '../common/SwitchRow';

interface BoardMenuProps {
  onLeave: () => void;
  onClose: () => void;
}

export function BoardMenu({ onLeave, onClose }: BoardMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSharedPost = useMemberSession().status === 'sharedPost';
  const { isDark } = useAppTheme();

  function openScreen(name: 'SharedPostSetup' | 'SetPin') {
    onClose();
    navigation.navigate(name);
  }

  return (
    <BottomSheet title={t('station.menu')} onClose={onClose}>
      <ListSection>
        <SwitchRow
          icon={Moon}
          title={t('station.darkTheme')}
          value={isDark}
          onValueChange={(value) => setThemePreference(value ? 'dark' : 'light')}
        />
        {!isSharedPost && (
          <ListRow
            icon={Tablet}
            title={t('sharedPost.setup.action')}
            onPress={() => openScreen('SharedPostSetup')}
          />
        )}
        {!isSharedPost && (
          <ListRow icon={KeyRound} title={t('pin.title')} onPress={() => openScreen('SetPin')} />
        )}
        {isSharedPost && (
          <ListRow
            icon={LogOut}
            tone="emergency"
            title={t('sharedPost.leave.action')}
            onPress={onLeave}
          />
        )}
      </ListSection>
    </BottomSheet>
  );
}
