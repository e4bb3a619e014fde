import type { AudioPlayer } from '../../libs/platform';
import { measureDuration } from './audio-duration';
import { startPlayback, type Playback } from './audio-playback';

export function createAudioPlayer(): AudioPlayer {
  let playback: Playback | undefined;

  return {
    play(request, onStatus) {
      playback?.interrupt();
      playback = startPlayback(request, onStatus);
      return playback.stop;
    },
    stopAll: () => playback?.interrupt(),
    measureDuration,
  };
}
