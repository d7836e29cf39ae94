import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { HelpLevel } from '../../../domain/model/helpRequest';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GradientSurface } from '../common/GradientSurface';
import { IconCircle } from '../common/IconCircle';
import { IconRow } from '../common/IconRow';
import { PressableSurface } from '../common/PressableSurface';
import { usePressProgress } from '../common/usePressProgress';
import { HELP_LEVEL_STYLES } from './helpLevels';

interface HelpLevelButtonProps {
  level: HelpLevel;
  disabled?: boolean;
  onPress: () => Promise<void>;
}

/** One tap sends: a request made by mistake can be withdrawn, but a late one cannot be undone. */
export function HelpLevelButton({ level, disabled, onPress }: HelpLevelButtonProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { isPending, handlePress } = usePressProgress(onPress);
  const isCritical = level === 'critical_all';
  const { icon, tone: levelTone } = HELP_LEVEL_STYLES[level];
  const tone = isCritical ? 'onGradient' : levelTone;

  const content = (
    <>
      <IconRow
        icon={<IconCircle icon={icon} tone={tone} size={isCritical ? 'lg' : 'md'} />}
        style={styles.row}
        contentStyle={styles.text}
      >
        <AppText variant={isCritical ? 'headline' : 'bodyStrong'} tone={tone}>
          {t(`call.helpLevel.${level}`)}
        </AppText>
        <AppText variant="secondary" tone={isCritical ? tone : 'muted'}>
          {t(`help.recipients.${level}`)}
        </AppText>
      </IconRow>
      {isPending && (
        <ActivityIndicator aria-hidden color={isCritical ? colors.onGradient : colors.muted} />
      )}
    </>
  );

  return isCritical ? (
    <PressableSurface onPress={handlePress} aria-busy={isPending}>
      <GradientSurface gradient="emergency" style={[styles.button, styles.critical]}>
        {content}
      </GradientSurface>
    </PressableSurface>
  ) : (
    <Card onPress={handlePress} disabled={disabled} aria-busy={isPending} style={styles.button}>
      {content}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  critical: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
    borderRadius: radii.lg,
  },
  row: { flex: 1, gap: spacing.lg },
  text: { gap: spacing.xs },
}));
