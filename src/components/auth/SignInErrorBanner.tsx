import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../domain/errors';
import { describeError } from '../../i18n/labels';
import { Banner } from '../common/Banner';

const ADVICE_KEYS = [
  ['wrong_details', 'signIn.advice.wrongDetails'],
  ['account_locked', 'signIn.advice.locked'],
  ['account_disabled', 'signIn.advice.disabled'],
  ['request_rejected', 'join.rejectedMessage'],
] as const;

/** A refusal comes with what to do next. */
export function SignInErrorBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const description = describeError(t, error);
  const [, adviceKey] = ADVICE_KEYS.find(([code]) => hasErrorCode(error, code)) ?? [];
  if (adviceKey === undefined) return <Banner tone="emergency" message={description} />;
  return <Banner tone="emergency" title={description} message={t(adviceKey)} />;
}
