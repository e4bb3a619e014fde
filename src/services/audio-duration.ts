import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

const LOAD_TIMEOUT_MS = 10_000;

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(
      () =>
        reject(new Error(`Audio did not load within ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    player.addListener('playbackStatusUpdate', status => {
      if (status.error) {
        reject(new Error(`Audio failed to load: ${status.error}`));
      } else if (status.isLoaded) {
        resolve();
      }
    });
  }).finally(() => clearTimeout(timer));
}

export async function measureDuration(uri: string): Promise<number> {
  const player = createAudioPlayer({ uri });
  try {
    await waitUntilLoaded(player);
    const { duration } = player;
    if (!(duration > 0)) {
      throw new Error(
        `Expected a positive duration for ${uri}, received ${duration}`,
      );
    }
    return duration;
  } finally {
    player.remove();
    player.release();
  }
}
