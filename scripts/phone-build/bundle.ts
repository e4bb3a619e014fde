import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import type { SourceFile } from './rules';
import { listFiles, runCommand, type PhonePlatform } from './tools';

export interface ReleaseBundle {
  sources: SourceFile[];
  bytecodeBytes: number;
  gzippedBytecodeBytes: number;
  assetBytes: number;
}

function getHermescPath(): string {
  const directory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  return `node_modules/hermes-compiler/hermesc/${directory}/hermesc`;
}

function readSources(sourceMapPath: string): SourceFile[] {
  const map: { sources: string[]; sourcesContent: (string | null)[] } =
    JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sources = map.sources.map((source, index) => ({
    path: source.replace(process.cwd(), '').replace(/^\//, ''),
    content: map.sourcesContent[index] ?? '',
  }));
  // The rules would pass vacuously if Metro changed its path format or omitted the content.
  if (
    !sources.some(({ path, content }) => path === 'index.js' && content !== '')
  ) {
    throw new Error(`${sourceMapPath} has no content for index.js`);
  }
  return sources;
}

/** Runs Metro and hermesc as the native release builds do. */
export function buildReleaseBundle(
  platform: PhonePlatform,
  outputDirectory: string,
): ReleaseBundle {
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'index.hbc');
  const assetDirectory = join(outputDirectory, 'assets');
  mkdirSync(outputDirectory, { recursive: true });

  runCommand('npx', [
    'expo',
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetDirectory}`,
  ]);
  runCommand(getHermescPath(), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const bytecode = readFileSync(bytecodePath);
  return {
    sources: readSources(sourceMapPath),
    bytecodeBytes: bytecode.length,
    gzippedBytecodeBytes: gzipSync(bytecode).length,
    assetBytes: listFiles(assetDirectory).reduce(
      (total, path) => total + statSync(path).size,
      0,
    ),
  };
}
