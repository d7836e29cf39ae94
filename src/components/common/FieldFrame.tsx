import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText, type AppTextProps } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Translated text. It replaces `hint`. */
  error?: string;
  /** `patient` enlarges the label and hint to the patient minimum. */
  audience?: 'staff' | 'patient';
  containerStyle?: StyleProp<ViewStyle>;
}

export function FieldError({ message, ...textProps }: AppTextProps & { message: string }) {
  const liveRegionProps = useAnnouncement(message, 'alert');
  return (
    <AppText tone="emergency" {...textProps} {...liveRegionProps}>
      {message}
    </AppText>
  );
}

/** The label above a form control and the hint or error below it. */
export function FieldFrame({
  label,
  hint,
  error,
  audience = 'staff',
  containerStyle,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const styles = useStyles();
  const isPatient = audience === 'patient';
  const noteVariant = isPatient ? 'body' : 'secondary';
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant={isPatient ? 'bodyStrong' : 'secondaryStrong'}>{label}</AppText>
      {children}
      {error && <FieldError message={error} variant={noteVariant} />}
      {!error && hint && (
        <AppText variant={noteVariant} tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export const useInputStyles = createThemedStyles(
  ({ colors, spacing, radii, sizes, typography, opacities }) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.touchTarget + spacing.xs,
      borderRadius: radii.sm,
      borderWidth: sizes.border,
      borderColor: colors.borderStrong,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.primary.text, boxShadow: `0 0 0 1px ${colors.primary.text}` },
    invalid: { borderColor: colors.emergency.text },
    focusedInvalid: { boxShadow: `0 0 0 1px ${colors.emergency.text}` },
    disabled: { opacity: opacities.disabled },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      // A line height misaligns the caret of a single-line input on iOS.
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.text,
      // The box draws the focus ring.
      outlineWidth: 0,
    },
  }),
);

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { gap: spacing.xs },
}));
