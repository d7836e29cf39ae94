import type { OwnShift } from '../../hooks/useOwnShift';
import { useStaffSession } from '../../hooks/useSession';
import { EndShiftSheet } from './EndShiftSheet';
import { ShiftDepartmentSheet } from './ShiftDepartmentSheet';

export function OwnShiftSheet({ shift }: { shift: OwnShift }) {
  const { staff } = useStaffSession();
  const closeSheet = () => shift.setOpenSheet(null);
  if (shift.openSheet === 'departments') return <ShiftDepartmentSheet onClose={closeSheet} />;
  return shift.openSheet === 'end' && <EndShiftSheet staff={staff} onClose={closeSheet} />;
}
