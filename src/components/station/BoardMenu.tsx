import BedDouble from 'lucide-react-native/icons/bed-double';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Tablet from 'lucide-react-native/icons/tablet';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Board } from '../../hooks/station/useBoard';
import { useMemberSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { setThemePreference, useAppTheme } from '../../theme';
import { AlertOverlay } from '../alerts/AlertOverlay';
import { BottomSheet } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { SwitchRow } from '../common/SwitchRow';

interface BoardMenuProps {
  board: Board;
  onAddCall: () => void;
  onLeave: () => void;
  onClose: () => void;
}

export function BoardMenu({ board, onAddCall, onLeave, onClose }: BoardMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSharedPost = useMemberSession().status === 'sharedPost';
  const { isDark } = useAppTheme();

  function openScreen(name: 'AssignBeds' | 'ScanCode' | 'SharedPostSetup' | 'SetPin') {
    onClose();
    navigation.navigate(name);
  }

  return (
    <BottomSheet
      title={t('station.menu')}
      onClose={onClose}
      // A row opens another sheet, and iOS drops a Modal that opens while another one is closing.
      Overlay={Platform.OS === 'ios' ? AlertOverlay : undefined}
    >
      {board.departments.length > 0 && (
        <ListSection>
          <ListRow icon={Plus} title={t('addCall.title')} onPress={onAddCall} />
          <ListRow
            icon={BedDouble}
            title={t('assignBeds.title')}
            onPress={() => openScreen('AssignBeds')}
          />
          {!isSharedPost && (
            <ListRow
              icon={ScanLine}
              title={t('atBed.scan')}
              onPress={() => openScreen('ScanCode')}
            />
          )}
        </ListSection>
      )}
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
