import { chunk, compact, unzip } from 'es-toolkit';
import escapeHtml from 'escape-html';
import { lightTheme } from '../../theme';
import { buildHtmlDocument } from '../printing/htmlDocument';
import type { Report } from './report';
import { drawHourChart, drawTrendChart, type Chart } from './reportCharts';
import {
  buildReportTables,
  createDisplayFormats,
  describeCompleteness,
  describeDefinitions,
  describeScope,
  type ReportContext,
  type ReportTable,
} from './reportTables';

const CHART_FRAME = { width: 400, height: 150, theme: lightTheme };
const DATES_PER_LINE = 16;
const HOURS_PER_LINE = 24;

const { colors } = lightTheme;
/** Sized for one page of A4 or Letter with the longest daily trend. */
const STYLES = `
@page { margin: 10mm; }
* { box-sizing: border-box; margin: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
body { max-width: 190mm; margin: auto; font: 7.5pt/1.25 Inter, system-ui, sans-serif; color: ${colors.text}; }
h1 { font-size: 15pt; }
h2 { margin: 2.5mm 0 0.5mm; font-size: 9pt; }
header p { font-size: 9pt; }
.columns { display: flex; gap: 6mm; }
.columns > * { flex: 1; min-width: 0; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 0.35mm 0.6mm; border-bottom: 0.2mm solid ${colors.border}; text-align: end; }
th { color: ${colors.muted}; }
tr > :first-child { text-align: start; }
.series { margin-top: 1mm; font-size: 5.5pt; white-space: nowrap; }
svg { display: block; width: 100%; height: auto; }
small { display: block; margin-top: 1mm; font-size: 6.5pt; color: ${colors.muted}; }`;

function renderRows([headings = [], ...rows]: string[][], className = ''): string {
  const renderRow = (cells: string[], tag: string) =>
    `<tr>${cells.map((cell) => `<${tag}><bdi>${escapeHtml(cell)}</bdi></${tag}>`).join('')}</tr>`;
  const body = rows.map((row) => renderRow(row, 'td')).join('');
  return `<table class="${className}">${renderRow(headings, 'th')}${body}</table>`;
}

function renderTable({ title, headings, rows, footnote }: ReportTable): string {
  const note = footnote ? `<small>${escapeHtml(footnote)}</small>` : '';
  return `<section><h2>${escapeHtml(title)}</h2>${renderRows([headings, ...rows])}${note}</section>`;
}

/** Turns a long table on its side. */
function renderSeries({ headings, rows }: ReportTable, rowsPerLine: number): string {
  return chunk(rows, rowsPerLine)
    .map((lineRows) => renderRows(unzip<string[]>([headings, ...lineRows]), 'series'))
    .join('');
}

function renderChart(title: string, { svg, legend }: Chart): string {
  const keys = legend.map(
    ({ label, color }) => `<span style="color:${color}">●</span> ${escapeHtml(label)}`,
  );
  return `<section><h2>${escapeHtml(title)}</h2><p>${keys.join(' ')}</p>${svg}</section>`;
}

function renderColumns(...columns: string[]): string {
  return `<div class="columns">${columns.map((column) => `<div>${column}</div>`).join('')}</div>`;
}

export function buildReportHtml(report: Report, context: ReportContext): string {
  const { t, language } = context;
  const tables = buildReportTables(report, context, createDisplayFormats(context));
  const title = t('admin.sections.ResponseTimes.title');
  const notes = compact([
    describeCompleteness(report, context),
    t('reports.unitMinutes'),
    describeDefinitions(context),
  ]);
  const body = `<header><h1>${escapeHtml(title)}</h1><p>${escapeHtml(describeScope(report, context))}</p></header>
${renderColumns(renderTable(tables.comparison), renderTable(tables.dayParts))}
${renderColumns(
  renderChart(tables.trend.title, drawTrendChart(report, context, CHART_FRAME)),
  renderChart(tables.hours.title, drawHourChart(report, context, CHART_FRAME)),
)}
${renderSeries(tables.trend, DATES_PER_LINE)}
${renderSeries(tables.hours, HOURS_PER_LINE)}
${renderColumns(renderTable(tables.reasons), renderTable(tables.workload))}
${renderTable(tables.longestWaits)}
<small>${escapeHtml(notes.join(' '))}</small>`;
  return buildHtmlDocument({ language, title, styles: STYLES, body });
}
