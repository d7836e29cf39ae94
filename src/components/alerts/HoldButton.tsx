import { ActivityIndicator } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { getButtonColors, type ButtonVariant } from '../common/buttonColors';
import { PressableSurface } from '../common/PressableSurface';
import { usePressProgress } from '../common/usePressProgress';

interface HoldButtonProps {
  label: string;
  variant: ButtonVariant;
  onHold: () => Promise<void>;
}

/** Ignores a tap, which a lit screen in a pocket receives by accident. */
export function HoldButton({ label, variant, onHold }: HoldButtonProps) {
  const styles = useStyles();
  const { background, content } = getButtonColors(useAppTheme(), variant);
  const { isPending, handlePress } = usePressProgress(onHold, false);
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isPending}
      onLongPress={handlePress}
      style={[styles.button, { backgroundColor: background }]}
    >
      {isPending && <ActivityIndicator aria-hidden color={content} />}
      <AppText variant="heading" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes, radii }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.heroTouchTarget,
    padding: spacing.md,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1 },
}));
