import { lightTheme } from '../../theme/themes';

const { colors } = lightTheme;

// A page is at most 180 by 245 mm, which fits both A4 and US Letter inside the margins.
// Long names and translations shrink the QR code, whose min-width covers a missing aspect-ratio.
// The last rule spares a browser from laying out thousands of sheets before it prints them.
export const SHEET_STYLES = `
@page { margin: 12mm; }
* { box-sizing: border-box; margin: 0; }
body { font: 13pt/1.3 Inter, system-ui, sans-serif; color: ${colors.ink}; background: ${colors.paper}; text-align: center; }
main { max-width: 180mm; margin: auto; break-inside: avoid; }
main ~ main, .blank { break-before: page; }
section { display: flex; flex-direction: column; overflow-wrap: anywhere; }
h1 { line-height: 1.15; color: ${colors.primary.text}; }
.second { display: block; font-weight: 400; }
h1 .second { font-size: 0.62em; font-weight: 600; }
.muted { color: ${colors.muted}; }
.qr { position: relative; min-height: 0; aspect-ratio: 1; }
.qr svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
.instruction { font-weight: 600; }
footer { border-top: 0.3mm solid ${colors.border}; }
footer bdi { display: inline-block; }
.code { font: 700 1.35em ui-monospace, monospace; }

.page section { max-height: 245mm; padding-top: 4mm; }
.page h1 { font-size: 36pt; }
.page h2 { font-size: 26pt; }
.page .qr { height: 92mm; min-width: 45mm; margin: 4mm auto; border: 1mm solid ${colors.primary.text}; border-radius: 6mm; overflow: hidden; }
.page ol { display: flex; gap: 6mm; margin: 4mm 0; padding: 0; list-style: none; }
.page li { flex: 1; }
.page li svg { display: block; width: 16mm; height: 16mm; margin: 0 auto 2mm; fill: none; stroke: ${colors.primary.text}; stroke-width: 1.4; stroke-linecap: round; stroke-linejoin: round; }
.page footer { margin-top: 4mm; padding-top: 4mm; font-size: 12pt; line-height: 1.4; }

.card { display: flex; flex-wrap: wrap; font-size: 10pt; line-height: 1.2; }
.card section { justify-content: center; width: 50%; height: 122mm; padding: 3mm 4mm; border: 0.2mm dashed ${colors.muted}; }
.card h1 { font-size: 18pt; }
.card h2 { margin-bottom: 1mm; font-size: 14pt; }
.card .qr { height: 56mm; min-width: 25mm; margin: 0 auto; }
.card .muted, .card footer { font-size: 8pt; }
.card footer { margin-top: 1.5mm; padding-top: 1.5mm; }

@media screen { main { content-visibility: auto; contain-intrinsic-size: auto 245mm; } }
`;
