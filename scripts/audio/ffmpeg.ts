import { execFileSync } from 'node:child_process';

export const ASSET_DIRECTORY = 'assets/audio';
export const ANDROID_SOUND_DIRECTORY = 'android/app/src/main/res/raw';
export const IOS_SOUND_DIRECTORY = 'ios/Misbah/Sounds';

/** Writes mono audio without metadata, so that the same input gives the same bytes. */
export function encodeAudio(
  ffmpegArguments: string[],
  outputPath: string,
  input?: Buffer,
): void {
  const outputArguments = [
    '-vn',
    '-ac',
    '1',
    '-map_metadata',
    '-1',
    '-bitexact',
    outputPath,
  ];
  execFileSync(
    'ffmpeg',
    ['-v', 'error', '-y', ...ffmpegArguments, ...outputArguments],
    { input, stdio: 'pipe' },
  );
}

/** Throws if `path` has no audio stream. */
export function probeDuration(path: string): number {
  const output = execFileSync(
    'ffprobe',
    [
      '-v',
      'error',
      '-select_streams',
      'a:0',
      '-show_entries',
      'stream=index:format=duration',
      '-of',
      'json',
      path,
    ],
    { encoding: 'utf8', stdio: 'pipe' },
  );
  const {
    streams,
    format,
  }: { streams: unknown[]; format: { duration?: string } } = JSON.parse(output);
  const durationSec = Number(format.duration);
  if (streams.length === 0 || !(durationSec > 0)) {
    throw new Error(`${path} has no audio stream with a known duration`);
  }
  return durationSec;
}
