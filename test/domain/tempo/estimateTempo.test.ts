import { SeededRandom } from '../../../scripts/SeededRandom';
import { detectPcmTempo } from '../../../scripts/tempo/detectPcmTempo';
import { renderSignal, synthesizeSong } from '../../../scripts/tempo/synthesizeSong';
import { getGridOffsetVideoMs } from '../../../src/domain/beatGrid';
import {
  concatenateSamples,
  matchTimeMs,
  synthesizeTempoChange,
} from '../../support/audioFixtures';

function renderNoise() {
  const random = new SeededRandom(1);
  return renderSignal(10_000, () => random.sampleUniform(-1, 1));
}

/** Voiced bursts of irregular length, like syllables. */
function renderSyllables() {
  const random = new SeededRandom(1);
  const syllables = Array.from({ length: 50 }, () => {
    const pitchHz = random.sampleUniform(100, 160);
    return renderSignal(
      random.sampleUniform(100, 400),
      (timeS) => (((timeS * pitchHz) % 1) - 0.5) * Math.exp(-12 * timeS),
    );
  });
  return syllables.reduce(concatenateSamples);
}

test.each([105, 128, 150, 173.21, 195.5, 208])('detects %s BPM', async (bpm) => {
  const estimate = await detectPcmTempo([synthesizeSong({ bpm, firstBeatMs: 1234 })]);

  expect(estimate).toEqual({
    bpm: expect.closeTo(bpm, 1),
    firstBeatMs: matchTimeMs(1234),
    isConfident: true,
  });
});

test.each([
  [
    'off-beat hi-hats that are louder than the kick',
    { hiHatOffsetsBeats: [0.5], hiHatGain: 0.5, kickGain: 0.3 },
  ],
  ['sixteenth notes', { hiHatOffsetsBeats: [0, 0.25, 0.5, 0.75] }],
  ['swing', { hiHatOffsetsBeats: [0, 2 / 3] }],
  [
    'swing that accents the short note',
    { hiHatOffsetsBeats: [2 / 3], hiHatGain: 0.5, kickGain: 0.3 },
  ],
  ['three beats per bar', { beatsPerBar: 3 }],
])('finds the beat of a song with %s', async (_, options) => {
  const estimate = await detectPcmTempo([synthesizeSong(options)]);

  expect(estimate.bpm).toBe(150);
  expect(getGridOffsetVideoMs(estimate, 1000, 1)).toEqual(matchTimeMs(0));
});

test('reports a very fast song at half tempo', async () => {
  expect(await detectPcmTempo([synthesizeSong({ bpm: 280 })])).toMatchObject({ bpm: 140 });
});

test('does not double a slow pulse that has no off-beats', async () => {
  const samples = synthesizeSong({ bpm: 75, hiHatGain: 0 });

  expect(await detectPcmTempo([samples])).toMatchObject({ bpm: 75 });
});

test('positions the beat on clicks that have silence between them', async () => {
  const samples = synthesizeSong({
    bpm: 75,
    kickGain: 0,
    chordGain: 0,
    hiHatOffsetsBeats: [0],
    firstBeatMs: 800,
  });

  const estimate = await detectPcmTempo([samples]);

  expect(getGridOffsetVideoMs(estimate, 800, 1)).toEqual(matchTimeMs(0));
});

test('does not depend on volume', async () => {
  const quietSamples = synthesizeSong().map((sample) => sample / 1000);

  expect(await detectPcmTempo([quietSamples])).toMatchObject({ bpm: 150, isConfident: true });
});

test('detects a song that is only in the second channel', async () => {
  const samples = synthesizeSong();

  expect(await detectPcmTempo([new Float32Array(samples.length), samples])).toMatchObject({
    bpm: 150,
  });
});

test.each([
  { menuDurationMs: 2000, isConfident: true },
  { menuDurationMs: 7000, isConfident: true },
  { menuDurationMs: 10_000, isConfident: false },
])(
  'finds the song after $menuDurationMs ms of other music',
  async ({ menuDurationMs, isConfident }) => {
    const menuSamples = synthesizeSong({ bpm: 110, firstBeatMs: 0, durationMs: menuDurationMs });
    const samples = concatenateSamples(menuSamples, synthesizeSong({ firstBeatMs: 1500 }));

    expect(await detectPcmTempo([samples])).toEqual({
      bpm: 150,
      firstBeatMs: matchTimeMs(menuDurationMs + 1500),
      isConfident,
    });
  },
);

test('estimates the tempo of a song that directly follows louder menu music', async () => {
  const menuSamples = synthesizeSong({ bpm: 110, durationMs: 10_000 }).map((sample) => sample * 10);
  const songSamples = synthesizeSong({ firstBeatMs: 0, durationMs: 20_000 });

  expect(await detectPcmTempo([concatenateSamples(menuSamples, songSamples)])).toMatchObject({
    bpm: 150,
    isConfident: false,
  });
});

test.each([72, 100, 150])('estimates %s BPM for even triplets', async (bpm) => {
  const samples = synthesizeSong({ bpm, hiHatOffsetsBeats: [0, 1 / 3, 2 / 3], durationMs: 30_000 });

  expect(await detectPcmTempo([samples])).toEqual({
    bpm,
    firstBeatMs: matchTimeMs(1000),
    isConfident: false,
  });
});

test('is not confident of triplets that are as loud as the beat', async () => {
  const samples = synthesizeSong({
    bpm: 100,
    hiHatOffsetsBeats: [0, 1 / 3, 2 / 3],
    hiHatGain: 0.4,
    durationMs: 30_000,
  });

  expect(await detectPcmTempo([samples])).toMatchObject({ isConfident: false });
});

test('is not confident of a pulse slow enough to be every third beat', async () => {
  const samples = synthesizeSong({ bpm: 60, hiHatGain: 0, durationMs: 30_000 });

  expect(await detectPcmTempo([samples])).toMatchObject({ bpm: 60, isConfident: false });
});

test('is not confident of a song that changes tempo', async () => {
  expect(await detectPcmTempo([synthesizeTempoChange()])).toMatchObject({
    bpm: 150,
    isConfident: false,
  });
});

test.each([
  { position: 'on the beat', silenceMs: 2200, isConfident: true },
  { position: '70 ms off the beat', silenceMs: 2270, isConfident: false },
  { position: 'on the off-beat', silenceMs: 2400, isConfident: false },
])(
  'reports isConfident $isConfident for a song that resumes $position',
  async ({ silenceMs, isConfident }) => {
    const samples = concatenateSamples(
      synthesizeSong({ durationMs: 24_000 }),
      synthesizeSong({ firstBeatMs: silenceMs }),
    );

    expect(await detectPcmTempo([samples])).toMatchObject({ bpm: 150, isConfident });
  },
);

test.each([
  ['silence', () => renderSignal(5000, () => 0)],
  ['noise', renderNoise],
  ['irregular syllables', renderSyllables],
  ['mains hum', () => renderSignal(10_000, (timeS) => Math.sin(2 * Math.PI * 60 * timeS))],
  ['one second of music', () => synthesizeSong({ durationMs: 2000 })],
  ['samples that are not numbers', () => renderSignal(5000, () => NaN)],
  ['no samples', () => new Float32Array()],
])('gives no estimate for %s', async (_, renderSamples) => {
  expect(await detectPcmTempo([renderSamples()])).toBeNull();
});
