import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReadinessCheckName } from '../../hooks/useAlertReadiness';

export const READINESS_ICONS: Record<ReadinessCheckName, { ok: LucideIcon; problem: LucideIcon }> =
  {
    permission: { ok: Bell, problem: BellOff },
    channel: { ok: BellRing, problem: BellOff },
    sound: { ok: Volume2, problem: VolumeX },
    server: { ok: Wifi, problem: WifiOff },
    battery: { ok: BatteryCharging, problem: BatteryWarning },
  };
