import type { Language } from '../core/language';
import { readContent } from './read-content';
import type {
  Chapter,
  ChapterStrings,
  ChapterStructure,
  ChapterSummary,
  Lesson,
  LessonStrings,
  LessonStructure,
  LessonSummary,
  Person,
} from './types';

/** Lists the lessons course by course, in order. */
export function listLessons(language: Language): LessonSummary[] {
  return readContent(`catalogues/lessons-${language}`);
}

export function loadLesson(lessonId: string, language: Language): Lesson {
  const structure = readContent<LessonStructure>(`lessons/${lessonId}/lesson`);
  const strings = readContent<LessonStrings>(`lessons/${lessonId}/${language}`);
  return {
    ...structure,
    ...strings,
    steps: structure.steps.map(step => ({
      ...step,
      ...strings.steps[step.id],
    })),
  };
}

export function listChapters(language: Language): ChapterSummary[] {
  return readContent(`catalogues/chapters-${language}`);
}

export function loadChapter(chapterId: string, language: Language): Chapter {
  const structure = readContent<ChapterStructure>(
    `chapters/${chapterId}/chapter`,
  );
  const strings = readContent<ChapterStrings>(
    `chapters/${chapterId}/${language}`,
  );
  return {
    paragraphs: strings.paragraphs,
    sources: strings.sources,
    timeline: structure.timeline.map((entry, index) => ({
      ...entry,
      label: strings.timeline[index],
    })),
    questions: strings.questions.map((question, index) => ({
      ...question,
      correctIndex: structure.correctIndices[index],
    })),
  };
}

export function listPersons(language: Language): Person[] {
  const strings = readContent<Record<string, Pick<Person, 'name' | 'epithet'>>>(
    `persons/${language}`,
  );
  return readContent<Omit<Person, 'name' | 'epithet'>[]>('persons/persons').map(
    person => ({ ...person, ...strings[person.id] }),
  );
}
