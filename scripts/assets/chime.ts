import type { Output } from './output';

const RATE = 22_050;
const SECONDS = 0.6;
const LOUDNESS = 0.3;
const ATTACK = 0.02;
const DECAY = 0.16;
const RELEASE = 0.15;

/** C5 and then G5: a rising fifth, low enough for ears that find high notes sharp. */
const NOTES = [
  { hertz: 523.25, start: 0 },
  { hertz: 783.99, start: 0.16 },
];

/** Rises from 0 to 1 with no corner, since a corner is heard as a click. */
const ease = (part: number): number => (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, part)))) / 2;

function note(hertz: number, age: number): number {
  const phase = 2 * Math.PI * hertz * age;
  return (Math.sin(phase) + Math.sin(2 * phase) / 8) * ease(age / ATTACK) * Math.exp(-age / DECAY);
}

function level(time: number): number {
  const sum = NOTES.reduce((total, { hertz, start }) => total + note(hertz, time - start), 0);
  return sum * LOUDNESS * ease((SECONDS - time) / RELEASE);
}

/** Mono 16-bit PCM. */
function wav(levels: number[]): Buffer {
  const headerBytes = 44;
  const file = Buffer.alloc(headerBytes + levels.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // length of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28); // bytes a second
  file.writeUInt16LE(2, 32); // bytes a sample
  file.writeUInt16LE(16, 34); // bits a sample
  file.write('data', 36);
  file.writeUInt32LE(levels.length * 2, 40);
  levels.forEach((value, at) =>
    file.writeInt16LE(Math.round(value * 32_767), headerBytes + at * 2),
  );
  return file;
}

export function chimeOutput(): Output {
  return {
    file: 'chime.wav',
    input: '',
    make: () =>
      wav(Array.from({ length: Math.round(RATE * SECONDS) }, (_, at) => level(at / RATE))),
  };
}
