/** Language codes without a region, most preferred first. */
export function getSystemLanguages(): string[] {
  return navigator.languages.map((languageTag) => languageTag.replace(/-.*/, ''));
}
