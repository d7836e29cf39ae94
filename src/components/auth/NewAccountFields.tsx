import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { newAccountSchema } from '../../../domain/requests/accounts';
import { FormTextField } from '../common/FormTextField';
import { LOGIN_INPUT_PROPS, NEXT_INPUT_PROPS } from './inputProps';

type NewAccount = z.input<typeof newAccountSchema>;

export const EMPTY_ACCOUNT: NewAccount = { displayName: '', login: '', password: '' };

interface NewAccountFieldsProps<Values extends NewAccount, Output> {
  form: Pick<UseFormReturn<Values, unknown, Output>, 'control' | 'setFocus'>;
  /** False when an administrator types someone else's details, which the device must not autofill. */
  isOwnAccount?: boolean;
  onSubmitEditing?: () => void;
}

export function NewAccountFields<Values extends NewAccount, Output>({
  form: { control, setFocus },
  isOwnAccount = true,
  onSubmitEditing,
}: NewAccountFieldsProps<Values, Output>) {
  const { t } = useTranslation();
  // TypeScript cannot resolve the paths of a generic type.
  const getPath = (name: keyof NewAccount) => name as FieldPath<Values>;

  return (
    <>
      <FormTextField
        control={control}
        name={getPath('displayName')}
        label={t('account.name')}
        hint={t('account.nameHint')}
        autoCapitalize="words"
        autoComplete={isOwnAccount ? 'name' : 'off'}
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => setFocus(getPath('login'))}
      />
      <FormTextField
        control={control}
        name={getPath('login')}
        label={t('account.login')}
        hint={t('account.loginHint')}
        {...LOGIN_INPUT_PROPS}
        {...NEXT_INPUT_PROPS}
        autoComplete={isOwnAccount ? 'username' : 'off'}
        onSubmitEditing={() => setFocus(getPath('password'))}
      />
      <FormTextField
        control={control}
        name={getPath('password')}
        label={t('account.password')}
        hint={t('account.passwordHint')}
        secureTextEntry={isOwnAccount}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isOwnAccount ? 'new-password' : 'off'}
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}
