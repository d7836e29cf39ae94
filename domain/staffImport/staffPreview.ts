import { countBy, groupBy, uniq, uniqBy } from 'es-toolkit';
import { staffLoginSchema } from '../fields';
import { MAX_DEPARTMENTS_PER_MEMBER, MAX_NAME_LENGTH, MAX_ROLES_PER_MEMBER } from '../limits';
import type { Department } from '../model/hospital';
import { isAdminRole, type Role, type Staff } from '../model/staff';
import { hasInvalidCharacters } from '../rooms/labels';
import { getPersonNameKey } from '../tables/nameColumns';
import { foldCase } from '../text';
import { createLoginSuggester } from './logins';
import type { StaffRow } from './staffTable';
import { createDepartmentReader, createRoleReader, type Term } from './terms';

type Account = Pick<Staff, 'login' | 'displayName' | 'roleIds' | 'departmentIds'>;

interface ExistingData {
  /** Everyone whose login is taken. */
  accounts: Account[];
  roles: Pick<Role, 'id' | 'name'>[];
  departments: Pick<Department, 'id' | 'name'>[];
}

/** `create` makes a new role, department or account, and `omit` makes none. */
export type Answer = 'create' | 'omit' | { id: string };

export interface Question {
  /** The key of its answer. */
  key: string;
  /** `namesake` asks whether a row is the person who already has an account of that name. */
  kind: Term['kind'] | 'namesake';
  text: string;
  isAdminRole: boolean;
  /** The rows that wait for the answer. */
  rowNumbers: number[];
}

/** Existing roles or departments, and the names of those to create. */
export interface Selection {
  ids: string[];
  newNames: string[];
}

type RowError =
  | 'extraCells'
  | 'missingName'
  | 'unreadable'
  | 'tooLong'
  | 'invalidLogin'
  | 'repeated'
  | 'loginTaken'
  | 'unanswered'
  | 'missingRole';

export interface StaffPreviewRow extends StaffRow {
  status: 'new' | 'newNamesake' | 'existing' | RowError;
  roles: Selection;
  departments: Selection;
}

export interface StaffPreview {
  rows: StaffPreviewRow[];
  /** Each has a login. */
  newRows: StaffPreviewRow[];
  /** Answered ones too, so that an answer can be changed. */
  questions: Question[];
}

type Answers = Partial<Record<string, Answer>>;

interface ParsedRow extends StaffRow {
  nameKey: string;
  roleTerms: Term[];
  departmentTerms: Term[];
}

function isAdminTerm({ kind, id }: Term): boolean {
  return kind === 'role' && id !== null && isAdminRole(id);
}

function needsAnswer(term: Term): boolean {
  return term.id === null || isAdminTerm(term);
}

function resolveTerms(terms: Term[], answers: Answers): Selection {
  const getAnswer = (term: Term) =>
    term.id === null || isAdminTerm(term) ? answers[term.key] : { id: term.id };
  const ids = terms
    .map(getAnswer)
    .flatMap((answer) => (typeof answer === 'object' ? answer.id : []));
  const newTerms = terms.filter((term) => getAnswer(term) === 'create');
  return { ids: uniq(ids), newNames: newTerms.map(({ text }) => text) };
}

function findCellError(row: ParsedRow): RowError | null {
  const { displayName, login, roleTerms, departmentTerms } = row;
  const texts = [displayName, ...[...roleTerms, ...departmentTerms].map(({ text }) => text)];
  if (row.hasExtraCells) return 'extraCells';
  if (row.nameKey === '') return 'missingName';
  if (hasInvalidCharacters(texts.join(''))) return 'unreadable';
  if (
    texts.some((text) => text.length > MAX_NAME_LENGTH) ||
    roleTerms.length > MAX_ROLES_PER_MEMBER ||
    departmentTerms.length > MAX_DEPARTMENTS_PER_MEMBER
  ) {
    return 'tooLong';
  }
  return login === '' || staffLoginSchema.safeParse(login).success ? null : 'invalidLogin';
}

/** Whether the terms name one of `accountIds`, or name nothing. */
function agreesWithAccount(terms: Term[], accountIds: string[], answers: Answers): boolean {
  const ids = [...terms.map(({ id }) => id), ...resolveTerms(terms, answers).ids];
  return (
    ids.some((id) => id !== null && accountIds.includes(id)) ||
    terms.every(({ key, text }) => text === '' || answers[key] === 'omit')
  );
}

/**
 * Decides the rows that are faulty or already have an account. A login identifies an account;
 * without one, the name must match together with a role and a department. No account matches twice.
 */
function matchAccounts(rows: ParsedRow[], accounts: Account[], answers: Answers) {
  const statuses = new Map<ParsedRow, 'existing' | RowError>();
  const accountsByLogin = new Map(accounts.map((account) => [foldCase(account.login), account]));
  const matchedAccounts = new Set<Account>();
  const firstRows = new Set(uniqBy(rows, ({ cells }) => foldCase(cells.join('\t'))));
  const seenLogins = new Set<string>();

  for (const row of rows) {
    const error = findCellError(row) ?? (firstRows.has(row) ? null : 'repeated');
    if (error !== null) statuses.set(row, error);
    if (error !== null || row.login === '') continue;

    const loginKey = foldCase(row.login);
    const account = accountsByLogin.get(loginKey);
    if (
      seenLogins.has(loginKey) ||
      (account && getPersonNameKey(account.displayName) !== row.nameKey)
    ) {
      statuses.set(row, 'loginTaken');
      continue;
    }
    seenLogins.add(loginKey);
    if (account) {
      statuses.set(row, 'existing');
      matchedAccounts.add(account);
    }
  }

  // The prefix keeps a name such as "constructor" apart from the properties of Object.prototype.
  const accountsByName = groupBy(
    accounts,
    ({ displayName }) => `:${getPersonNameKey(displayName)}`,
  );
  const listNamesakes = ({ nameKey }: ParsedRow) => accountsByName[`:${nameKey}`] ?? [];
  for (const row of rows.filter((row) => !statuses.has(row) && row.login === '')) {
    const account = listNamesakes(row).find(
      (namesake) =>
        !matchedAccounts.has(namesake) &&
        agreesWithAccount(row.roleTerms, namesake.roleIds, answers) &&
        agreesWithAccount(row.departmentTerms, namesake.departmentIds, answers),
    );
    if (account === undefined) continue;
    statuses.set(row, 'existing');
    matchedAccounts.add(account);
  }

  const hasUnmatchedNamesake = (row: ParsedRow) =>
    listNamesakes(row).some((namesake) => !matchedAccounts.has(namesake));
  return { statuses, listNamesakes, hasUnmatchedNamesake };
}

function listTermQuestions({ rowNumber, roleTerms, departmentTerms }: ParsedRow) {
  return [...roleTerms, ...departmentTerms].filter(needsAnswer).map((term) => ({
    key: term.key,
    kind: term.kind,
    text: term.text,
    isAdminRole: isAdminTerm(term),
    rowNumber,
  }));
}

export function createStaffPreview(
  sourceRows: StaffRow[],
  { accounts, roles, departments }: ExistingData,
  answers: Answers,
): StaffPreview {
  const readRoles = createRoleReader(roles);
  const readDepartments = createDepartmentReader(departments);
  const parsedRows = sourceRows.map((row) => ({
    ...row,
    nameKey: getPersonNameKey(row.displayName),
    roleTerms: readRoles(row.roleText),
    departmentTerms: readDepartments(row.departmentText),
  }));
  const { statuses, listNamesakes, hasUnmatchedNamesake } = matchAccounts(
    parsedRows,
    accounts,
    answers,
  );
  const openRows = parsedRows.filter((row) => !statuses.has(row));
  const nameCounts = countBy(openRows, ({ nameKey }) => `:${nameKey}`);
  const suggestLogin = createLoginSuggester([...accounts, ...sourceRows].map(({ login }) => login));
  const askedQuestions: (Omit<Question, 'rowNumbers'> & { rowNumber: number })[] = [];

  function decideStatus(row: ParsedRow, roleSelection: Selection): StaffPreviewRow['status'] {
    const termQuestions = listTermQuestions(row);
    askedQuestions.push(...termQuestions);
    if (termQuestions.some(({ key }) => answers[key] === undefined)) return 'unanswered';
    if (hasUnmatchedNamesake(row)) {
      const key = `namesake:${row.cells.join('\t')}`;
      askedQuestions.push({
        key,
        kind: 'namesake',
        text: row.displayName,
        isAdminRole: false,
        rowNumber: row.rowNumber,
      });
      if (answers[key] !== 'create') return answers[key] ? 'existing' : 'unanswered';
    }
    if (roleSelection.ids.length + roleSelection.newNames.length === 0) return 'missingRole';
    const hasNamesake = listNamesakes(row).length > 0 || nameCounts[`:${row.nameKey}`] !== 1;
    return hasNamesake ? 'newNamesake' : 'new';
  }

  const rows = parsedRows.map((row): StaffPreviewRow => {
    const roleSelection = resolveTerms(row.roleTerms, answers);
    const status = statuses.get(row) ?? decideStatus(row, roleSelection);
    return {
      ...row,
      status,
      login: row.login || (isNewStatus(status) ? suggestLogin(row.displayName) : ''),
      roles: roleSelection,
      departments: resolveTerms(row.departmentTerms, answers),
    };
  });

  const questionsByKey = groupBy(askedQuestions, ({ key }) => key);
  return {
    rows,
    newRows: rows.filter(({ status }) => isNewStatus(status)),
    questions: uniqBy(askedQuestions, ({ key }) => key).map((question) => ({
      ...question,
      rowNumbers: (questionsByKey[question.key] ?? []).map(({ rowNumber }) => rowNumber),
    })),
  };
}

export function isNewStatus(status: StaffPreviewRow['status']): boolean {
  return status === 'new' || status === 'newNamesake';
}
