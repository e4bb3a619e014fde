/** Validates the content and the interface strings against docs/content.md. */
import { checkArabic, listRecitedSegments } from './content-check/arabic-rules';
import {
  checkChapterCounts,
  checkTimeline,
  checkWordCount,
} from './content-check/chapter-rules';
import {
  checkRecitedGlyphs,
  checkStringGlyphs,
} from './content-check/glyph-rules';
import {
  checkDirectoryNames,
  checkReferences,
  checkUniqueIds,
} from './content-check/id-rules';
import { checkKeys, checkPlaceholders } from './content-check/key-rules';
import { listStringFiles } from './content-check/list-string-files';
import { loadContent } from './content-check/load-content';
import {
  checkCorrectIndices,
  checkOptionLengths,
} from './content-check/quiz-rules';
import { checkScript } from './content-check/script-rules';
import {
  checkLengths,
  checkUntranslatedSentences,
} from './content-check/translation-rules';

const { content, problems: fileProblems } = loadContent();
const { texts, lessons, chapters } = content;
const stringFiles = listStringFiles(content);
const recitedSegments = listRecitedSegments(content);
const events = content.events.flatMap(({ structure }) => structure);

const problems = [
  ...fileProblems,
  ...checkDirectoryNames(content),
  ...checkUniqueIds(content),
  ...checkReferences(content),
  ...stringFiles.flatMap(checkKeys),
  ...stringFiles.flatMap(checkPlaceholders),
  ...stringFiles.flatMap(checkScript),
  ...stringFiles.flatMap(checkUntranslatedSentences),
  ...stringFiles.flatMap(checkLengths),
  ...stringFiles.flatMap(checkStringGlyphs),
  ...recitedSegments.flatMap(checkArabic),
  ...recitedSegments.flatMap(checkRecitedGlyphs),
  ...checkChapterCounts(chapters),
  ...chapters.flatMap(checkWordCount),
  ...chapters.flatMap(chapter => checkTimeline(chapter, events)),
  ...checkCorrectIndices(chapters),
  ...checkOptionLengths(chapters),
];

const counts = {
  texts: texts.length,
  recitations: content.recitations.flatMap(({ structure }) =>
    Object.keys(structure),
  ).length,
  'recited segments': recitedSegments.length,
  lessons: lessons.length,
  chapters: chapters.length,
  persons: content.persons.flatMap(({ structure }) => structure).length,
  events: events.length,
  'interface languages': content.interfaceTranslations.length,
  strings: stringFiles.flatMap(({ strings }) => Object.keys(strings)).length,
};

for (const { file, key, message } of problems) {
  console.error(`${file}: ${key}: ${message}`);
}
const summary = Object.entries(counts).map(
  ([name, count]) => `${count} ${name}`,
);
console.log(`Checked ${summary.join(', ')}: ${problems.length} problems`);
process.exitCode = problems.length > 0 ? 1 : 0;
