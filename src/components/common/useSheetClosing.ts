import { useEffect, useEffectEvent } from 'react';
import { subscribeToSheetClosing } from '../../services/feedback/sheetClosing';

/** Calls `onClose` on `closeAllSheets`. */
export function useSheetClosing(onClose: () => void): void {
  const handleClose = useEffectEvent(onClose);
  useEffect(() => subscribeToSheetClosing(() => handleClose()), []);
}
