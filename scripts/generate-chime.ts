/** Synthesizes the alert chime into assets/audio/ and both native projects. Needs ffmpeg on PATH. */
import { copyFileSync } from 'node:fs';
import {
  ANDROID_SOUND_DIRECTORY,
  ASSET_DIRECTORY,
  encodeAudio,
  IOS_SOUND_DIRECTORY,
} from './audio/ffmpeg';

const SAMPLE_RATE = 44_100;
const DURATION_SEC = 4;
const ATTACK_SEC = 0.008;
const FADE_OUT_SEC = 1;
const PEAK_AMPLITUDE = 0.7;

/** D5, A5, F#5: a major triad in the range that phone speakers reproduce. */
const STRIKES = [
  { startSec: 0, frequencyHz: 587.33, gain: 1 },
  { startSec: 0.42, frequencyHz: 880, gain: 0.7 },
  { startSec: 0.84, frequencyHz: 739.99, gain: 0.9 },
];

/** The detuned second partial adds a bell's slow beat; higher partials decay sooner. */
const PARTIALS = [
  { ratio: 1, gain: 1, decaySec: 1.05 },
  { ratio: 1.003, gain: 0.2, decaySec: 1.3 },
  { ratio: 2, gain: 0.22, decaySec: 0.6 },
  { ratio: 3.01, gain: 0.08, decaySec: 0.3 },
  { ratio: 4.18, gain: 0.035, decaySec: 0.14 },
];

/** A raised-cosine ramp from 0 to 1, clamped outside that range. */
function calculateRamp(fraction: number): number {
  return (1 - Math.cos(Math.PI * Math.min(Math.max(fraction, 0), 1))) / 2;
}

function calculateSample(timeSec: number): number {
  let sample = 0;
  for (const strike of STRIKES.filter(({ startSec }) => startSec <= timeSec)) {
    const elapsedSec = timeSec - strike.startSec;
    for (const { ratio, gain, decaySec } of PARTIALS) {
      const envelope =
        calculateRamp(elapsedSec / ATTACK_SEC) *
        Math.exp(-elapsedSec / decaySec);
      sample +=
        strike.gain *
        gain *
        envelope *
        Math.sin(2 * Math.PI * strike.frequencyHz * ratio * elapsedSec);
    }
  }
  return sample * calculateRamp((DURATION_SEC - timeSec) / FADE_OUT_SEC);
}

const samples = Float32Array.from(
  { length: SAMPLE_RATE * DURATION_SEC },
  (_, index) => calculateSample(index / SAMPLE_RATE),
);
const peak = samples.reduce(
  (maximum, sample) => Math.max(maximum, Math.abs(sample)),
  0,
);
const pcm = Buffer.from(
  samples.map(sample => (sample * PEAK_AMPLITUDE) / peak).buffer,
);
const inputArguments = [
  '-f',
  'f32le',
  '-ar',
  String(SAMPLE_RATE),
  '-i',
  'pipe:0',
];

encodeAudio(
  [...inputArguments, '-c:a', 'pcm_s16le'],
  `${ASSET_DIRECTORY}/chime.wav`,
  pcm,
);
encodeAudio(
  [...inputArguments, '-c:a', 'libvorbis', '-q:a', '5'],
  `${ANDROID_SOUND_DIRECTORY}/chime.ogg`,
  pcm,
);
copyFileSync(
  `${ASSET_DIRECTORY}/chime.wav`,
  `${IOS_SOUND_DIRECTORY}/chime.wav`,
);
