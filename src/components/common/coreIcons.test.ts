import { readFileSync } from 'node:fs';
import path from 'node:path';

function readIconExports(fileName: string): string[] {
  const source = readFileSync(path.join(__dirname, fileName), 'utf8');
  return source.replaceAll('lucide-react-native', 'lucide-react').match(/^export .*/gm) ?? [];
}

// TypeScript checks importers against the phone file only.
it('exports the same icons on the web as on phones', () => {
  expect(readIconExports('coreIcons.web.ts')).toEqual(readIconExports('coreIcons.ts'));
});
