import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../theme';
import { GradientSurface } from './GradientSurface';
import type { CircleSize } from './IconCircle';

const CORNER_RATIO = 0.27;
const ICON_RATIO = 0.55;

export function BrandMark({ size = 'md' }: { size?: CircleSize }) {
  const { colors, sizes } = useAppTheme();
  const side = sizes.circle[size];
  return (
    <GradientSurface
      aria-hidden
      gradient="brand"
      style={[styles.mark, { width: side, height: side, borderRadius: side * CORNER_RATIO }]}
    >
      <BellRing color={colors.onGradient} size={side * ICON_RATIO} />
    </GradientSurface>
  );
}

const styles = StyleSheet.create({ mark: { alignItems: 'center', justifyContent: 'center' } });
