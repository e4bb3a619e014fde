import { listBundledVoices } from './voices';

jest.mock('../../assets/audio/voice-sources', () => ({
  VOICE_SOURCES: { 'najaf.m4a': 7 },
}));
jest.mock('../../assets/audio/voices.json', () => [
  {
    id: 'najaf',
    labels: { en: 'Najaf' },
    recording: { credit: 'Source', asset: 'najaf.m4a' },
  },
  { id: 'karbala', labels: { en: 'Karbala' }, recording: null },
]);

test('lists only voices whose recording is present', () => {
  expect(listBundledVoices()).toEqual([
    {
      id: 'najaf',
      labels: { en: 'Najaf' },
      credit: 'Source',
      source: 7,
      clipName: 'adhan_najaf',
    },
  ]);
});
