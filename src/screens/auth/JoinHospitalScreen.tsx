import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountSchemas, type JoinOptions } from '../../../domain/requests/accounts';
import { sortByLabel } from '../../../domain/text';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { HospitalCodeField } from '../../components/auth/HospitalCodeField';
import { JoinDecisionStep } from '../../components/auth/JoinDecisionStep';
import { EMPTY_ACCOUNT, NewAccountFields } from '../../components/auth/NewAccountFields';
import { SubmitSection } from '../../components/auth/SubmitSection';
import { Banner } from '../../components/common/Banner';
import { FormChipField } from '../../components/common/FormChipField';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useLanguage } from '../../i18n/useLanguage';
import { useGoBack } from '../../hooks/navigation/useAppNavigation';
import { useLeaveConfirmation } from '../../hooks/navigation/useLeaveConfirmation';
import {
  getJoinOptions,
  requestToJoin,
  type SignInDetails,
} from '../../services/accounts/accounts';

const applicationSchema = accountSchemas.requestToJoin.pick({
  displayName: true,
  login: true,
  password: true,
  departmentIds: true,
});

interface ApplicationStepProps extends JoinOptions {
  hospitalCode: string;
  onSent: (details: SignInDetails) => void;
}

function ApplicationStep({
  hospitalCode,
  hospitalName,
  departments,
  onSent,
}: ApplicationStepProps) {
  const { t } = useTranslation();
  const lang = useLanguage();
  const goBack = useGoBack();
  const addIdempotencyKey = useIdempotencyKey();
  const form = useRequestForm({
    schema: applicationSchema,
    defaultValues: {
      ...EMPTY_ACCOUNT,
      departmentIds: departments.length === 1 ? departments.map(({ id }) => id) : [],
    },
    errorFields: { login_taken: 'login' },
    onSubmit: async (application) => {
      await requestToJoin(addIdempotencyKey({ ...application, hospitalCode, lang }));
      onSent({ hospitalCode, login: application.login, password: application.password });
    },
  });
  useLeaveConfirmation(form.isDirty);
  const departmentOptions = sortByLabel(departments, ({ name }) => name).map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  return (
    <AuthLayout
      title={t('join.hospitalTitle', { hospitalName })}
      subtitle={t('join.hospitalSubtitle')}
      onBack={goBack}
    >
      <NewAccountFields form={form} />
      {departmentOptions.length > 0 && (
        <FormChipField
          multiple
          control={form.control}
          name="departmentIds"
          label={t('join.departments')}
          options={departmentOptions}
        />
      )}
      <SubmitSection label={t('join.submit')} form={form} />
    </AuthLayout>
  );
}

export function JoinHospitalScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [hospital, setHospital] = useState<(JoinOptions & { hospitalCode: string }) | null>(null);
  const [applicant, setApplicant] = useState<SignInDetails | null>(null);
  const form = useRequestForm({
    schema: accountSchemas.getJoinOptions,
    defaultValues: { hospitalCode: '' },
    errorFields: { hospital_not_found: 'hospitalCode' },
    onSubmit: async ({ hospitalCode }) =>
      setHospital({ ...(await getJoinOptions(hospitalCode)), hospitalCode }),
  });

  if (applicant) return <JoinDecisionStep details={applicant} onBack={goBack} />;
  if (hospital) return <ApplicationStep {...hospital} onSent={setApplicant} />;
  return (
    <AuthLayout title={t('join.title')} subtitle={t('join.subtitle')} onBack={goBack}>
      <HospitalCodeField control={form.control} name="hospitalCode" onSubmitEditing={form.submit} />
      <SubmitSection label={t('account.continue')} form={form} />
      <Banner tone="primary" message={t('join.inviteHint')} />
    </AuthLayout>
  );
}
