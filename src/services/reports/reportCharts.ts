// Charts are SVG markup, so that the screen and the printed page draw the same ones.
import { nice, ticks } from 'd3-array';
import escapeHtml from 'escape-html';
import { getTargetSeconds } from '../../../domain/reports/callRecords';
import { getTrendUnit } from '../../../domain/reports/periods';
import { getDayPart } from '../../../domain/reports/totals';
import { formatAmount, formatHour } from '../../i18n/reportFormats';
import type { AppTheme } from '../../theme';
import type { Report } from './report';
import { createDisplayFormats, type ReportContext } from './reportTables';

const MARGIN = { top: 10, end: 12, bottom: 26, start: 52 };
const FONT_SIZE = 12;
const VALUE_TICK_COUNT = 3;
/** The width that one date on the axis needs. */
const DATE_LABEL_WIDTH = 72;
/** The share of an hour's width that its bar fills. */
const BAR_FILL_RATIO = 0.75;
const LABELLED_HOURS = [0, 6, 12, 18];

export interface ChartFrame {
  width: number;
  height: number;
  theme: AppTheme;
}

export interface Chart {
  svg: string;
  legend: { label: string; color: string }[];
}

function drawLabel(text: string, x: number, y: number, anchor: string, { theme }: ChartFrame) {
  // U+2068 and U+2069 keep a right-to-left label in order on the left-to-right axis.
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${theme.colors.muted}">\u2068${escapeHtml(text)}\u2069</text>`;
}

function drawBottomLabel(text: string, x: number, frame: ChartFrame): string {
  return drawLabel(text, x, frame.height - FONT_SIZE / 2, 'middle', frame);
}

function drawRule(y: number, { width }: ChartFrame, attributes: string): string {
  return `<line x1="${MARGIN.start}" x2="${width - MARGIN.end}" y1="${y}" y2="${y}" ${attributes}/>`;
}

/** From zero to a round value above `values`. */
function createValueAxis(values: number[], format: (tick: number) => string, frame: ChartFrame) {
  const [, maxValue] = nice(0, Math.max(VALUE_TICK_COUNT, ...values), VALUE_TICK_COUNT);
  const bottom = frame.height - MARGIN.bottom;
  const scale = (value: number) => bottom - (value / maxValue) * (bottom - MARGIN.top);
  const drawTick = (tick: number) =>
    drawRule(scale(tick), frame, `stroke="${frame.theme.colors.neutral.tint}"`) +
    drawLabel(
      format(tick),
      MARGIN.start - FONT_SIZE / 2,
      scale(tick) + FONT_SIZE / 3,
      'end',
      frame,
    );
  return { scale, shapes: ticks(0, maxValue, VALUE_TICK_COUNT).map(drawTick) };
}

function wrapSvg(shapes: string[], { width, height, theme }: ChartFrame): string {
  const font = `font-family='${theme.typography.caption.fontFamily}' font-size="${FONT_SIZE}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"><g direction="ltr" ${font}>${shapes.join('')}</g></svg>`;
}

/** The line breaks at a null point, where there is nothing to measure. */
function drawSeries(points: ([x: number, y: number] | null)[], color: string): string {
  const path = points.map((point, index) =>
    point ? `${points[index - 1] ? 'L' : 'M'}${point.join()}` : '',
  );
  const dots = points.map((point) =>
    point ? `<circle cx="${point[0]}" cy="${point[1]}" r="2.5" fill="${color}"/>` : '',
  );
  return `<path d="${path.join('')}" fill="none" stroke="${color}" stroke-width="2.5" stroke-linejoin="round"/>${dots.join('')}`;
}

export function drawTrendChart(report: Report, context: ReportContext, frame: ChartFrame): Chart {
  const { t, language, hospital } = context;
  const { trend } = report;
  const { colors } = frame.theme;
  const targetMinutes = getTargetSeconds(hospital.alertSettings, report.type ?? 'regular') / 60;
  const axis = createValueAxis(
    [targetMinutes, ...trend.map(({ arriveP90Seconds }) => (arriveP90Seconds ?? 0) / 60)],
    (minutes) => t('reports.minutes', { number: formatAmount(minutes, language) }),
    frame,
  );
  const [left, right] = [MARGIN.start + FONT_SIZE, frame.width - MARGIN.end - FONT_SIZE];
  const periodWidth = (right - left) / Math.max(1, trend.length - 1);
  const getX = (index: number) =>
    (left + right) / 2 + (index - (trend.length - 1) / 2) * periodWidth;
  const listPoints = (field: 'arriveMedianSeconds' | 'arriveP90Seconds') =>
    trend.map(({ [field]: seconds }, index): [number, number] | null =>
      seconds === null ? null : [getX(index), axis.scale(seconds / 60)],
    );
  const labelInterval = Math.ceil(DATE_LABEL_WIDTH / periodWidth);
  const { formatPeriod } = createDisplayFormats(context);
  const dateLabels = trend.flatMap(({ firstDay }, index) =>
    index % labelInterval === 0
      ? drawBottomLabel(formatPeriod(firstDay, getTrendUnit(report.range)), getX(index), frame)
      : [],
  );
  const targetStyle = `stroke="${colors.warning.text}" stroke-width="1.5" stroke-dasharray="5 4"`;
  const shapes = [
    ...axis.shapes,
    ...dateLabels,
    drawRule(axis.scale(targetMinutes), frame, targetStyle),
    drawSeries(listPoints('arriveP90Seconds'), colors.chartSecondary),
    drawSeries(listPoints('arriveMedianSeconds'), colors.primary.text),
  ];
  return {
    svg: wrapSvg(shapes, frame),
    legend: [
      { label: t('reports.median'), color: colors.primary.text },
      { label: t('reports.p90'), color: colors.chartSecondary },
      { label: t('reports.target'), color: colors.warning.text },
    ],
  };
}

export function drawHourChart(report: Report, context: ReportContext, frame: ChartFrame): Chart {
  const { t, language } = context;
  const counts = report.current.callCountByHour;
  const { colors } = frame.theme;
  const barColors = { day: colors.primary.text, night: colors.chartSecondary };
  const axis = createValueAxis(counts, (count) => formatAmount(count, language), frame);
  const hourWidth = (frame.width - MARGIN.start - MARGIN.end) / counts.length;
  const barWidth = hourWidth * BAR_FILL_RATIO;
  const getX = (hour: number) => MARGIN.start + hour * hourWidth + (hourWidth - barWidth) / 2;
  const drawBar = (count: number, hour: number) =>
    `<rect x="${getX(hour)}" y="${axis.scale(count)}" width="${barWidth}" height="${axis.scale(0) - axis.scale(count)}" rx="2" fill="${barColors[getDayPart(hour)]}"/>`;
  const hourLabels = LABELLED_HOURS.map((hour) =>
    drawBottomLabel(formatHour(hour), getX(hour) + barWidth / 2, frame),
  );
  return {
    svg: wrapSvg([...axis.shapes, ...hourLabels, ...counts.map(drawBar)], frame),
    legend: [
      { label: t('reports.day'), color: barColors.day },
      { label: t('reports.night'), color: barColors.night },
    ],
  };
}
