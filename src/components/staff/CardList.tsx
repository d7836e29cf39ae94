import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { PendingState } from '../admin/PendingState';
import { RecyclingList } from '../common/RecyclingList';

/** Scrolls like the list that it stands in for, so that large text cannot hide its end. */
function ListPlaceholder({ children }: { children: ReactElement }) {
  const styles = useStyles();
  return <ScrollView contentContainerStyle={styles.placeholder}>{children}</ScrollView>;
}

export function PendingList(props: ComponentProps<typeof PendingState>) {
  return (
    <ListPlaceholder>
      <PendingState {...props} />
    </ListPlaceholder>
  );
}

interface CardListProps<Item> {
  items: Item[];
  renderCard: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the list, and stays when it is empty. */
  header?: ReactElement;
}

export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  emptyState,
  header,
}: CardListProps<Item>) {
  const styles = useStyles();
  if (items.length === 0 && !header) return <ListPlaceholder>{emptyState}</ListPlaceholder>;
  return (
    <View style={styles.frame}>
      <RecyclingList
        data={items}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // The list is wider than its column so that it does not clip the cards' shadows.
  frame: { flex: 1, marginHorizontal: -spacing.md },
  cell: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  placeholder: { flexGrow: 1 },
}));
