// In a browser the phone's camera app does the scanning, so this route offers the typed code.
export { EnterRoomCodeScreen as ScanCodeScreen } from './EnterRoomCodeScreen';
