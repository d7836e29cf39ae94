import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Department } from '../../../domain/model/hospital';
import type { RosterCode } from '../../../domain/model/shift';
import { MAX_ROSTER_CODE_COUNT, MAX_ROSTER_CODE_LENGTH } from '../../../domain/requests/shifts';
import { compareRoster } from '../../../domain/rosters/rosterDifference';
import { findExceededLimit, planRoster } from '../../../domain/rosters/rosterPlan';
import type { DateAnswers } from '../../../domain/rosters/rosterReading';
import {
  createRosterFields,
  MAX_ROSTER_ROW_COUNT,
  readRoster,
} from '../../../domain/rosters/rosterTable';
import { getEnclosingRange } from '../../../domain/shifts/schedule';
import { hasNameColumn } from '../../../domain/tables/nameColumns';
import { buildRosterCodesRef, importRoster } from '../../services/admin/shifts';
import { useDepartmentSchedule } from '../schedule/useDepartmentSchedule';
import { useHospitalTime } from '../schedule/useHospitalTime';
import { useLiveDocument } from '../useLiveData';
import { useStaffSession } from '../useSession';
import { useTableImport, type TableSourceKind } from './useTableImport';

interface TableAnswers extends DateAnswers {
  departmentName?: string;
  staffIds: ReadonlyMap<string, string | null>;
}

const NO_ANSWERS: TableAnswers = { staffIds: new Map() };

/** State that returns to `initialValue` whenever one of `keys` changes. */
function useKeyedState<Value>(keys: unknown[], initialValue: Value) {
  const [state, setState] = useState({ keys, value: initialValue });
  const isCurrent = keys.every((key, index) => key === state.keys[index]);
  const setValue = (value: Value) => setState({ keys, value });
  return [isCurrent ? state.value : initialValue, setValue] as const;
}

function useRosterTable(kind: TableSourceKind) {
  const { t } = useTranslation();
  const fields = useMemo(
    () =>
      createRosterFields({
        name: t('tableImport.nameColumns.name'),
        firstName: t('tableImport.nameColumns.firstName'),
        lastName: t('tableImport.nameColumns.lastName'),
        date: t('rosterImport.columns.date'),
        start: t('schedule.start'),
        end: t('schedule.end'),
        code: t('rosterImport.columns.code'),
        department: t('common.department'),
      }),
    [t],
  );
  return useTableImport({ kind, fields, maxRowCount: MAX_ROSTER_ROW_COUNT });
}

export function useRosterImport(kind: TableSourceKind, department: Department) {
  const hospitalId = useStaffSession().hospital.id;
  const today = useHospitalTime().day;
  const tableImport = useRosterTable(kind);
  const { table, mapping } = tableImport;
  const sheetName = tableImport.layout?.sheet.name ?? '';
  // An answer about one file says nothing about the next.
  const [answers, setAnswers] = useKeyedState([table, department.id], NO_ANSWERS);
  const [answeredCodes, setAnsweredCodes] = useKeyedState<RosterCode[]>([department.id], []);

  const { order, firstMonth } = answers;
  const reading = useMemo(
    () =>
      table && hasNameColumn(mapping)
        ? readRoster({ table, mapping, sheetName, answers: { order, firstMonth }, today })
        : null,
    [table, mapping, sheetName, order, firstMonth, today],
  );

  const staffSource = useDepartmentSchedule(department.id, null);
  const storedCodes = useLiveDocument(buildRosterCodesRef(hospitalId, department.id));
  const members = staffSource.data?.members ?? [];
  const codes = [...(storedCodes.data?.codes ?? []), ...answeredCodes];
  const plan =
    reading && staffSource.status === 'ready' && storedCodes.status === 'ready'
      ? planRoster(reading, { name: department.name, members }, { ...answers, codes })
      : null;

  const hasOpenQuestion =
    (reading?.orderQuestion && order === undefined) ||
    reading?.monthQuestion?.month === null ||
    (reading !== null && reading.entries.length > 0 && !plan?.slotsByDay);
  const exceededLimit = plan?.slotsByDay ? findExceededLimit(plan.slotsByDay) : null;
  const slotsByDay = exceededLimit ? null : (plan?.slotsByDay ?? null);
  const dayRange = slotsByDay && getEnclosingRange(Object.keys(slotsByDay));
  const current = useDepartmentSchedule(department.id, dayRange);
  const difference =
    plan && slotsByDay && current.status === 'ready'
      ? compareRoster(current.data.schedule, slotsByDay, plan.mayHaveUnreadShift)
      : null;

  /** Refused if one of the dates no longer has the shifts that the difference was made from. */
  async function submit() {
    if (!plan || !difference) return;
    await importRoster({
      departmentId: department.id,
      slotsByDay: difference.newSlotsByDay,
      codes: plan.codeQuestions
        .filter(({ code }) => code.length <= MAX_ROSTER_CODE_LENGTH)
        .slice(0, MAX_ROSTER_CODE_COUNT)
        .map(({ code, times = null }) => ({ code, times })),
      expected: difference.currentSlotsByDay,
    });
  }

  return {
    tableImport,
    sources: [staffSource, storedCodes, current],
    members,
    today,
    reading,
    plan,
    hasOpenQuestion,
    exceededLimit,
    dayRange,
    difference,
    order,
    answer: (changes: Partial<TableAnswers>) => setAnswers({ ...answers, ...changes }),
    answerName: (key: string, staffId: string | null) =>
      setAnswers({ ...answers, staffIds: new Map(answers.staffIds).set(key, staffId) }),
    answerCode: (code: RosterCode) => setAnsweredCodes([...answeredCodes, code]),
    submit,
  };
}

export type RosterImport = ReturnType<typeof useRosterImport>;
