import { lightTheme, type AppTheme } from '../../theme';

function buildVariantColors({ colors }: AppTheme) {
  return {
    primary: { background: colors.primary.fill, content: colors.primary.onFill },
    success: { background: colors.success.fill, content: colors.success.onFill },
    emergency: { background: colors.emergency.fill, content: colors.emergency.onFill },
    primaryTint: { background: colors.primary.tint, content: colors.primary.text },
    successTint: { background: colors.success.tint, content: colors.success.text },
    emergencyTint: { background: colors.emergency.tint, content: colors.emergency.text },
    warningTint: { background: colors.warning.tint, content: colors.warning.text },
    outline: { background: colors.card, content: colors.text, border: colors.border },
    text: { background: colors.transparent, content: colors.primary.text },
    emergencyText: { background: colors.transparent, content: colors.emergency.text },
    onGradient: { background: colors.onGradient, content: lightTheme.colors.emergency.text },
    onPrimaryGradient: { background: colors.onGradient, content: lightTheme.colors.primary.text },
    onGradientSecondary: { background: colors.gradientShade, content: colors.onGradient },
    onWarning: { background: colors.neutral.fill, content: colors.neutral.onFill },
  };
}

export type IconButtonVariant = keyof ReturnType<typeof buildVariantColors>;

/** An action is never bare text, so only an icon may go without a surface. */
export type ButtonVariant = Exclude<IconButtonVariant, 'text' | 'emergencyText'>;

export function getButtonColors(theme: AppTheme, variant: IconButtonVariant) {
  return { border: theme.colors.transparent, ...buildVariantColors(theme)[variant] };
}
