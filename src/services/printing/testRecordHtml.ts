import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { isCallPointUntested } from '../../../domain/callPoints/testStatus';
import type { Language } from '../../../domain/languages';
import type { Hospital } from '../../../domain/model/hospital';
import type { CallPoint } from '../../../domain/requests/callPoints';
import { formatDate } from '../../i18n/dateFormats';
import { lightTheme } from '../../theme/themes';
import { buildHtmlDocument, isolateText } from './htmlDocument';

const { colors } = lightTheme;

const STYLES = `
@page { margin: 15mm; }
body { font: 11pt/1.4 Inter, system-ui, sans-serif; color: ${colors.ink}; background: ${colors.paper}; }
h1 { margin: 0; font-size: 20pt; }
p { margin: 1mm 0; }
table { width: 100%; margin-top: 6mm; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 1.5mm 2mm; border-bottom: 0.3mm solid ${colors.border}; text-align: start; overflow-wrap: anywhere; }
.due { font-weight: 700; }
`;

const COLUMNS = ['callPoint', 'lastTest', 'tester', 'status'] as const;

export interface TestRecord {
  hospital: Pick<Hospital, 'name' | 'timeZone'>;
  departmentName: string;
  callPoints: CallPoint[];
  printedBy: string;
  printedAt: Date;
}

function renderCells(tag: 'th' | 'td', texts: string[]): string {
  return texts.map((text) => `<${tag}>${isolateText(text)}</${tag}>`).join('');
}

/** A self-contained document with one table row for each call point. `t` translates into `language`. */
export function buildTestRecordHtml(record: TestRecord, language: Language, t: TFunction): string {
  const { hospital, departmentName, callPoints, printedBy, printedAt } = record;
  const { timeZone } = hospital;
  const formatTime = (date: Date) =>
    `${formatDate(date, 'date', language, timeZone)} ${formatDate(date, 'time', language, timeZone)}`;

  const rows = callPoints.map((callPoint) => {
    const { label, lastTest } = callPoint;
    const status = isCallPointUntested(callPoint, printedAt) ? 'due' : 'tested';
    const testTexts = lastTest ? [formatTime(lastTest.at), lastTest.testerName] : ['–', '–'];
    const texts = [label, ...testTexts, t(`callPoints.status.${status}`)];
    return `<tr class="${status}">${renderCells('td', texts)}</tr>`;
  });
  const dueCount = callPoints.filter((callPoint) =>
    isCallPointUntested(callPoint, printedAt),
  ).length;
  const title = t('callPoints.record.title');
  const paragraphs = [
    `${hospital.name} · ${departmentName}`,
    t('callPoints.record.printed', { date: formatTime(printedAt), timeZone, name: printedBy }),
    `${t('callPoints.filter.all', { total: callPoints.length })} · ${t('callPoints.filter.due', { total: dueCount })}`,
  ];
  const headings = COLUMNS.map((column) => t(`callPoints.record.${column}`));
  const body = `<h1>${escapeHtml(title)}</h1>
${paragraphs.map((text) => `<p>${escapeHtml(text)}</p>`).join('\n')}
<table><thead><tr>${renderCells('th', headings)}</tr></thead><tbody>${rows.join('\n')}</tbody></table>`;
  return buildHtmlDocument({ language, title, styles: STYLES, body });
}
