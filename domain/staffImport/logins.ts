import { removeTitle } from '../accounts/titles';
import { foldCase, foldText } from '../text';

const MAX_BASE_LENGTH = 24;
const FALLBACK_BASE = 'staff';

/** "José Núñez", "Dr José Núñez" and "Núñez, José" give "jnunez". */
function createLoginBase(displayName: string): string {
  const name = removeTitle(displayName.split(',').reverse().join(' ').trim());
  const [firstWord = [], ...otherWords] = foldText(name)
    .normalize()
    .replace(/\(.*?\)/g, '')
    .split(' ')
    .map((word) => word.match(/[\p{L}\p{N}]\p{M}*/gu) ?? [])
    .filter((letters) => letters.length > 0);
  const lastWord = otherWords.at(-1);
  const letters = lastWord ? [...firstWord.slice(0, 1), ...lastWord] : firstWord;
  const base = letters.reduce(
    (text, letter) => (text.length + letter.length > MAX_BASE_LENGTH ? text : text + letter),
    '',
  );
  return base || FALLBACK_BASE;
}

/** Returns a function whose suggestions differ from `takenLogins` and from each other. */
export function createLoginSuggester(takenLogins: string[]): (displayName: string) => string {
  const takenKeys = new Set(takenLogins.map(foldCase));
  const lastNumbers = new Map<string, number>();

  return (displayName) => {
    const base = createLoginBase(displayName);
    let number = lastNumbers.get(base) ?? 1;
    let login = base;
    while (takenKeys.has(foldCase(login))) {
      number += 1;
      login = `${base}${number}`;
    }
    lastNumbers.set(base, number);
    takenKeys.add(foldCase(login));
    return login;
  };
}
