import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../../libs/platform';
import { appState } from './app-state';
import { createAudioPlayer } from './audio-player';
import { createDatabase } from './database';
import { createDevice } from './device';
import { haptics } from './haptics';
import { createHeadingSource } from './heading-source';
import { keepAwake } from './keep-awake';
import { locationSource } from './location-source';
import { createNotifier } from './notifier';
import { recordingFiles } from './recording-files';
import { TimePicker } from './time-picker';
import { listBundledVoices } from './voices';

/** Call once, at module scope of the entry file: it holds the splash screen and registers notifee's handlers. */
export function createNativeServices(): Services {
  return {
    appState,
    audioPlayer: createAudioPlayer(),
    chime: require('../../assets/audio/chime.wav'),
    clock: { getNow: () => Date.now() },
    database: createDatabase(),
    device: createDevice(),
    haptics,
    headingSource: createHeadingSource(),
    keepAwake,
    locationSource,
    notifier: createNotifier(),
    recordingFiles,
    settingsStorage: AsyncStorage,
    TimePicker,
    voices: listBundledVoices(),
  };
}
