const SAMPLE_RATE = 8_000;
const HEADER_BYTES = 44;

/** Returns the URL of a 16-bit mono WAV file of a sine tone that fades once a second. */
export function createToneUrl(
  frequencyHz: number,
  durationSec: number,
): string {
  const sampleCount = SAMPLE_RATE * durationSec;
  const file = new DataView(new ArrayBuffer(HEADER_BYTES + 2 * sampleCount));
  const writeText = (offset: number, text: string): void =>
    [...text].forEach((character, index) =>
      file.setUint8(offset + index, character.charCodeAt(0)),
    );
  writeText(0, 'RIFF');
  file.setUint32(4, file.byteLength - 8, true);
  writeText(8, 'WAVEfmt ');
  file.setUint32(16, 16, true); // format chunk size
  file.setUint16(20, 1, true); // PCM
  file.setUint16(22, 1, true); // channel count
  file.setUint32(24, SAMPLE_RATE, true);
  file.setUint32(28, 2 * SAMPLE_RATE, true); // bytes per second
  file.setUint16(32, 2, true); // bytes per frame
  file.setUint16(34, 16, true); // bits per sample
  writeText(36, 'data');
  file.setUint32(40, 2 * sampleCount, true);
  for (let index = 0; index < sampleCount; index += 1) {
    const seconds = index / SAMPLE_RATE;
    file.setInt16(
      HEADER_BYTES + 2 * index,
      6_000 *
        Math.exp(-4 * (seconds % 1)) *
        Math.sin(2 * Math.PI * frequencyHz * seconds),
      true,
    );
  }
  return URL.createObjectURL(new Blob([file], { type: 'audio/wav' }));
}
