/** Adds or replaces a voice's recording and alert clips; see docs/voices.md. Needs ffmpeg on PATH. */
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { VoiceEntry } from '../src/services/voices';
import {
  ANDROID_SOUND_DIRECTORY,
  ASSET_DIRECTORY,
  encodeAudio,
  IOS_SOUND_DIRECTORY,
  probeDuration,
} from './audio/ffmpeg';
import {
  buildClipFilter,
  parseVoiceArguments,
  renderVoiceSources,
  setRecording,
} from './audio/voice-manifest';

const MANIFEST_PATH = `${ASSET_DIRECTORY}/voices.json`;

function addVoice(args: string[]) {
  const manifest: VoiceEntry[] = JSON.parse(
    readFileSync(MANIFEST_PATH, 'utf8'),
  );
  const voiceIds = manifest.map(entry => entry.id);
  const { id, inputPath, clipEndSec, ...attribution } = parseVoiceArguments(
    args,
    voiceIds,
  );
  // npm runs scripts in the project root; INIT_CWD is the caller's directory.
  const absolutePath = resolve(process.env.INIT_CWD ?? '.', inputPath);
  const durationSec = probeDuration(absolutePath);

  const asset = `${id}.m4a`;
  const input = ['-i', absolutePath];
  const clip = [...input, '-af', buildClipFilter(clipEndSec, durationSec)];
  encodeAudio(
    [
      ...input,
      '-ar',
      '44100',
      '-c:a',
      'aac',
      '-b:a',
      '96k',
      '-movflags',
      '+faststart',
    ],
    `${ASSET_DIRECTORY}/${asset}`,
  );
  encodeAudio(
    [...clip, '-ar', '44100', '-c:a', 'libvorbis', '-q:a', '4'],
    `${ANDROID_SOUND_DIRECTORY}/adhan_${id}.ogg`,
  );
  encodeAudio(
    [...clip, '-ar', '22050', '-c:a', 'pcm_s16le'],
    `${IOS_SOUND_DIRECTORY}/adhan_${id}.wav`,
  );

  const updatedManifest = setRecording(manifest, id, {
    ...attribution,
    durationSec: Math.round(durationSec),
    asset,
  });
  writeFileSync(MANIFEST_PATH, `${JSON.stringify(updatedManifest, null, 2)}\n`);
  writeFileSync(
    `${ASSET_DIRECTORY}/voice-sources.ts`,
    renderVoiceSources(updatedManifest),
  );
  console.log(
    `Added voice "${id}" (${Math.round(durationSec)} s). Rebuild both apps to include its clip.`,
  );
}

try {
  addVoice(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
