import { useWindowDimensions } from 'react-native';
import { breakpoints } from './tokens';

export type LayoutSize = 'phone' | 'tablet' | 'desktop';

export function useLayoutSize(): LayoutSize {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.desktop) return 'desktop';
  return width >= breakpoints.tablet ? 'tablet' : 'phone';
}
