import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings from 'lucide-react-native/icons/settings';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { BrandMark } from '../components/common/BrandMark';
import { PressableSurface } from '../components/common/PressableSurface';
import { createThemedStyles, useAppTheme } from '../theme';
import type { TabName } from '../hooks/navigation/routes';

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Calls: BellRing,
  Station: LayoutGrid,
  Help: Megaphone,
  Profile: User,
  AdminHome: Settings,
};

/** Five labels share a phone's width, which leaves little room to enlarge them. */
const MAX_LABEL_SCALE = 1.2;

interface TabBarProps extends BottomTabBarProps {
  /** A vertical bar at the side of a computer's window. */
  isRail: boolean;
}

export function TabBar({ state, navigation, insets, isRail }: TabBarProps) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const safeArea = { paddingBottom: insets.bottom, paddingTop: isRail ? insets.top : 0 };

  return (
    <View role="navigation" style={[isRail ? styles.rail : styles.bar, safeArea]}>
      {isRail && (
        <View style={styles.brand}>
          <BrandMark />
        </View>
      )}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const Icon = TAB_ICONS[name];
          const isSelected = index === state.index;
          const color = isSelected ? colors.primary.text : colors.muted;
          return (
            <PressableSurface
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, !isRail && styles.barTab, isSelected && styles.selectedTab]}
            >
              <Icon color={color} size={sizes.icon.md} />
              <AppText
                variant="caption"
                color={color}
                align="center"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </PressableSurface>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: sizes.border, borderColor: colors.border },
  rail: {
    width: sizes.circle.xl,
    backgroundColor: colors.card,
    borderEndWidth: sizes.border,
    borderColor: colors.border,
  },
  brand: { alignItems: 'center', paddingTop: spacing.xxl, paddingBottom: spacing.lg },
  barTabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth.medium,
    padding: spacing.sm,
  },
  railTabs: { gap: spacing.sm, padding: spacing.sm },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.patientTouchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  barTab: { flexGrow: 1, minWidth: sizes.patientTouchTarget },
  selectedTab: { backgroundColor: colors.primary.tint },
}));
