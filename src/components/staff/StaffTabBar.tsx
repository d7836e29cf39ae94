import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createThemedStyles, useIsStackedLayout } from '../../theme';
import { ChipGroup, type SelectOption } from '../common/ChipGroup';
import { SelectField } from '../common/SelectField';

export const STAFF_TABS = ['staff', 'requests', 'invites'] as const;
type StaffTab = (typeof STAFF_TABS)[number];

interface StaffTabBarProps {
  value: StaffTab;
  applicantCount: number;
  onChange: (tab: StaffTab) => void;
}

/** Keeps to one row at any text size, because it is pinned above the list. */
export function StaffTabBar({ value, applicantCount, onChange }: StaffTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const label = t('admin.sections.AdminStaff.title');
  const requestsLabel =
    applicantCount === 0
      ? t('staffAdmin.tabs.requests')
      : t('staffAdmin.tabs.requestsWaiting', { number: applicantCount });
  const options: SelectOption<StaffTab>[] = [
    { value: 'staff', label: t('staffAdmin.tabs.staff') },
    { value: 'requests', label: requestsLabel },
    { value: 'invites', label: t('staffAdmin.tabs.invites') },
  ];

  if (isStacked) {
    return <SelectField label={label} options={options} value={value} onChange={onChange} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <ChipGroup accessibilityLabel={label} options={options} value={value} onChange={onChange} />
    </ScrollView>
  );
}

// The bar scrolls to the edges of a phone's screen.
const useStyles = createThemedStyles(({ spacing }) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
  content: { paddingHorizontal: spacing.xl },
}));
