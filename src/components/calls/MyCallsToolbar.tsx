import BedDouble from 'lucide-react-native/icons/bed-double';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listShiftDepartmentIds } from '../../../domain/shifts/shiftStatus';
import { useAssignedBeds } from '../../hooks/careTeams/useAssignedBeds';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useManagedDepartments } from '../../hooks/useManagedDepartments';
import { useStaffSession } from '../../hooks/useSession';
import { createThemedStyles } from '../../theme';
import { Chip } from '../common/Chip';

/** Longer than this, the chip counts the beds instead of naming them. */
const MAX_RANGE_LENGTH = 16;

function BedsChip({ departmentIds }: { departmentIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { count, ranges } = useAssignedBeds(useStaffSession().staff, departmentIds);
  const isManager = useManagedDepartments().length > 0;
  const rangeText = ranges.join(', ');
  const beds =
    rangeText !== '' && rangeText.length <= MAX_RANGE_LENGTH
      ? rangeText
      : t('assignBeds.bedCount', { count });
  const title = t(isManager ? 'assignBeds.title' : 'assignBeds.ownTitle');
  return (
    <Chip
      icon={BedDouble}
      label={count > 0 ? beds : title}
      accessibilityLabel={count > 0 ? t('myCalls.ownBeds', { beds }) : title}
      onPress={() => navigation.navigate('AssignBeds')}
    />
  );
}

export function MyCallsToolbar({ onAddCall }: { onAddCall: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { staff } = useStaffSession();
  if (staff.departmentIds.length === 0) return null;
  return (
    <View style={styles.chips}>
      {staff.onShift && <BedsChip departmentIds={listShiftDepartmentIds(staff)} />}
      <Chip icon={Plus} label={t('addCall.title')} onPress={onAddCall} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
