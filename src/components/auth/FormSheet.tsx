import type { ComponentProps } from 'react';
import { BottomSheet } from '../common/BottomSheet';
import { SubmitSection } from './SubmitSection';

interface FormSheetProps extends ComponentProps<typeof BottomSheet> {
  form: ComponentProps<typeof SubmitSection>['form'] & { isDirty: boolean };
  submitLabel: string;
}

/** A sheet with the form's button pinned below it. It asks before discarding changes. */
export function FormSheet({ form, submitLabel, ...sheetProps }: FormSheetProps) {
  const footer = <SubmitSection label={submitLabel} form={form} />;
  return <BottomSheet hasUnsavedChanges={form.isDirty} footer={footer} {...sheetProps} />;
}
