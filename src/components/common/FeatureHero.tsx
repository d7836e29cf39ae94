import type { LucideIcon } from 'lucide-react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { GradientSurface } from './GradientSurface';
import { IconCircle } from './IconCircle';
import { IconRow } from './IconRow';

interface FeatureHeroProps {
  title: string;
  features: { icon: LucideIcon; label: string }[];
}

/** Says what a mode does, above the form that starts it. */
export function FeatureHero({ title, features }: FeatureHeroProps) {
  const styles = useStyles();
  return (
    <GradientSurface gradient="primary" style={styles.hero}>
      <AppText role="heading" variant="heading" tone="onGradient">
        {title}
      </AppText>
      {features.map(({ icon, label }) => (
        <IconRow key={label} icon={<IconCircle icon={icon} tone="onGradient" size="sm" />}>
          <AppText variant="label" tone="onGradient">
            {label}
          </AppText>
        </IconRow>
      ))}
    </GradientSurface>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  hero: { gap: spacing.md, padding: spacing.xl, borderRadius: radii.xl },
}));
