/** Each rule returns one message per violation. */
import ts from 'typescript';

export interface SourceFile {
  /** Relative to the project root, with forward slashes. */
  path: string;
  content: string;
}

export const MAX_GZIPPED_BYTECODE_BYTES = 8_000_000;

/** docs/privacy.md gives the reason for each. */
const ALLOWED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

const NETWORK_APIS = new Set([
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'sendBeacon',
  'createDownloadResumable',
  'createDownloadTask',
  'createUploadTask',
  'downloadAsync',
  'downloadFileAsync',
  'upload',
  'uploadAsync',
]);

const isProjectFile = ({ path }: SourceFile) => !path.includes('node_modules/');

export function findDevelopmentFiles(sources: SourceFile[]): string[] {
  return sources
    .filter(
      source =>
        isProjectFile(source) &&
        /^(dev|test)\/|\.test\.[jt]sx?$/.test(source.path),
    )
    .map(({ path }) => `${path} is development code`);
}

function isNetworkAccess(node: ts.Node): boolean {
  if (ts.isIdentifier(node)) {
    return NETWORK_APIS.has(node.text);
  }
  if (
    ts.isElementAccessExpression(node) &&
    ts.isStringLiteralLike(node.argumentExpression)
  ) {
    return NETWORK_APIS.has(node.argumentExpression.text);
  }
  // Images, fonts and audio load a remote `uri`.
  return (
    ts.isPropertyAssignment(node) &&
    node.name.getText() === 'uri' &&
    /^['"`]https?:/.test(node.initializer.getText())
  );
}

export function findNetworkAccess(sources: SourceFile[]): string[] {
  const violations: string[] = [];
  const scripts = sources.filter(
    source => isProjectFile(source) && /\.[cm]?[jt]sx?$/.test(source.path),
  );

  for (const { path, content } of scripts) {
    const file = ts.createSourceFile(
      path,
      content,
      ts.ScriptTarget.Latest,
      true,
    );
    const visitNode = (node: ts.Node) => {
      if (isNetworkAccess(node)) {
        const line =
          file.getLineAndCharacterOfPosition(node.getStart()).line + 1;
        violations.push(
          `${path}:${line} can access the network: ${node.getText()}`,
        );
      }
      ts.forEachChild(node, visitNode);
    };
    visitNode(file);
  }
  return violations;
}

function parsePermissions(manifest: string) {
  const elements =
    manifest.replace(/<!--.*?-->/gs, '').match(/<uses-permission[^>]*>/g) ?? [];
  return elements.map(element => ({
    name: element.match(/android:name\s*=\s*["']([^"']+)/)?.[1] ?? element,
    isRemoval: /tools:node\s*=\s*["']remove["']/.test(element),
  }));
}

/** Approximates Gradle's manifest merger: all declared permissions, minus the app's removals. */
export function mergePermissions(
  appManifests: string[],
  libraryManifests: string[],
): string[] {
  const appPermissions = appManifests.flatMap(parsePermissions);
  const removedNames = appPermissions
    .filter(({ isRemoval }) => isRemoval)
    .map(({ name }) => name);
  const names = [
    ...appPermissions,
    ...libraryManifests.flatMap(parsePermissions),
  ]
    .filter(({ name, isRemoval }) => !isRemoval && !removedNames.includes(name))
    .map(({ name }) => name);
  return [...new Set(names)].sort();
}

export function findForbiddenPermissions(permissions: string[]): string[] {
  return permissions
    .filter(name => !ALLOWED_PERMISSIONS.includes(name))
    .map(name => `${name} is not in the permission allowlist`);
}

export function findOversizedBytecode(gzippedBytes: number): string[] {
  return gzippedBytes > MAX_GZIPPED_BYTECODE_BYTES
    ? [
        `Gzipped bytecode is ${gzippedBytes} bytes; the limit is ${MAX_GZIPPED_BYTECODE_BYTES}`,
      ]
    : [];
}
