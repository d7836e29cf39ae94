import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { extractCoreCatalog } from './lib/coreCatalog';
import { ROOT_DIRECTORY } from './lib/paths';

const outputPath = path.join(ROOT_DIRECTORY, 'src', 'i18n', 'coreCatalog.json');
writeFileSync(outputPath, `${JSON.stringify(extractCoreCatalog(), null, 2)}\n`);
console.log(`Wrote ${outputPath}`);
