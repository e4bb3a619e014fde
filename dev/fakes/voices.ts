import manifest from '../../assets/audio/voices.json';
import { LANGUAGES, type Language } from '../../libs/core/language';
import type { AudioSource, Voice } from '../../libs/platform';

export const PREVIEW_TONE_SECONDS = 4;

/** One voice per entry of the manifest, labelled as what it is: a tone, not an adhan. */
export function createPreviewVoices(
  createSource: (voiceIndex: number) => AudioSource,
): Voice[] {
  return manifest.map(({ id, labels }, index) => ({
    id,
    labels: Object.fromEntries(
      LANGUAGES.map(language => [
        language,
        `${labels[language]} (preview tone)`,
      ]),
    ) as Record<Language, string>,
    reciter: 'Generated tone, not an adhan',
    credit: 'Misbah',
    licence: 'CC0',
    durationSec: PREVIEW_TONE_SECONDS,
    source: createSource(index),
    clipName: `adhan_${id}`,
  }));
}
