import type { LucideIcon } from 'lucide-react-native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings from 'lucide-react-native/icons/settings';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStaffSession } from '../../hooks/useSession';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { PressableSurface } from './PressableSurface';
import { createThemedStyles, useAppTheme, useIsStackedLayout } from '../../theme';
import type { TabName } from '../../hooks/navigation/routes';

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Calls: ListChecks,
  Station: LayoutGrid,
  Help: Megaphone,
  Profile: User,
  AdminHome: Settings,
};

/** The labels share a phone's width, which leaves little room to enlarge them. */
const MAX_LABEL_SCALE = 1.2;
const MAX_ENLARGED_LABEL_COUNT = 4;

interface TabBarProps {
  names: readonly TabName[];
  selectedName: TabName | undefined;
  onSelect: (name: TabName) => void;
  /** A vertical bar at the side of a computer's window. */
  isRail: boolean;
}

export function TabBar({ names, selectedName, onSelect, isRail }: TabBarProps) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCrowded = useIsStackedLayout() && names.length > MAX_ENLARGED_LABEL_COUNT;
  const { isAdmin } = useStaffSession().staff;
  const safeArea = { paddingBottom: insets.bottom, paddingTop: isRail ? insets.top : 0 };

  return (
    <View role="navigation" style={[isRail ? styles.rail : styles.bar, safeArea]}>
      {isRail && (
        <View style={styles.brand}>
          <BrandMark />
        </View>
      )}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {names.map((name) => {
          const Icon = TAB_ICONS[name];
          const isSelected = name === selectedName;
          const color = isSelected ? colors.primary.text : colors.muted;
          return (
            <PressableSurface
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={[styles.tab, !isRail && styles.barTab, isSelected && styles.selectedTab]}
            >
              <Icon color={color} size={sizes.icon.md} />
              <AppText
                variant="caption"
                color={color}
                align="center"
                maxFontSizeMultiplier={isCrowded ? 1 : MAX_LABEL_SCALE}
              >
                {name === 'AdminHome' && !isAdmin ? t('tabs.Manage') : t(`tabs.${name}`)}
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
