import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Staff } from '../../../domain/model/staff';
import { useStaffSession } from '../../hooks/useSession';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { PressableSurface } from '../common/PressableSurface';
import { listAdminSections, type AdminSectionName } from './adminSections';
import { useSectionNavigation } from './useSectionNavigation';

interface SidebarLinkProps {
  icon: LucideIcon;
  label: string;
  isCurrent?: boolean;
  onPress: () => void;
}

function SidebarLink({ icon: Icon, label, isCurrent = false, onPress }: SidebarLinkProps) {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const color = isCurrent ? colors.primary.text : colors.muted;
  return (
    <PressableSurface
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={[styles.link, isCurrent && styles.currentLink]}
    >
      <Icon color={color} size={sizes.icon.sm} />
      <AppText variant="label" color={color} style={styles.fill}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

interface SidebarLinksProps {
  section: AdminSectionName | undefined;
  staff: Staff;
}

const SidebarLinks = memo(function SidebarLinks({ section, staff }: SidebarLinksProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openTab, switchSection } = useSectionNavigation();
  return (
    <>
      <SidebarLink
        icon={House}
        label={t('admin.home')}
        isCurrent={section === undefined}
        onPress={() => openTab('AdminHome')}
      />
      <View style={styles.divider} />
      {listAdminSections(staff).map(({ name, icon }) => (
        <SidebarLink
          key={name}
          icon={icon}
          label={t(`admin.sections.${name}.title`)}
          isCurrent={name === section}
          onPress={() => switchSection(name)}
        />
      ))}
    </>
  );
});

/** Without `section`, Home is the current page. */
export const AdminSidebar = memo(function AdminSidebar({
  section,
}: {
  section?: AdminSectionName;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hospital, staff } = useStaffSession();
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    // A large phone shows the sidebar in landscape, where the notch is at the side.
    paddingStart: Math.max(insets.left, insets.right),
  };

  return (
    <View role="navigation" aria-label={t('admin.title')} style={[styles.sidebar, safeArea]}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="bodyStrong" style={styles.hospitalName}>
          {hospital.name}
        </AppText>
        <SidebarLinks section={section} staff={staff} />
      </ScrollView>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  sidebar: {
    width: sizes.sidebarWidth,
    backgroundColor: colors.card,
    borderEndWidth: sizes.border,
    borderColor: colors.border,
  },
  content: { padding: spacing.md },
  fill: { flex: 1 },
  hospitalName: { padding: spacing.md, paddingTop: spacing.xxl },
  divider: { height: sizes.border, margin: spacing.sm, backgroundColor: colors.border },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  currentLink: { backgroundColor: colors.primary.tint },
}));
