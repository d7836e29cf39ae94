import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useRequestResult } from '../../hooks/useAsyncState';
import { useStaffSession } from '../../hooks/useSession';
import { hasSharedPost } from '../../services/device/devices';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { updateOwnPreferences } from '../../services/staff/ownProfile';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { IconRow } from '../common/IconRow';

/** Asks for a PIN until it is set or declined. */
export function PinPrompt() {
  const { hasPin, isPinPromptDismissed } = useStaffSession().staff;
  const isLive = useOpenCalls().status === 'live';
  return !hasPin && !isPinPromptDismissed && isLive && <PinPromptCard />;
}

/** Shows only in a department with a shared post, and takes no room from an open call. */
function PinPromptCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { hospitalId, departmentIds } = useStaffSession().staff;
  const { calls, helpRequests, refusedCalls } = useOpenCalls();
  const hasPost = useRequestResult(departmentIds.join(), () =>
    hasSharedPost(hospitalId, departmentIds),
  );
  const openCount = calls.length + helpRequests.length + refusedCalls.length;
  if (hasPost.data !== true || openCount > 0) return null;

  return (
    <Card>
      <IconRow icon={<IconCircle icon={KeyRound} />}>
        <AppText role="heading" variant="bodyStrong">
          {t('pin.title')}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {t('pin.prompt.message')}
        </AppText>
      </IconRow>
      <View style={styles.actions}>
        <Button
          variant="outline"
          label={t('pin.prompt.dismiss')}
          style={styles.action}
          onPress={() =>
            runWithErrorToast(() => updateOwnPreferences({ isPinPromptDismissed: true }))
          }
        />
        <Button
          label={t('sharedPost.setup.setPin')}
          style={styles.action}
          onPress={() => navigation.navigate('SetPin')}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
}));
