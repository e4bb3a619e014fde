import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { PlaybackRequest, PlaybackStatus } from '../../libs/platform';

type FinalState = Exclude<PlaybackStatus['state'], 'playing'>;

export interface Playback {
  /** Releases the player without a further status. */
  stop(): void;
  /** Releases the player and reports `interrupted`. */
  interrupt(): void;
}

const UPDATE_INTERVAL_MS = 250;
const START_TIMEOUT_MS = 5_000;
/** iOS can report the pause at the end of the file before `didJustFinish`. */
const END_TOLERANCE_SEC = 0.5;

function findFinalState(
  status: AudioStatus,
  hasStarted: boolean,
): FinalState | undefined {
  if (status.error) {
    return 'failed';
  }
  if (status.didJustFinish) {
    return 'finished';
  }
  if (hasStarted && status.timeControlStatus === 'paused') {
    return status.duration - status.currentTime < END_TOLERANCE_SEC
      ? 'finished'
      : 'interrupted';
  }
  return undefined;
}

/** Plays one request. Any pause is final, because expo-audio would resume the player after a call. */
export function startPlayback(
  request: PlaybackRequest,
  onStatus: (status: PlaybackStatus) => void,
): Playback {
  const playsInSilentMode = request.trigger === 'user';
  // iOS rejects background playback that respects the silent switch.
  const shouldPlayInBackground = playsInSilentMode || Platform.OS === 'android';

  let player: AudioPlayer | undefined;
  let startTimer: ReturnType<typeof setTimeout> | undefined;
  let progress = { positionSec: 0, durationSec: 0 };
  let hasStarted = false;
  let isStopped = false;

  function stop() {
    if (isStopped) {
      return;
    }
    isStopped = true;
    clearTimeout(startTimer);
    player?.pause();
    player?.remove();
    player?.release();
    setIsAudioActiveAsync(false).catch(console.warn);
  }

  function finish(state: FinalState) {
    if (!isStopped) {
      stop();
      onStatus({ state, ...progress });
    }
  }

  function handleStatus(status: AudioStatus) {
    progress = {
      positionSec: status.currentTime,
      durationSec: status.duration,
    };
    const finalState = findFinalState(status, hasStarted);
    if (finalState) {
      finish(finalState);
    } else if (status.playing && !isStopped) {
      hasStarted = true;
      clearTimeout(startTimer);
      onStatus({ state: 'playing', ...progress });
    }
  }

  async function start() {
    await setAudioModeAsync({
      playsInSilentMode,
      shouldPlayInBackground,
      interruptionMode: 'doNotMix',
    });
    if (!isStopped) {
      await setIsAudioActiveAsync(true);
    }
    if (isStopped) {
      return;
    }
    // By default iOS deactivates the session 100 ms after a pause, which would stop the next playback.
    player = createAudioPlayer(request.source, {
      updateInterval: UPDATE_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    player.addListener('playbackStatusUpdate', handleStatus);
    if (shouldPlayInBackground) {
      // Without this, Android stops background playback after about 3 minutes.
      player.setActiveForLockScreen(true, { title: request.title });
    }
    // When silent mode blocks playback on Android, `play` does nothing and emits no status.
    startTimer = setTimeout(
      () => finish(player?.isLoaded ? 'interrupted' : 'failed'),
      START_TIMEOUT_MS,
    );
    player.play();
  }

  start().catch(() => finish('failed'));
  return { stop, interrupt: () => finish('interrupted') };
}
