/**
 * Maps a first character to the entries "\nkey\tvalue" that start with it, in insertion order.
 * Strings load much faster on Hermes than the equivalent arrays, and `indexOf` scans them natively.
 */
export type PrefixIndex = Partial<Record<string, string>>;

export type MatchMode = 'exact' | 'prefix';

export function buildPrefixIndex(
  entries: [value: string | number, keys: string[]][],
): PrefixIndex {
  const index: PrefixIndex = {};
  for (const [value, keys] of entries) {
    for (const key of keys) {
      const initial = key.charAt(0);
      index[initial] = `${index[initial] ?? ''}\n${key}\t${value}`;
    }
  }
  return index;
}

/** Returns the first `limit` distinct values whose key matches the normalized `key`. */
export function findValues(
  index: PrefixIndex,
  key: string,
  mode: MatchMode,
  limit: number,
): string[] {
  const entries = index[key.charAt(0)] ?? '';
  const pattern = mode === 'exact' ? `\n${key}\t` : `\n${key}`;
  const values = new Set<string>();
  let entryStart = entries.indexOf(pattern);
  while (entryStart >= 0 && values.size < limit) {
    const valueStart = entries.indexOf('\t', entryStart) + 1;
    const valueEnd = entries.indexOf('\n', valueStart);
    values.add(entries.slice(valueStart, valueEnd < 0 ? undefined : valueEnd));
    entryStart = entries.indexOf(pattern, valueStart);
  }
  return Array.from(values);
}
