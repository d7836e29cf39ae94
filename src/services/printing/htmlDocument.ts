import escapeHtml from 'escape-html';
import { isRightToLeft, type Language } from '../../../domain/languages';

/** Keeps the next page off the back of this one in double-sided printing. Style it as `.blank`. */
export const BLANK_PAGE = '<div class="blank">&nbsp;</div>';

/** Keeps a name or number in its own direction inside right-to-left text. */
export function isolateText(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

export function renderLanguageAttributes(language: Language): string {
  return `lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}"`;
}

interface HtmlDocument {
  language: Language;
  /** Plain text. */
  title: string;
  styles: string;
  body: string;
}

export function buildHtmlDocument({ language, title, styles, body }: HtmlDocument): string {
  return `<!doctype html>
<html ${renderLanguageAttributes(language)}>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${styles}</style>
</head>
<body>${body}</body>
</html>`;
}
