import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Languages from 'lucide-react-native/icons/languages';
import QrCode from 'lucide-react-native/icons/qr-code';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { GradientSurface } from '../common/GradientSurface';
import { IconCircle } from '../common/IconCircle';

const FEATURES = [
  { key: 'scan', icon: QrCode },
  { key: 'escalate', icon: Siren },
  { key: 'translate', icon: Languages },
] as const satisfies { key: string; icon: LucideIcon }[];

const RING_OPACITY = 0.5;
/** Wraps the tagline into two lines of similar length. */
const MAX_TEXT_WIDTH = 360;

interface BrandPanelProps {
  showsFeatures?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function BrandPanel({ showsFeatures = false, style }: BrandPanelProps) {
  const { t } = useTranslation();
  const { colors, sizes, gradients } = useAppTheme();
  const styles = useStyles();
  return (
    <GradientSurface gradient="brand" style={[styles.panel, style]}>
      <View aria-hidden style={styles.emblem}>
        <View style={[styles.ring, styles.outerRing]} />
        <View style={[styles.ring, styles.innerRing]} />
        <View style={[styles.disc, { backgroundColor: colors.paper }]}>
          <BellRing color={gradients.brand[1]} size={sizes.circle.sm} />
        </View>
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" tone="onGradient" align="center">
          {t('common.appName')}
        </AppText>
        <AppText tone="onGradient" align="center" style={styles.tagline}>
          {t('welcome.tagline')}
        </AppText>
      </View>
      {showsFeatures && (
        <View style={styles.features}>
          {FEATURES.map(({ key, icon }) => (
            <View key={key} style={styles.feature}>
              <IconCircle icon={icon} tone="onGradient" shape="square" />
              <AppText tone="onGradient" style={styles.featureText}>
                {t(`welcome.features.${key}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </GradientSurface>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => {
  const circleDiameter = sizes.circle.lg;
  const innerSize = circleDiameter + spacing.lg * 2;
  const outerSize = innerSize + spacing.xl * 2;
  return {
    panel: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
      paddingVertical: spacing.xxl,
      borderRadius: radii.xl,
    },
    emblem: { width: outerSize, height: outerSize, alignItems: 'center', justifyContent: 'center' },
    ring: {
      position: 'absolute',
      borderRadius: radii.full,
      backgroundColor: colors.gradientHighlight,
    },
    outerRing: { width: outerSize, height: outerSize, opacity: RING_OPACITY },
    innerRing: { width: innerSize, height: innerSize },
    disc: {
      width: circleDiameter,
      height: circleDiameter,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      boxShadow: shadows.raised,
    },
    text: { gap: spacing.xs, width: '100%', maxWidth: MAX_TEXT_WIDTH },
    tagline: { paddingHorizontal: spacing.xxl },
    features: { gap: spacing.lg, marginTop: spacing.xxl, paddingHorizontal: spacing.xxl },
    feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    featureText: { flexShrink: 1 },
  };
});
