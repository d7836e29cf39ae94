import Moon from 'lucide-react-native/icons/moon';
import Power from 'lucide-react-native/icons/power';
import { useTranslation } from 'react-i18next';
import { useOwnShift } from '../../hooks/useOwnShift';
import { useProfileActions } from '../../hooks/useProfileActions';
import { useStaffSession } from '../../hooks/useSession';
import { ListSection } from '../common/ListSection';
import { SwitchRow } from '../common/SwitchRow';
import { OwnShiftSheet } from '../shifts/OwnShiftSheet';
import { OffShiftAlertPrompt } from './OffShiftAlertPrompt';

export function ShiftSection() {
  const { t } = useTranslation();
  const { staff } = useStaffSession();
  const shift = useOwnShift();
  const { isOnShift, isChanging, setOnShift } = shift;
  const { setAlertWhenOffShift } = useProfileActions();
  return (
    <>
      <ListSection title={t('profile.shift')}>
        <SwitchRow
          icon={Power}
          tone={isOnShift ? 'success' : 'neutral'}
          title={t('profile.onShift')}
          subtitle={t('profile.onShiftHint')}
          value={isOnShift}
          disabled={isChanging}
          onValueChange={setOnShift}
        />
        <SwitchRow
          icon={Moon}
          title={t('profile.alertWhenOffShift')}
          subtitle={t('profile.alertWhenOffShiftHint')}
          value={staff.alertWhenOffShift}
          onValueChange={setAlertWhenOffShift}
        />
      </ListSection>
      <OffShiftAlertPrompt />
      <OwnShiftSheet shift={shift} />
    </>
  );
}
