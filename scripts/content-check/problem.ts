export interface Problem {
  /** Relative to the repository root. */
  file: string;
  key: string;
  message: string;
}

/** The key of a problem that concerns a whole file. */
export const FILE_KEY = '(file)';

export function createProblems(
  file: string,
  key: string,
  messages: string[],
): Problem[] {
  return messages.map(message => ({ file, key, message }));
}

export function formatCharacter(character: string): string {
  const hex = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
  return `"${character}" (U+${hex.padStart(4, '0')})`;
}

export function listUniqueMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(text.match(pattern))];
}
