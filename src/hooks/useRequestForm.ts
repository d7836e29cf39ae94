import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { RequestError, type ErrorCode } from '../../domain/errors';
import { useSingleFlight } from './useSingleFlight';

interface RequestFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (output: Output) => unknown;
  /** Refusals to show at a field. Each code needs a key under `validation` in the catalogs. */
  errorFields?: Partial<Record<ErrorCode, FieldPath<Values>>>;
}

/** A form whose submission can be refused. A refusal keeps what was typed. */
export function useRequestForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  errorFields = {},
}: RequestFormOptions<Values, Output>) {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [submitError, setSubmitError] = useState<unknown>(null);

  function reportError(error: unknown) {
    const field = error instanceof RequestError && errorFields[error.code];
    if (field) form.setError(field, { message: error.code }, { shouldFocus: true });
    else setSubmitError(error);
  }

  // The keyboard's return key can submit again while the button is busy.
  const submit = useSingleFlight(async () => {
    setSubmitError(null);
    await form.handleSubmit(onSubmit)().catch(reportError);
  });

  const { isDirty, isSubmitting } = form.formState;
  return { ...form, submit, submitError, reportError, isDirty, isSubmitting };
}
