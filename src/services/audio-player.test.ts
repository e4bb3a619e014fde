import * as ExpoAudio from 'expo-audio';
import { Platform } from 'react-native';
import type { PlaybackRequest } from '../../libs/platform';
import { createAudioPlayer } from './audio-player';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const library = jest.mocked(ExpoAudio);
const REQUEST: PlaybackRequest = { source: 7, title: 'Fajr', trigger: 'user' };
const PLAYING = {
  playing: true,
  timeControlStatus: 'playing',
  currentTime: 3,
  duration: 180,
};
const PAUSED = { ...PLAYING, playing: false, timeControlStatus: 'paused' };

const createNativePlayer = () => ({
  isLoaded: true,
  duration: 180,
  addListener: jest.fn(),
  pause: jest.fn(),
  play: jest.fn(),
  release: jest.fn(),
  remove: jest.fn(),
  setActiveForLockScreen: jest.fn(),
});
let nativePlayer: ReturnType<typeof createNativePlayer>;

const emitStatus = (status: Partial<ExpoAudio.AudioStatus>) =>
  nativePlayer.addListener.mock.calls[0][1](status);

async function startPlayback(request = REQUEST) {
  const audioPlayer = createAudioPlayer();
  const onStatus = jest.fn();
  const stop = audioPlayer.play(request, onStatus);
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...audioPlayer,
    onStatus,
    stop,
    getStates: () => onStatus.mock.calls.map(([status]) => status.state),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  nativePlayer = createNativePlayer();
  library.createAudioPlayer.mockReturnValue(nativePlayer as never);
  library.setAudioModeAsync.mockResolvedValue();
  library.setIsAudioActiveAsync.mockResolvedValue();
});

describe('play', () => {
  test('plays a user request in silent mode and in the background', async () => {
    await startPlayback();
    expect(library.setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
  });

  test('respects silent mode for an automatic request, in the background only on Android', async () => {
    await startPlayback({ ...REQUEST, trigger: 'automatic' });
    expect(library.setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: false,
      shouldPlayInBackground: Platform.OS === 'android',
      interruptionMode: 'doNotMix',
    });
  });

  test('activates the lock screen controls', async () => {
    await startPlayback();
    expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(true, {
      title: 'Fajr',
    });
  });

  test('reports progress', async () => {
    const { onStatus } = await startPlayback();
    emitStatus(PLAYING);
    expect(onStatus).toHaveBeenCalledWith({
      state: 'playing',
      positionSec: 3,
      durationSec: 180,
    });
  });

  test('ignores the paused status before playback starts', async () => {
    const { getStates } = await startPlayback();
    emitStatus(PAUSED);
    expect(getStates()).toEqual([]);
  });

  test.each([
    ['finished', 'the end event', { ...PAUSED, didJustFinish: true }],
    [
      'finished',
      'a pause at the end of the file',
      { ...PAUSED, currentTime: 179.9 },
    ],
    ['interrupted', 'a pause', PAUSED],
    ['failed', 'an error', { ...PAUSED, error: 'Source error' }],
  ])('reports %s after %s', async (expectedState, _description, status) => {
    const { getStates } = await startPlayback();
    emitStatus(PLAYING);
    emitStatus(status);
    expect(getStates()).toEqual(['playing', expectedState]);
  });

  test('releases the player and the session after a pause, so that it cannot resume', async () => {
    await startPlayback();
    emitStatus(PLAYING);
    emitStatus(PAUSED);
    expect(nativePlayer.release).toHaveBeenCalledTimes(1);
    expect(library.setIsAudioActiveAsync.mock.calls).toEqual([[true], [false]]);
  });

  test('reports interrupted when silent mode blocks a loaded player', async () => {
    const { getStates } = await startPlayback({
      ...REQUEST,
      trigger: 'automatic',
    });
    jest.runAllTimers();
    expect(getStates()).toEqual(['interrupted']);
  });

  test('reports failed when the source never loads', async () => {
    nativePlayer.isLoaded = false;
    const { getStates } = await startPlayback();
    jest.runAllTimers();
    expect(getStates()).toEqual(['failed']);
  });

  test('cancels the start timeout once playing', async () => {
    const { getStates } = await startPlayback();
    emitStatus(PLAYING);
    jest.runAllTimers();
    expect(getStates()).toEqual(['playing']);
  });

  test('reports failed when the session cannot be activated', async () => {
    library.setIsAudioActiveAsync.mockRejectedValueOnce(
      new Error('Call in progress'),
    );
    expect((await startPlayback()).getStates()).toEqual(['failed']);
  });

  test('interrupts the previous playback', async () => {
    const { play, getStates } = await startPlayback();
    play(REQUEST, jest.fn())();
    expect(getStates()).toEqual(['interrupted']);
  });

  test('reports nothing after stop', async () => {
    const { stop, getStates } = await startPlayback();
    stop();
    emitStatus(PLAYING);
    emitStatus(PAUSED);
    expect(getStates()).toEqual([]);
  });

  test('creates no player when stopped during set-up', async () => {
    createAudioPlayer().play(REQUEST, jest.fn())();
    await jest.advanceTimersByTimeAsync(0);
    expect(library.createAudioPlayer).not.toHaveBeenCalled();
  });
});

test('stopAll interrupts the current playback', async () => {
  const { stopAll, getStates } = await startPlayback();
  stopAll();
  expect(getStates()).toEqual(['interrupted']);
});

describe('measureDuration', () => {
  const { measureDuration } = createAudioPlayer();

  test('resolves to the duration and releases the player', async () => {
    const result = measureDuration('file:///a.mp3');
    emitStatus({ isLoaded: true });
    expect(await result).toBe(180);
    expect(nativePlayer.release).toHaveBeenCalled();
  });

  test('rejects a file that does not decode', async () => {
    const result = measureDuration('file:///a.txt');
    emitStatus({ error: 'Source error' });
    await expect(result).rejects.toThrow('Source error');
  });

  test('rejects a file without a duration', async () => {
    nativePlayer.duration = 0;
    const result = measureDuration('file:///a.mp3');
    emitStatus({ isLoaded: true });
    await expect(result).rejects.toThrow('positive duration');
  });

  test('rejects after the timeout', async () => {
    const result = measureDuration('file:///a.mp3');
    jest.runAllTimers();
    await expect(result).rejects.toThrow('did not load');
  });
});
