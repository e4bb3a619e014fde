import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Licence } from '../../libs/content/types';
import { dependencies } from '../../package.json';

const MODULES_DIRECTORY = path.resolve(__dirname, '../../node_modules');

/** Reads the licence files of each runtime dependency. A package that ships none is listed with its SPDX id. */
export function buildLicenceCatalogue(): Licence[] {
  return Object.keys(dependencies).map(name => {
    const readPackageFile = (file: string): string =>
      readFileSync(path.join(MODULES_DIRECTORY, name, file), 'utf8');
    const spdxId: string = JSON.parse(readPackageFile('package.json')).license;
    const licenceFiles = readdirSync(path.join(MODULES_DIRECTORY, name)).filter(
      file => /^licen[cs]e/i.test(file),
    );
    // Hard line breaks inside a paragraph would wrap badly on a phone.
    const text = licenceFiles
      .map(readPackageFile)
      .join('\n\n')
      .replace(/(\S)[ \r]*\n *(?=\S)/g, '$1 ');
    return { name, spdxId, text: text || spdxId };
  });
}
