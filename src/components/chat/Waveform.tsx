import { View } from 'react-native';

import { MAX_LEVEL } from '../../../domain/chat/waveform';
import { createThemedStyles, useAppTheme } from '../../theme';

interface WaveformProps {
  levels: number[];
  color: string;
  /** From 0 to 1. Bars beyond it are dimmed. */
  progress?: number;
}

export function Waveform({ levels, color, progress = 1 }: WaveformProps) {
  const { sizes, spacing, opacities } = useAppTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(spacing.xs, (level / MAX_LEVEL) * sizes.icon.lg),
              backgroundColor: color,
              opacity: index < progress * levels.length ? 1 : opacities.disabled,
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, radii }) => ({
  waveform: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: sizes.border,
    height: sizes.icon.lg,
    overflow: 'hidden',
  },
  bar: { flexShrink: 1, width: sizes.border * 3, borderRadius: radii.full },
}));
