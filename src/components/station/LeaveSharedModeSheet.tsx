import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { sharedPostSchemas } from '../../../domain/requests/sharedPosts';
import { useRequestForm } from '../../hooks/useRequestForm';
import { leaveSharedMode } from '../../services/sharedPost/sharedPosts';
import { AlertOverlay } from '../alerts/AlertOverlay';
import { SharedDeviceLoginFields } from '../auth/SharedDeviceLoginFields';
import { UnsentChatWarning } from '../chat/UnsentChatWarning';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';

export function LeaveSharedModeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useRequestForm({
    schema: sharedPostSchemas.leaveSharedPost,
    defaultValues: { login: '', password: '' },
    onSubmit: leaveSharedMode,
  });

  return (
    <BottomSheet
      title={t('sharedPost.leave.action')}
      onClose={onClose}
      // This replaces the menu's sheet, and iOS drops a Modal presented while another is closing.
      Overlay={Platform.OS === 'ios' ? AlertOverlay : undefined}
      footer={
        <Button
          size="large"
          variant="emergency"
          label={t('sharedPost.leave.action')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <AppText tone="muted">{t('sharedPost.leave.message')}</AppText>
      <UnsentChatWarning />
      <SharedDeviceLoginFields form={form} />
    </BottomSheet>
  );
}
