import { fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { Linking } from 'react-native';
import { buildRoomUrl } from '../../../domain/codes';
import { renderWithProviders, TEST_WEB_ORIGIN } from '../../../test/support/renderWithProviders';
import { ScanCodeScreen } from './ScanCodeScreen';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

function renderScanner(permission: Partial<PermissionResponse>) {
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([permission as PermissionResponse, jest.fn(), jest.fn()]);
  return renderWithProviders(<ScanCodeScreen />);
}

const scanText = (data: string) =>
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data });

it('opens a scanned room once, however many frames show its code', () => {
  const { onNavigate } = renderScanner({ granted: true });
  scanText(buildRoomUrl(TEST_WEB_ORIGIN, 'ABCDEFGH23'));
  scanText(buildRoomUrl(TEST_WEB_ORIGIN, 'ABCDEFGH23'));
  expect(onNavigate.mock.calls).toMatchObject([
    [{ type: 'REPLACE', payload: { name: 'Room', params: { roomCode: 'ABCDEFGH23' } } }],
  ]);
});

it('says when a code is not one of the app’s', () => {
  renderScanner({ granted: true });
  scanText('WIFI:S:Guest;;');
  expect(screen.getByText('This is not a Wardlight code.')).toBeOnTheScreen();
});

it('opens the settings when the camera is denied for good', () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockReturnValue(undefined as never);
  renderScanner({ granted: false, canAskAgain: false });
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
});
