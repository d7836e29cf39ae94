import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useLayoutSize } from '../../theme';
import { BrandMark } from '../common/BrandMark';
import { IconCircle } from '../common/IconCircle';
import { ScreenHeader, type ScreenHeaderProps } from '../common/ScreenHeader';
import { ScreenLayout } from '../common/ScreenLayout';
import { BrandPanel } from './BrandPanel';

interface AuthLayoutProps extends Pick<ScreenHeaderProps, 'title' | 'onBack' | 'trailing'> {
  subtitle?: string;
  /** Marks the last step of a flow with a check above the title. */
  isComplete?: boolean;
  children: ReactNode;
}

/** One narrow column. A computer shows it beside the brand panel. */
export function AuthLayout({
  title,
  subtitle,
  isComplete = false,
  onBack,
  trailing,
  children,
}: AuthLayoutProps) {
  const styles = useStyles();
  const layoutSize = useLayoutSize();
  return (
    <View style={styles.screen}>
      {layoutSize === 'desktop' && <BrandPanel showsFeatures style={styles.panel} />}
      <ScreenLayout
        maxWidth="narrow"
        onBack={onBack}
        trailing={trailing}
        contentStyle={[styles.content, layoutSize !== 'phone' && styles.centeredContent]}
      >
        {isComplete && <IconCircle icon={Check} tone="success" size="lg" />}
        {!isComplete && title && layoutSize === 'tablet' && <BrandMark size="lg" />}
        {title && (
          <View style={styles.header}>
            <ScreenHeader title={title} subtitle={subtitle} />
          </View>
        )}
        {children}
      </ScreenLayout>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  panel: { width: '45%', margin: spacing.lg },
  header: { marginBottom: spacing.xs },
  content: { gap: spacing.lg },
  centeredContent: { justifyContent: 'center', paddingBottom: sizes.circle.xl },
}));
