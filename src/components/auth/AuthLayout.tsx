import Check from 'lucide-react-native/icons/check';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeaderActionContext } from '../../context/HeaderActionContext';
import { createThemedStyles, useLayoutSize } from '../../theme';
import { AppText } from '../common/AppText';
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

function BrandName() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.brand}>
      <BrandMark size="sm" />
      <AppText variant="subheading">{t('common.appName')}</AppText>
    </View>
  );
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
  // A signed-in member's header holds the help button, which leaves no room in large text.
  const hasHeaderAction = Boolean(use(HeaderActionContext));
  const showsBrand = layoutSize === 'phone' && onBack !== undefined && !hasHeaderAction;
  return (
    <View style={styles.screen}>
      {layoutSize === 'desktop' && <BrandPanel showsFeatures style={styles.panel} />}
      <ScreenLayout
        maxWidth="narrow"
        onBack={onBack}
        trailing={trailing ?? (showsBrand && <BrandName />)}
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
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  header: { marginBottom: spacing.xs },
  content: { gap: spacing.lg },
  centeredContent: { justifyContent: 'center', paddingBottom: sizes.circle.xl },
}));
