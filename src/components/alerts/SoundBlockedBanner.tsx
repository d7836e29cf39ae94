import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSoundBlock } from '../../hooks/useSoundBlock';
import { Button, type ButtonProps } from '../common/Button';

/** Stays until a playback succeeds. */
export function SoundBlockedBanner({ variant = 'emergency' }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const { isBlocked, unblock } = useSoundBlock();
  if (!isBlocked) return null;
  return (
    <View role="alert">
      <Button
        variant={variant}
        size="large"
        icon={VolumeX}
        label={t('readiness.sound.problem')}
        onPress={unblock}
      />
    </View>
  );
}
