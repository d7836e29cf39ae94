import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { useProfileActions } from '../../hooks/useProfileActions';
import { useStaffSession } from '../../hooks/useSession';
import { PromptCard } from './PromptCard';

/** Shows after a person's first end of shift, by their own switch or otherwise, until they answer. */
export function OffShiftAlertPrompt() {
  const { t } = useTranslation();
  const { staff } = useStaffSession();
  const { setAlertWhenOffShift } = useProfileActions();
  if (staff.onShift || staff.offShiftPrompt !== 'due') return null;
  return (
    <PromptCard
      icon={Moon}
      title={t('offShiftAlerts.title')}
      message={t('offShiftAlerts.message')}
      answers={[
        {
          variant: 'outline',
          label: t('offShiftAlerts.refuse'),
          onPress: () => setAlertWhenOffShift(false),
        },
        {
          variant: 'outline',
          label: t('offShiftAlerts.allow'),
          onPress: () => setAlertWhenOffShift(true),
        },
      ]}
    />
  );
}
