import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CONTENT_DIRECTORY = path.resolve(__dirname, '../../assets/content');

/** Lists every content file as a path relative to the content directory, without its extension. */
export function listContentPaths(): string[] {
  return readdirSync(CONTENT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.json'))
    .map(file => file.replaceAll(path.sep, '/').replace(/\.json$/, ''))
    .sort();
}

export function listItemIds(
  collection: 'texts' | 'lessons' | 'chapters',
): string[] {
  return readdirSync(path.join(CONTENT_DIRECTORY, collection), {
    withFileTypes: true,
  })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name)
    .sort();
}

export function readContentFile<Content>(contentPath: string): Content {
  return JSON.parse(
    readFileSync(path.join(CONTENT_DIRECTORY, `${contentPath}.json`), 'utf8'),
  );
}

export function countWords(text: string): number {
  return text.split(/\s+/).filter(Boolean).length;
}
