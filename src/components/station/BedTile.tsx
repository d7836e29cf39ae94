import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CallCard } from '../../../domain/calls/callCards';
import { isCallWaiting } from '../../../domain/calls/status';
import { getCallTitle } from '../../i18n/callLabels';
import type { DepartmentBed } from '../../services/careTeams/bedLists';
import type { BedsideFault } from '../../services/station/bedsideSupervision';
import { createThemedStyles, useAppTheme, type AppTheme } from '../../theme';
import { BEDSIDE_FAULT_ICONS } from '../bedside/bedsideIcons';
import { getCallIcon } from '../calls/reasonIcons';
import { AppText } from '../common/AppText';
import { GradientSurface } from '../common/GradientSurface';
import { PressableSurface } from '../common/PressableSurface';
import { describeHolder } from './boardLabels';
import { getCallSurface } from './boardSurfaces';

interface BedTileProps {
  bed: DepartmentBed;
  call: CallCard | undefined;
  /** The bed's nurse, or the word for the whole team. */
  nurseName: string;
  bedsideFault: BedsideFault['state'] | undefined;
  onPress: (bed: DepartmentBed, call: CallCard | undefined) => void;
}

function getTileColors({ colors }: AppTheme, call: CallCard | undefined, hasFault: boolean) {
  if (!call && hasFault) {
    const { tint, text } = colors.warning;
    return { background: tint, label: text, name: text };
  }
  if (!call) return { background: colors.background, label: colors.text, name: colors.muted };
  const surface = getCallSurface(call);
  if (!isCallWaiting(call)) {
    const { tint, text } = colors[surface === 'plain' ? 'success' : 'emergency'];
    return { background: tint, label: text, name: text };
  }
  const waitingTone = surface === 'escalated' ? 'warning' : 'primary';
  const { fill, onFill } = colors[surface === 'emergency' ? 'emergency' : waitingTone];
  return { background: fill, label: onFill, name: onFill };
}

export const BedTile = memo(function BedTile({
  bed,
  call,
  nurseName,
  bedsideFault,
  onPress,
}: BedTileProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const styles = useStyles();
  const colors = getTileColors(theme, call, bedsideFault !== undefined);
  const callLabels = call ? [getCallTitle(t, call), describeHolder(t, call)] : [];
  const faultLabel = bedsideFault && t(`bedside.state.${bedsideFault}`);

  return (
    <PressableSurface
      testID="bed-tile"
      aria-label={compact([bed.label, nurseName, ...callLabels, faultLabel]).join(', ')}
      onPress={() => onPress(bed, call)}
      style={[styles.tile, { backgroundColor: colors.background }]}
    >
      {call && getCallSurface(call) === 'emergency' && (
        <GradientSurface gradient="emergency" style={[StyleSheet.absoluteFill, styles.gradient]} />
      )}
      <View style={styles.topLine}>
        <AppText variant="label" color={colors.label} numberOfLines={2} style={styles.label}>
          {bed.label}
        </AppText>
        {bedsideFault && <TileIcon icon={BEDSIDE_FAULT_ICONS[bedsideFault]} color={colors.label} />}
        {call && <TileIcon icon={getCallIcon(call)} color={colors.label} />}
      </View>
      <AppText variant="secondary" color={colors.name} numberOfLines={1}>
        {nurseName}
      </AppText>
    </PressableSurface>
  );
});

function TileIcon({ icon: Icon, color }: { icon: LucideIcon; color: string }) {
  return <Icon color={color} size={useAppTheme().sizes.icon.xs} />;
}

const useStyles = createThemedStyles(({ spacing, radii, sizes }) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  gradient: { borderRadius: radii.sm },
  topLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
}));
