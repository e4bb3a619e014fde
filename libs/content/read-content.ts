import { CONTENT_FILES } from './generated/content-files';

/**
 * Loads the JSON file at `path`, given without its extension. `Content` is
 * trusted: the content check validates every file against the same types.
 */
export function readContent<Content>(path: string): Content {
  return CONTENT_FILES[path]() as Content;
}
