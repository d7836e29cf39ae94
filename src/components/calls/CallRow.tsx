import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CallCard } from '../../../domain/calls/callCards';
import { isCallEscalated, isCallUrgent, isCallWaiting } from '../../../domain/calls/status';
import type { Staff } from '../../../domain/model/staff';
import { useCallActions } from '../../hooks/useCallActions';
import { useCallDepartmentName } from '../../hooks/useCallDepartmentName';
import { getCallTitle, listCallNotes } from '../../i18n/callLabels';
import { createThemedStyles, useIsCompactLayout, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconCircle } from '../common/IconCircle';
import { IconRow } from '../common/IconRow';
import { PressableSurface } from '../common/PressableSurface';
import { describeHolder, describeRinging } from '../station/boardLabels';
import { CallWords } from './CallWords';
import { ElapsedTimer } from './ElapsedTimer';
import { getCallIcon } from './reasonIcons';

interface CallRowProps {
  call: CallCard;
  /** Names whose phones ring. Undefined while loading. */
  colleagues: Staff[] | undefined;
  isSelected: boolean;
  onOpen: (callId: string) => void;
}

function getRowTone(call: CallCard): Tone {
  if (isCallUrgent(call)) return 'emergency';
  if (!isCallWaiting(call)) return 'success';
  return isCallEscalated(call) ? 'warning' : 'primary';
}

/** A call that is someone else's. While it waits, one tap still accepts it. */
export const CallRow = memo(function CallRow({
  call,
  colleagues,
  isSelected,
  onOpen,
}: CallRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const departmentName = useCallDepartmentName(call);
  const acceptAction = useCallActions(call).progressActions.find(({ kind }) => kind === 'accept');
  const state = describeHolder(t, call) ?? describeRinging(t, call, colleagues);
  const notes = compact([isCallEscalated(call) && t('call.escalated'), ...listCallNotes(t, call)]);

  return (
    <View
      testID="call-card"
      style={[styles.row, isCompactLayout && styles.stack, isSelected && styles.selected]}
    >
      <PressableSurface onPress={() => onOpen(call.id)} style={styles.summary}>
        <IconRow
          icon={
            <IconCircle icon={getCallIcon(call)} tone={getRowTone(call)} size="sm" shape="square" />
          }
        >
          <View style={styles.titleLine}>
            <AppText variant="subheading" style={!isCompactLayout && styles.titleBesideTimer}>
              {call.roomLabel}
            </AppText>
            <ElapsedTimer start={call.createdAt} variant="label" />
          </View>
          <AppText variant="secondary" tone="muted">
            {compact([getCallTitle(t, call), departmentName, state]).join(' · ')}
          </AppText>
          <CallWords card={call} variant="secondary" numberOfLines={1} />
          {notes.length > 0 && (
            <AppText variant="caption" tone="warning">
              {notes.join(' · ')}
            </AppText>
          )}
        </IconRow>
      </PressableSurface>
      {acceptAction && (
        <Button
          variant="primaryTint"
          label={acceptAction.label}
          accessibilityLabel={acceptAction.accessibilityLabel}
          onPress={acceptAction.runAction}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  stack: { flexDirection: 'column', alignItems: 'stretch' },
  selected: {
    outlineWidth: sizes.borderStrong,
    outlineStyle: 'solid',
    outlineColor: colors.primary.text,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  // A long room label wraps within itself, which leaves the timer in its corner.
  titleBesideTimer: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
