import type { LucideIcon } from 'lucide-react-native';
import type { Call, ReasonKey } from '../../../domain/model/call';
import {
  Accessibility,
  Ellipsis,
  Frown,
  GlassWater,
  MessageSquareText,
  Siren,
  Toilet,
  TriangleAlert,
} from '../common/coreIcons';

export const REASON_ICONS = {
  water: GlassWater,
  toilet: Toilet,
  pain: Frown,
  help_moving: Accessibility,
  other: Ellipsis,
} satisfies Record<ReasonKey, LucideIcon>;

/** A regular call without `reasonKey` has a written or spoken reason. */
export function getCallIcon({ type, reasonKey }: Pick<Call, 'type' | 'reasonKey'>): LucideIcon {
  if (type === 'emergency') return Siren;
  if (type === 'urgent_worse') return TriangleAlert;
  return reasonKey ? REASON_ICONS[reasonKey] : MessageSquareText;
}
