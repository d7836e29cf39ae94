import { useTranslation } from 'react-i18next';
import type { InviteLink } from '../../../domain/model/invite';
import { accountSchemas } from '../../../domain/requests/accounts';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useLanguage } from '../../i18n/useLanguage';
import { claimSlip, type SignInDetails } from '../../services/accounts/accounts';
import { NewPasswordField } from './NewPasswordField';
import { SubmitSection } from './SubmitSection';

const slipFormSchema = accountSchemas.claimSlip.pick({ password: true });

interface SlipPasswordFormProps {
  link: InviteLink;
  login: string;
  onClaimed: (details: SignInDetails) => void;
}

/** Sets the first password of an imported account. */
export function SlipPasswordForm({ link, login, onClaimed }: SlipPasswordFormProps) {
  const { t } = useTranslation();
  const lang = useLanguage();
  const addIdempotencyKey = useIdempotencyKey();
  const form = useRequestForm({
    schema: slipFormSchema,
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      await claimSlip(addIdempotencyKey({ ...link, password, lang }));
      onClaimed({ hospitalCode: link.hospitalCode, login, password });
    },
  });

  return (
    <>
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('account.password')}
        onSubmitEditing={form.submit}
      />
      <SubmitSection label={t('slips.savePassword')} form={form} />
    </>
  );
}
