import { chunk, uniq } from 'es-toolkit';
import escapeHtml from 'escape-html';
import { toString as renderQrCode } from 'qrcode';
import {
  BLANK_PAGE,
  buildHtmlDocument,
  isolateText,
  renderLanguageAttributes,
} from './htmlDocument';
import {
  SHEET_STEPS,
  type RoomSheet,
  type SheetLayout,
  type SheetTextName,
  type SheetTranslator,
} from './roomSheet';
import { SHEET_STYLES } from './roomSheetStyles';

const SHEETS_PER_PAGE = { page: 1, card: 4 };

/** A sentence, with the second language below it. */
function renderSentence({ translators }: SheetLayout, name: SheetTextName): string {
  const [first, second] = translators;
  const renderText = ({ t }: SheetTranslator) => escapeHtml(t(`qrSheets.${name}`));
  if (second === undefined) return renderText(first);
  const attributes = renderLanguageAttributes(second.language);
  return `${renderText(first)}<span class="second" ${attributes}>${renderText(second)}</span>`;
}

/** A label in each language, then `value`. */
function renderField({ translators }: SheetLayout, name: SheetTextName, value: string): string {
  const labels = uniq(translators.map(({ t }) => isolateText(t(`qrSheets.${name}`))));
  const className = name === 'roomCode' ? 'code' : '';
  return `<p>${labels.join(' / ')} <b class="${className}">${isolateText(value)}</b></p>`;
}

function renderSteps(layout: SheetLayout): string {
  if (layout.size === 'card') return `<p class="instruction">${renderSentence(layout, 'scan')}</p>`;
  const items = SHEET_STEPS.map(
    ({ name, path }, index) =>
      `<li><svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>` +
      `${index + 1}. ${renderSentence(layout, name)}</li>`,
  );
  return `<ol class="instruction">${items.join('')}</ol>`;
}

function renderFooter({ roomCode, url, stationPhone }: RoomSheet, layout: SheetLayout): string {
  const [{ t }] = layout.translators;
  const { wifi } = layout;
  const lines = [
    wifi && renderField(layout, 'wifi', wifi.name),
    wifi?.password && renderField(layout, 'password', wifi.password),
    renderField(layout, 'roomCode', roomCode),
    `<p class="muted">${escapeHtml(t('qrSheets.noCamera'))} ${isolateText(url)}</p>`,
    stationPhone && renderField(layout, 'stationPhone', stationPhone),
    `<p class="instruction">${renderSentence(layout, 'fallback')}</p>`,
  ];
  return `<footer>${lines.filter(Boolean).join('')}</footer>`;
}

async function renderSheet(sheet: RoomSheet, layout: SheetLayout): Promise<string> {
  const [{ t }] = layout.translators;
  const qrCode = await renderQrCode(sheet.url, { type: 'svg' });
  return `<section>
<p class="muted">${isolateText(sheet.hospitalName)} · ${isolateText(sheet.departmentName)}</p>
<h1>${renderSentence(layout, 'heading')}</h1>
<div class="qr" role="img" aria-label="${escapeHtml(t('rooms.qrCode', { name: sheet.roomLabel }))}">${qrCode}</div>
<h2>${isolateText(sheet.roomLabel)}</h2>
${renderSteps(layout)}
${layout.hasCallButton ? `<p class="instruction">${renderSentence(layout, 'callButton')}</p>` : ''}
${renderFooter(sheet, layout)}
</section>`;
}

/**
 * A self-contained document with each sheet in a `section`. With `isDoubleSided`, blank pages keep
 * one room's QR code off the back of another's.
 */
export async function buildRoomSheetHtml(
  sheets: RoomSheet[],
  layout: SheetLayout,
  { isDoubleSided = false } = {},
): Promise<string> {
  const [{ language, t }] = layout.translators;
  const sections = await Promise.all(sheets.map((sheet) => renderSheet(sheet, layout)));
  const pages = chunk(sections, SHEETS_PER_PAGE[layout.size]).map(
    (pageSections) => `<main class="${layout.size}">${pageSections.join('')}</main>`,
  );
  const body = pages.join(isDoubleSided ? BLANK_PAGE : '');
  return buildHtmlDocument({ language, title: t('qrSheets.title'), styles: SHEET_STYLES, body });
}
