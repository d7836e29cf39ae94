import fc from 'fast-check';
import { hospitalSchemas } from '../requests/hospital';
import { createImportPreview, selectNewRows } from './importPreview';
import { normalizeLabel } from './labels';
import type { RoomRow } from './roomTable';

const EXISTING = {
  departments: [{ id: 'cardiology', name: 'Cardiology' }],
  rooms: [{ departmentId: 'cardiology', label: '201 A' }],
};

function buildRow(overrides: Partial<RoomRow>): RoomRow {
  return {
    rowNumber: 1,
    departmentName: 'Cardiology',
    label: '1',
    hasExtraCells: false,
    ...overrides,
  };
}

function createPreview(...rows: Partial<RoomRow>[]) {
  return createImportPreview(rows.map(buildRow), 'Cardiology', EXISTING);
}

test('recognizes an existing room in another letter case', () => {
  const { rows } = createPreview({ departmentName: 'CARDIOLOGY', label: '201 a' });
  expect(rows).toMatchObject([{ status: 'existing' }]);
});

test('adds a room that is listed twice once, and reports the repetition', () => {
  expect(createPreview({}, {})).toMatchObject({
    rows: [{ status: 'new' }],
    errorRows: [{ status: 'repeated' }],
  });
});

test('adds neither of two different rows that would get one name', () => {
  expect(createPreview({ otherCells: ['East'] }, { otherCells: ['West'] })).toMatchObject({
    rows: [],
    errorRows: [{ status: 'sameName' }, { status: 'sameName' }],
  });
});

test('gives a row without a department column the default department', () => {
  expect(createPreview({ departmentName: null }).newRows).toMatchObject([
    { departmentName: 'Cardiology' },
  ]);
});

test('lists each new department once', () => {
  const preview = createPreview(
    {},
    { departmentName: 'ICU' },
    { departmentName: 'icu', label: '2' },
  );
  expect(preview.newDepartmentNames).toEqual(['ICU']);
});

test.each([
  ['missingDepartment', { departmentName: '' }],
  ['missingRoom', { label: '' }],
  ['departmentTooLong', { departmentName: 'x'.repeat(81) }],
  ['roomTooLong', { label: 'x'.repeat(41) }],
  ['unreadable', { label: 'P\uFFFDdiatrie' }],
  ['extraCells', { hasExtraCells: true }],
])('reports %s for its row', (status, row) => {
  expect(createPreview(row)).toMatchObject({ errorRows: [{ status }], newRows: [] });
});

test('the server accepts, unchanged, every row that the preview calls new', () => {
  const cellArbitrary = fc.string({ unit: 'binary', maxLength: 30 }).map(normalizeLabel);
  const rowArbitrary = fc.record({ departmentName: cellArbitrary, label: cellArbitrary });
  fc.assert(
    fc.property(fc.array(rowArbitrary), (sourceRows) => {
      const rows = createPreview({}, ...sourceRows).newRows.map(({ departmentName, label }) => ({
        departmentName,
        label,
      }));
      expect(hospitalSchemas.importRooms.parse({ rows })).toEqual({ rows });
    }),
  );
});

test('importing the same rows again selects nothing', () => {
  const nameArbitrary = fc.constantFrom('a', 'A', 'é', 'e\u0301', '1 b', '1  B', '2');
  const rowArbitrary = fc.record({ departmentName: nameArbitrary, label: nameArbitrary });
  fc.assert(
    fc.property(fc.array(rowArbitrary), (rows) => {
      const createdRows = selectNewRows(rows, { departments: [], rooms: [] });
      const existing = {
        departments: createdRows.map(({ departmentName: name }) => ({ id: name, name })),
        rooms: createdRows.map(({ departmentName, label }) => ({
          departmentId: departmentName,
          label,
        })),
      };
      expect(selectNewRows(rows, existing)).toEqual([]);
    }),
  );
});
