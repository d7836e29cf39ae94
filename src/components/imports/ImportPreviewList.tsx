import { partition } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, type Tone } from '../../theme';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { Pill } from '../common/Pill';

const INITIAL_ROW_COUNT = 8;
const PAGE_ROW_COUNT = 100;

export interface PreviewItem {
  key: string | number;
  /** Empty for a row without a name, whose `subtitle` is then its title. */
  title: string;
  subtitle: string;
  statusLabel: string;
  /** `emergency` marks a problem. */
  tone: Tone;
}

interface PreviewCount {
  label: string;
  tone: Tone;
}

const COUNT_KEYS = [
  { tone: 'emergency', key: 'tableImport.errorCount' },
  { tone: 'success', key: 'tableImport.newCount' },
  { tone: 'neutral', key: 'tableImport.skippedCount' },
] as const;

/** Counts the problems (`emergency`), the new items (`success`) and the existing ones (`neutral`). */
export function listPreviewCounts(t: TFunction, items: PreviewItem[]): PreviewCount[] {
  return COUNT_KEYS.flatMap(({ tone, key }) => {
    const number = items.filter((item) => item.tone === tone).length;
    return number > 0 || tone === 'success' ? { tone, label: t(key, { number }) } : [];
  });
}

interface ImportPreviewListProps {
  counts: PreviewCount[];
  items: PreviewItem[];
  /** Notes, shown between the counts and the rows. */
  children?: ReactNode;
}

/** Problems come first, so that they are seen however long the list is. */
export function ImportPreviewList({ counts, items, children }: ImportPreviewListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const sortedItems = partition(items, ({ tone }) => tone === 'emergency').flat();

  return (
    <View style={styles.preview}>
      <View role="status" style={styles.counts}>
        {counts.map(({ label, tone }) => (
          <Pill key={label} size="large" tone={tone} label={label} />
        ))}
      </View>
      {children}
      <ListSection>
        {sortedItems.slice(0, visibleCount).map(({ key, title, subtitle, statusLabel, tone }) => (
          <ListRow
            key={key}
            title={title || subtitle}
            subtitle={title ? subtitle : undefined}
            trailing={<Pill tone={tone} label={statusLabel} />}
          />
        ))}
      </ListSection>
      {items.length > visibleCount && (
        <Button
          variant="outline"
          label={t('tableImport.showMore', { number: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  preview: { gap: spacing.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
