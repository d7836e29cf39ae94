import { useTranslation } from 'react-i18next';
import { accountSchemas } from '../../../domain/requests/accounts';
import { NEXT_INPUT_PROPS } from '../../components/auth/inputProps';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { SubmitSection } from '../../components/auth/SubmitSection';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { FormTextField } from '../../components/common/FormTextField';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { showToast } from '../../services/feedback/toast';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useGoBack } from '../../hooks/navigation/useAppNavigation';
import { changePassword } from '../../services/accounts/accounts';
import { createThemedStyles } from '../../theme';

const passwordsSchema = accountSchemas.changePassword.omit({ deviceToken: true });

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  const form = useRequestForm({
    schema: passwordsSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    errorFields: { wrong_password: 'currentPassword' },
    onSubmit: async (input) => {
      await changePassword(input);
      showToast(t('changePassword.changed'));
      goBack();
    },
  });

  return (
    <ScreenLayout
      title={t('changePassword.title')}
      maxWidth="narrow"
      contentStyle={styles.content}
      onBack={goBack}
    >
      <Card style={styles.fields}>
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={t('changePassword.current')}
          secureTextEntry
          autoComplete="current-password"
          {...NEXT_INPUT_PROPS}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={form.submit} />
      </Card>
      <Banner tone="primary" message={t('changePassword.hint')} />
      <SubmitSection label={t('changePassword.title')} form={form} />
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.lg, paddingTop: spacing.md },
  fields: { gap: spacing.lg },
}));
