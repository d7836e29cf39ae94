import { use } from 'react';
import { isSameValue } from '../../../domain/edits';
import { EditConflictContext } from '../../context/EditConflictContext';
import { EditConflictNotice } from './EditConflictNotice';

interface FieldConflictProps<Value> {
  field: { name: string; value: unknown; onChange: (value: Value) => void };
  formatValue: (value: Value) => string;
}

/** Shows the value that someone else saved in `field`, for as long as the form holds another. */
export function FieldConflict<Value>({ field, formatValue }: FieldConflictProps<Value>) {
  const savedValue = use(EditConflictContext)[field.name] as Value | undefined;
  if (savedValue === undefined || isSameValue(savedValue, field.value)) return null;
  return (
    <EditConflictNotice
      savedText={formatValue(savedValue)}
      onUseSaved={() => field.onChange(savedValue)}
    />
  );
}
