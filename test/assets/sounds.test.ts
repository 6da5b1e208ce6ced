import { readFileSync } from 'node:fs';

import { measureLoudnessLufs } from '../../scripts/assets/audio/loudness';
import {
  createFilter,
  mixSamples,
  renderSignal,
  sampleSine,
} from '../../scripts/assets/audio/signal';
import { getPeakAmplitude } from '../../src/domain/audio/pcmAudio';
import { BUILT_IN_SOUNDS } from '../../src/domain/pad/builtInSounds';

const WAV_HEADER_BYTES = 44;
const SAMPLES_PER_MS = 48;
const NOTES_PER_SECOND = 13;

const HOLD_IDS = BUILT_IN_SOUNDS.filter(({ type }) => type === 'hold').map(({ id }) => id);
const ONE_SHOT_IDS = [
  ...BUILT_IN_SOUNDS.filter(({ type }) => type !== 'hold').map(({ id }) => id),
  'metronome-click',
];
const SOUND_IDS = [...ONE_SHOT_IDS, ...HOLD_IDS];

function readSamples(id) {
  const data = readFileSync(`assets/sounds/${id}.wav`).subarray(WAV_HEADER_BYTES);
  return Float32Array.from(
    { length: data.length / 2 },
    (_, index) => data.readInt16LE(index * 2) / 32_768,
  );
}

function getEnergy(samples) {
  return samples.reduce((sum, sample) => sum + sample ** 2, 0);
}

/** Returns each third-octave band's share of the energy, from 200 Hz to 12.8 kHz. */
function measureSpectrum(samples) {
  const energies = Array.from({ length: 19 }, (_, bandIndex) => {
    const applyBandpass = createFilter('bandpass', 4.3);
    return getEnergy(samples.map((sample) => applyBandpass(sample, 200 * 2 ** (bandIndex / 3))));
  });
  const totalEnergy = energies.reduce((sum, energy) => sum + energy);
  return energies.map((energy) => energy / totalEnergy);
}

/** Returns the absolute second difference at each sample of a loop. A click is an outlier in it. */
function measureCurvature(loop) {
  return loop.map((sample, index) =>
    Math.abs(loop.at(index - 1) - 2 * sample + loop[(index + 1) % loop.length]),
  );
}

test('measureLoudnessLufs reads −3.01 for a full-scale 997 Hz sine', () => {
  const samples = renderSignal((timeS) => sampleSine(997, timeS), 0.2);

  expect(measureLoudnessLufs(samples)).toBeCloseTo(-3.01, 1);
});

test.each(['tap', 'hold', 'flick'])('%s has four built-in sounds', (noteType) => {
  expect(BUILT_IN_SOUNDS.filter(({ type }) => type === noteType)).toHaveLength(4);
});

test.each(BUILT_IN_SOUNDS)('$id lasts its listed $durationMs ms', ({ id, durationMs }) => {
  expect(readSamples(id)).toHaveLength(durationMs * SAMPLES_PER_MS);
});

describe.each(SOUND_IDS)('%s', (id) => {
  test('reaches a tenth of its peak within 1 ms', () => {
    const samples = readSamples(id);

    const initialPeak = getPeakAmplitude(samples.subarray(0, SAMPLES_PER_MS));

    expect(initialPeak / getPeakAmplitude(samples)).toBeGreaterThan(0.1);
  });

  test('is within 0.5 LU of −24 LUFS', () => {
    expect(measureLoudnessLufs(readSamples(id))).toBeCloseTo(-24, 0);
  });
});

describe.each(ONE_SHOT_IDS)('%s at 13 notes a second', (id) => {
  test('has under 2% of its energy after the next note starts', () => {
    const samples = readSamples(id);

    const tail = samples.subarray(Math.round((SAMPLES_PER_MS * 1000) / NOTES_PER_SECOND));

    expect(getEnergy(tail) / getEnergy(samples)).toBeLessThan(0.02);
  });

  test('peaks below 0.55', () => {
    const samples = readSamples(id);
    const mix = samples.slice();

    mixSamples(mix, samples, 1 / NOTES_PER_SECOND, 1);

    expect(getPeakAmplitude(mix)).toBeLessThan(0.55);
  });

  test('ends in silence', () => {
    expect(getPeakAmplitude(readSamples(id).subarray(-SAMPLES_PER_MS))).toBeLessThan(0.001);
  });
});

describe.each(HOLD_IDS)('%s as a loop', (id) => {
  test('is as smooth across the wrap as elsewhere', () => {
    const curvature = measureCurvature(readSamples(id));

    const wrapCurvature = Math.max(curvature[0], curvature.at(-1));

    expect(wrapCurvature).toBeLessThan(getPeakAmplitude(curvature.subarray(1, -1)));
  });

  test('starts at a zero crossing', () => {
    expect(readSamples(id)[0]).toBeCloseTo(0, 3);
  });
});

describe('sounds of one note type', () => {
  const spectra = new Map(
    SOUND_IDS.map((id) => [id, measureSpectrum(readSamples(id).subarray(0, 100 * SAMPLES_PER_MS))]),
  );
  const pairs = BUILT_IN_SOUNDS.flatMap((first, index) =>
    BUILT_IN_SOUNDS.slice(index + 1)
      .filter(({ type }) => type === first.type)
      .map((second) => [first.id, second.id]),
  );

  test.each(pairs)('%s shares under 70%% of its spectrum with %s', (firstId, secondId) => {
    const sharedFraction = spectra
      .get(firstId)
      .reduce(
        (sum, share, bandIndex) => sum + Math.min(share, spectra.get(secondId)[bandIndex]),
        0,
      );

    expect(sharedFraction).toBeLessThan(0.7);
  });
});
