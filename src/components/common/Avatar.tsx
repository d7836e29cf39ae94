import { View } from 'react-native';
import { createThemedStyles, useAppTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import type { CircleSize } from './IconCircle';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: CircleSize;
  filled?: boolean;
}

const TEXT_VARIANTS = {
  xs: 'caption',
  sm: 'label',
  md: 'subheading',
  lg: 'title',
  xl: 'hero',
} as const;

export function Avatar({ name, tone = 'success', size = 'sm', filled = false }: AvatarProps) {
  const theme = useAppTheme();
  const styles = useStyles();
  const diameter = theme.sizes.circle[size];
  const { fill, onFill, tint, text } = theme.colors[tone];
  // Array.from splits by code point, which keeps a surrogate pair whole.
  const initialLetter = Array.from(name.trim())[0]?.toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor: filled ? fill : tint },
      ]}
    >
      <AppText
        variant={TEXT_VARIANTS[size]}
        color={filled ? onFill : text}
        allowFontScaling={false}
      >
        {initialLetter}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
}));
