import coreCatalog from './coreCatalog.json';
import { i18n, initializeI18n } from './language';
import { translateCoreText, type CoreKey } from './useCoreTranslation';

function listEntries(node: object, prefix = ''): [CoreKey, string][] {
  return Object.entries(node).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}` as CoreKey, value]]
      : listEntries(value, `${prefix}${name}.`),
  );
}

it('gives the same text as i18next for every core key', () => {
  initializeI18n();
  for (const [key, text] of listEntries(coreCatalog)) {
    const names = text.match(/(?<=\{\{)\w+/g) ?? [];
    const params = Object.fromEntries(names.map((name) => [name, `<${name}> & $1`]));
    expect(translateCoreText(undefined, key, params)).toBe(i18n.t(key, { replace: params }));
  }
});

it('prefers the given catalog', () => {
  expect(translateCoreText({ common: { back: 'Atrás' } }, 'common.back')).toBe('Atrás');
});

it('falls back to English for a key that the catalog lacks', () => {
  expect(translateCoreText({ common: {} }, 'common.back')).toBe('Back');
});
