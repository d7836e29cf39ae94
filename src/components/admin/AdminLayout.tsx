import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGoBack } from '../../hooks/navigation/useAppNavigation';
import { createThemedStyles, useLayoutSize } from '../../theme';
import { Button, type ButtonProps } from '../common/Button';
import { ScreenLayout } from '../common/ScreenLayout';
import type { AdminSectionName } from './adminSections';
import { AdminSidebar } from './AdminSidebar';

interface AdminLayoutProps extends Omit<ComponentProps<typeof ScreenLayout>, 'onBack'> {
  /** Highlighted in the sidebar. It gives the default title and, on wide screens, the subtitle. */
  section: AdminSectionName;
  /** A screen below the section's own, which keeps its back button beside the sidebar. */
  isSubpage?: boolean;
  /** The main action: in the header on a wide screen, pinned to the bottom on a phone. */
  action?: ButtonProps;
}

export function AdminLayout({
  section,
  isSubpage = false,
  action,
  trailing,
  footer,
  ...layoutProps
}: AdminLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  const layoutSize = useLayoutSize();
  const isPhone = layoutSize === 'phone';
  const hasBackButton = isPhone || isSubpage;
  const headerButton = action && !isPhone ? <Button {...action} /> : null;
  const footerButton = action && isPhone ? <Button size="large" {...action} /> : null;
  // ScreenLayout draws this line only under its own scroll view.
  const hasListAboveFooter = layoutProps.scrollable === false && footerButton !== null;

  return (
    <View style={styles.row}>
      {!isPhone && <AdminSidebar section={section} />}
      <ScreenLayout
        title={t(`admin.sections.${section}.title`)}
        subtitle={hasBackButton ? undefined : t(`admin.sections.${section}.description`)}
        titleSize={hasBackButton && layoutSize !== 'desktop' ? 'small' : 'large'}
        maxWidth="wide"
        onBack={hasBackButton ? goBack : undefined}
        trailing={
          (trailing || headerButton) && (
            <>
              {trailing}
              {headerButton}
            </>
          )
        }
        footer={
          (footer || footerButton) && (
            <>
              {footer}
              {footerButton}
            </>
          )
        }
        contentStyle={hasListAboveFooter && styles.footerLine}
        {...layoutProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  row: { flex: 1, flexDirection: 'row' },
  footerLine: { borderBottomWidth: sizes.border, borderBottomColor: colors.border },
}));
