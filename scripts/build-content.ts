/** Writes libs/content/generated/: the catalogues, and a map of lazy require calls for every content file. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../libs/core/language';
import {
  buildChapterCatalogue,
  buildLessonCatalogue,
  buildPhraseIndex,
  buildTextCatalogue,
} from './content/catalogues';
import { listContentPaths } from './content/content-directory';
import { buildLicenceCatalogue } from './content/licences';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../libs/content/generated');

const catalogues: Record<string, unknown> = {
  'phrase-index': buildPhraseIndex(),
  licences: buildLicenceCatalogue(),
};
for (const language of LANGUAGES) {
  catalogues[`texts-${language}`] = buildTextCatalogue(language);
  catalogues[`lessons-${language}`] = buildLessonCatalogue(language);
  catalogues[`chapters-${language}`] = buildChapterCatalogue(language);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, catalogue] of Object.entries(catalogues)) {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.json`),
    JSON.stringify(catalogue),
  );
}

const entries = [
  ...Object.keys(catalogues).map(
    name => `  'catalogues/${name}': () => require('./${name}.json'),`,
  ),
  ...listContentPaths().map(
    contentPath =>
      `  '${contentPath}': () => require('../../../assets/content/${contentPath}.json'),`,
  ),
];
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'content-files.ts'),
  `export const CONTENT_FILES: Record<string, () => unknown> = {\n${entries.join('\n')}\n};\n`,
);
