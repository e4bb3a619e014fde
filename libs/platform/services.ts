import type { AudioPlayer, AudioSource, RecordingFiles, Voice } from './audio';
import type {
  AppStateSource,
  Clock,
  Device,
  Haptics,
  KeepAwake,
  TimePicker,
} from './device';
import type { Notifier } from './notifier';
import type { HeadingSource, LocationSource } from './sensors';
import type { SettingsStorage, SqlConnection } from './storage';

/** Everything that touches the device. The entry point builds it and hands it to `App`. */
export interface Services {
  appState: AppStateSource;
  audioPlayer: AudioPlayer;
  chime: AudioSource;
  clock: Clock;
  database: SqlConnection;
  device: Device;
  haptics: Haptics;
  headingSource: HeadingSource;
  keepAwake: KeepAwake;
  locationSource: LocationSource;
  notifier: Notifier;
  recordingFiles: RecordingFiles;
  settingsStorage: SettingsStorage;
  TimePicker: TimePicker;
  voices: Voice[];
}
