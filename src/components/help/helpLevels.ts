import type { LucideIcon } from 'lucide-react-native';
import Hand from 'lucide-react-native/icons/hand';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { HelpLevel } from '../../../domain/model/helpRequest';
import type { Tone } from '../../theme';

export const HELP_LEVEL_STYLES: Record<HelpLevel, { icon: LucideIcon; tone: Tone }> = {
  need_help: { icon: Hand, tone: 'primary' },
  doctor_urgent: { icon: Stethoscope, tone: 'warning' },
  critical_all: { icon: Siren, tone: 'emergency' },
};
