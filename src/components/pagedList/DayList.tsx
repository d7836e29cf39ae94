import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { formatTimeZone } from '../../../domain/accounts/timeZones';
import { getLocalDay } from '../../../domain/calendarDays';
import type { Pages } from '../../hooks/usePages';
import { useMemberSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { describeError } from '../../i18n/labels';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { RecyclingList } from '../common/RecyclingList';

interface DayListProps<Filter, Item> {
  pages: Pages<Filter, Item>;
  getTime: (item: Item) => Date;
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the list, and is mounted once its first page has loaded. */
  header?: ReactElement;
  /** The first row of each day's card. */
  columnHeadings?: ReactNode;
  /** Shown for an empty list without filters. */
  emptyState: ReactNode;
  /** Null while no filter is set. */
  onClearFilters: (() => void) | null;
}

function FirstPageState<Filter, Item>(props: DayListProps<Filter, Item>) {
  const { t } = useTranslation();
  const { pages, emptyState, onClearFilters } = props;
  if (pages.isLoading) return <LoadingState rowCount={6} />;
  if (pages.error)
    return <ErrorState message={describeError(t, pages.error)} onRetry={pages.refreshItems} />;
  if (onClearFilters === null) return emptyState;
  return (
    <EmptyState
      icon={SearchX}
      title={t('activityLog.noMatchTitle')}
      message={t('activityLog.noMatchMessage')}
      action={{
        label: t('activityLog.clearFilters'),
        variant: 'primaryTint',
        onPress: onClearFilters,
      }}
    />
  );
}

function NextPageState<Filter, Item>({ pages }: { pages: Pages<Filter, Item> }) {
  const { t } = useTranslation();
  if (pages.error) {
    const action = { label: t('common.retry'), onPress: pages.loadMore };
    return <Banner tone="emergency" message={describeError(t, pages.error)} action={action} />;
  }
  if (!pages.hasMore && !pages.isLoading) return null;
  return (
    <Button
      variant="outline"
      label={t('activityLog.showMore')}
      loading={pages.isLoading}
      onPress={pages.loadMore}
    />
  );
}

/** A paged list with one card for each day of the hospital's time zone. */
export function DayList<Filter, Item extends { id: string }>(props: DayListProps<Filter, Item>) {
  const { pages, getTime, renderRow, header, columnHeadings } = props;
  const { items } = pages;
  const styles = useStyles();
  const language = useLanguage();
  const { timeZone } = useMemberSession().hospital;
  const getDay = (item: Item | undefined) => item && getLocalDay(getTime(item), timeZone);

  function renderItem({ item, index }: { item: Item; index: number }) {
    const isFirst = getDay(item) !== getDay(items[index - 1]);
    const isLast = getDay(item) !== getDay(items[index + 1]);
    return (
      <View>
        {isFirst && (
          <View style={styles.day}>
            <AppText role="heading" variant="secondaryStrong" tone="muted">
              {formatDate(getTime(item), 'weekdayAndDate', language, timeZone)}
            </AppText>
            {index === 0 && (
              <AppText variant="secondary" tone="muted">
                {formatTimeZone(timeZone)}
              </AppText>
            )}
          </View>
        )}
        <View style={[styles.row, isFirst ? styles.first : styles.next, isLast && styles.last]}>
          {isFirst && columnHeadings}
          {renderRow(item)}
        </View>
      </View>
    );
  }

  if (items.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.state}>
        {!pages.isLoading && header}
        <FirstPageState {...props} />
      </ScrollView>
    );
  }
  return (
    <RecyclingList
      // Lets a keyboard scroll the list, some of whose rows take no focus.
      tabIndex={0}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      onEndReached={pages.hasMore ? pages.loadMore : undefined}
      // Otherwise a header that appears late would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={styles.footer}>
          <NextPageState pages={pages} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  state: { flexGrow: 1 },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  row: { backgroundColor: colors.card },
  first: { borderTopStartRadius: radii.lg, borderTopEndRadius: radii.lg },
  next: { borderTopWidth: sizes.border, borderTopColor: colors.neutral.tint },
  last: { borderBottomStartRadius: radii.lg, borderBottomEndRadius: radii.lg },
  footer: { paddingVertical: spacing.lg },
}));
