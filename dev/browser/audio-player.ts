import { Asset } from 'expo-asset';
import type {
  AudioPlayer,
  PlaybackRequest,
  PlaybackStatus,
} from '../../libs/platform';
import type { Phone } from '../fakes/phone-state';

export interface BrowserAudioPlayer extends AudioPlayer {
  /** Every playback so far, with its latest state. */
  playbacks: (PlaybackRequest & {
    state: PlaybackStatus['state'] | 'stopped';
  })[];
}

export function createBrowserAudioPlayer(phone: Phone): BrowserAudioPlayer {
  const playbacks: BrowserAudioPlayer['playbacks'] = [];
  let interruptCurrent: (() => void) | undefined;

  return {
    playbacks,
    play(request, onStatus) {
      interruptCurrent?.();
      const { uri } =
        typeof request.source === 'number'
          ? Asset.fromModule(request.source)
          : request.source;
      const audio = new Audio(
        phone.getState().isAudioBroken ? 'data:audio/wav,' : uri,
      );
      const playback: BrowserAudioPlayer['playbacks'][number] = {
        ...request,
        state: 'playing',
      };
      playbacks.push(playback);

      const changeState = (state: typeof playback.state): void => {
        if (playback.state !== 'playing') {
          return;
        }
        playback.state = state;
        if (state !== 'playing') {
          audio.pause();
        }
        if (state !== 'stopped') {
          onStatus({
            state,
            positionSec: audio.currentTime,
            durationSec: audio.duration || 0,
          });
        }
      };
      audio.ontimeupdate = () => changeState('playing');
      audio.onended = () => changeState('finished');
      audio.play().catch(() => changeState('failed'));
      interruptCurrent = () => changeState('interrupted');
      return () => changeState('stopped');
    },
    stopAll: () => interruptCurrent?.(),
    measureDuration: uri =>
      new Promise((resolve, reject) => {
        const audio = new Audio(uri);
        audio.onloadedmetadata = () => resolve(audio.duration);
        audio.onerror = () =>
          reject(new Error(`uri=${uri} does not decode as audio`));
      }),
  };
}
