import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { HELP_LEVELS, type HelpLevel } from '../../../domain/model/helpRequest';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { IconRow } from '../common/IconRow';
import { usePressProgress } from '../common/usePressProgress';
import { HELP_LEVEL_STYLES } from './helpLevels';

interface HelpLevelButtonsProps {
  onSelect: (level: HelpLevel) => Promise<unknown>;
}

function HelpLevelButton({ level, onSelect }: HelpLevelButtonsProps & { level: HelpLevel }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { isPending, handlePress } = usePressProgress(() => onSelect(level));
  const { icon, tone } = HELP_LEVEL_STYLES[level];
  return (
    <Card onPress={handlePress} aria-busy={isPending} style={styles.button}>
      <IconRow
        icon={<IconCircle icon={icon} tone={tone} shape="square" filled />}
        style={styles.row}
        contentStyle={styles.text}
      >
        <AppText variant="heading" tone={tone}>
          {t(`call.helpLevel.${level}`)}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {t(`help.recipients.${level}`)}
        </AppText>
      </IconRow>
      {isPending && <ActivityIndicator aria-hidden color={colors[tone].text} />}
    </Card>
  );
}

/** One tap sends: a request made by mistake can be withdrawn, but a late one cannot be undone. */
export function HelpLevelButtons({ onSelect }: HelpLevelButtonsProps) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {HELP_LEVELS.map((level) => (
        <HelpLevelButton key={level} level={level} onSelect={onSelect} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  list: { gap: spacing.md },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.circle.xl,
  },
  row: { flex: 1, gap: spacing.lg },
  text: { gap: spacing.xs },
}));
