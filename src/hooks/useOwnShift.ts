import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../services/feedback/confirmation';
import { runWithErrorToast } from '../services/feedback/runWithErrorToast';
import { openCallsStore } from '../services/calls/openCallsStore';
import { endOwnShift, startOwnShift } from '../services/staff/ownProfile';
import { useStaffSession } from './useSession';

/** The calls that the server returns to the pool when their holder goes off shift. */
function countReleasableCalls(staffId: string): number {
  return openCallsStore
    .getState()
    .calls.filter((call) => call.holderStaffId === staffId && call.status !== 'with_patient')
    .length;
}

/** `isOnShift` changes only when the server has confirmed it. */
export function useOwnShift() {
  const { t } = useTranslation();
  const { staff } = useStaffSession();
  const [isChanging, setIsChanging] = useState(false);

  async function confirmShiftEnd(): Promise<boolean> {
    const count = countReleasableCalls(staff.id);
    if (count === 0) return true;
    return requestConfirmation({
      title: t('profile.endShiftTitle'),
      message: t('profile.releaseCalls', { count }),
      confirmLabel: t('profile.endShiftConfirm'),
    });
  }

  async function setOnShift(onShift: boolean): Promise<void> {
    if (!onShift && !(await confirmShiftEnd())) return;
    setIsChanging(true);
    await runWithErrorToast(onShift ? startOwnShift : endOwnShift);
    setIsChanging(false);
  }

  return { isOnShift: staff.onShift, isChanging, setOnShift };
}
