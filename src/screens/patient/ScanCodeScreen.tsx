import { CameraView, useCameraPermissions, type BarcodeScanningResult } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { parseInviteUrl } from '../../../domain/model/invite';
import { parseRoomCode } from '../../../domain/roomLinks';
import { playHaptic } from '../../services/feedback/haptics';
import { useAppNavigation, useGoBack } from '../../hooks/navigation/useAppNavigation';
import { ScanCodeView, type ScanError } from './ScanCodeView';

export function ScanCodeScreen() {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });
  const [scanError, setScanError] = useState<ScanError | null>(null);
  // The camera reports the same code on every frame until it unmounts.
  const hasNavigated = useRef(false);

  // The permission can be granted in the system's settings while this screen is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  function handleScan({ data }: BarcodeScanningResult) {
    if (hasNavigated.current) return;
    const roomCode = parseRoomCode(data);
    const inviteLink = parseInviteUrl(data);
    if (roomCode) navigation.replace('Room', { roomCode });
    else if (inviteLink) navigation.replace('ClaimInvite', inviteLink);
    else return setScanError('unknownCode');
    hasNavigated.current = true;
    playHaptic('success');
  }

  return (
    <ScanCodeView
      permission={permission}
      scanError={scanError}
      renderCamera={(isTorchOn) => (
        <CameraView
          testID="camera"
          style={StyleSheet.absoluteFill}
          enableTorch={isTorchOn}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleScan}
          onMountError={() => setScanError('cameraFailed')}
        />
      )}
      onRequestPermission={requestPermission}
      onEnterCode={() => navigation.popTo('EnterRoomCode')}
      onBack={goBack}
    />
  );
}
