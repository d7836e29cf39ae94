import { chunk } from 'es-toolkit';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { toString as renderQrCode } from 'qrcode';
import type { Language } from '../../../domain/languages';
import { lightTheme } from '../../theme/themes';
import { BLANK_PAGE, buildHtmlDocument, isolateText } from './htmlDocument';

const { colors } = lightTheme;
const SLIPS_PER_PAGE = 4;

// Four strips of 60 mm fit both A4 and US Letter, and are separated with straight cuts.
const STYLES = `
@page { margin: 12mm; }
* { box-sizing: border-box; margin: 0; }
body { font: 10.5pt/1.3 Inter, system-ui, sans-serif; color: ${colors.ink}; background: ${colors.paper}; }
section { max-width: 180mm; margin: auto; }
section ~ section, .blank { break-before: page; }
article { display: flex; align-items: center; gap: 6mm; min-height: 60mm; padding: 3mm 0; border-bottom: 0.3mm dashed ${colors.muted}; break-inside: avoid; overflow-wrap: anywhere; }
article > div + div { display: grid; gap: 1.5mm; }
h2 { font-size: 17pt; line-height: 1.15; color: ${colors.primary.text}; }
.qr { flex: none; width: 46mm; height: 46mm; }
.muted { font-size: 9pt; color: ${colors.muted}; }
.details { display: flex; flex-wrap: wrap; gap: 0 6mm; }
.code { font: 700 12pt ui-monospace, monospace; }
`;

export interface PrintedSlip {
  hospitalName: string;
  hospitalCode: string;
  displayName: string;
  login: string;
  departmentNames: string[];
  url: string;
  expiryText: string;
}

async function renderSlip(slip: PrintedSlip, t: TFunction): Promise<string> {
  const qrCode = await renderQrCode(slip.url, { type: 'svg' });
  const renderDetail = (label: string, value: string) =>
    `<span>${escapeHtml(label)} <span class="code">${isolateText(value)}</span></span>`;
  return `<article>
<div class="qr" role="img" aria-label="${escapeHtml(t('slips.qrCode', { name: slip.displayName }))}">${qrCode}</div>
<div>
<p class="muted">${[slip.hospitalName, ...slip.departmentNames].map(isolateText).join(' · ')}</p>
<h2>${isolateText(slip.displayName)}</h2>
<p>${escapeHtml(t('slips.instruction'))}</p>
<p class="details">${renderDetail(t('account.hospitalCode'), slip.hospitalCode)}${renderDetail(t('account.login'), slip.login)}</p>
<p class="muted">${escapeHtml(t('qrSheets.noCamera'))} ${isolateText(slip.url)}</p>
<p><b>${escapeHtml(t('slips.status.valid', { date: slip.expiryText }))}</b></p>
</div>
</article>`;
}

/** `t` must translate into `language`. With `isDoubleSided`, no code is on the back of another. */
export async function buildSlipHtml(
  slips: PrintedSlip[],
  language: Language,
  t: TFunction,
  isDoubleSided: boolean,
): Promise<string> {
  const articles = await Promise.all(slips.map((slip) => renderSlip(slip, t)));
  const body = chunk(articles, SLIPS_PER_PAGE)
    .map((pageArticles) => `<section>${pageArticles.join('')}</section>`)
    .join(isDoubleSided ? BLANK_PAGE : '');
  return buildHtmlDocument({ language, title: t('slips.title'), styles: STYLES, body });
}
