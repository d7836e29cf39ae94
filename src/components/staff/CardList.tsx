import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { PendingState } from '../admin/PendingState';
import { RecyclingList } from '../common/RecyclingList';

interface CardListProps<Item> {
  items: Item[];
  renderCard: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  emptyState,
}: CardListProps<Item>) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <RecyclingList
        data={items}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      />
    </View>
  );
}

/** Scrolls like the list that it stands in for, so that large text cannot hide the retry button. */
export function PendingCardList(props: ComponentProps<typeof PendingState>) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.pendingContent}>
      <PendingState {...props} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // The list is wider than its column so that it does not clip the cards' shadows.
  frame: { flex: 1, marginHorizontal: -spacing.md },
  cell: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  pendingContent: { flexGrow: 1 },
}));
