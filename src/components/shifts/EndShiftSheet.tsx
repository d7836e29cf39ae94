import { intersection } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { canManageDepartment } from '../../../domain/accounts/management';
import type { Staff } from '../../../domain/model/staff';
import type { SharedPostActor } from '../../../domain/requests/envelope';
import { listShiftDepartmentIds } from '../../../domain/shifts/shiftStatus';
import { useManagedDepartments } from '../../hooks/useManagedDepartments';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useMemberSession, useOwnStaffId } from '../../hooks/useSession';
import { useShiftHoldings } from '../../hooks/useShiftHoldings';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { getMemberDepartmentIds } from '../../services/session/sessionStore';
import { runWithSharedPostActor } from '../../services/sharedPost/actorPrompt';
import { endOwnShift } from '../../services/staff/ownProfile';
import { endStaffShift } from '../../services/staff/staffShifts';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ShiftHoldingList } from './ShiftHoldingList';

interface EndShiftSheetProps {
  staff: Staff;
  /** Ends a colleague's shift only here. By default it ends wherever the user may end it. */
  departmentId?: string;
  onClose: () => void;
}

/** Shows what is handed back, then ends the user's own shift or a colleague's. */
export function EndShiftSheet({ staff, departmentId, onClose }: EndShiftSheetProps) {
  const { t } = useTranslation();
  const session = useMemberSession();
  const isOwn = useOwnStaffId() === staff.id;
  const managedIds = useManagedDepartments().map(({ id }) => id);
  const memberIds = getMemberDepartmentIds(session);
  const permittedIds = session.status === 'sharedPost' || isOwn ? memberIds : managedIds;
  const departmentIds = intersection(
    listShiftDepartmentIds(staff),
    departmentId && !isOwn ? [departmentId] : permittedIds,
  );
  const holdings = useShiftHoldings(staff, departmentIds);
  const isCallListLive = useOpenCalls().status === 'live';
  // An administrator does not see the calls of a department that they do not belong to.
  const areCallsKnown = isCallListLive && departmentIds.every((id) => memberIds.includes(id));
  const departmentNames = session.departments
    .filter(({ id }) => departmentIds.includes(id))
    .map(({ name }) => name);

  async function endColleagueShift(actor?: SharedPostActor): Promise<void> {
    for (const id of departmentIds)
      await endStaffShift({ staffId: staff.id, departmentId: id }, actor);
    showToast(t('endShift.ended', { name: staff.displayName }));
  }

  function sendShiftEnd(): Promise<void> {
    if (isOwn) return endOwnShift();
    if (session.status === 'staff') return endColleagueShift();
    return runWithSharedPostActor(endColleagueShift, {
      title: `${t('endShift.action')}: ${staff.displayName}`,
      canAct: (actor) => departmentIds.every((id) => canManageDepartment(actor, id)),
    });
  }

  async function endShift(): Promise<void> {
    if (await runWithErrorToast(sendShiftEnd)) onClose();
  }

  return (
    <BottomSheet
      title={isOwn ? t('profile.endShiftTitle') : t('endShift.title', { name: staff.displayName })}
      subtitle={session.departments.length > 1 ? departmentNames.join(' · ') : undefined}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={t(isOwn ? 'profile.endShiftConfirm' : 'endShift.action')}
          onPress={endShift}
        />
      }
    >
      <ShiftHoldingList holdings={holdings} />
      {holdings.isEmpty && areCallsKnown && (
        <AppText tone="muted">{t('endShift.nothingHeld')}</AppText>
      )}
    </BottomSheet>
  );
}
