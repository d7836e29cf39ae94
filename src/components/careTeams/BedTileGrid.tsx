import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme, useFontScale } from '../../theme';
import { AppText } from '../common/AppText';
import { getButtonColors, type ButtonVariant } from '../common/buttonColors';
import { PressableSurface } from '../common/PressableSurface';

/** In dp at a font scale of 1, for a tile's gap and padding and for each character of its label. */
const TILE_MARGIN_WIDTH = 28;
const CHARACTER_WIDTH = 9;
const MIN_LABEL_LENGTH = 5;
/** A longer label wraps. */
const MAX_LABEL_LENGTH = 12;
/** Powers of two keep the beds of a two-bed or four-bed room in one row. */
const COLUMN_COUNTS = [8, 4, 3, 2];

export interface BedTileProps {
  label: string;
  caption?: string;
  variant: ButtonVariant;
  /** Makes the tile a checkbox. */
  isChecked?: boolean;
  onPress: (() => void) | undefined;
}

export function BedTile({ label, caption, variant, isChecked, onPress }: BedTileProps) {
  const theme = useAppTheme();
  const styles = useStyles();
  const { background, content, border } = getButtonColors(theme, variant);
  return (
    <PressableSurface
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={caption ? `${label}, ${caption}` : label}
      aria-checked={isChecked}
      disabled={onPress === undefined}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: background, borderColor: border }]}
    >
      <AppText variant="label" color={content} align="center">
        {label}
      </AppText>
      {caption && (
        <AppText
          variant="secondary"
          color={variant === 'outline' ? theme.colors.muted : content}
          numberOfLines={1}
        >
          {caption}
        </AppText>
      )}
    </PressableSurface>
  );
}

interface TileColumnsProps {
  tiles: { id: string; element: ReactNode }[];
  minTileWidth: number;
}

/** Holds the measured width, so that a new width moves the tiles without rendering them again. */
function TileColumns({ tiles, minTileWidth }: TileColumnsProps) {
  const styles = useStyles();
  const { sizes } = useAppTheme();
  const [width, setWidth] = useState<number>(sizes.contentWidth.narrow);
  const columnCount = COLUMN_COUNTS.find((count) => count * minTileWidth <= width) ?? 1;
  // Rounded down, because three thirds can exceed 100% and wrap.
  const cellStyle = [styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` as const }];

  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {tiles.map(({ id, element }) => (
        <View key={id} style={cellStyle}>
          {element}
        </View>
      ))}
    </View>
  );
}

interface BedTileGridProps<Bed> {
  beds: Bed[];
  renderTile: (bed: Bed) => ReactNode;
}

/** Equal tiles, in as many columns as the labels allow. */
export function BedTileGrid<Bed extends { id: string; label: string }>({
  beds,
  renderTile,
}: BedTileGridProps<Bed>) {
  const averageLength = beds.reduce((sum, { label }) => sum + label.length, 0) / beds.length;
  const labelLength = clamp(Math.round(averageLength), MIN_LABEL_LENGTH, MAX_LABEL_LENGTH);
  const minTileWidth = TILE_MARGIN_WIDTH + labelLength * CHARACTER_WIDTH * useFontScale();
  const tiles = beds.map((bed) => ({ id: bed.id, element: renderTile(bed) }));
  return <TileColumns tiles={tiles} minTileWidth={minTileWidth} />;
}

const useStyles = createThemedStyles(({ spacing, radii, sizes }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: sizes.border,
  },
}));
