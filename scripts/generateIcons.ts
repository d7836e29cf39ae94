// Draws the app icons in assets/ from the brand mark. Run with `npm run icons`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';

/** Lucide's bell-ring icon (ISC license), on a 24-unit grid. */
const BELL_PATHS = [
  'M10.268 21a2 2 0 0 0 3.464 0',
  'M22 8c0-2.3-.8-4.3-2-6',
  'M3.262 15.326A1 1 0 0 0 4 17h16a1 1 0 0 0 .74-1.673C19.41 13.956 18 12.499 18 8A6 6 0 0 0 6 8c0 4.499-1.411 5.956-2.738 7.326',
  'M4 2C2.8 3.7 2 5.7 2 8',
];
const GRID_SIZE = 24;

interface IconSpec {
  sizePx: number;
  /** The bell's share of the side; 0 omits it. */
  bellRatio: number;
  /** The gradient's corner radius as a share of the side; null leaves the background transparent. */
  cornerRatio: number | null;
}

const ICON_SPECS: Record<string, IconSpec> = {
  // iOS and Android launchers apply their own masks. Android's keeps only the central 61%.
  icon: { sizePx: 1024, bellRatio: 0.58, cornerRatio: 0 },
  'adaptive-icon-foreground': { sizePx: 1024, bellRatio: 0.4, cornerRatio: null },
  'adaptive-icon-background': { sizePx: 512, bellRatio: 0, cornerRatio: 0 },
  'splash-icon': { sizePx: 512, bellRatio: 0.55, cornerRatio: 0.27 },
  favicon: { sizePx: 96, bellRatio: 0.66, cornerRatio: 0.24 },
  'notification-icon': { sizePx: 96, bellRatio: 0.92, cornerRatio: null },
};

function buildSvg({ sizePx, bellRatio, cornerRatio }: IconSpec): string {
  const offset = (sizePx * (1 - bellRatio)) / 2;
  const scale = (sizePx * bellRatio) / GRID_SIZE;
  const background =
    cornerRatio === null
      ? ''
      : `<rect width="100%" height="100%" rx="${sizePx * cornerRatio}" fill="url(#brand)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
    <linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="#D81E5B"/><stop offset="1" stop-color="#0058A4"/>
    </linearGradient>
    ${background}
    <g transform="translate(${offset} ${offset}) scale(${scale})" fill="none" stroke="#FFFFFF"
      stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round">
      ${BELL_PATHS.map((pathData) => `<path d="${pathData}"/>`).join('')}
    </g>
  </svg>`;
}

for (const [name, spec] of Object.entries(ICON_SPECS)) {
  writeFileSync(path.resolve('assets', `${name}.png`), new Resvg(buildSvg(spec)).render().asPng());
}
