import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useLayoutSize } from '../../theme';
import { ScreenHeader, type ScreenHeaderProps } from '../common/ScreenHeader';
import { ScreenLayout } from '../common/ScreenLayout';
import { BrandPanel } from './BrandPanel';

interface AuthLayoutProps extends Pick<ScreenHeaderProps, 'title' | 'onBack' | 'trailing'> {
  subtitle?: string;
  children: ReactNode;
}

/** One narrow column. A computer shows it beside the brand panel. */
export function AuthLayout({ title, subtitle, onBack, trailing, children }: AuthLayoutProps) {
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
        {title && <ScreenHeader title={title} subtitle={subtitle} />}
        {children}
      </ScreenLayout>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  panel: { width: '45%', margin: spacing.lg, padding: spacing.xxxl },
  content: { gap: spacing.lg },
  centeredContent: { justifyContent: 'center', paddingBottom: sizes.circle.xl },
}));
