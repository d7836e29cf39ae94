import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';

interface PressableSurfaceProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a button role with pressed and disabled feedback. */
export function PressableSurface({ style, role = 'button', ...props }: PressableSurfaceProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  pressed: { opacity: theme.opacities.pressed },
  disabled: { opacity: theme.opacities.disabled },
}));
