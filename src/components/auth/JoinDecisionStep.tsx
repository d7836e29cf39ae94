import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogIn from 'lucide-react-native/icons/log-in';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../../domain/errors';
import { useJoinDecision } from '../../hooks/useJoinDecision';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { describeError } from '../../i18n/labels';
import type { SignInDetails } from '../../services/accounts/accounts';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { useAnnouncement } from '../common/useAnnouncement';
import { AuthLayout } from './AuthLayout';

interface JoinDecisionStepProps {
  details: SignInDetails;
  onBack: () => void;
}

export function JoinDecisionStep({ details, onBack }: JoinDecisionStepProps) {
  const { t } = useTranslation();
  const { error, checkDecision } = useJoinDecision(details);
  const isRejected = hasErrorCode(error, 'request_rejected');
  const title = t(isRejected ? 'errors.request_rejected' : 'errors.request_pending');
  const liveRegionProps = useAnnouncement(title, 'status');
  // The password that the polling needs is held only in memory.
  useUnloadWarning(!isRejected);

  return (
    <AuthLayout onBack={onBack}>
      <View style={isRejected && styles.fill} {...liveRegionProps}>
        <EmptyState
          icon={isRejected ? UserX : Hourglass}
          tone={isRejected ? 'emergency' : 'warning'}
          title={title}
          message={t(isRejected ? 'join.rejectedMessage' : 'join.pendingMessage')}
          action={isRejected ? { label: t('common.done'), onPress: onBack } : undefined}
        />
      </View>
      {!isRejected && (
        <>
          <ListSection>
            <ListRow
              leading={<IconCircle icon={Check} tone="success" size="sm" />}
              title={t('join.steps.sent')}
            />
            <ListRow
              leading={<IconCircle icon={Hourglass} tone="warning" size="sm" />}
              title={t('join.steps.review')}
            />
            <ListRow
              leading={<IconCircle icon={LogIn} tone="neutral" size="sm" />}
              title={t('join.steps.signIn')}
              subtitle={t('join.steps.signInDetails', {
                hospitalCode: details.hospitalCode,
                login: details.login,
              })}
            />
          </ListSection>
          {error !== null && <Banner tone="warning" message={describeError(t, error)} />}
          <Button
            variant="outline"
            size="large"
            icon={RotateCw}
            label={t('join.checkNow')}
            onPress={checkDecision}
          />
        </>
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
