import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useProfileActions } from '../../hooks/useProfileActions';
import { useAppTheme } from '../../theme';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';

const SOUND_ROWS = [
  { sound: 'regular', icon: Bell, tone: 'primary' },
  { sound: 'regular_loud', icon: BellRing, tone: 'warning' },
  { sound: 'emergency', icon: Siren, tone: 'emergency' },
  { sound: 'connection_lost', icon: WifiOff, tone: 'neutral' },
] as const;

export function SoundTestSection() {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const { playSound } = useProfileActions();
  return (
    <ListSection title={t('profile.soundTest')}>
      {SOUND_ROWS.map(({ sound, icon, tone }) => (
        <ListRow
          key={sound}
          icon={icon}
          tone={tone}
          title={t(`alert.sound.${sound}`)}
          accessibilityLabel={t('profile.playSound', { name: t(`alert.sound.${sound}`) })}
          trailing={<CirclePlay color={colors.primary.text} size={sizes.icon.md} />}
          showChevron={false}
          onPress={() => playSound(sound)}
        />
      ))}
    </ListSection>
  );
}
