import { CameraView, useCameraPermissions, type BarcodeScanningResult } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, StyleSheet, View } from 'react-native';
import { parseInviteUrl } from '../../../domain/model/invite';
import { parseRoomCode } from '../../../domain/roomLinks';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { playHaptic } from '../../components/common/haptics';
import { IconButton } from '../../components/common/IconButton';
import { LoadingState } from '../../components/common/LoadingState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useAppNavigation, useGoBack } from '../../navigation/useAppNavigation';
import { createThemedStyles } from '../../theme';

function Viewfinder() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [problem, setProblem] = useState<'unknownCode' | 'cameraFailed' | null>(null);
  // The camera reports the same code on every frame until it unmounts.
  const hasNavigated = useRef(false);

  function handleScan({ data }: BarcodeScanningResult) {
    if (hasNavigated.current) return;
    const roomCode = parseRoomCode(data);
    const inviteLink = parseInviteUrl(data);
    if (roomCode) navigation.replace('Room', { roomCode });
    else if (inviteLink) navigation.replace('ClaimInvite', inviteLink);
    else return setProblem('unknownCode');
    hasNavigated.current = true;
    playHaptic('success');
  }

  return (
    <>
      <View style={styles.preview}>
        <CameraView
          testID="camera"
          style={StyleSheet.absoluteFill}
          enableTorch={isTorchOn}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleScan}
          onMountError={() => setProblem('cameraFailed')}
        />
        <View style={styles.target} />
        <IconButton
          size="large"
          variant={isTorchOn ? 'primary' : 'outline'}
          icon={Flashlight}
          accessibilityLabel={t(isTorchOn ? 'patient.scan.torchOff' : 'patient.scan.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torch}
        />
      </View>
      {problem ? (
        <Banner size="large" tone="warning" message={t(`patient.scan.${problem}`)} />
      ) : (
        <AppText tone="muted" align="center">
          {t('patient.scan.hint')}
        </AppText>
      )}
    </>
  );
}

export function ScanCodeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });

  // The permission can be granted in the system's settings while this screen is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return (
    <ScreenLayout
      audience="patient"
      maxWidth="narrow"
      title={t('patient.scan.title')}
      onBack={goBack}
      footer={
        <Button
          size="large"
          variant="outline"
          icon={Keyboard}
          label={t('patient.code.type')}
          onPress={() => navigation.popTo('EnterRoomCode')}
        />
      }
    >
      {permission === null && <LoadingState />}
      {permission?.granted === true && <Viewfinder />}
      {permission?.granted === false && (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t('patient.scan.deniedTitle')}
          message={t('patient.scan.deniedMessage')}
          action={{
            icon: Camera,
            label: t(permission.canAskAgain ? 'patient.scan.allow' : 'patient.scan.openSettings'),
            onPress: permission.canAskAgain ? requestPermission : () => Linking.openSettings(),
          }}
        />
      )}
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  preview: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: sizes.heroTouchTarget,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.ink,
  },
  target: {
    width: '64%',
    aspectRatio: 1,
    borderRadius: radii.xl,
    borderWidth: spacing.xs,
    borderColor: colors.onGradient,
  },
  torch: { position: 'absolute', bottom: spacing.lg, end: spacing.lg },
}));
