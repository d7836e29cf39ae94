import { flattenObject } from 'es-toolkit';
import { BUILT_IN_ROLE_NAMES } from '../../domain/accounts/builtInRoleNames';
import { LANGUAGES, type Language } from '../../domain/languages';
import { readCatalog } from '../../scripts/lib/catalogFiles';

function readTexts(language: Language): Record<string, string> {
  return flattenObject(readCatalog(language));
}

/** Maps each key that `language` needs, in all its plural forms, to the English text. */
function listSourceTexts(language: Language): Record<string, string> {
  const englishTexts = readTexts('en');
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const entries = Object.entries(englishTexts).flatMap(([key, text]) => {
    const baseKey = key.replace(/_(one|other)$/, '');
    if (!(`${baseKey}_one` in englishTexts)) return [[key, text]];
    return pluralCategories.map((category) => [
      `${baseKey}_${category}`,
      englishTexts[`${baseKey}_other`],
    ]);
  });
  return Object.fromEntries(entries);
}

/** A form for exactly zero, one or two can spell its number as a word. */
function listPlaceholders(key: string, text: string): string[] {
  const placeholders = [...new Set(text.match(/{{.*?}}/g))].sort();
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return placeholders.filter((placeholder) => !(isCountOptional && placeholder === '{{count}}'));
}

describe.each(LANGUAGES)('the %s catalog', (language) => {
  const texts = readTexts(language);
  const sourceTexts = listSourceTexts(language);

  test('has exactly the English keys, with its own plural forms', () => {
    expect(Object.keys(texts).sort()).toEqual(Object.keys(sourceTexts).sort());
  });

  test('keeps every placeholder', () => {
    const mismatchedEntries = Object.entries(texts).filter(
      ([key, text]) =>
        listPlaceholders(key, text).join() !== listPlaceholders(key, sourceTexts[key] ?? '').join(),
    );
    expect(mismatchedEntries).toEqual([]);
  });

  test('names the built-in roles as the server does', () => {
    const roleNames = Object.entries(texts).filter(([key]) => key.startsWith('role.'));
    expect(BUILT_IN_ROLE_NAMES[language]).toEqual(roleNames.map(([, name]) => name));
  });

  test('has no empty text', () => {
    expect(Object.entries(texts).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

// A text takes its direction from its first letter, so U+200F must precede a Latin name.
test('no Arabic sentence starts with a placeholder', () => {
  const sentences = Object.values(readTexts('ar')).filter((text) =>
    /\p{Script=Arabic}/u.test(text),
  );
  expect(sentences.filter((text) => text.startsWith('{{'))).toEqual([]);
});

// Without U+2068 and U+2069 around it, the room "204 B" reads "B 204" inside an Arabic sentence.
test('Arabic texts isolate the direction of every inserted name', () => {
  const texts = Object.values(readTexts('ar'));
  expect(texts.filter((text) => /(?<!\u2068){{(?!count)/.test(text))).toEqual([]);
});
