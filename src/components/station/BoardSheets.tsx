import type { Staff } from '../../../domain/model/staff';
import type { Board } from '../../hooks/station/useBoard';
import type { ShiftRoster } from '../../hooks/station/useShiftRoster';
import type { DepartmentBed } from '../../services/careTeams/bedLists';
import { AddCallSheet } from '../calls/AddCallSheet';
import type { CallNotice } from '../calls/RefusedCallBanners';
import { EndShiftSheet } from '../shifts/EndShiftSheet';
import { BoardMenu } from './BoardMenu';
import { NoticeSheet } from './BoardNotices';
import { DepartmentFilterSheet } from './DepartmentFilterSheet';
import { LeaveSharedModeSheet } from './LeaveSharedModeSheet';
import { ShiftRosterSheet } from './ShiftRosterPanel';

export type BoardSheet =
  | { name: 'menu' | 'leave' | 'departments' | 'roster' | 'notices' }
  | { name: 'addCall'; bed?: DepartmentBed }
  | { name: 'endShift'; staff: Staff };

interface BoardSheetsProps {
  sheet: BoardSheet;
  board: Board;
  roster: ShiftRoster;
  notices: CallNotice[];
  onChange: (sheet: BoardSheet | null) => void;
}

/** The one sheet that is open above the board. */
export function BoardSheets({ sheet, board, roster, notices, onChange }: BoardSheetsProps) {
  const onClose = () => onChange(null);
  switch (sheet.name) {
    case 'menu':
      return (
        <BoardMenu
          board={board}
          onAddCall={() => onChange({ name: 'addCall' })}
          onLeave={() => onChange({ name: 'leave' })}
          onClose={onClose}
        />
      );
    case 'leave':
      return <LeaveSharedModeSheet onClose={onClose} />;
    case 'departments':
      return <DepartmentFilterSheet board={board} onClose={onClose} />;
    case 'roster':
      return (
        <ShiftRosterSheet
          roster={roster}
          onEndShift={(staff) => onChange({ name: 'endShift', staff })}
          onClose={onClose}
        />
      );
    case 'addCall':
      return (
        <AddCallSheet
          departmentIds={sheet.bed ? [sheet.bed.departmentId] : board.selectedDepartmentIds}
          roomId={sheet.bed?.id}
          onClose={onClose}
        />
      );
    case 'endShift':
      return <EndShiftSheet staff={sheet.staff} onClose={onClose} />;
    case 'notices':
      return <NoticeSheet notices={notices} onClose={onClose} />;
  }
}
