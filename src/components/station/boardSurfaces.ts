import { isCallEscalated, isCallUrgent, isCallWaiting } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import type { AppTheme } from '../../theme';
import type { ButtonVariant } from '../common/buttonColors';

/** `emergency` and `escalated` are filled, and are kept for what nobody has answered. */
export type BoardSurface = 'emergency' | 'escalated' | 'answeredEmergency' | 'plain';

export const ANSWER_BUTTON_VARIANTS: Record<BoardSurface, ButtonVariant> = {
  emergency: 'onGradient',
  escalated: 'onWarning',
  answeredEmergency: 'emergency',
  plain: 'primary',
};

export function getCallSurface(call: Call): BoardSurface {
  if (isCallUrgent(call)) return isCallWaiting(call) ? 'emergency' : 'answeredEmergency';
  return isCallEscalated(call) ? 'escalated' : 'plain';
}

export function getHelpSurface({ level, status }: HelpRequest): BoardSurface {
  if (level === 'need_help') return status === 'open' ? 'escalated' : 'plain';
  return status === 'open' ? 'emergency' : 'answeredEmergency';
}

export function getTextColors({ colors }: AppTheme, surface: BoardSurface) {
  switch (surface) {
    case 'emergency':
      return { title: colors.onGradient, text: colors.onGradient, detail: colors.onGradient };
    case 'escalated':
      return { title: colors.ink, text: colors.ink, detail: colors.ink };
    case 'answeredEmergency':
      return { title: colors.emergency.text, text: colors.text, detail: colors.text };
    case 'plain':
      return { title: colors.text, text: colors.text, detail: colors.muted };
  }
}
