/** Builds and checks what can be built for both phones without a platform SDK. */
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildReleaseBundle } from './phone-build/bundle';
import {
  checkNativeModules,
  readAppManifests,
  readLibraryManifests,
} from './phone-build/native-modules';
import {
  findDevelopmentFiles,
  findForbiddenPermissions,
  findNetworkAccess,
  findOversizedBytecode,
  mergePermissions,
} from './phone-build/rules';
import { runCommand, type PhonePlatform } from './phone-build/tools';

const OUTPUT_DIRECTORY = 'build/phone';

const formatSize = (bytes: number) => `${(bytes / 1_000_000).toFixed(2)} MB`;

function checkPlatform(platform: PhonePlatform): string[] {
  const outputDirectory = join(OUTPUT_DIRECTORY, platform);
  const libraryCount = checkNativeModules(
    platform,
    join(outputDirectory, 'codegen'),
  );
  const bundle = buildReleaseBundle(platform, outputDirectory);
  console.log(
    `${platform}: bytecode ${formatSize(bundle.bytecodeBytes)} (${formatSize(bundle.gzippedBytecodeBytes)} gzipped), ` +
      `assets ${formatSize(bundle.assetBytes)}, ${libraryCount} autolinked libraries`,
  );
  return [
    ...findDevelopmentFiles(bundle.sources),
    ...findNetworkAccess(bundle.sources),
    ...findOversizedBytecode(bundle.gzippedBytecodeBytes),
  ].map(violation => `${platform}: ${violation}`);
}

function checkPermissions(): string[] {
  const permissions = mergePermissions(
    readAppManifests(),
    readLibraryManifests(),
  );
  console.log(
    `Release permissions: ${permissions.join(', ').replaceAll('android.permission.', '')}`,
  );
  return findForbiddenPermissions(permissions);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
runCommand('npx', ['expo-modules-autolinking', 'verify']);

const violations = [
  ...checkPermissions(),
  ...checkPlatform('android'),
  ...checkPlatform('ios'),
];
violations.forEach(violation => console.error(violation));
process.exitCode = violations.length > 0 ? 1 : 0;
