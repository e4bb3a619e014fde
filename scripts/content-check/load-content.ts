import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { z } from 'zod';
import { LANGUAGES } from '../../libs/core/language';
import {
  listContentPaths,
  listItemIds,
  readContentFile,
} from '../content/content-directory';
import type { Content, Item, Translation } from './content';
import { parseFile } from './parse-file';
import { FILE_KEY, type Problem } from './problem';
import * as schemas from './schemas';

const getContentFile = (contentPath: string) =>
  `assets/content/${contentPath}.json`;

function loadInterface(problems: Problem[]): Translation[] {
  return LANGUAGES.flatMap(language => {
    const file = `libs/localization/${language}/translation.json`;
    const result = parseFile(file, schemas.interfaceStringsSchema, () =>
      JSON.parse(readFileSync(path.resolve(__dirname, '../..', file), 'utf8')),
    );
    problems.push(...result.problems);
    return result.data ? [{ file, language, strings: result.data }] : [];
  });
}

/** Missing, invalid and unknown files are omitted from `content` and listed in `problems`. */
export function loadContent(): { content: Content; problems: Problem[] } {
  const problems: Problem[] = [];
  const unreadPaths = new Set(listContentPaths());

  function loadFile<Data>(contentPath: string, schema: z.ZodType<Data>) {
    const file = getContentFile(contentPath);
    const result = parseFile(file, schema, () => readContentFile(contentPath));
    unreadPaths.delete(contentPath);
    problems.push(...result.problems);
    return { file, data: result.data };
  }

  function loadItem<Structure, Strings>(
    structurePath: string,
    structureSchema: z.ZodType<Structure>,
    stringsSchema: z.ZodType<Strings>,
  ): Item<Structure, Strings>[] {
    const { file, data: structure } = loadFile(structurePath, structureSchema);
    const translations = LANGUAGES.flatMap(language => {
      const result = loadFile(
        `${path.posix.dirname(structurePath)}/${language}`,
        stringsSchema,
      );
      return result.data
        ? [{ file: result.file, language, strings: result.data }]
        : [];
    });
    return structure ? [{ file, structure, translations }] : [];
  }

  const content: Content = {
    texts: listItemIds('texts').flatMap(id =>
      loadItem(
        `texts/${id}/text`,
        schemas.textSchema,
        schemas.textStringsSchema,
      ),
    ),
    recitations: loadItem(
      'recitations/recitations',
      schemas.recitationsSchema,
      schemas.recitationStringsSchema,
    ),
    lessons: listItemIds('lessons').flatMap(id =>
      loadItem(
        `lessons/${id}/lesson`,
        schemas.lessonSchema,
        schemas.lessonStringsSchema,
      ),
    ),
    chapters: listItemIds('chapters').flatMap(id =>
      loadItem(
        `chapters/${id}/chapter`,
        schemas.chapterSchema,
        schemas.chapterStringsSchema,
      ),
    ),
    persons: loadItem(
      'persons/persons',
      schemas.personsSchema,
      schemas.personStringsSchema,
    ),
    events: loadItem(
      'events/events',
      schemas.eventsSchema,
      schemas.eventStringsSchema,
    ),
    interfaceTranslations: loadInterface(problems),
  };
  for (const contentPath of unreadPaths) {
    problems.push({
      file: getContentFile(contentPath),
      key: FILE_KEY,
      message: 'unknown file',
    });
  }
  return { content, problems };
}
