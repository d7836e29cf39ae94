import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { audioStore } from '../../services/audio/audioStore';
import { prepareSounds } from '../../services/audio/ringer';
import { Button, type ButtonProps } from '../common/Button';

/** Stays until a playback succeeds. Browsers allow one only after a user gesture. */
export function SoundBlockedBanner({ variant = 'emergency' }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const isBlocked = useStore(audioStore, (state) => state.isBlocked);
  if (!isBlocked) return null;
  return (
    <View role="alert">
      <Button
        variant={variant}
        size="large"
        icon={VolumeX}
        label={t('readiness.sound.problem')}
        onPress={prepareSounds}
      />
    </View>
  );
}
