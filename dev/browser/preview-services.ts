import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import { syncNotifications } from '../../libs/notifications';
import type { Services } from '../../libs/platform';
import { createFakeDeviceServices } from '../fakes/device';
import { createFakeNotifier, type FakeNotifier } from '../fakes/notifier';
import { createPhone, type Phone } from '../fakes/phone-state';
import {
  createFakeDatabase,
  createFakeSettingsStorage,
} from '../fakes/storage';
import { createPreviewVoices, PREVIEW_TONE_SECONDS } from '../fakes/voices';
import {
  createBrowserAudioPlayer,
  type BrowserAudioPlayer,
} from './audio-player';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createBrowserRecordingFiles } from './recording-files';
import { createToneUrl } from './tone';
import { readPhoneParameters } from './url-parameters';

const PERMISSION_KEY = 'preview.notifications';
const DELIVERY_INTERVAL_MS = 1_000;

export interface PreviewServices extends Services {
  phone: Phone;
  notifier: FakeNotifier;
  audioPlayer: BrowserAudioPlayer;
}

export async function createPreviewServices(
  parameters: URLSearchParams,
): Promise<PreviewServices> {
  const sqlJs = await initSqlJs({
    locateFile: () =>
      Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri,
  });
  // A phone remembers the notification permission across restarts.
  const phone = createPhone({
    ...JSON.parse(localStorage.getItem(PERMISSION_KEY) ?? '{}'),
    ...readPhoneParameters(parameters),
  });
  phone.subscribe(
    ({ notifications }) =>
      notifications &&
      localStorage.setItem(PERMISSION_KEY, JSON.stringify({ notifications })),
  );

  const services: PreviewServices = {
    ...createFakeDeviceServices(phone),
    phone,
    audioPlayer: createBrowserAudioPlayer(phone),
    chime: {
      uri: Asset.fromModule(require('../../assets/audio/chime.wav')).uri,
    },
    database: createFakeDatabase(phone, sqlJs, localStorage),
    notifier: createFakeNotifier(phone),
    recordingFiles: await createBrowserRecordingFiles(),
    settingsStorage: createFakeSettingsStorage(phone, localStorage),
    TimePicker: BrowserTimePicker,
    voices: phone.getState().hasVoices
      ? createPreviewVoices(index => ({
          uri: createToneUrl(330 + 110 * index, PREVIEW_TONE_SECONDS),
        }))
      : [],
  };
  services.notifier.setDeliveryHandler(() => syncNotifications(services));
  setInterval(services.notifier.deliverDueNotifications, DELIVERY_INTERVAL_MS);
  return services;
}
