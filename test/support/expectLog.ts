// This is a Jest set-up file, because the logger of firebase-functions keeps the console methods
// that it finds on import.
import { format } from 'node:util';

let expectations: { pattern: RegExp; messages: string[] }[] = [];

/**
 * The current test must log a warning or error that matches `pattern`. Matching messages are left
 * out of the output; every other message is printed. Returns the list that collects them.
 */
export function expectLog(pattern: RegExp): string[] {
  const messages: string[] = [];
  expectations.push({ pattern, messages });
  return messages;
}

for (const level of ['warn', 'error'] as const) {
  const printMessage = console[level];
  console[level] = (...values: unknown[]) => {
    const matches = expectations.filter(({ pattern }) => pattern.test(format(...values)));
    for (const { messages } of matches) messages.push(format(...values));
    if (matches.length === 0) printMessage(...values);
  };
}

// firebase-functions logs each callable request at this level.
console.debug = () => undefined;

afterEach(() => {
  const patterns = expectations
    .filter(({ messages }) => messages.length === 0)
    .map(({ pattern }) => pattern);
  expectations = [];
  if (patterns.length > 0) throw new Error(`No warning or error matched ${patterns.join(', ')}`);
});
