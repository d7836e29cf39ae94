import escapeHtml from 'escape-html';
import { BellRing, Megaphone, Siren, WifiOff, type LucideIcon } from 'lucide-react';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { isRightToLeft, type Language } from '../../domain/languages';
import type coreCatalog from '../i18n/coreCatalog.json';

function renderIcon(icon: LucideIcon): string {
  return renderToStaticMarkup(createElement(icon, { 'aria-hidden': true }));
}

/** RoomLandingView's first state as static HTML, which the site's build writes into its page. */
export function buildLaunchTemplate(
  language: Language,
  { landing, unsent, noAnswer, callOutLoud }: (typeof coreCatalog)['patient'],
): string {
  return `<template lang="${language}">
    <main id="launch" lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
      <header>
        <h1>${escapeHtml(landing.title)}</h1>
        <p>${escapeHtml(landing.findingRoom)}</p>
      </header>
      <div role="alert">
        <div class="warning">
          ${renderIcon(WifiOff)}
          <h2>${escapeHtml(unsent.warning)}</h2>
          <p>${escapeHtml(unsent.advice)}</p>
        </div>
      </div>
      <button value="emergency" aria-live="polite">
        <span class="icon">${renderIcon(Siren)}</span>
        <strong>${escapeHtml(landing.emergency)}</strong>
        <span class="hint">${escapeHtml(landing.emergencyHint)}</span>
        <span class="progress">${escapeHtml(unsent.emergency)}</span>
      </button>
      <button value="regular" aria-live="polite">
        <span class="icon">${renderIcon(BellRing)}</span>
        <strong>${escapeHtml(landing.regular)}</strong>
        <span class="hint">${escapeHtml(landing.regularHint)}</span>
        <span class="progress">${escapeHtml(unsent.keepOpen)}</span>
      </button>
      <footer>
        <span class="icon">${renderIcon(Megaphone)}</span>
        <p>${escapeHtml(noAnswer)}<b>${escapeHtml(callOutLoud)}</b></p>
      </footer>
    </main>
  </template>`;
}
