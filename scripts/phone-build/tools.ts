import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

export type PhonePlatform = 'android' | 'ios';

/** Returns the standard output. Throws, with both output streams, on a non-zero exit code. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: 64 * 1024 * 1024,
    stdio: 'pipe',
  });
}

/** Lists files recursively. A missing directory has none. */
export function listFiles(directory: string): string[] {
  if (!statSync(directory, { throwIfNoEntry: false })) {
    return [];
  }
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(name => join(directory, name))
    .filter(path => statSync(path).isFile());
}
