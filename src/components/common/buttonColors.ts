import { lightTheme, type AppTheme } from '../../theme';

export type ButtonVariant =
  | 'primary'
  | 'success'
  | 'emergency'
  | 'primaryTint'
  | 'successTint'
  | 'emergencyTint'
  | 'warningTint'
  | 'outline'
  | 'text'
  | 'emergencyText'
  | 'onGradient'
  | 'onPrimaryGradient'
  | 'onGradientSecondary'
  | 'onWarning';

interface ButtonColors {
  background: string;
  content: string;
  border?: string;
}

export function getButtonColors({ colors }: AppTheme, variant: ButtonVariant): ButtonColors {
  switch (variant) {
    case 'primary':
    case 'success':
    case 'emergency':
      return { background: colors[variant].fill, content: colors[variant].onFill };
    case 'primaryTint':
      return { background: colors.primary.tint, content: colors.primary.text };
    case 'successTint':
      return { background: colors.success.tint, content: colors.success.text };
    case 'emergencyTint':
      return { background: colors.emergency.tint, content: colors.emergency.text };
    case 'warningTint':
      return { background: colors.warning.tint, content: colors.warning.text };
    case 'outline':
      return { background: colors.card, content: colors.text, border: colors.border };
    case 'text':
      return { background: colors.transparent, content: colors.primary.text };
    case 'emergencyText':
      return { background: colors.transparent, content: colors.emergency.text };
    case 'onGradient':
      return { background: colors.onGradient, content: lightTheme.colors.emergency.text };
    case 'onPrimaryGradient':
      return { background: colors.onGradient, content: lightTheme.colors.primary.text };
    case 'onGradientSecondary':
      return { background: colors.gradientShade, content: colors.onGradient };
    case 'onWarning':
      return { background: colors.neutral.fill, content: colors.neutral.onFill };
  }
}
