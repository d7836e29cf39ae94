import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { useAppTheme, type GradientName } from '../../theme';

interface GradientSurfaceProps extends ViewProps {
  gradient: GradientName;
}

const TOP_CORNER = { x: 0, y: 0 };
const BOTTOM_CORNER = { x: 1, y: 1 };

export function GradientSurface({ gradient, ...viewProps }: GradientSurfaceProps) {
  const { gradients } = useAppTheme();
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={TOP_CORNER}
      end={BOTTOM_CORNER}
      {...viewProps}
    />
  );
}
