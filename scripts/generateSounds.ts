// Synthesizes the files in assets/sounds. Run with `npm run sounds`.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
/** Ramps at both ends of a pulse prevent clicks. */
const RAMP_SECONDS = 0.015;

type Pulse = { startSeconds: number; durationSeconds: number; frequencyHz: number };

type SoundSpec = {
  /** Includes the trailing silence, so it is the period of the loop. */
  durationSeconds: number;
  /** Peak amplitude, from 0 to 1. */
  peak: number;
  /** Relative amplitude of each harmonic. Overtones carry on small speakers and help locate a sound. */
  harmonics: number[];
  /** Exponential decay within a pulse, per second. */
  decayRate: number;
  pulses: Pulse[];
};

function buildPulses(
  durationSeconds: number,
  notes: [startSeconds: number, frequencyHz: number][],
): Pulse[] {
  return notes.map(([startSeconds, frequencyHz]) => ({
    startSeconds,
    durationSeconds,
    frequencyHz,
  }));
}

/** Three pulses and two pulses: half of the ten-pulse pattern of high-priority medical alarms. */
function buildEmergencyBurst(offsetSeconds: number): Pulse[] {
  return buildPulses(0.13, [
    [offsetSeconds, 988],
    [offsetSeconds + 0.19, 988],
    [offsetSeconds + 0.38, 988],
    [offsetSeconds + 0.74, 1319],
    [offsetSeconds + 0.93, 1319],
  ]);
}

// The keys become Android resource names, which allow only lowercase letters, digits and underscores.
const SOUND_SPECS: Record<string, SoundSpec> = {
  regular: {
    durationSeconds: 4,
    peak: 0.45,
    harmonics: [1, 0.25, 0.08],
    decayRate: 5,
    pulses: buildPulses(0.5, [
      [0, 523],
      [0.36, 659],
      [0.72, 784],
    ]),
  },
  regular_loud: {
    durationSeconds: 2.2,
    peak: 0.95,
    harmonics: [1, 0.7, 0.5, 0.3],
    decayRate: 1.5,
    pulses: buildPulses(0.24, [
      [0, 523],
      [0.3, 659],
      [0.6, 784],
    ]),
  },
  emergency: {
    durationSeconds: 3.4,
    peak: 0.98,
    harmonics: [1, 0.8, 0.7, 0.5, 0.3],
    decayRate: 0,
    pulses: [...buildEmergencyBurst(0), ...buildEmergencyBurst(1.45)],
  },
  connection_lost: {
    durationSeconds: 5,
    peak: 0.8,
    harmonics: [1, 0.2, 0.55, 0.1, 0.3],
    decayRate: 2,
    pulses: buildPulses(0.45, [
      [0, 587],
      [0.5, 392],
    ]),
  },
  notice: {
    durationSeconds: 0.7,
    peak: 0.55,
    harmonics: [1, 0.2],
    decayRate: 7,
    pulses: buildPulses(0.5, [
      [0, 880],
      [0.14, 1175],
    ]),
  },
  silence: { durationSeconds: 1, peak: 0, harmonics: [], decayRate: 0, pulses: [] },
};

function samplePulse(spec: SoundSpec, pulse: Pulse, timeSeconds: number): number {
  const elapsedSeconds = timeSeconds - pulse.startSeconds;
  const remainingSeconds = pulse.durationSeconds - elapsedSeconds;
  if (elapsedSeconds < 0 || remainingSeconds < 0) return 0;

  const ramp = Math.min(1, elapsedSeconds / RAMP_SECONDS, remainingSeconds / RAMP_SECONDS);
  const phase = 2 * Math.PI * pulse.frequencyHz * elapsedSeconds;
  const tone = spec.harmonics.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin(phase * (index + 1)),
    0,
  );
  return tone * ramp * Math.exp(-spec.decayRate * elapsedSeconds);
}

function synthesizeSamples(spec: SoundSpec): number[] {
  const samples = Array.from({ length: spec.durationSeconds * SAMPLE_RATE_HZ }, (_, index) =>
    spec.pulses.reduce((sum, pulse) => sum + samplePulse(spec, pulse, index / SAMPLE_RATE_HZ), 0),
  );
  const rawPeak = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  return rawPeak === 0 ? samples : samples.map((sample) => (sample / rawPeak) * spec.peak);
}

/** Encodes mono 16-bit linear PCM, which Android channels and iOS notifications both accept. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), index * BYTES_PER_SAMPLE),
  );

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk.
  header.writeUInt16LE(1, 20); // Format: PCM.
  header.writeUInt16LE(1, 22); // Channel count.
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const outputDirectory = path.resolve('assets/sounds');
mkdirSync(outputDirectory, { recursive: true });
for (const [name, spec] of Object.entries(SOUND_SPECS)) {
  writeFileSync(path.join(outputDirectory, `${name}.wav`), encodeWav(synthesizeSamples(spec)));
}
