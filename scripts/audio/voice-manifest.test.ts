import { readFileSync } from 'node:fs';
import manifest from '../../assets/audio/voices.json';
import { LANGUAGES } from '../../libs/core/language';
import {
  buildClipFilter,
  parseVoiceArguments,
  renderVoiceSources,
  setRecording,
} from './voice-manifest';

const ATTRIBUTION = [
  '--reciter',
  'Name',
  '--credit',
  'Source',
  '--licence',
  'CC0',
];
const RECORDING = {
  reciter: 'Name',
  credit: 'Source',
  licence: 'CC0',
  durationSec: 168,
  asset: 'najaf.m4a',
};
const EMPTY_MANIFEST = manifest.map(entry => ({ ...entry, recording: null }));

describe('parseVoiceArguments', () => {
  const parseArguments = (...args: string[]) =>
    parseVoiceArguments(args, ['najaf', 'karbala']);

  test('defaults to a clip under 30 seconds', () => {
    expect(parseArguments('najaf', 'a.ogg', ...ATTRIBUTION)).toEqual({
      id: 'najaf',
      inputPath: 'a.ogg',
      reciter: 'Name',
      credit: 'Source',
      licence: 'CC0',
      clipEndSec: 29,
    });
  });

  test('requires the licence', () => {
    expect(() =>
      parseArguments('najaf', 'a.ogg', ...ATTRIBUTION.slice(0, 4)),
    ).toThrow('Usage:');
  });

  test('lists the valid ids for an unknown id', () => {
    expect(() => parseArguments('qom', 'a.ogg', ...ATTRIBUTION)).toThrow(
      'najaf, karbala',
    );
  });

  test.each(['30', '0', 'abc'])('rejects --clip-end %s', value => {
    expect(() =>
      parseArguments('najaf', 'a.ogg', ...ATTRIBUTION, '--clip-end', value),
    ).toThrow('--clip-end must be');
  });
});

describe('buildClipFilter', () => {
  test('fades out during the last second of the clip', () => {
    expect(buildClipFilter(22, 168)).toBe('atrim=end=22,afade=t=out:st=21:d=1');
  });

  test('ends with a recording that is shorter than the clip', () => {
    expect(buildClipFilter(29, 10)).toBe('atrim=end=10,afade=t=out:st=9:d=1');
  });
});

test('setRecording changes only the given voice', () => {
  const recordings = setRecording(EMPTY_MANIFEST, 'najaf', RECORDING).map(
    entry => entry.recording,
  );
  expect(recordings.filter(Boolean)).toEqual([RECORDING]);
});

test('renderVoiceSources requires only the recordings that are present', () => {
  const source = renderVoiceSources(
    setRecording(EMPTY_MANIFEST, 'najaf', RECORDING),
  );
  expect(source.match(/require\(.*\)/g)).toEqual(["require('./najaf.m4a')"]);
});

describe('the committed manifest', () => {
  test('matches voice-sources.ts', () => {
    expect(readFileSync('assets/audio/voice-sources.ts', 'utf8')).toBe(
      renderVoiceSources(manifest),
    );
  });

  test.each(manifest)('labels $id in every language', ({ labels }) => {
    expect(Object.keys(labels)).toEqual(LANGUAGES);
  });
});
