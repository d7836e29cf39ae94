import type { PermissionResponse } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { LoadingState } from '../../components/common/LoadingState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { createThemedStyles } from '../../theme';

/** Each is a key under `patient.scan`. */
export type ScanError = 'unknownCode' | 'cameraFailed';

interface ViewfinderProps {
  scanError: ScanError | null;
  renderCamera: (isTorchOn: boolean) => ReactNode;
}

function Viewfinder({ scanError, renderCamera }: ViewfinderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <>
      <View style={styles.preview}>
        {renderCamera(isTorchOn)}
        <View style={styles.viewfinder} />
        <IconButton
          size="large"
          variant={isTorchOn ? 'primary' : 'outline'}
          icon={Flashlight}
          accessibilityLabel={t(isTorchOn ? 'patient.scan.torchOff' : 'patient.scan.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torch}
        />
      </View>
      {scanError ? (
        <Banner size="large" tone="warning" message={t(`patient.scan.${scanError}`)} />
      ) : (
        <AppText tone="muted" align="center">
          {t('patient.scan.hint')}
        </AppText>
      )}
    </>
  );
}

interface ScanCodeViewProps extends ViewfinderProps {
  /** Null until the system has answered. */
  permission: Pick<PermissionResponse, 'granted' | 'canAskAgain'> | null;
  onRequestPermission: () => unknown;
  onEnterCode: () => void;
  onBack: () => void;
}

export function ScanCodeView({
  permission,
  onRequestPermission,
  onEnterCode,
  onBack,
  ...viewfinderProps
}: ScanCodeViewProps) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      audience="patient"
      title={t('patient.scan.title')}
      onBack={onBack}
      footer={
        <Button
          size="large"
          variant="outline"
          icon={Keyboard}
          label={t('patient.code.type')}
          onPress={onEnterCode}
        />
      }
    >
      {permission === null && <LoadingState />}
      {permission?.granted === true && <Viewfinder {...viewfinderProps} />}
      {permission?.granted === false && (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t('patient.scan.deniedTitle')}
          message={t('patient.scan.deniedMessage')}
          action={{
            icon: Camera,
            size: 'large',
            label: t(permission.canAskAgain ? 'patient.scan.allow' : 'patient.scan.openSettings'),
            onPress: permission.canAskAgain ? onRequestPermission : () => Linking.openSettings(),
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
  viewfinder: {
    width: '64%',
    aspectRatio: 1,
    borderRadius: radii.xl,
    borderWidth: spacing.xs,
    borderColor: colors.onGradient,
  },
  torch: { position: 'absolute', bottom: spacing.lg, end: spacing.lg },
}));
