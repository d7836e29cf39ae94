import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { sharedPostSchemas } from '../../../domain/requests/sharedPosts';
import { describeError } from '../../i18n/labels';
import { leaveSharedMode } from '../../services/sharedPost/sharedPosts';
import { AlertOverlay } from '../alerts/AlertOverlay';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';

export function LeaveSharedModeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(sharedPostSchemas.leaveSharedPost),
    defaultValues: { login: '', password: '' },
  });
  const errorMessage = formState.errors.root?.message;

  const submitForm = handleSubmit((credentials) =>
    leaveSharedMode(credentials).catch((error: unknown) =>
      setError('root', { message: describeError(t, error) }),
    ),
  );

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
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <AppText tone="muted">{t('sharedPost.leave.message')}</AppText>
      {errorMessage && <Banner tone="emergency" message={errorMessage} />}
      {/* Autofill stays off: the device is shared, and must not offer to save the password. */}
      <FormTextField
        control={control}
        name="login"
        label={t('sharedPost.leave.login')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('sharedPost.leave.password')}
        secureTextEntry
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
      />
    </BottomSheet>
  );
}
