import { planRoster, type RosterAnswers } from '../../domain/rosters/rosterPlan';
import type { DateAnswers } from '../../domain/rosters/rosterReading';
import { createRosterFields, readRoster } from '../../domain/rosters/rosterTable';
import { getTimeRangeKey, listSlotShifts } from '../../domain/shifts/schedule';
import { createTable, findHeaderIndex, guessColumns } from '../../domain/tables/columns';
import { readDelimitedText } from '../../domain/tables/delimitedText';
import type { TableSource } from '../../domain/tables/sheet';
import { DAY_TIMES, NIGHT_TIMES } from './schedules';

const FIELDS = createRosterFields({
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  date: 'Date',
  start: 'Starts',
  end: 'Ends',
  code: 'Shift',
  department: 'Department',
});
const MEMBERS = [
  { id: 'ana', login: 'asoto', displayName: 'Ana Sotó' },
  { id: 'ben', login: 'bcole', displayName: 'Ben Cole' },
  { id: 'lee', login: 'lpark', displayName: 'Dr Lee Park' },
  { id: 'maria1', login: 'mgarcia', displayName: 'Maria Garcia' },
  { id: 'maria2', login: 'mgarcia2', displayName: 'Maria Garcia' },
];
export const CODES = [
  { code: 'd', times: DAY_TIMES },
  { code: 'n', times: NIGHT_TIMES },
  { code: 'al', times: null },
];

export function planSource(
  source: TableSource,
  answers: DateAnswers & Partial<RosterAnswers> = {},
) {
  const rows = source.error ? [] : source.sheets.flatMap((sheet) => sheet.rows);
  const table = createTable(rows, findHeaderIndex(rows, FIELDS));
  const mapping = guessColumns(table.headings, FIELDS);
  const reading = readRoster({ table, mapping, sheetName: '', answers, today: '2027-01-10' })!;
  const department = { name: 'Ward 5', members: MEMBERS };
  const plan = planRoster(reading, department, { staffIds: new Map(), codes: CODES, ...answers });
  const shifts =
    plan.slotsByDay &&
    Object.entries(plan.slotsByDay).flatMap(([day, slots]) =>
      listSlotShifts(slots).map((shift) => `${day} ${getTimeRangeKey(shift)} ${shift.staffId}`),
    );
  return { ...reading, ...plan, shifts: shifts?.sort() ?? null };
}

export function planLines(lines: string[], answers?: DateAnswers & Partial<RosterAnswers>) {
  return planSource(readDelimitedText(lines.join('\n'), ';'), answers);
}
