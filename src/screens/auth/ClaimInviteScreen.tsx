import Building from 'lucide-react-native/icons/building';
import Shield from 'lucide-react-native/icons/shield';
import TicketX from 'lucide-react-native/icons/ticket-x';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeCode } from '../../../domain/codes';
import { hasErrorCode } from '../../../domain/errors';
import type { InviteLink } from '../../../domain/model/invite';
import { newAccountSchema, type InviteSummary } from '../../../domain/requests/accounts';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { CopyableValue } from '../../components/auth/CopyableValue';
import { EMPTY_ACCOUNT, NewAccountFields } from '../../components/auth/NewAccountFields';
import { SlipPasswordForm } from '../../components/auth/SlipPasswordForm';
import { SubmitSection } from '../../components/auth/SubmitSection';
import { UnsentChatWarning } from '../../components/chat/UnsentChatWarning';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { ListRow } from '../../components/common/ListRow';
import { ListSection } from '../../components/common/ListSection';
import { LoadingState } from '../../components/common/LoadingState';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { LanguageSheetButton } from '../../components/patient/LanguageSheetButton';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useRequestResult } from '../../hooks/useAsyncState';
import { useSession } from '../../hooks/useSession';
import { describeError, getRoleName } from '../../i18n/labels';
import { useLanguage } from '../../i18n/useLanguage';
import { useGoBack, useRouteParams } from '../../hooks/navigation/useAppNavigation';
import { useLeaveConfirmation } from '../../hooks/navigation/useLeaveConfirmation';
import {
  claimInvite,
  getInvite,
  signIn,
  type SignInDetails,
} from '../../services/accounts/accounts';
import { signOut } from '../../services/session/session';

interface ClaimFormProps {
  link: InviteLink;
  onClaimed: (details: SignInDetails) => void;
}

function ClaimForm({ link, onClaimed }: ClaimFormProps) {
  const { t } = useTranslation();
  const lang = useLanguage();
  const addIdempotencyKey = useIdempotencyKey();
  const form = useRequestForm({
    schema: newAccountSchema,
    defaultValues: EMPTY_ACCOUNT,
    errorFields: { login_taken: 'login' },
    onSubmit: async (account) => {
      await claimInvite(addIdempotencyKey({ ...account, ...link, lang }));
      const { login, password } = account;
      onClaimed({ hospitalCode: link.hospitalCode, login, password });
    },
  });
  useLeaveConfirmation(form.isDirty);

  return (
    <>
      <NewAccountFields form={form} onSubmitEditing={form.submit} />
      <SubmitSection label={t('account.create')} form={form} />
    </>
  );
}

/** An invite makes a new account, so it never replaces a session without being asked to. */
function ClaimSection({ account, ...props }: ClaimFormProps & Pick<InviteSummary, 'account'>) {
  const { t } = useTranslation();
  const session = useSession();
  if (session.status === 'sharedPost') {
    return <Banner tone="warning" message={t('claimInvite.sharedPost')} />;
  }
  if (session.status !== 'staff') {
    return account ? (
      <SlipPasswordForm login={account.login} {...props} />
    ) : (
      <ClaimForm {...props} />
    );
  }
  return (
    <>
      <Banner
        tone="warning"
        message={t('claimInvite.signedIn', { name: session.staff.displayName })}
      />
      <UnsentChatWarning />
      <Button size="large" label={t('common.signOut')} onPress={() => runWithErrorToast(signOut)} />
    </>
  );
}

function InviteDetails({ role, departmentNames, account }: InviteSummary) {
  const { t } = useTranslation();
  return (
    <ListSection>
      {account ? (
        <ListRow
          icon={UserRound}
          title={account.displayName}
          subtitle={t('staffAdmin.login', { login: account.login })}
        />
      ) : (
        <ListRow icon={Shield} title={getRoleName(t, role)} subtitle={t('invites.role')} />
      )}
      {departmentNames.length > 0 && (
        <ListRow
          icon={Building}
          title={departmentNames.join(', ')}
          subtitle={t(departmentNames.length === 1 ? 'common.department' : 'common.departments')}
        />
      )}
    </ListSection>
  );
}

function InviteError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const title = describeError(t, error);

  if (hasErrorCode(error, 'unreachable')) return <ErrorState onRetry={onRetry} />;
  if (!hasErrorCode(error, 'invite_invalid', 'invite_expired', 'invite_used_up', 'slip_used')) {
    return <ErrorState title={title} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={TicketX}
      tone="warning"
      title={title}
      message={t(error.code === 'slip_used' ? 'slips.usedAdvice' : 'claimInvite.askAgain')}
      action={{ label: t('common.back'), onPress: goBack }}
    />
  );
}

function ClaimedStep({ details }: { details: SignInDetails }) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  // Leaving first takes the invite out of the address bar, so that a reload does not reopen it.
  async function openApp() {
    goBack();
    await runWithErrorToast(() => signIn(details));
  }

  return (
    <AuthLayout
      isComplete
      title={t('claimInvite.readyTitle')}
      subtitle={t('claimInvite.readySubtitle')}
    >
      <CopyableValue label={t('account.hospitalCode')} value={details.hospitalCode} />
      <CopyableValue label={t('account.login')} value={details.login} />
      <Button size="large" label={t('account.continue')} onPress={openApp} />
    </AuthLayout>
  );
}

export function ClaimInviteScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { hospitalCode, token } = useRouteParams<'ClaimInvite'>();
  const link = { hospitalCode: normalizeCode(hospitalCode), token };
  const invite = useRequestResult(token, () => getInvite(link));
  const isSignedOut = useSession().status === 'signedOut';
  const [details, setDetails] = useState<SignInDetails | null>(null);

  if (details) return <ClaimedStep details={details} />;
  if (invite.status !== 'ready') {
    return (
      <AuthLayout onBack={goBack}>
        {invite.status === 'loading' ? (
          <LoadingState />
        ) : (
          <InviteError error={invite.error} onRetry={invite.retry} />
        )}
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={t('join.hospitalTitle', { hospitalName: invite.data.hospitalName })}
      subtitle={t(invite.data.account ? 'slips.claimSubtitle' : 'claimInvite.subtitle')}
      trailing={isSignedOut && <LanguageSheetButton />}
      onBack={goBack}
    >
      <InviteDetails {...invite.data} />
      <ClaimSection account={invite.data.account} link={link} onClaimed={setDetails} />
    </AuthLayout>
  );
}
