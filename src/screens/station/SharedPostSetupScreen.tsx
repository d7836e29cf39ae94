import { zodResolver } from '@hookform/resolvers/zod';
import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorCheck from 'lucide-react-native/icons/monitor-check';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sharedPostSettingsSchema } from '../../../domain/requests/sharedPosts';
import { UnsentChatWarning } from '../../components/chat/UnsentChatWarning';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { requestConfirmation } from '../../services/feedback/confirmation';
import { EmptyState } from '../../components/common/EmptyState';
import { FeatureHero } from '../../components/common/FeatureHero';
import { FormChipField } from '../../components/common/FormChipField';
import { FormTextField } from '../../components/common/FormTextField';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useStaffSession } from '../../hooks/useSession';
import { useAppNavigation, useGoBack } from '../../hooks/navigation/useAppNavigation';
import { enterSharedMode } from '../../services/sharedPost/sharedPosts';
import { createThemedStyles } from '../../theme';

const FEATURES = [
  { key: 'staysOn', icon: MonitorCheck },
  { key: 'asksPin', icon: KeyRound },
  { key: 'signsOut', icon: LogOut },
] as const;

export function SharedPostSetupScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const { staff, departments } = useStaffSession();
  const options = departments
    .filter(({ id }) => staff.isAdmin || staff.departmentIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(sharedPostSettingsSchema),
    defaultValues: {
      name: '',
      departmentIds: options.length === 1 ? options.map(({ value }) => value) : staff.departmentIds,
    },
  });

  const submitForm = handleSubmit(async (settings) => {
    const isConfirmed = await requestConfirmation({
      title: t('sharedPost.setup.confirmTitle'),
      message: t('sharedPost.setup.confirmMessage'),
      confirmLabel: t('sharedPost.setup.confirm'),
    });
    if (isConfirmed) await runWithErrorToast(() => enterSharedMode(settings));
  });

  const layoutProps = { title: t('sharedPost.title'), onBack: goBack };
  if (options.length === 0) {
    return (
      <ScreenLayout {...layoutProps}>
        <EmptyState
          icon={Building}
          tone="neutral"
          title={t('myCalls.noDepartment.title')}
          message={t('sharedPost.setup.noDepartment')}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      {...layoutProps}
      contentStyle={styles.content}
      footer={<Button size="large" label={t('sharedPost.setup.submit')} onPress={submitForm} />}
    >
      <FeatureHero
        title={t('sharedPost.setup.heading')}
        features={FEATURES.map(({ key, icon }) => ({ icon, label: t(`sharedPost.setup.${key}`) }))}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('sharedPost.setup.name')}
        hint={t('sharedPost.setup.nameHint')}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      {options.length > 1 && (
        <FormChipField
          control={control}
          name="departmentIds"
          label={t('common.departments')}
          options={options}
          multiple
        />
      )}
      <UnsentChatWarning />
      {!staff.hasPin && staff.departmentIds.length > 0 && (
        <Banner
          tone="primary"
          icon={KeyRound}
          message={t('sharedPost.setup.ownPinMissing')}
          action={{
            label: t('sharedPost.setup.setPin'),
            onPress: () => navigation.navigate('SetPin'),
          }}
        />
      )}
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.xl },
}));
