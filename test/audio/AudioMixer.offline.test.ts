/** @jest-environment ./test/support/WebAudioEnvironment.js */
import { smoothLoopSeam } from '../../src/audio/smoothLoopSeam';
import { encodeWav } from '../../src/domain/audio/encodeWav';
import { BUILT_IN_SOUNDS } from '../../src/domain/pad/builtInSounds';
import {
  countRisingZeroCrossings,
  createOfflineMixer,
  getLargestStep,
  getPeak,
} from './createOfflineMixer';

const CHANNELS = ['tap', 'hold', 'flick', 'metronome'];

/** Returns 0.2 s of a cosine, which starts at its peak of 0.5. */
function buildToneFile(frequencyHz, sampleRateHz = 48_000) {
  const samples = new Float32Array(sampleRateHz / 5).map(
    (_, index) => 0.5 * Math.cos((2 * Math.PI * frequencyHz * index) / sampleRateHz),
  );
  return encodeWav({ sampleRateHz, channels: [samples] });
}

async function createToneMixer(durationS) {
  const fixture = createOfflineMixer(durationS, { tone: buildToneFile(100) });
  await Promise.all(CHANNELS.map((channel) => fixture.mixer.loadSound(channel, 'tone')));
  return fixture;
}

/** Starts ten sounds 5 ms apart. */
function playTenFingers(mixer, channel) {
  for (let index = 0; index < 10; index++) mixer.playSound(channel, index * 0.005);
}

test.each([
  { mutedChannel: 'tap', expectedPeaks: [0, 0.4, 0.4, 0.4] },
  { mutedChannel: 'hold', expectedPeaks: [0.4, 0, 0.4, 0.4] },
  { mutedChannel: 'flick', expectedPeaks: [0.4, 0.4, 0, 0.4] },
  { mutedChannel: 'metronome', expectedPeaks: [0.4, 0.4, 0.4, 0] },
])('volume 0 on $mutedChannel silences only it', async ({ mutedChannel, expectedPeaks }) => {
  const { mixer, renderSamples } = await createToneMixer(4);

  mixer.setVolume(mutedChannel, 0);
  mixer.playSound('tap', 0);
  mixer.playSound('hold', 1).stop(1.5);
  mixer.playSound('flick', 2);
  mixer.playSound('metronome', 3);
  const samples = await renderSamples();

  const peaks = [0, 1, 2, 3].map((startS) => getPeak(samples, startS, startS + 1));
  expect(peaks.map((peak) => Number(peak.toPrecision(2)))).toEqual(expectedPeaks);
});

describe('a hold released at 2 s', () => {
  test.each([
    { startS: 0.02, endS: 0.03, expectedPeak: 0.4 },
    { startS: 1, endS: 1.01, expectedPeak: 0.4 },
    { startS: 1.99, endS: 2, expectedPeak: 0.4 },
    { startS: 2.04, endS: 3, expectedPeak: 0 },
  ])('peaks at $expectedPeak from $startS s', async ({ startS, endS, expectedPeak }) => {
    const { mixer, renderSamples } = await createToneMixer(3);

    mixer.playSound('hold').stop(2);

    expect(getPeak(await renderSamples(), startS, endS)).toBeCloseTo(expectedPeak, 3);
  });
});

test.each([0.103, 0.5])('a hold from 0.1 s to %f s has no click', async (stopAudioTimeS) => {
  const { mixer, renderSamples } = await createToneMixer(1);

  mixer.playSound('hold', 0.1).stop(stopAudioTimeS);

  // The tone's own largest step is 0.005; an abrupt start or stop steps by up to 0.4.
  expect(getLargestStep(await renderSamples())).toBeLessThan(0.007);
});

test('a hold sound that ends half a cycle from its start loops without a click', async () => {
  const { mixer, renderSamples } = createOfflineMixer(1, { custom: buildToneFile(102.5) });
  await mixer.loadSound('hold', 'custom');

  mixer.playSound('hold');

  // Looped as it is, the sound steps by 0.8 at each seam.
  expect(getLargestStep(await renderSamples())).toBeLessThan(0.007);
});

test.each(BUILT_IN_SOUNDS.filter(({ type }) => type === 'hold'))(
  'the seam of $id needs no fade',
  async ({ id }) => {
    const { decodeBuffer } = createOfflineMixer(1);
    const buffer = await decodeBuffer(`assets/sounds/${id}.wav`);
    const samples = buffer.getChannelData(0).slice();

    smoothLoopSeam(samples, buffer.sampleRate);

    expect(samples.slice(-10)).toEqual(buffer.getChannelData(0).slice(-10));
  },
);

test('overlapping holds sound until the last release', async () => {
  const { mixer, renderSamples } = await createToneMixer(1);

  const firstVoice = mixer.playSound('hold', 0);
  const secondVoice = mixer.playSound('hold', 0.2);
  firstVoice.stop(0.4);
  secondVoice.stop(0.8);

  expect(getPeak(await renderSamples(), 0.79, 0.8)).toBeCloseTo(0.4);
});

test('an earlier stop replaces a scheduled release', async () => {
  const { mixer, renderSamples } = await createToneMixer(1);

  const voice = mixer.playSound('hold');
  voice.stop(0.8);
  voice.stop(0.3);

  expect(getPeak(await renderSamples(), 0.35)).toBe(0);
});

test.each(['tap', 'hold'])('stopping a %s before its start cancels it', async (channel) => {
  const { mixer, renderSamples } = await createToneMixer(1);

  mixer.playSound(channel, 0.02).stop();

  expect(getPeak(await renderSamples())).toBe(0);
});

test.each([22_050, 96_000])('an 880 Hz sound stored at %i Hz keeps its pitch', async (rateHz) => {
  const { mixer, renderSamples } = createOfflineMixer(1, { custom: buildToneFile(880, rateHz) });
  await mixer.loadSound('flick', 'custom');

  mixer.playSound('flick');

  expect(countRisingZeroCrossings(await renderSamples(), 0.05, 0.15)).toBe(88);
});

test.each(BUILT_IN_SOUNDS)(
  'ten fingers on $id over 45 ms stay below full scale with the metronome',
  async ({ id, type }) => {
    const { mixer, renderSamples } = createOfflineMixer(1);
    await mixer.loadSound(type, `assets/sounds/${id}.wav`);
    await mixer.loadSound('metronome', 'assets/sounds/metronome-click.wav');

    playTenFingers(mixer, type);
    mixer.playSound('metronome', 0.04);

    expect(getPeak(await renderSamples())).toBeLessThan(1);
  },
);
