import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Maximize from 'lucide-react-native/icons/maximize';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReadinessCheckName } from '../../hooks/readinessChecks';

export const READINESS_ICONS: Record<ReadinessCheckName, { ok: LucideIcon; problem: LucideIcon }> =
  {
    permission: { ok: Bell, problem: BellOff },
    channel: { ok: BellRing, problem: BellOff },
    sound: { ok: Volume2, problem: VolumeX },
    volume: { ok: AudioLines, problem: Volume1 },
    background: { ok: Smartphone, problem: BellOff },
    lockScreen: { ok: Maximize, problem: Maximize },
    doNotDisturb: { ok: Moon, problem: Moon },
    server: { ok: Wifi, problem: WifiOff },
    battery: { ok: BatteryCharging, problem: BatteryWarning },
  };
