import escapeHtml from 'escape-html';
import { isRightToLeft, type Language } from '../../domain/languages';
import type patientCatalog from '../i18n/locales/en.patient.json';

/** The paths of the app's Lucide icons, whose components cannot render in Node. */
const ICON_PATHS = {
  bellRing:
    'M10.268 21a2 2 0 0 0 3.464 0 M22 8c0-2.3-.8-4.3-2-6 M3.262 15.326A1 1 0 0 0 4 17h16a1 1 0 0 0 .74-1.673C19.41 13.956 18 12.499 18 8A6 6 0 0 0 6 8c0 4.499-1.411 5.956-2.738 7.326 M4 2C2.8 3.7 2 5.7 2 8',
  check: 'M20 6 9 17l-5-5',
  megaphone:
    'M11 6a13 13 0 0 0 8.4-2.8A1 1 0 0 1 21 4v12a1 1 0 0 1-1.6.8A13 13 0 0 0 11 14H5a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2z M6 14a12 12 0 0 0 2.4 7.2 2 2 0 0 0 3.2-2.4A8 8 0 0 1 10 14 M8 6v8',
  siren:
    'M7 18v-6a5 5 0 1 1 10 0v6 M5 21a1 1 0 0 0 1 1h12a1 1 0 0 0 1-1v-1a2 2 0 0 0-2-2H7a2 2 0 0 0-2 2z M21 12h1 M18.5 4.5 18 5 M2 12h1 M12 2v1 M0 0m4.929 4.929.707.707 M12 12v6',
  wifiOff:
    'M12 20h.01 M8.5 16.429a5 5 0 0 1 7 0 M5 12.859a10 10 0 0 1 5.17-2.69 M19 12.859a10 10 0 0 0-2.007-1.523 M2 8.82a15 15 0 0 1 4.177-2.643 M22 8.82a15 15 0 0 0-11.288-3.764 M0 0m2 2 20 20',
};

function renderIcon(name: keyof typeof ICON_PATHS): string {
  return `<svg class="${name}" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}"/></svg>`;
}

/** RoomLandingView's first state as static HTML, which the site's build writes into its page. */
export function buildLaunchTemplate(
  language: Language,
  { landing, steps, unsent, noAnswer, callOutLoud }: (typeof patientCatalog)['patient'],
): string {
  return `<template lang="${language}">
    <main id="launch" lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
      <header>
        <h1>${escapeHtml(landing.title)}</h1>
        <p>${escapeHtml(landing.findingRoom)}</p>
      </header>
      <div role="alert">
        <div class="warning">
          ${renderIcon('wifiOff')}
          <h2>${escapeHtml(unsent.warning)}</h2>
          <p>${escapeHtml(unsent.advice)}</p>
        </div>
      </div>
      <button value="emergency" aria-live="polite">
        <span class="icon">${renderIcon('siren')}${renderIcon('check')}</span>
        <strong>${escapeHtml(landing.emergency)}</strong>
        <span class="hint">${escapeHtml(landing.emergencyHint)}</span>
        <span class="progress">${escapeHtml(unsent.emergency)}</span>
        <span class="sent">${escapeHtml(steps.sent)}</span>
      </button>
      <button value="regular" aria-live="polite">
        <span class="icon">${renderIcon('bellRing')}</span>
        <strong>${escapeHtml(landing.regular)}</strong>
        <span class="hint">${escapeHtml(landing.regularHint)}</span>
        <span class="progress">${escapeHtml(unsent.keepOpen)}</span>
      </button>
      <footer>
        <span class="icon">${renderIcon('megaphone')}</span>
        <p>${escapeHtml(noAnswer)}<b>${escapeHtml(callOutLoud)}</b></p>
      </footer>
    </main>
  </template>`;
}
