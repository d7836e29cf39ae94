import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/labels';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

interface SubmitSectionProps {
  label: string;
  form: { submit: () => Promise<void>; submitError: unknown; isSubmitting: boolean };
}

/** A form's main button, with the reason for its last failure above it. */
export function SubmitSection({ label, form }: SubmitSectionProps) {
  const { t } = useTranslation();
  return (
    <>
      {form.submitError !== null && (
        <Banner tone="emergency" message={describeError(t, form.submitError)} />
      )}
      <Button size="large" label={label} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
