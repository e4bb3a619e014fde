import { VOICE_SOURCES } from '../../assets/audio/voice-sources';
import manifest from '../../assets/audio/voices.json';
import type { Voice } from '../../libs/platform';

export interface VoiceEntry extends Pick<Voice, 'id' | 'labels'> {
  recording:
    | (Pick<Voice, 'reciter' | 'credit' | 'licence' | 'durationSec'> & {
        asset: string;
      })
    | null;
}

/** Returns the manifest's voices whose recording is present. */
export function listBundledVoices(): Voice[] {
  const entries: VoiceEntry[] = manifest;
  return entries.flatMap(({ id, labels, recording }): Voice[] => {
    if (!recording) {
      return [];
    }
    const { asset, ...details } = recording;
    return [
      {
        id,
        labels,
        ...details,
        source: VOICE_SOURCES[asset],
        clipName: `adhan_${id}`,
      },
    ];
  });
}
