import type { ComponentProps } from 'react';
import { EditConflictContext } from '../../context/EditConflictContext';
import { BottomSheet } from '../common/BottomSheet';
import { SubmitSection } from './SubmitSection';

interface FormSheetProps extends ComponentProps<typeof BottomSheet> {
  form: ComponentProps<typeof SubmitSection>['form'] & { isDirty: boolean };
  submitLabel: string;
  /** From `useEditBaseline`. */
  conflicts?: Record<string, unknown>;
}

/** A sheet with the form's button pinned below it. It asks before discarding changes. */
export function FormSheet({ form, submitLabel, conflicts = {}, ...sheetProps }: FormSheetProps) {
  const footer = <SubmitSection label={submitLabel} form={form} />;
  return (
    <EditConflictContext value={conflicts}>
      <BottomSheet hasUnsavedChanges={form.isDirty} footer={footer} {...sheetProps} />
    </EditConflictContext>
  );
}
