import type { z } from 'zod';
import { FILE_KEY, type Problem } from './problem';

interface ParseResult<Data> {
  data?: Data;
  problems: Problem[];
}

/** `readJson` throws if `file` is missing or is not JSON. */
export function parseFile<Data>(
  file: string,
  schema: z.ZodType<Data>,
  readJson: () => unknown,
): ParseResult<Data> {
  try {
    const { data, error } = schema.safeParse(readJson());
    const problems = (error?.issues ?? []).map(({ path, message }) => ({
      file,
      key: path.join('.') || FILE_KEY,
      message,
    }));
    return { data, problems };
  } catch (error) {
    const isMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    const message = isMissing ? 'missing file' : String(error);
    return { problems: [{ file, key: FILE_KEY, message }] };
  }
}
