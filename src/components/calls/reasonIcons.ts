import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Droplet from 'lucide-react-native/icons/droplet';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Frown from 'lucide-react-native/icons/frown';
import GlassWater from 'lucide-react-native/icons/glass-water';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Siren from 'lucide-react-native/icons/siren';
import Toilet from 'lucide-react-native/icons/toilet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Call, ReasonKey } from '../../../domain/model/call';

export const REASON_ICONS = {
  water: GlassWater,
  toilet: Toilet,
  pain: Frown,
  help_moving: Accessibility,
  drip: Droplet,
  other: Ellipsis,
} satisfies Record<ReasonKey, LucideIcon>;

/** A regular call without `reasonKey` has a written or spoken reason. */
export function getCallIcon({
  type,
  reasonKey,
  text,
}: Pick<Call, 'type' | 'reasonKey'> & Partial<Pick<Call, 'text'>>): LucideIcon {
  if (type === 'emergency') return Siren;
  if (type === 'urgent_worse') return TriangleAlert;
  if (reasonKey === 'other' && text) return MessageSquareText;
  return reasonKey ? REASON_ICONS[reasonKey] : MessageSquareText;
}
