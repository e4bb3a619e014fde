import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface CuratedNames {
  name: string;
  localNames: Record<string, string>;
  aliases: string[];
}

export const LOCAL_LANGUAGES = ['ar', 'fa', 'ur', 'az', 'tr', 'fr', 'es'];

/** Returns the rows of curated-names.csv by city id. An empty cell means the English name. */
export function readCuratedNames(): Map<string, CuratedNames> {
  const csv = readFileSync(path.join(__dirname, 'curated-names.csv'), 'utf8');
  const [, ...lines] = csv.trim().split('\n');
  return new Map(
    lines.map(line => {
      const [id = '', name = '', ...cells] = line.split(',');
      const localNames = Object.fromEntries(
        LOCAL_LANGUAGES.flatMap((language, index) =>
          cells[index] ? [[language, cells[index]]] : [],
        ),
      );
      const aliases = (cells[LOCAL_LANGUAGES.length] ?? '')
        .split(';')
        .filter(Boolean);
      return [id, { name, localNames, aliases }];
    }),
  );
}
