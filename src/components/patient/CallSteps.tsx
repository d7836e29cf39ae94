import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CallStatus } from '../../../domain/model/call';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

const STEPS = ['sent', 'received', 'accepted', 'with_patient'] as const;

const COMPLETED_STEP_COUNTS: Record<CallStatus, number> = {
  sent: 1,
  received: 2,
  accepted: 3,
  coming: 3,
  with_patient: 4,
  resolved: 4,
  cancelled: 0,
};

interface CallStepsProps {
  /** Null until the server has acknowledged the call. */
  status: CallStatus | null;
  /** Shown beside "Sending…". */
  sendingTimer?: ReactNode;
}

export function CallSteps({ status, sendingTimer }: CallStepsProps) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const completedCount = status ? COMPLETED_STEP_COUNTS[status] : 0;

  return (
    <Card role="list" style={styles.card}>
      {STEPS.map((step, index) => {
        const isCompleted = index < completedCount;
        const isSending = index === 0 && status === null;
        const label = t(isSending ? 'patient.steps.sending' : `patient.steps.${step}`);
        const stateKey = isCompleted ? 'patient.steps.completed' : 'patient.steps.upcoming';
        return (
          <View
            key={step}
            accessible
            role="listitem"
            aria-label={isSending ? label : t(stateKey, { step: label })}
            style={styles.step}
          >
            <View style={styles.rail}>
              <View
                style={[
                  styles.connector,
                  index > 0 && (index <= completedCount ? styles.reached : styles.unreached),
                ]}
              />
              <View
                style={[
                  styles.marker,
                  isCompleted && styles.completed,
                  isSending && styles.sending,
                ]}
              >
                {isCompleted && (
                  <Check color={colors.success.onFill} size={sizes.icon.sm} strokeWidth={2.5} />
                )}
              </View>
              <View
                style={[
                  styles.connector,
                  index < STEPS.length - 1 && (isCompleted ? styles.reached : styles.unreached),
                ]}
              />
            </View>
            <View style={styles.text}>
              <AppText
                variant={isCompleted || isSending ? 'bodyStrong' : 'body'}
                tone={isCompleted || isSending ? 'default' : 'muted'}
              >
                {label}
              </AppText>
              {isSending && sendingTimer}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes, radii }) => ({
  card: { gap: 0, paddingVertical: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  connector: { flex: 1, width: sizes.borderStrong },
  reached: { backgroundColor: colors.success.fill },
  unreached: { backgroundColor: colors.border },
  marker: {
    width: sizes.circle.xs,
    height: sizes.circle.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.borderStrong,
    borderColor: colors.border,
  },
  completed: { borderColor: colors.success.fill, backgroundColor: colors.success.fill },
  sending: { borderColor: colors.success.text, backgroundColor: colors.success.tint },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
