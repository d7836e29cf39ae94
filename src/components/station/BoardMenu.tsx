import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { setThemePreference, useAppTheme } from '../../theme';
import { BottomSheet } from '../common/BottomSheet';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { SwitchRow } from '../common/SwitchRow';
import { LeaveSharedModeSheet } from './LeaveSharedModeSheet';

export function BoardMenu() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSharedPost = useMemberSession().status === 'sharedPost';
  const { isDark } = useAppTheme();
  const [openSheet, setOpenSheet] = useState<'menu' | 'leave' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function openScreen(name: 'SharedPostSetup' | 'SetPin') {
    closeSheet();
    navigation.navigate(name);
  }

  return (
    <>
      <IconButton
        icon={Settings2}
        accessibilityLabel={t('station.menu')}
        onPress={() => setOpenSheet('menu')}
      />
      <BottomSheet visible={openSheet === 'menu'} title={t('station.menu')} onClose={closeSheet}>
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
              onPress={() => setOpenSheet('leave')}
            />
          )}
        </ListSection>
      </BottomSheet>
      {openSheet === 'leave' && <LeaveSharedModeSheet onClose={closeSheet} />}
    </>
  );
}
