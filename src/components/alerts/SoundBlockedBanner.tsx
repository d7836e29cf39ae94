import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSoundBlock } from '../../hooks/useSoundBlock';
import { Button } from '../common/Button';

/** Stays until a playback succeeds. */
export function SoundBlockedBanner() {
  const { t } = useTranslation();
  const { isBlocked, unblock } = useSoundBlock();
  if (!isBlocked) return null;
  return (
    <View role="alert">
      <Button
        variant="emergency"
        size="large"
        icon={VolumeX}
        label={t('readiness.sound.problem')}
        onPress={unblock}
      />
    </View>
  );
}
