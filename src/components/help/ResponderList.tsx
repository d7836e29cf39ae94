import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HelpRequest, Responder } from '../../../domain/model/helpRequest';
import { useMemberSession } from '../../hooks/useSession';
import { listRoleNames } from '../../i18n/labels';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { describeMissingAnswer } from './helpLevels';

interface RowProps {
  icon: LucideIcon;
  text: string;
  detail?: string;
  isStrong?: boolean;
}

function Row({ icon: Icon, text, detail, isStrong = false }: RowProps) {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Icon color={colors.onGradient} size={sizes.icon.sm} style={styles.icon} />
      <View style={styles.texts}>
        <AppText variant={isStrong ? 'bodyStrong' : 'body'} tone="onGradient" style={styles.text}>
          {text}
        </AppText>
        {detail ? (
          <AppText variant="secondary" tone="onGradient" style={styles.text}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

/** Who is coming, with their roles. For a gradient background. */
export function ResponderList({ request }: { request: HelpRequest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { roles } = useMemberSession();
  const missingAnswer = describeMissingAnswer(t, request);
  const declinedCount = request.declinedStaffIds.length;
  const describeRoles = ({ roleIds }: Responder) => listRoleNames(t, roles, roleIds).join(', ');

  return (
    <View testID="help-responders" aria-live="polite" style={styles.list}>
      <AppText variant="label" tone="onGradient">
        {t('help.responders')}
      </AppText>
      {request.responders.map((responder) => (
        <Row
          key={responder.staffId}
          icon={Check}
          text={responder.name}
          detail={describeRoles(responder)}
        />
      ))}
      {missingAnswer !== null && <Row icon={Clock} text={missingAnswer} isStrong />}
      {declinedCount > 0 && <Row icon={X} text={t('help.declined', { total: declinedCount })} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  list: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.gradientShade,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { flexShrink: 0 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
}));
