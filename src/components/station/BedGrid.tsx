import { groupBy } from 'es-toolkit';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { findAssignedStaff } from '../../../domain/careTeams/assignments';
import type { Staff } from '../../../domain/model/staff';
import type { Board } from '../../hooks/station/useBoard';
import { useShortStaffNames } from '../../hooks/useStaffNames';
import type { DepartmentBed } from '../../services/careTeams/bedLists';
import { bedsideFaultStore } from '../../services/station/bedsideSupervision';
import { createThemedStyles, useFontScale } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { BedTile } from './BedTile';
import { getBedColumnCount } from './boardLayout';

/** In dp at a font scale of 1, with the gap between tiles. */
const MIN_TILE_WIDTH = 100;

interface BedGridProps {
  board: Board;
  beds: DepartmentBed[];
  /** Undefined until loaded. */
  colleagues: Staff[] | undefined;
  onPressBed: ComponentProps<typeof BedTile>['onPress'];
}

/** Every call point of the selected departments, with its nurse and its open call. */
export function BedGrid({ board, beds, colleagues, onPressBed }: BedGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const minTileWidth = MIN_TILE_WIDTH * Math.max(1, useFontScale());
  const getShortName = useShortStaffNames(colleagues?.filter(({ onShift }) => onShift) ?? []);
  const [width, setWidth] = useState(0);
  const cellStyle = [
    styles.cell,
    { width: `${100 / getBedColumnCount(width, minTileWidth)}%` as const },
  ];
  const bedsByDepartmentId = groupBy(beds, ({ departmentId }) => departmentId);
  const callsByRoomId = new Map(board.openCalls.map((call) => [call.roomId, call]));
  const { faults } = useStore(bedsideFaultStore);
  const faultsByRoomId = new Map(faults.map(({ roomId, state }) => [roomId, state]));

  function getNurseName({ id: roomId, departmentId }: DepartmentBed): string {
    if (colleagues === undefined) return '–';
    const nurse = findAssignedStaff(colleagues, { departmentId, roomId });
    return nurse ? getShortName(nurse) : t('station.beds.team');
  }

  return (
    <Card testID="bed-grid" style={styles.card}>
      {board.selectedDepartments
        .filter(({ id }) => id in bedsByDepartmentId)
        .map(({ id, name }) => (
          <View key={id} style={styles.department}>
            <AppText role="heading" variant="bodyStrong">
              {board.selectedDepartments.length > 1 ? name : t('station.beds.title')}
            </AppText>
            <View
              style={styles.tiles}
              onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
              {bedsByDepartmentId[id]?.map((bed) => (
                <View key={bed.id} style={cellStyle}>
                  <BedTile
                    bed={bed}
                    call={callsByRoomId.get(bed.id)}
                    nurseName={getNurseName(bed)}
                    bedsideFault={faultsByRoomId.get(bed.id)}
                    onPress={onPressBed}
                  />
                </View>
              ))}
            </View>
          </View>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // As tall as the roster beside it.
  card: { flexGrow: 1 },
  department: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
}));
