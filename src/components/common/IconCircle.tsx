import type { LucideIcon } from 'lucide-react-native';
import Forward from 'lucide-react-native/icons/forward';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme, type AppTheme, type Tone } from '../../theme';
import { useMirroredStyle } from './useMirroredStyle';

export type CircleSize = keyof AppTheme['sizes']['circle'];

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone | 'onGradient';
  size?: CircleSize;
  shape?: 'circle' | 'square';
  filled?: boolean;
}

const ICON_TO_CIRCLE_RATIO = 0.54;
/** These point along the reading direction, so a right-to-left layout mirrors them. */
const DIRECTIONAL_ICONS = new Set([Forward, LogIn, LogOut]);

function MirroredView({ children }: { children: ReactNode }) {
  return <View style={useMirroredStyle()}>{children}</View>;
}

function getCircleColors({ colors }: AppTheme, tone: Tone | 'onGradient', filled: boolean) {
  if (tone === 'onGradient') return { background: colors.gradientHighlight, icon: colors[tone] };
  return filled
    ? { background: colors[tone].fill, icon: colors[tone].onFill }
    : { background: colors[tone].tint, icon: colors[tone].text };
}

export function IconCircle({
  icon: Icon,
  tone = 'primary',
  size = 'md',
  shape = 'circle',
  filled = false,
}: IconCircleProps) {
  const theme = useAppTheme();
  const styles = useStyles();
  const diameter = theme.sizes.circle[size];
  const colors = getCircleColors(theme, tone, filled);
  const iconView = <Icon color={colors.icon} size={Math.round(diameter * ICON_TO_CIRCLE_RATIO)} />;
  return (
    <View
      aria-hidden
      style={[
        styles.container,
        styles[shape],
        { width: diameter, height: diameter, backgroundColor: colors.background },
      ]}
    >
      {DIRECTIONAL_ICONS.has(Icon) ? <MirroredView>{iconView}</MirroredView> : iconView}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: radii.full },
  square: { borderRadius: radii.md },
}));
