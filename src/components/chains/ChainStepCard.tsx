import { isEqual } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DEFAULT_REPEAT_SECONDS, type StepSettings } from '../../../domain/model/chain';
import { useStaffSession } from '../../hooks/useSession';
import { createThemedStyles, useIsStackedLayout, useLayoutSize } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { formatStartTime, formatStepDuration, getTargetName } from './chainLabels';

interface ChainStepCardProps {
  step: StepSettings;
  index: number;
  isLast: boolean;
  /** Omitted for someone who may not edit steps. */
  onEdit?: (index: number) => void;
}

/** Compares its props by value, because a save replaces each step with an equal stored one. */
export const ChainStepCard = memo(function ChainStepCard({
  step,
  index,
  isLast,
  onEdit,
}: ChainStepCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { roles } = useStaffSession();
  const isSingleRow = useLayoutSize() === 'desktop';
  const isStacked = useIsStackedLayout();
  const number = index + 1;
  const repeatSeconds = step.repeatEverySeconds ?? (isLast ? DEFAULT_REPEAT_SECONDS : null);

  const startTime = (
    <View>
      <AppText variant="secondary" tone="muted">
        {t('chains.starts')}
      </AppText>
      <AppText variant="heading">{formatStartTime(t, step.afterSeconds)}</AppText>
    </View>
  );
  const targets = step.targets.map((target) => (
    <Pill
      key={target}
      tone="primary"
      size={isSingleRow ? 'large' : 'small'}
      label={getTargetName(t, target, roles)}
    />
  ));
  const options = (
    <>
      {step.loud && <Pill tone="warning" icon={Volume2} label={t('chains.loud')} />}
      {repeatSeconds !== null && (
        <Pill
          tone="warning"
          icon={Repeat}
          label={t('chains.every', { duration: formatStepDuration(t, repeatSeconds) })}
        />
      )}
    </>
  );

  return (
    <Card role="group" aria-label={t('chains.step', { number })}>
      <View style={styles.row}>
        <View style={styles.number}>
          <AppText variant="bodyStrong" tone="primary">
            {number}
          </AppText>
        </View>
        <View style={isSingleRow ? styles.timeColumn : styles.fill}>{!isStacked && startTime}</View>
        {isSingleRow && <View style={[styles.pills, styles.fill]}>{targets}</View>}
        {isSingleRow && <View style={styles.pills}>{options}</View>}
        {onEdit && (
          <IconButton
            icon={Pencil}
            accessibilityLabel={t('chains.editStep', { number })}
            onPress={() => onEdit(index)}
          />
        )}
      </View>
      {isStacked && startTime}
      {!isSingleRow && (
        <View style={styles.pills}>
          {targets}
          {options}
        </View>
      )}
    </Card>
  );
}, isEqual);

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  fill: { flex: 1 },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.circle.md,
    minHeight: sizes.circle.md,
    borderRadius: radii.full,
    backgroundColor: colors.primary.tint,
  },
  timeColumn: { minWidth: sizes.contentWidth.narrow / 3 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
