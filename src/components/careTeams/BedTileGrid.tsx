import { chunk, clamp } from 'es-toolkit';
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

interface BedTileProps {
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

interface BedTileGridProps<Bed> {
  beds: Bed[];
  renderTile: (bed: Bed) => ReactNode;
}

/** Equal tiles, in as many columns as the labels allow. */
export function BedTileGrid<Bed extends { id: string; label: string }>({
  beds,
  renderTile,
}: BedTileGridProps<Bed>) {
  const styles = useStyles();
  const { sizes } = useAppTheme();
  const [width, setWidth] = useState<number>(sizes.contentWidth.narrow);
  const averageLength = beds.reduce((sum, { label }) => sum + label.length, 0) / beds.length;
  const labelLength = clamp(Math.round(averageLength), MIN_LABEL_LENGTH, MAX_LABEL_LENGTH);
  const minTileWidth = TILE_MARGIN_WIDTH + labelLength * CHARACTER_WIDTH * useFontScale();
  const columnCount = COLUMN_COUNTS.find((count) => count * minTileWidth <= width) ?? 1;

  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {chunk(beds, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((bed) => (
            <View key={bed.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              {renderTile(bed)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii, sizes }) => ({
  grid: { margin: -spacing.xs },
  row: { flexDirection: 'row' },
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
