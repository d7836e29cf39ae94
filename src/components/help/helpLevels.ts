import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { hasDoctorResponder } from '../../../domain/help/helpState';
import type { HelpLevel, HelpRequest } from '../../../domain/model/helpRequest';
import type { Tone } from '../../theme';

export const HELP_LEVEL_STYLES: Record<HelpLevel, { icon: LucideIcon; tone: Tone }> = {
  need_help: { icon: Hand, tone: 'primary' },
  doctor_urgent: { icon: Stethoscope, tone: 'warning' },
  critical_all: { icon: HeartPulse, tone: 'emergency' },
};

/** What the request still lacks, or null if it has the answer that its level asks for. */
export function describeMissingAnswer(t: TFunction, request: HelpRequest): string | null {
  const { level, status, responders } = request;
  if (level === 'critical_all') return hasDoctorResponder(request) ? null : t('help.noDoctor');
  if (status !== 'open') return null;
  if (level === 'doctor_urgent') return t('help.noDoctor');
  return responders.length === 0 ? t('help.waiting') : null;
}

/** For a card. Null while nobody is coming. */
export function describeResponders(t: TFunction, { responders }: HelpRequest): string | null {
  const [first, ...others] = responders;
  if (first === undefined) return null;
  const text = t('help.coming', { name: first.name });
  return others.length > 0 ? `${text} (+${others.length})` : text;
}
