import { View, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../theme';
import type { GradientSurfaceProps } from './GradientSurface';

/** expo-linear-gradient measures the view and renders again; CSS needs neither step. */
export function GradientSurface({ gradient, style, ...viewProps }: GradientSurfaceProps) {
  const stops = useAppTheme().gradients[gradient].join(', ');
  const background = { backgroundImage: `linear-gradient(135deg, ${stops})` } as ViewStyle;
  return <View style={[background, style]} {...viewProps} />;
}
