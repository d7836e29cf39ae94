import { isSameDay } from 'date-fns/isSameDay';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { LogEntry } from '../../../domain/model/logEntry';
import type { LogPages } from '../../hooks/useLogPages';
import { describeError } from '../../i18n/labels';
import { countActiveFilters, EMPTY_LOG_FILTER } from '../../services/activityLog/logEntries';
import { createThemedStyles } from '../../theme';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { LogEntryRow } from './LogEntryRow';
import { RecyclingList } from '../common/RecyclingList';

function FirstPageState({ log }: { log: LogPages }) {
  const { t } = useTranslation();
  if (log.isLoading) return <LoadingState />;
  if (log.error)
    return <ErrorState message={describeError(t, log.error)} onRetry={log.refreshEntries} />;
  if (countActiveFilters(log.filter) === 0) {
    return (
      <EmptyState
        icon={ScrollText}
        title={t('activityLog.emptyTitle')}
        message={t('activityLog.emptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('activityLog.noMatchTitle')}
      message={t('activityLog.noMatchMessage')}
      action={{
        label: t('activityLog.clearFilters'),
        variant: 'primaryTint',
        onPress: () => log.setFilter(EMPTY_LOG_FILTER),
      }}
    />
  );
}

function NextPageState({ log }: { log: LogPages }) {
  const { t } = useTranslation();
  if (log.error) {
    const action = { label: t('common.retry'), onPress: log.loadMore };
    return <Banner tone="emergency" message={describeError(t, log.error)} action={action} />;
  }
  if (!log.hasMore && !log.isLoading) return null;
  return (
    <Button
      variant="outline"
      label={t('activityLog.showMore')}
      loading={log.isLoading}
      onPress={log.loadMore}
    />
  );
}

function isOnOtherDay(entry: LogEntry, neighbor: LogEntry | undefined): boolean {
  return neighbor === undefined || !isSameDay(entry.at, neighbor.at);
}

export function LogList({ log }: { log: LogPages }) {
  const styles = useStyles();
  const { entries } = log;
  if (entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.state}>
        <FirstPageState log={log} />
      </ScrollView>
    );
  }
  return (
    <RecyclingList
      // Lets a keyboard scroll the list, whose rows take no focus.
      tabIndex={0}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <LogEntryRow
          entry={item}
          isFirstOfDay={isOnOtherDay(item, entries[index - 1])}
          isLastOfDay={isOnOtherDay(item, entries[index + 1])}
        />
      )}
      onEndReached={log.hasMore ? log.loadMore : undefined}
      ListFooterComponent={
        <View style={styles.footer}>
          <NextPageState log={log} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  state: { flexGrow: 1 },
  footer: { paddingVertical: spacing.lg },
}));
