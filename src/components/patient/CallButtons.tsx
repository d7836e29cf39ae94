import BellRing from 'lucide-react-native/icons/bell-ring';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { CallButton } from './CallButton';

interface CallButtonsProps {
  onEmergency: () => void;
  onRegular: () => void;
  isLarge?: boolean;
  buttonStyle?: StyleProp<ViewStyle>;
}

export function CallButtons({ onEmergency, onRegular, isLarge, buttonStyle }: CallButtonsProps) {
  const { t } = useTranslation();
  return (
    <>
      <CallButton
        gradient="emergency"
        icon={Siren}
        title={t('patient.landing.emergency')}
        description={t('patient.landing.emergencyHint')}
        onPress={onEmergency}
        isLarge={isLarge}
        style={buttonStyle}
      />
      <CallButton
        gradient="primary"
        icon={BellRing}
        title={t('patient.landing.regular')}
        description={t('patient.landing.regularHint')}
        onPress={onRegular}
        isLarge={isLarge}
        style={buttonStyle}
      />
    </>
  );
}
