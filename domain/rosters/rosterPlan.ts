// Turns a roster's entries into shifts, and lists what the user has to be asked first.
import { compact, groupBy, mapValues, memoize, uniqBy } from 'es-toolkit';
import { removeTitle } from '../accounts/titles';
import { countDays, type Day } from '../calendarDays';
import type { RosterCode, ShiftSlot, TimeRange } from '../model/shift';
import type { Staff } from '../model/staff';
import { MAX_ROSTER_DAY_COUNT, MAX_SLOTS_PER_DAY, MAX_STAFF_PER_SLOT } from '../requests/shifts';
import { getEnclosingRange, groupIntoSlots } from '../shifts/schedule';
import { getPersonNameKey } from '../tables/nameColumns';
import { foldCase, foldText } from '../text';
import type { RosterEntry, RosterProblem, RosterReading } from './rosterReading';
import { parseTimeRange } from './times';
import { createUnreadShiftMatcher, type UnreadShiftMatcher } from './unreadShifts';

type Member = Pick<Staff, 'id' | 'displayName' | 'login'>;

export interface RosterAnswers {
  /** Which of the file's departments to import. */
  departmentName?: string;
  /** By `NameQuestion.key`. Null leaves the person out. */
  staffIds: ReadonlyMap<string, string | null>;
  /** Remembered codes and new answers. A later entry wins. */
  codes: RosterCode[];
}

export interface NameQuestion {
  key: string;
  name: string;
  /** Set for namesakes, who are asked about row by row. */
  rowNumber: number | null;
  candidateIds: string[];
  /** Undefined until answered. */
  staffId: string | null | undefined;
}

export interface CodeQuestion {
  code: string;
  /** As the file first spells it. */
  text: string;
  /** Undefined until answered. */
  times: TimeRange | null | undefined;
}

export interface RosterPlan {
  /** Set if the file names a department other than the chosen one. */
  departmentQuestion: { names: string[]; name: string | undefined } | null;
  nameQuestions: NameQuestion[];
  codeQuestions: CodeQuestion[];
  problems: RosterProblem[];
  mayHaveUnreadShift: UnreadShiftMatcher;
  /** Every date for which the file has an entry. Null while a question is open. */
  slotsByDay: Record<Day, ShiftSlot[]> | null;
}

function selectDepartment(reading: RosterReading, chosenName: string, answer: string | undefined) {
  const getKey = memoize(foldText);
  const names = uniqBy(compact(reading.entries.map((entry) => entry.departmentName)), getKey);
  const name = names.find((item) => getKey(item) === getKey(answer ?? chosenName));
  const isChosen = names.every((item) => getKey(item) === getKey(chosenName));
  if (isChosen) return { departmentQuestion: null, ...reading };

  const isSelected = ({ departmentName }: { departmentName: string }) =>
    name !== undefined && getKey(departmentName) === getKey(name);
  const unassignedEntries = reading.entries.filter(({ departmentName }) => departmentName === '');
  const unassignedByRow = groupBy(unassignedEntries, ({ rowNumber }) => rowNumber);
  return {
    departmentQuestion: { names, name },
    entries: reading.entries.filter(isSelected),
    problems: [
      ...reading.problems.filter((problem) => isSelected(problem) || problem.departmentName === ''),
      ...uniqBy(unassignedEntries, ({ rowNumber }) => rowNumber).map((entry): RosterProblem => ({
        ...entry,
        kind: 'noDepartment',
        days: unassignedByRow[entry.rowNumber]?.map(({ day }) => day) ?? [],
      })),
    ],
  };
}

/** A name that is not exactly one member's login or name, with or without its title, is asked about. */
function createNameMatcher(members: Member[], answers: RosterAnswers['staffIds']) {
  const memberKeys = members.map(({ id, displayName, login }) => ({
    id,
    keys: [displayName, removeTitle(displayName), login].map(getPersonNameKey),
  }));
  const findCandidates = memoize((name: string) => {
    const nameKey = getPersonNameKey(name);
    const matches = memberKeys.filter(({ keys }) => keys.includes(nameKey));
    return { nameKey, candidateIds: matches.map(({ id }) => id) };
  });
  const questions = new Map<string, NameQuestion>();

  function findStaffId({ name, rowNumber }: RosterEntry): string | null | undefined {
    const { nameKey, candidateIds } = findCandidates(name);
    if (candidateIds.length === 1) return candidateIds[0];
    const questionRow = candidateIds.length > 1 ? rowNumber : null;
    const key = `${nameKey}:${questionRow}`;
    const staffId = answers.get(key);
    if (!questions.has(key))
      questions.set(key, { key, name, rowNumber: questionRow, candidateIds, staffId });
    return staffId;
  }

  /** For an unreadable row, which is not asked about. Null if `name` can mean anyone. */
  function listPossibleStaffIds(name: string): string[] | null {
    const { nameKey, candidateIds } = findCandidates(name);
    if (candidateIds.length > 0) return candidateIds;
    const answer = answers.get(`${nameKey}:null`);
    return answer === undefined ? null : compact([answer]);
  }

  return { findStaffId, listPossibleStaffIds, questions };
}

/**
 * Codes ignore letter case. Times that are written out need no answer. Beside a shift's name they
 * are a default that can be changed, because exports give leave a start and an end too.
 */
function createCodeReader(knownCodes: RosterCode[]) {
  const timesByCode = new Map(knownCodes.map(({ code, times }) => [code, times]));
  const questions = new Map<string, CodeQuestion>();

  const parseTimes = memoize(parseTimeRange);
  const getCode = memoize(foldCase);

  function findTimes(entry: RosterEntry): TimeRange | null | undefined {
    const { shiftName = '' } = entry;
    const writtenTimes = parseTimes(entry.code) ?? undefined;
    if (writtenTimes && shiftName === '') return writtenTimes;
    const text = `${shiftName} ${entry.code}`.trim();
    const code = getCode(text);
    const defaultTimes = timesByCode.get(getCode(shiftName)) === null ? null : writtenTimes;
    const times = timesByCode.has(code) ? timesByCode.get(code) : defaultTimes;
    if (!questions.has(code)) questions.set(code, { code, text, times });
    return times;
  }

  return { findTimes, questions };
}

export function planRoster(
  reading: RosterReading,
  department: { name: string; members: Member[] },
  answers: RosterAnswers,
): RosterPlan {
  const { departmentQuestion, entries, problems } = selectDepartment(
    reading,
    department.name,
    answers.departmentName,
  );
  const nameMatcher = createNameMatcher(department.members, answers.staffIds);
  const codeReader = createCodeReader(answers.codes);
  const matchedEntries = entries.map((entry) => ({
    ...entry,
    staffId: nameMatcher.findStaffId(entry),
  }));
  const unreadRows = problems.map(({ name, days }) => ({
    staffIds: nameMatcher.listPossibleStaffIds(name),
    days,
  }));
  const slotsByDay = mapValues(
    groupBy(matchedEntries, ({ day }) => day),
    (dayEntries) =>
      groupIntoSlots(
        dayEntries.flatMap((entry) => {
          const { staffId } = entry;
          const times = staffId === null ? null : codeReader.findTimes(entry);
          return staffId && times ? [{ staffId, ...times }] : [];
        }),
      ),
  );

  const nameQuestions = [...nameMatcher.questions.values()];
  const codeQuestions = [...codeReader.questions.values()];
  const isComplete =
    entries.length > 0 &&
    nameQuestions.every(({ staffId }) => staffId !== undefined) &&
    codeQuestions.every(({ times }) => times !== undefined);
  return {
    departmentQuestion,
    nameQuestions,
    codeQuestions,
    problems,
    mayHaveUnreadShift: createUnreadShiftMatcher(reading.layout, matchedEntries, unreadRows),
    slotsByDay: isComplete ? slotsByDay : null,
  };
}

type RosterLimit = 'tooManyDays' | 'tooManyShifts';

/** The limit of the `importRoster` request that `slotsByDay` exceeds, if any. */
export function findExceededLimit(slotsByDay: Record<Day, ShiftSlot[]>): RosterLimit | null {
  if (countDays(getEnclosingRange(Object.keys(slotsByDay))) > MAX_ROSTER_DAY_COUNT) {
    return 'tooManyDays';
  }
  const isTooLarge = (slots: ShiftSlot[]) =>
    slots.length > MAX_SLOTS_PER_DAY ||
    slots.some(({ staffIds }) => staffIds.length > MAX_STAFF_PER_SLOT);
  return Object.values(slotsByDay).some(isTooLarge) ? 'tooManyShifts' : null;
}
