import { useState } from 'react';
import {
  createStoredSheetOptions,
  DEFAULT_SHEET_OPTIONS,
  type SheetOptions,
} from '../../services/printing/sheetOptions';
import { useRequestResult } from '../useAsyncState';
import { useStaffSession } from '../useSession';

/** The options of this device's last print. Each change is stored. */
export function useSheetOptions() {
  const { hospital } = useStaffSession();
  const storedOptions = createStoredSheetOptions(hospital.id);
  const restoredOptions = useRequestResult(hospital.id, storedOptions.read).data;
  const [editedOptions, setEditedOptions] = useState<SheetOptions | null>(null);
  const options = editedOptions ?? restoredOptions ?? DEFAULT_SHEET_OPTIONS;

  function updateOptions(changes: Partial<SheetOptions>): void {
    const nextOptions = { ...options, ...changes };
    setEditedOptions(nextOptions);
    storedOptions.write(nextOptions);
  }

  return { options, updateOptions };
}
