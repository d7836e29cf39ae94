import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { createThemedStyles, useAppTheme, useReducedMotion } from '../../theme';

const HALF_PERIOD_MS = 700;
const OUTER_RING_OPACITY = 0.5;

/** Fractions of the diameter. */
const INNER_RING_SCALE = 0.77;
const CORE_SCALE = 0.54;
const ICON_SCALE = 0.3;

interface PulsingIconProps {
  icon: LucideIcon;
  color: string;
  diameter: number;
}

export function PulsingIcon({ icon: Icon, color, diameter }: PulsingIconProps) {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const createStep = (toValue: number) =>
      Animated.timing(scale, {
        toValue,
        duration: HALF_PERIOD_MS,
        easing: Easing.inOut(Easing.quad),
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([createStep(0.84), createStep(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, scale]);

  return (
    <View aria-hidden style={[styles.container, { width: diameter, height: diameter }]}>
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ scale }] }]}>
        <View style={[styles.ring, { opacity: OUTER_RING_OPACITY }]} />
        <View style={[styles.ring, { transform: [{ scale: INNER_RING_SCALE }] }]} />
      </Animated.View>
      <View
        style={[styles.core, { width: diameter * CORE_SCALE, backgroundColor: colors.onGradient }]}
      >
        <Icon color={color} size={diameter * ICON_SCALE} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: colors.gradientHighlight,
  },
  core: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
}));
