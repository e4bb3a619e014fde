import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { listFiles, runCommand, type PhonePlatform } from './tools';

interface ReactNativeConfig {
  dependencies: Record<
    string,
    { platforms: { android?: { sourceDir: string } } }
  >;
}

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

const MANIFEST_NAME = 'AndroidManifest.xml';

function runAutolinking<Result>(
  command: string,
  platform: PhonePlatform,
): Result {
  return JSON.parse(
    runCommand('npx', [
      'expo-modules-autolinking',
      command,
      '--json',
      '--platform',
      platform,
    ]),
  );
}

/** Throws if autolinking or codegen fails. Returns the number of autolinked React Native libraries. */
export function checkNativeModules(
  platform: PhonePlatform,
  outputDirectory: string,
): number {
  const { dependencies } = runAutolinking<ReactNativeConfig>(
    'react-native-config',
    platform,
  );
  runAutolinking('resolve', platform);
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '-p',
    '.',
    '-t',
    platform,
    '-o',
    outputDirectory,
  ]);
  if (listFiles(outputDirectory).length === 0) {
    throw new Error(`Codegen wrote no file to ${outputDirectory}`);
  }
  return Object.keys(dependencies).length;
}

function readArchiveManifest(path: string): string {
  const files = unzipSync(readFileSync(path), {
    filter: ({ name }) => name === MANIFEST_NAME,
  });
  return strFromU8(files[MANIFEST_NAME]);
}

/** Reads the source manifests and the manifests of prebuilt archives, such as notifee's core. */
function readManifests(sourceDirectory: string): string[] {
  const paths = listFiles(sourceDirectory);
  const manifestPaths = paths.filter(path =>
    /\/src\/(main|release)\/AndroidManifest\w*\.xml$/.test(path),
  );
  const archivePaths = paths.filter(path => /\/libs\/.*\.aar$/.test(path));
  return [
    ...manifestPaths.map(path => readFileSync(path, 'utf8')),
    ...archivePaths.map(readArchiveManifest),
  ];
}

export function readAppManifests(): string[] {
  return ['main', 'release'].map(sourceSet =>
    readFileSync(`android/app/src/${sourceSet}/${MANIFEST_NAME}`, 'utf8'),
  );
}

/** Covers the autolinked npm packages, not the Maven dependencies that Gradle downloads. */
export function readLibraryManifests(): string[] {
  const { dependencies } = runAutolinking<ReactNativeConfig>(
    'react-native-config',
    'android',
  );
  const { modules } = runAutolinking<ExpoModules>('resolve', 'android');
  const projects = [
    ...Object.values(dependencies).flatMap(
      ({ platforms }) => platforms.android ?? [],
    ),
    ...modules.flatMap(module => module.projects),
  ];
  return projects.flatMap(({ sourceDir }) => readManifests(sourceDir));
}
