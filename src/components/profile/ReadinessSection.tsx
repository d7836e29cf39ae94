import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReadinessCheck } from '../../hooks/readinessChecks';
import { useAlertReadiness } from '../../hooks/useAlertReadiness';
import { useProfileActions } from '../../hooks/useProfileActions';
import { createThemedStyles, useAppTheme } from '../../theme';
import { READINESS_ICONS } from '../alerts/readinessIcons';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { Pill } from '../common/Pill';

function ReadinessRow({ name, problem, isPending }: ReadinessCheck & { isPending: boolean }) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  if (problem === null) {
    return (
      <ListRow
        icon={READINESS_ICONS[name].ok}
        tone={isPending ? 'neutral' : 'success'}
        title={t(`readiness.${name}.name`)}
        trailing={
          isPending ? (
            <Pill label={t('common.loading')} />
          ) : (
            // A pill with a label leaves too little width for a long word on a small phone.
            <View accessible role="img" aria-label={t('readiness.ok')}>
              <CircleCheck color={colors.success.text} size={sizes.icon.md} />
            </View>
          )
        }
      />
    );
  }
  const tone = problem.isOptional ? 'warning' : 'emergency';
  return (
    <View>
      <ListRow
        icon={READINESS_ICONS[name].problem}
        tone={tone}
        title={problem.title}
        subtitle={problem.hint}
      />
      {problem.fix && <Button variant={`${tone}Tint`} style={styles.fix} {...problem.fix} />}
    </View>
  );
}

export function ReadinessSection() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { checks, isConnected } = useAlertReadiness();
  const { testAlert } = useProfileActions();
  return (
    <ListSection title={t('readiness.title')}>
      {checks.map((check) => (
        <ReadinessRow
          key={check.name}
          {...check}
          isPending={check.name === 'server' && !isConnected}
        />
      ))}
      <View style={styles.test}>
        <Button
          variant="primaryTint"
          icon={Send}
          label={t('profile.sendTest')}
          onPress={testAlert}
        />
        <AppText variant="secondary" tone="muted" align="center">
          {t('profile.sendTestHint')}
        </AppText>
      </View>
    </ListSection>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fix: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  test: { gap: spacing.sm, padding: spacing.lg },
}));
