import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/labels';
import { Banner } from '../common/Banner';
import { FormTextField } from '../common/FormTextField';

interface Credentials {
  login: string;
  password: string;
}

interface SharedDeviceLoginFieldsProps {
  form: Pick<UseFormReturn<Credentials>, 'control' | 'setFocus' | 'resetField'> & {
    submit: () => unknown;
    submitError: unknown;
  };
}

/** Autofill stays off: the device is shared, and must not offer to save the password. */
export function SharedDeviceLoginFields({ form }: SharedDeviceLoginFieldsProps) {
  const { t } = useTranslation();
  const { control, setFocus, resetField, submit, submitError } = form;

  // The next person at the device could reveal a refused password.
  useEffect(() => {
    if (submitError !== null) resetField('password');
  }, [submitError, resetField]);

  return (
    <>
      {submitError !== null && <Banner tone="emergency" message={describeError(t, submitError)} />}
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
        onSubmitEditing={submit}
      />
    </>
  );
}
