import { useMemo } from 'react';
import type { Recording } from '../../../libs/database';
import { useLocale } from '../../../libs/localization';
import { findSelectedVoice } from '../../../libs/notifications';
import { useServices, type AudioSource } from '../../../libs/platform';
import { useAppSelector, useSetting } from '../../../libs/redux';

/** A bundled voice or an imported recording. */
export interface VoiceChoice {
  id: string;
  name: string;
  description: string;
  source: AudioSource;
  recording?: Recording;
}

export function useVoices(): {
  choices: VoiceChoice[];
  selected?: VoiceChoice;
} {
  const { voices, recordingFiles } = useServices();
  const locale = useLocale();
  const recordings = useAppSelector(state => state.userData.recordings);
  const adhanVoiceId = useSetting('adhanVoiceId');
  return useMemo(() => {
    const formatLength = (durationSec: number): string =>
      locale.formatDuration(durationSec, { omitsHours: true });
    const choices: VoiceChoice[] = [
      ...voices.map(({ id, labels, reciter, durationSec, source }) => ({
        id,
        name: labels[locale.language],
        description: locale.joinParts([reciter, formatLength(durationSec)]),
        source,
      })),
      ...recordings.map(recording => ({
        id: recording.id,
        name: recording.name,
        description: formatLength(recording.durationSec),
        source: { uri: recordingFiles.getUri(recording.fileName) },
        recording,
      })),
    ];
    const selectedId = findSelectedVoice(voices, recordings, adhanVoiceId)?.id;
    return { choices, selected: choices.find(({ id }) => id === selectedId) };
  }, [adhanVoiceId, locale, recordingFiles, recordings, voices]);
}
