import { readContent } from './read-content';
import type { Licence } from './types';

export function listLicences(): Licence[] {
  return readContent('catalogues/licences');
}
