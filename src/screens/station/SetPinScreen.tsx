import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PIN_LENGTH } from '../../../domain/fields';
import { AppText } from '../../components/common/AppText';
import { IconCircle } from '../../components/common/IconCircle';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { showToast } from '../../services/feedback/toast';
import { useAnnouncement } from '../../components/common/useAnnouncement';
import { PinPad } from '../../components/station/PinPad';
import { describeError } from '../../i18n/labels';
import { useGoBack } from '../../hooks/navigation/useAppNavigation';
import { savePin } from '../../services/sharedPost/sharedPosts';
import { createThemedStyles } from '../../theme';

export function SetPinScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [pin, setPin] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const instruction = firstPin === null ? t('pin.choose') : t('pin.repeat');
  const liveRegionProps = useAnnouncement(instruction);

  async function submitPin(confirmedPin: string) {
    try {
      await savePin(confirmedPin);
      showToast(t('pin.saved'));
      goBack();
    } catch (error) {
      setPin('');
      setErrorMessage(describeError(t, error));
    }
  }

  function changePin(nextPin: string) {
    setErrorMessage(undefined);
    if (nextPin.length < PIN_LENGTH) {
      setPin(nextPin);
    } else if (firstPin === null) {
      setFirstPin(nextPin);
      setPin('');
    } else if (nextPin === firstPin) {
      setPin(nextPin);
      void submitPin(nextPin);
    } else {
      setFirstPin(null);
      setPin('');
      setErrorMessage(t('pin.mismatch'));
    }
  }

  return (
    <ScreenLayout
      title={t('pin.title')}
      onBack={goBack}
      maxWidth="narrow"
      contentStyle={styles.content}
    >
      <View style={styles.introduction}>
        <IconCircle icon={KeyRound} size="lg" />
        <AppText variant="headline" align="center" {...liveRegionProps}>
          {instruction}
        </AppText>
        <AppText tone="muted" align="center">
          {t('pin.purpose')}
        </AppText>
      </View>
      <PinPad
        value={pin}
        onChange={changePin}
        error={errorMessage}
        isBusy={pin.length === PIN_LENGTH}
      />
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { justifyContent: 'center', gap: spacing.xxxl },
  introduction: { alignItems: 'center', gap: spacing.md },
}));
