import path from 'node:path';
import type { Content } from './content';
import { createProblems, type Problem } from './problem';

const listIds = (values: { id: string }[]) => values.map(({ id }) => id);

function findUnknownIds(
  file: string,
  key: string,
  ids: (string | undefined)[] | undefined,
  knownIds: string[],
): Problem[] {
  const unknownIds = (ids ?? []).filter(
    id => id !== undefined && !knownIds.includes(id),
  );
  return createProblems(
    file,
    key,
    unknownIds.map(id => `unknown id "${id}"`),
  );
}

function findDuplicateIds(
  file: string,
  key: string,
  values: { id: string }[],
): Problem[] {
  const duplicateIds = listIds(values).filter(
    (id, index, ids) => ids.indexOf(id) !== index,
  );
  return createProblems(
    file,
    key,
    duplicateIds.map(id => `duplicate id "${id}"`),
  );
}

export function checkReferences(content: Content): Problem[] {
  const textIds = content.texts.map(({ structure }) => structure.id);
  const recitationIds = content.recitations.flatMap(({ structure }) =>
    Object.keys(structure),
  );
  const personIds = content.persons.flatMap(({ structure }) =>
    listIds(structure),
  );
  const eventIds = content.events.flatMap(({ structure }) =>
    listIds(structure),
  );
  return [
    ...content.texts.flatMap(({ file, structure }) => [
      ...findUnknownIds(file, 'nextTextId', [structure.nextTextId], textIds),
      ...findUnknownIds(
        file,
        'sectionStartIds',
        structure.sectionStartIds,
        listIds(structure.segments),
      ),
    ]),
    ...content.lessons.flatMap(({ file, structure }) =>
      structure.steps.flatMap(step =>
        findUnknownIds(
          file,
          `steps.${step.id}.recitationIds`,
          step.recitationIds,
          recitationIds,
        ),
      ),
    ),
    ...content.chapters.flatMap(({ file, structure }) => [
      ...findUnknownIds(file, 'person', [structure.person], personIds),
      ...structure.timeline.flatMap(({ eventId }, index) =>
        findUnknownIds(file, `timeline.${index}.eventId`, [eventId], eventIds),
      ),
    ]),
    ...content.events.flatMap(({ file, structure }) =>
      structure.flatMap(event =>
        findUnknownIds(file, `${event.id}.textIds`, event.textIds, textIds),
      ),
    ),
  ];
}

export function checkUniqueIds(content: Content): Problem[] {
  return [
    ...content.texts.flatMap(({ file, structure }) =>
      findDuplicateIds(file, 'segments', structure.segments),
    ),
    ...content.recitations.flatMap(({ file, structure }) =>
      Object.entries(structure).flatMap(([id, segments]) =>
        findDuplicateIds(file, id, segments),
      ),
    ),
    ...content.lessons.flatMap(({ file, structure }) =>
      findDuplicateIds(file, 'steps', structure.steps),
    ),
    ...[...content.persons, ...content.events].flatMap(({ file, structure }) =>
      findDuplicateIds(file, 'id', structure),
    ),
  ];
}

export function checkDirectoryNames({
  texts,
  lessons,
  chapters,
}: Content): Problem[] {
  return [...texts, ...lessons, ...chapters]
    .filter(
      ({ file, structure }) =>
        path.basename(path.dirname(file)) !== structure.id,
    )
    .map(({ file, structure }) => ({
      file,
      key: 'id',
      message: `id "${structure.id}" differs from the directory name`,
    }));
}
