/** Synthesises the end-of-rest sound: three rising bell tones, as 16-bit mono PCM. */
import { writeFile } from 'node:fs/promises';

const OUTPUT_URL = new URL('../../mobile/assets/rest-over.wav', import.meta.url);
const SAMPLE_RATE_HZ = 22_050;
const DURATION_SEC = 0.9;
const NOTE_FREQUENCIES_HZ = [880, 1108.73, 1318.51];
const NOTE_INTERVAL_SEC = 0.14;
const ATTACK_SEC = 0.005;
const DECAY_PER_SEC = 9;
const HEADER_BYTES = 44;

function computeAmplitude(timeSec: number): number {
  return NOTE_FREQUENCIES_HZ.reduce((sum, frequencyHz, index) => {
    const noteSec = Math.max(0, timeSec - index * NOTE_INTERVAL_SEC);
    const envelope = Math.min(1, noteSec / ATTACK_SEC) * Math.exp(-DECAY_PER_SEC * noteSec);
    const phase = 2 * Math.PI * frequencyHz * noteSec;
    return sum + envelope * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
  }, 0);
}

const samples = Array.from({ length: DURATION_SEC * SAMPLE_RATE_HZ }, (_, index) =>
  computeAmplitude(index / SAMPLE_RATE_HZ),
);
const gain = (0.9 * 0x7fff) / Math.max(...samples.map(Math.abs));
const file = Buffer.alloc(HEADER_BYTES + 2 * samples.length);
file.write('RIFF', 0);
file.writeUInt32LE(file.length - 8, 4);
file.write('WAVEfmt ', 8);
file.writeUInt32LE(16, 16); // Format chunk size
file.writeUInt16LE(1, 20); // PCM
file.writeUInt16LE(1, 22); // Channel count
file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
file.writeUInt32LE(2 * SAMPLE_RATE_HZ, 28); // Bytes per second
file.writeUInt16LE(2, 32); // Bytes per frame
file.writeUInt16LE(16, 34); // Bits per sample
file.write('data', 36);
file.writeUInt32LE(file.length - HEADER_BYTES, 40);
samples.forEach((sample, index) =>
  file.writeInt16LE(Math.round(sample * gain), HEADER_BYTES + 2 * index),
);
await writeFile(OUTPUT_URL, file);
