import QrCode from 'lucide-react-native/icons/qr-code';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Room } from '../../../domain/model/hospital';
import { matchesSearch } from '../../../domain/search';
import { createThemedStyles, useLayoutSize } from '../../theme';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { SearchField } from '../common/SearchField';
import { RecyclingList } from '../common/RecyclingList';

const MIN_SEARCHABLE_ROOM_COUNT = 10;
const COLUMN_COUNTS = { phone: 1, tablet: 1, desktop: 3 };

interface RoomCardProps {
  room: Room;
  onSelect: (roomId: string) => void;
}

const RoomCard = memo(function RoomCard({ room, onSelect }: RoomCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <Card padded={false} style={styles.card}>
        <ListRow
          icon={QrCode}
          tone={room.active ? 'primary' : 'neutral'}
          title={room.label}
          trailing={room.active ? null : <Pill label={t('admin.inactive')} />}
          onPress={() => onSelect(room.id)}
        />
      </Card>
    </View>
  );
});

interface RoomListProps extends Pick<RoomCardProps, 'onSelect'> {
  rooms: Room[];
  /** Scrolls with the list, above the search field. */
  header: ReactNode;
}

export function RoomList({ rooms, header, onSelect }: RoomListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const layoutSize = useLayoutSize();
  const [searchText, setSearchText] = useState('');
  const matchingRooms = rooms.filter((room) => matchesSearch([room.label], searchText));
  const renderRoom = useCallback(
    ({ item }: { item: Room }) => <RoomCard room={item} onSelect={onSelect} />,
    [onSelect],
  );

  return (
    <RecyclingList
      data={matchingRooms}
      numColumns={COLUMN_COUNTS[layoutSize]}
      keyExtractor={(room) => room.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={layoutSize === 'phone' ? styles.phoneContent : styles.wideContent}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {(rooms.length >= MIN_SEARCHABLE_ROOM_COUNT || searchText !== '') && (
            <SearchField
              label={t('rooms.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </View>
      }
      ListEmptyComponent={<EmptyState icon={SearchX} tone="neutral" title={t('rooms.noMatch')} />}
      renderItem={renderRoom}
    />
  );
}

// Each cell pads itself, so the list's padding is the screen's gutter minus that.
const useStyles = createThemedStyles(({ spacing }) => ({
  phoneContent: { paddingHorizontal: spacing.xl - spacing.xs, paddingBottom: spacing.lg },
  wideContent: { paddingHorizontal: spacing.xxxl - spacing.xs, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  cell: { flexGrow: 1, padding: spacing.xs },
  card: { flexGrow: 1, justifyContent: 'center' },
}));
