import { useWindowDimensions } from 'react-native';
import { SHORT_WINDOW_HEIGHT } from '../../theme/tokens';

/** True when the call buttons and reason pictures fit without scrolling only at a smaller size. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
