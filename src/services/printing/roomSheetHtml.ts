import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { toString as renderQrCode } from 'qrcode';
import { isRightToLeft, type Language } from '../../../domain/languages';
import { lightTheme } from '../../theme/themes';
import { SHEET_STEPS, type RoomSheet } from './roomSheet';

const { colors } = lightTheme;

// A sheet is at most 245 mm high, which fits both A4 and US Letter inside the margins:
// long names and translations shrink the QR code, whose min-width covers a missing aspect-ratio.
// The last rule spares a browser from laying out thousands of sheets before it prints them.
const STYLES = `
@page { margin: 12mm; }
* { box-sizing: border-box; margin: 0; }
body { font: 13pt/1.3 Inter, system-ui, sans-serif; color: ${colors.ink}; background: ${colors.paper}; text-align: center; }
section { display: flex; flex-direction: column; max-width: 180mm; max-height: 245mm; margin: auto; padding-top: 4mm; break-inside: avoid; overflow-wrap: anywhere; }
section ~ section, .blank { break-before: page; }
h1 { font-size: 36pt; line-height: 1.15; color: ${colors.primary.text}; }
h2 { font-size: 26pt; }
.muted { color: ${colors.muted}; }
.qr { position: relative; height: 92mm; min-width: 60mm; min-height: 0; aspect-ratio: 1; margin: 4mm auto; border: 1mm solid ${colors.primary.text}; border-radius: 6mm; overflow: hidden; }
.qr svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
ol { display: flex; gap: 6mm; margin: 7mm 0; padding: 0; list-style: none; font-weight: 600; }
li { flex: 1; }
li svg { display: block; width: 20mm; height: 20mm; margin: 0 auto 2mm; fill: none; stroke: ${colors.primary.text}; stroke-width: 1.4; stroke-linecap: round; stroke-linejoin: round; }
footer { padding-top: 5mm; border-top: 0.3mm solid ${colors.border}; line-height: 1.5; }
footer bdi { display: inline-block; }
.code { font: 700 18pt ui-monospace, monospace; }
@media screen { section { content-visibility: auto; contain-intrinsic-size: auto 245mm; } }
`;

const BLANK_PAGE = '<div class="blank">&nbsp;</div>';

/** Keeps a name or number in its own direction inside right-to-left text. */
function isolateText(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

function renderSteps(t: TFunction): string {
  const items = SHEET_STEPS.map(
    ({ name, path }, index) =>
      `<li><svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>` +
      `${index + 1}. ${escapeHtml(t(`qrSheets.${name}`))}</li>`,
  );
  return `<ol>${items.join('')}</ol>`;
}

async function renderSheet(sheet: RoomSheet, t: TFunction): Promise<string> {
  const qrCode = await renderQrCode(sheet.url, { type: 'svg' });
  const stationPhone =
    sheet.stationPhone === null
      ? ''
      : `<p>${escapeHtml(t('qrSheets.stationPhone'))} <b dir="ltr">${escapeHtml(sheet.stationPhone)}</b></p>`;
  return `<section>
<p class="muted">${isolateText(sheet.hospitalName)} · ${isolateText(sheet.departmentName)}</p>
<h1>${escapeHtml(t('qrSheets.heading'))}</h1>
<div class="qr" role="img" aria-label="${escapeHtml(t('rooms.qrCode', { name: sheet.roomLabel }))}">${qrCode}</div>
<h2>${isolateText(sheet.roomLabel)}</h2>
${renderSteps(t)}
<footer>
<p>${escapeHtml(t('qrSheets.roomCode'))} <span class="code" dir="ltr">${escapeHtml(sheet.roomCode)}</span></p>
<p class="muted">${escapeHtml(t('qrSheets.noCamera'))} ${isolateText(sheet.url)}</p>
${stationPhone}
<p><b>${escapeHtml(t('qrSheets.fallback'))}</b></p>
</footer>
</section>`;
}

/**
 * A self-contained document with one page for each sheet. `t` must translate into `language`. With
 * `isDoubleSided`, blank pages keep one room's QR code off the back of another's.
 */
export async function buildRoomSheetHtml(
  sheets: RoomSheet[],
  language: Language,
  t: TFunction,
  { isDoubleSided = false } = {},
): Promise<string> {
  const pages = await Promise.all(sheets.map((sheet) => renderSheet(sheet, t)));
  return `<!doctype html>
<html lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(t('qrSheets.title'))}</title>
<style>${STYLES}</style>
</head>
<body>${pages.join(isDoubleSided ? BLANK_PAGE : '')}</body>
</html>`;
}
