import type { Language } from '../core/language';

/** A bundled asset's module id, or a file. */
export type AudioSource = number | { uri: string };

export interface PlaybackRequest {
  source: AudioSource;
  /** Shown on the lock screen. */
  title: string;
  /** `user` plays in silent mode and with the screen locked; `automatic` respects silent mode. */
  trigger: 'user' | 'automatic';
}

export interface PlaybackStatus {
  /** Every state except `playing` is final: playback does not resume after a call. */
  state: 'playing' | 'finished' | 'interrupted' | 'failed';
  positionSec: number;
  durationSec: number;
}

export interface AudioPlayer {
  /**
   * Interrupts any current playback and starts `request`. Never throws: errors arrive as `failed`.
   * The returned function stops this playback without a further status.
   */
  play(
    request: PlaybackRequest,
    onStatus: (status: PlaybackStatus) => void,
  ): () => void;
  stopAll(): void;
  /** Resolves to the duration in seconds, and rejects if `uri` does not decode as audio. */
  measureDuration(uri: string): Promise<number>;
}

/** A bundled adhan recording. */
export interface Voice {
  id: string;
  labels: Record<Language, string>;
  reciter: string;
  credit: string;
  licence: string;
  durationSec: number;
  source: AudioSource;
  /** The clip under 30 s that the OS alert plays. */
  clipName: `adhan_${string}`;
}

export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Imported recordings. They are addressed by file name, because iOS moves the app's directory on update. */
export interface RecordingFiles {
  /** Resolves to undefined if the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  copyFile(file: PickedFile, fileName: string): Promise<void>;
  getUri(fileName: string): string;
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
