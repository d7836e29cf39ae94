import fc from 'fast-check';
import { guessTable, readCsv } from '../../test/support/tables';
import { createBuiltInRoles } from '../model/staff';
import { staffAdminSchemas } from '../requests/accounts';
import { normalizeLabel } from '../rooms/labels';
import { createStaffPreview, type Answer, type StaffPreviewRow } from './staffPreview';
import { createStaffFields, readStaffRows } from './staffTable';

const FIELDS = createStaffFields({
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  role: 'Role',
  department: 'Department',
  login: 'Login',
});
const HOSPITAL = {
  roles: createBuiltInRoles('hospital-1'),
  departments: [
    { id: 'ward-5', name: 'Ward 5' },
    { id: 'icu', name: 'ICU' },
    { id: 'ent', name: 'Ear, Nose and Throat' },
  ],
};
const HEADER = 'Name;Role;Ward;Login\n';
const MARIA = {
  displayName: 'Maria Garcia',
  login: 'mgarcia',
  roleIds: ['nurse'],
  departmentIds: ['ward-5'],
};

/** `answer` is given to every question. */
async function createPreview(csv: string, accounts: (typeof MARIA)[] = [], answer?: Answer) {
  const { table, mapping } = guessTable(await readCsv(csv), FIELDS);
  const rows = readStaffRows(table, mapping);
  const existing = { ...HOSPITAL, accounts };
  const { questions } = createStaffPreview(rows, existing, {});
  const answers = Object.fromEntries(questions.map(({ key }) => [key, answer]));
  return createStaffPreview(rows, existing, answers);
}

async function listStatuses(lines: string, accounts: (typeof MARIA)[] = [], answer?: Answer) {
  return (await createPreview(HEADER + lines, accounts, answer)).rows.map(({ status }) => status);
}

function toAccount({ displayName, login, roles, departments }: StaffPreviewRow) {
  return { displayName, login, roleIds: roles.ids, departmentIds: departments.ids };
}

test('reads a list with a title, split names, several wards and two namesakes', async () => {
  const { newRows } = await createPreview(
    [
      'Team, spring 2027\n',
      'Surname;Given name;Job title;Ward',
      'Peña;Inés;NURSE;ward 5, ICU',
      'Novak;Eva;Head nurse;Ward 5',
      'Novak;Eva;Pflegekraft;Ear, Nose and Throat',
    ].join('\n'),
  );

  expect(newRows.map(toAccount)).toEqual([
    {
      displayName: 'Inés Peña',
      login: 'ipena',
      roleIds: ['nurse'],
      departmentIds: ['ward-5', 'icu'],
    },
    {
      displayName: 'Eva Novak',
      login: 'enovak',
      roleIds: ['head_nurse'],
      departmentIds: ['ward-5'],
    },
    { displayName: 'Eva Novak', login: 'enovak2', roleIds: ['nurse'], departmentIds: ['ent'] },
  ]);
});

test.each(['Dr Lee Park', 'Prof. Dr. Lee Park', '"Park, Dr Lee"', 'L. Park'])(
  'the login of %s takes no letter from a title',
  async (name) => {
    const { newRows } = await createPreview(`${HEADER}${name};Doctor;ICU`);
    expect(newRows).toMatchObject([{ login: 'lpark' }]);
  },
);

test.each([
  ['Name;Vorname;Role\nWeber;Tom;Nurse', 'Tom Weber'],
  ['Name;Surname;Role\nTom;Weber;Nurse', 'Tom Weber'],
  ['Full name;Surname;Role\nTom Weber;Weber;Nurse', 'Tom Weber'],
  ['Employee ID;First name;Last name\n17;Tom;Weber', 'Tom Weber'],
  ['First name;Last name\n芳;王', '王芳'],
])('reads the name in %j', async (csv, displayName) => {
  expect((await createPreview(csv)).rows).toMatchObject([{ displayName }]);
});

describe('unknown roles and departments', () => {
  const csv = `${HEADER}Ana Li;Care assistant;ICU\nBo Ek;care-assistant;Ward 9\nCy Ott;Nurse;`;

  test('are asked about once each, as is an empty cell', async () => {
    expect((await createPreview(csv)).questions).toMatchObject([
      { kind: 'role', text: 'Care assistant', rowNumbers: [2, 3] },
      { kind: 'department', text: 'Ward 9' },
      { kind: 'department', text: '' },
    ]);
  });

  test('hold their rows back until they are answered', async () => {
    expect((await createPreview(csv)).newRows).toEqual([]);
  });

  test.each([
    ['create', { ids: [], newNames: ['RN'] }],
    [{ id: 'nurse' }, { ids: ['nurse'], newNames: [] }],
  ] as const)('follow the answer %j', async (answer, roles) => {
    const { newRows } = await createPreview(`${HEADER}Ana Li;RN;ICU`, [], answer);
    expect(newRows).toMatchObject([{ roles }]);
  });

  test('Administrator is asked about and never granted', async () => {
    const preview = await createPreview(`${HEADER}Ana Li;Administrator, Nurse;ICU`, [], 'omit');
    expect(preview).toMatchObject({
      questions: [{ isAdminRole: true }],
      newRows: [{ roles: { ids: ['nurse'], newNames: [] } }],
    });
  });
});

describe('beside an existing account', () => {
  test.each([
    ['the same name in another order', 'GARCÍA, Maria;Nurse;Ward 5', ['existing']],
    ['the same login', 'Maria Garcia;Doctor;ICU;MGarcia', ['existing']],
    ['the login of someone else', 'Mario Garcia;Nurse;ICU;mgarcia', ['loginTaken']],
    ['the same name in another ward', 'Maria Garcia;Nurse;ICU', ['unanswered']],
    ['the same name with a new login', 'Maria Garcia;Nurse;Ward 5;maria', ['unanswered']],
    [
      'a namesake and the person',
      'Maria Garcia;Nurse;ICU\nMaria Garcia;Nurse;Ward 5',
      ['newNamesake', 'existing'],
    ],
  ])('a row with %s', async (_description, lines, expectedStatuses) => {
    expect(await listStatuses(lines, [MARIA])).toEqual(expectedStatuses);
  });

  test.each([
    ['create', 'newNamesake'],
    ['omit', 'existing'],
  ] as const)('a namesake with the answer %s is %s', async (answer, expectedStatus) => {
    expect(await listStatuses('Maria Garcia;Nurse;ICU', [MARIA], answer)).toEqual([expectedStatus]);
  });

  test('a suggested login avoids the accounts and the later rows', async () => {
    const csv = `${HEADER}Max Garcia;Nurse;ICU\nMia Garcia;Nurse;ICU;mgarcia2`;
    const { newRows } = await createPreview(csv, [MARIA]);
    expect(newRows.map(({ login }) => login)).toEqual(['mgarcia3', 'mgarcia2']);
  });
});

test.each([
  ['missingName', ';Nurse;ICU'],
  ['tooLong', `${'x'.repeat(81)};Nurse;ICU`],
  ['unreadable', 'Jos\uFFFD;Nurse;ICU'],
  ['invalidLogin', 'Bo Ek;Nurse;ICU;bo ek'],
  ['extraCells', 'Ek;Bo;Nurse;ICU;bek'],
  ['repeated', 'ana li;Nurse;ICU;ali'],
  ['loginTaken', 'Adam Li;Nurse;ICU;ALI'],
  ['missingRole', 'Bo Ek;;ICU'],
])('reports %s for its row only', async (expectedStatus, line) => {
  expect(await listStatuses(`Ana Li;Nurse;ICU;ali\n${line}`, [], 'omit')).toEqual([
    'new',
    expectedStatus,
  ]);
});

describe('any list', () => {
  const rowsArbitrary = fc
    .array(
      fc.record({
        displayName: fc.oneof(
          fc.constantFrom('Eva Novak', 'Novak, Eva', 'İpek Işık', '김 민준', 'constructor'),
          fc.string({ unit: 'binary', maxLength: 30 }).map(normalizeLabel),
        ),
        login: fc.constantFrom('', '', 'enovak', 'ENovak2', 'İpek'),
        roleText: fc.constantFrom('Nurse', 'Doctor', 'Nurse, Doctor'),
        departmentText: fc.constantFrom('ICU', 'Ward 5', 'ICU; Ward 5'),
      }),
    )
    .map((rows) =>
      rows.map((row, index) => ({
        ...row,
        rowNumber: index + 1,
        hasExtraCells: false,
        cells: Object.values(row),
      })),
    );

  test('gives new rows that the server accepts', () => {
    fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        const { newRows } = createStaffPreview(rows, { ...HOSPITAL, accounts: [] }, {});
        const people = [...newRows.map(toAccount), MARIA];
        expect(staffAdminSchemas.importStaff.safeParse({ people }).error).toBeUndefined();
      }),
    );
  });

  test('adds nobody the second time', () => {
    fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        const { newRows } = createStaffPreview(rows, { ...HOSPITAL, accounts: [] }, {});
        const accounts = newRows.map(toAccount);
        expect(createStaffPreview(rows, { ...HOSPITAL, accounts }, {}).newRows).toEqual([]);
      }),
    );
  });
});
