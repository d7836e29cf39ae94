import { useState } from 'react';
import { listShiftDepartmentIds } from '../../domain/shifts/shiftStatus';
import { runWithErrorToast } from '../services/feedback/runWithErrorToast';
import { endOwnShift, startOwnShift } from '../services/staff/ownProfile';
import { useStaffSession } from './useSession';
import { useShiftHoldings } from './useShiftHoldings';

export type OwnShift = ReturnType<typeof useOwnShift>;

/**
 * The manual switch. `isOnShift` changes only when the server has confirmed it. A change that needs
 * a choice or hands something back sets `openSheet`, which `OwnShiftSheet` shows.
 */
export function useOwnShift() {
  const { staff } = useStaffSession();
  const holdings = useShiftHoldings(staff, listShiftDepartmentIds(staff));
  const [isChanging, setIsChanging] = useState(false);
  const [openSheet, setOpenSheet] = useState<'departments' | 'end' | null>(null);

  async function setOnShift(onShift: boolean): Promise<void> {
    if (onShift && staff.departmentIds.length > 1) return setOpenSheet('departments');
    if (!onShift && !holdings.isEmpty) return setOpenSheet('end');
    setIsChanging(true);
    await runWithErrorToast(onShift ? startOwnShift : endOwnShift);
    setIsChanging(false);
  }

  return { isOnShift: staff.onShift, isChanging, setOnShift, openSheet, setOpenSheet };
}
