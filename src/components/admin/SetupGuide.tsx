import BedSingle from 'lucide-react-native/icons/bed-single';
import BellRing from 'lucide-react-native/icons/bell-ring';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hospital from 'lucide-react-native/icons/hospital';
import Printer from 'lucide-react-native/icons/printer';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Room } from '../../../domain/model/hospital';
import { SETUP_STEPS, type SetupStep } from '../../hooks/admin/useSetupProgress';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { SegmentedProgress } from '../common/SegmentedProgress';
import { useSectionNavigation } from './useSectionNavigation';

const STEP_ICONS = {
  hospital: Hospital,
  departments: DoorOpen,
  rooms: BedSingle,
  print: Printer,
  invite: UserPlus,
  testCall: BellRing,
};

interface SetupGuideProps {
  isDone: Record<SetupStep, boolean>;
  testRoom: Room | undefined;
}

/** Lists only the remaining steps, so that the overview below it stays on screen. */
export function SetupGuide({ isDone, testRoom }: SetupGuideProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { openSection } = useSectionNavigation();

  const remainingSteps = SETUP_STEPS.filter((step) => !isDone[step]);
  const completedCount = SETUP_STEPS.length - remainingSteps.length;
  const progressText = t('setupGuide.progress', {
    completed: completedCount,
    total: SETUP_STEPS.length,
  });
  const actions: Record<SetupStep, () => void> = {
    hospital: () => openSection('AdminHospital'),
    departments: () => openSection('AdminDepartments'),
    rooms: () => navigation.navigate('AdminRoomImport'),
    print: () => navigation.navigate('AdminQrSheets'),
    invite: () => navigation.navigate('AdminStaff', { tab: 'invites' }),
    testCall: () => testRoom && navigation.navigate('Room', { roomCode: testRoom.roomCode }),
  };

  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('setupGuide.title')}
        </AppText>
        <SegmentedProgress
          completedCount={completedCount}
          totalCount={SETUP_STEPS.length}
          accessibilityLabel={progressText}
        />
        <AppText variant="secondary" tone="muted">
          {progressText}
        </AppText>
      </View>
      {remainingSteps.map((step, index) => (
        <View key={step} style={index === 0 && styles.nextStep}>
          <ListRow
            leading={
              <IconCircle icon={STEP_ICONS[step]} tone="primary" size="sm" filled={index === 0} />
            }
            title={t(`setupGuide.steps.${step}.title`)}
            subtitle={t(`setupGuide.steps.${step}.hint`)}
            disabled={(step === 'print' || step === 'testCall') && testRoom === undefined}
            onPress={actions[step]}
          />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  card: { padding: spacing.xs },
  header: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  nextStep: { borderRadius: radii.md, backgroundColor: colors.primary.tint },
}));
