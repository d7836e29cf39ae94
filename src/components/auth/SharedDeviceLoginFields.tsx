import type { Control, UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';

interface Credentials {
  login: string;
  password: string;
}

interface SharedDeviceLoginFieldsProps {
  control: Control<Credentials>;
  setFocus: UseFormSetFocus<Credentials>;
  onSubmit: () => unknown;
}

/** Autofill stays off: the device is shared, and must not offer to save the password. */
export function SharedDeviceLoginFields({
  control,
  setFocus,
  onSubmit,
}: SharedDeviceLoginFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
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
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
