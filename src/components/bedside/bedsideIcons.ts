import BatteryLow from 'lucide-react-native/icons/battery-low';
import WifiOff from 'lucide-react-native/icons/wifi-off';

export const BEDSIDE_FAULT_ICONS = { offline: WifiOff, lowBattery: BatteryLow };
