import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useRequestResult } from '../../hooks/useAsyncState';
import { useStaffSession } from '../../hooks/useSession';
import { hasSharedPost } from '../../services/device/devices';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { updateOwnPreferences } from '../../services/staff/ownProfile';
import { PromptCard } from './PromptCard';

/** Asks for a PIN until it is set or declined. */
export function PinPrompt() {
  const { hasPin, isPinPromptDismissed } = useStaffSession().staff;
  const isLive = useOpenCalls().status === 'live';
  return !hasPin && !isPinPromptDismissed && isLive && <PinPromptCard />;
}

/** Shows only in a department with a shared post, and takes no room from an open call. */
function PinPromptCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hospitalId, departmentIds } = useStaffSession().staff;
  const { calls, helpRequests, refusedCalls } = useOpenCalls();
  const hasPost = useRequestResult(departmentIds.join(), () =>
    hasSharedPost(hospitalId, departmentIds),
  );
  const openCount = calls.length + helpRequests.length + refusedCalls.length;
  if (hasPost.data !== true || openCount > 0) return null;

  const dismissPrompt = () =>
    runWithErrorToast(() => updateOwnPreferences({ isPinPromptDismissed: true }));
  return (
    <PromptCard
      icon={KeyRound}
      title={t('pin.title')}
      message={t('pin.prompt.message')}
      answers={[
        { variant: 'outline', label: t('pin.prompt.dismiss'), onPress: dismissPrompt },
        {
          variant: 'primaryTint',
          label: t('sharedPost.setup.setPin'),
          onPress: () => navigation.navigate('SetPin'),
        },
      ]}
    />
  );
}
