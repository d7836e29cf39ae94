// What read-excel-file does not report: a sheet's visibility, extent, merged cells and number formats.
import { memoize } from 'es-toolkit';

type Attributes = Partial<Record<string, string>>;

/** Zero-based. */
interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export interface SheetDetails {
  isHidden: boolean;
  /** The number of cells that read-excel-file allocates, since it pads a sheet to a rectangle. */
  cellCount: number;
  /** The top-left cell and the last row and column of each merged range. */
  mergedRanges: (CellPosition & { lastRowIndex: number; lastColumnIndex: number })[];
  /** Cells whose format adds zeros, such as "000" or "0.00". */
  paddedCells: (CellPosition & { format: string })[];
}

const ZERO_FORMAT = /^(00+|0+\.0{1,10})$/;
/** The one built-in number format that `ZERO_FORMAT` matches. */
const BUILT_IN_FORMATS = [['2', '0.00']] as const;

/** A generator, because a sheet can have millions of tags. */
function* iterateTags(xml: string, name: string) {
  for (const [tag] of xml.matchAll(new RegExp(`<(?:\\w+:)?${name}(?=[\\s/>])[^<>]*>`, 'g'))) {
    const attributes: Attributes = {};
    for (const [, key = '', value] of tag.matchAll(/[\s:](\w+)=["']([^"']*)/g)) {
      attributes[key] = value;
    }
    yield { attributes, isEmpty: tag.endsWith('/>') };
  }
}

function listAttributes(xml: string, name: string): Attributes[] {
  return Array.from(iterateTags(xml, name), ({ attributes }) => attributes);
}

function parseCellAddress(address = ''): CellPosition {
  const [, letters = 'A', digits = '1'] = /^([A-Z]+)(\d+)$/.exec(address) ?? [];
  const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

/** The number format of each cell style, where it adds zeros. */
function listZeroFormats(stylesXml: string): (string | undefined)[] {
  const formatsById = new Map<string | undefined, string | undefined>([
    ...BUILT_IN_FORMATS,
    ...listAttributes(stylesXml, 'numFmt').map((tag) => [tag.numFmtId, tag.formatCode] as const),
  ]);
  const [, cellStylesXml = ''] = stylesXml.split('cellXfs');
  return listAttributes(cellStylesXml, 'xf').map(
    ({ numFmtId }) => formatsById.get(numFmtId)?.match(ZERO_FORMAT)?.[0],
  );
}

function readDetails(xml: string, zeroFormats: (string | undefined)[]) {
  const paddedCells: SheetDetails['paddedCells'] = [];
  let rowCount = 0;
  let filledRowCount = 0;
  let columnCount = 0;
  for (const { attributes } of iterateTags(xml, 'row')) {
    rowCount = Math.max(rowCount + 1, Number(attributes.r) || 0);
  }
  for (const { attributes, isEmpty } of iterateTags(xml, 'c')) {
    if (isEmpty) continue;
    const position = parseCellAddress(attributes.r);
    filledRowCount = Math.max(filledRowCount, position.rowIndex + 1);
    columnCount = Math.max(columnCount, position.columnIndex + 1);
    const format = zeroFormats[Number(attributes.s)];
    if (format !== undefined) paddedCells.push({ ...position, format });
  }

  const mergedRanges = listAttributes(xml, 'mergeCell').map(({ ref = '' }) => {
    const [firstAddress, lastAddress] = ref.split(':');
    const { rowIndex: lastRowIndex, columnIndex: lastColumnIndex } = parseCellAddress(lastAddress);
    return { ...parseCellAddress(firstAddress), lastRowIndex, lastColumnIndex };
  });
  return { cellCount: rowCount + filledRowCount * columnCount, mergedRanges, paddedCells };
}

/** One entry for each sheet, in the workbook's order. `getXml` returns '' for a missing part. */
export function listSheetDetails(getXml: (path: string) => string): SheetDetails[] {
  const relationships = listAttributes(getXml('xl/_rels/workbook.xml.rels'), 'Relationship');
  const targetsById = new Map(relationships.map(({ Id, Target }) => [Id, Target]));
  const zeroFormats = listZeroFormats(getXml('xl/styles.xml'));
  const readPart = memoize((path: string) => readDetails(getXml(path), zeroFormats));
  return listAttributes(getXml('xl/workbook.xml'), 'sheet').map(({ id, state = 'visible' }) => ({
    ...readPart(`xl/${targetsById.get(id)?.replace(/^\/xl\//, '')}`),
    isHidden: state !== 'visible',
  }));
}
