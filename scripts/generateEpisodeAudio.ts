/** Generates the audio of every episode in the preview: three minutes of a soft, plucked arpeggio. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'dev/public/generated/episode.mp3';
const SAMPLE_RATE_HZ = 16_000;
const BIT_RATE_KBPS = 24;
const DURATION_S = 180;
const NOTE_INTERVAL_S = 0.375;
const NOTE_DURATION_S = 3;
const VOLUME = 0.16;

/** A minor, F, C and G, as MIDI note numbers. */
const CHORDS = [
  [57, 64, 69, 72, 76],
  [53, 60, 65, 69, 72],
  [60, 64, 67, 72, 76],
  [55, 62, 67, 71, 74],
];

/** Indexes into a chord. The pattern changes after each pass through `CHORDS`. */
const PATTERNS = [
  [0, 1, 2, 3, 4, 3, 2, 1],
  [0, 2, 1, 3, 2, 4, 3, 2],
  [0, 3, 2, 4, 1, 3, 2, 3],
];

function addNote(samples: Float32Array, startS: number, midiNote: number): void {
  const frequencyHz = 440 * 2 ** ((midiNote - 69) / 12);
  const startIndex = Math.round(startS * SAMPLE_RATE_HZ);
  for (let index = 0; index < NOTE_DURATION_S * SAMPLE_RATE_HZ; index++) {
    const timeS = index / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * frequencyHz * timeS;
    const envelope = Math.min(1, timeS / 0.01) * Math.exp(-2.2 * timeS);
    samples[startIndex + index] +=
      VOLUME * envelope * (Math.sin(phase) + 0.25 * envelope * Math.sin(2 * phase));
  }
}

function synthesizeMusic(): Int16Array {
  const samples = new Float32Array(DURATION_S * SAMPLE_RATE_HZ);
  const notesPerBar = PATTERNS[0].length;
  for (let noteIndex = 0; noteIndex * NOTE_INTERVAL_S <= DURATION_S - NOTE_DURATION_S; noteIndex++) {
    const barIndex = Math.floor(noteIndex / notesPerBar);
    const pattern = PATTERNS[Math.floor(barIndex / CHORDS.length) % PATTERNS.length];
    addNote(
      samples,
      noteIndex * NOTE_INTERVAL_S,
      CHORDS[barIndex % CHORDS.length][pattern[noteIndex % notesPerBar]],
    );
  }
  return Int16Array.from(samples, (sample) => sample * 32_767);
}

async function writeAudioFile(): Promise<void> {
  // The package can only be loaded as an ES module.
  const { Mp3Encoder } = await import('@breezystack/lamejs');
  const encoder = new Mp3Encoder(1, SAMPLE_RATE_HZ, BIT_RATE_KBPS);
  const frames = [encoder.encodeBuffer(synthesizeMusic()), encoder.flush()];
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, Buffer.concat(frames.map((bytes) => Buffer.from(bytes))));
}

void writeAudioFile();
