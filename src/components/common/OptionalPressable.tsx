import { View, type ViewProps } from 'react-native';
import { PressableSurface } from './PressableSurface';

export interface OptionalPressableProps extends ViewProps {
  /** Makes the whole view one button, so it must then contain no other button. */
  onPress?: () => void;
  disabled?: boolean;
}

/** Without `onPress` this is a plain view, which takes no focus and has no button role. */
export function OptionalPressable({ onPress, disabled, ...viewProps }: OptionalPressableProps) {
  if (!onPress) return <View {...viewProps} />;
  return <PressableSurface onPress={onPress} disabled={disabled} {...viewProps} />;
}
