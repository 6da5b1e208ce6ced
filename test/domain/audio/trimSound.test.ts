import { trimSound } from '../../../src/domain/audio/trimSound';

/** One frame lasts 1 ms. */
const SAMPLE_RATE_HZ = 1000;

function buildChannel({ silenceMs = 0, soundMs = 0, sampleValue = 0.25 }) {
  return new Float32Array(silenceMs + soundMs).fill(sampleValue, silenceMs);
}

function trimChannels(...channels) {
  const task = trimSound({ sampleRateHz: SAMPLE_RATE_HZ, channels });
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

test.each([300, 8191, 8192, 20_000])(
  'removes %i ms of silence up to 1 ms before the attack',
  (silenceMs) => {
    const { audio } = trimChannels(buildChannel({ silenceMs, soundMs: 2 }));

    expect(audio.channels).toEqual([Float32Array.of(0, 0.25, 0.25)]);
  },
);

test('yields while it scans a long silence', () => {
  const channels = [buildChannel({ silenceMs: 90_000, soundMs: 2 })];

  expect([...trimSound({ sampleRateHz: SAMPLE_RATE_HZ, channels })]).toHaveLength(10);
});

test('starts at the first channel that becomes audible', () => {
  const trimmed = trimChannels(
    buildChannel({ silenceMs: 300, soundMs: 100 }),
    buildChannel({ silenceMs: 100, soundMs: 300 }),
  );

  expect(trimmed.durationMs).toBe(301);
});

test.each([
  [{ soundMs: 3000 }, false],
  [{ soundMs: 3001 }, true],
  [{ silenceMs: 5000, soundMs: 2999 }, false],
])('keeps 3 s of %j, with isShortened %s', (options, isShortened) => {
  expect(trimChannels(buildChannel(options))).toMatchObject({ durationMs: 3000, isShortened });
});

test('fades out the last 50 ms of a shortened sound', () => {
  const [samples] = trimChannels(buildChannel({ soundMs: 4000 })).audio.channels;

  expect([samples[2949], samples[2974], samples[2999]]).toEqual([0.25, 0.125, 0]);
});

test('attenuates both channels of a loud sound by the same gain', () => {
  const { audio } = trimChannels(Float32Array.of(-1, 0.5), Float32Array.of(0.25, 0));

  expect(audio.channels).toEqual([Float32Array.of(-0.5, 0.25), Float32Array.of(0.125, 0)]);
});

test.each([
  ['faint noise', buildChannel({ soundMs: 500, sampleValue: 0.001 })],
  ['no samples', new Float32Array()],
])('returns null for %s', (_description, samples) => {
  expect(trimChannels(samples)).toBeNull();
});
