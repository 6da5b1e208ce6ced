import { AudioMixer } from '../../src/audio/AudioMixer';
import { FakeAudioDevice } from '../fakes/FakeAudioDevice';
import { FakeHostClock } from '../fakes/FakeHostClock';

async function createMixerFixture() {
  const hostClock = new FakeHostClock();
  const audioDevice = new FakeAudioDevice({ hostClock });
  const mixer = new AudioMixer(audioDevice);
  await mixer.activate();
  await mixer.loadSound('tap', 'tap.wav');
  await mixer.loadSound('hold', 'hold.wav');
  const listPlayedUris = () => audioDevice.listPlayedSounds().map(({ uri }) => uri);
  return { hostClock, audioDevice, mixer, listPlayedUris };
}

test('plays nothing on a channel without a sound', async () => {
  const { mixer, listPlayedUris } = await createMixerFixture();

  mixer.playSound('flick').stop();

  expect(listPlayedUris()).toEqual([]);
});

test('keeps the latest sound when an earlier one finishes decoding last', async () => {
  const { audioDevice, mixer, listPlayedUris } = await createMixerFixture();
  let finishDecoding;
  const slowDecoding = new Promise((resolve) => (finishDecoding = resolve));
  jest.spyOn(audioDevice, 'decodeBuffer').mockReturnValueOnce(slowDecoding);

  const earlierLoad = mixer.loadSound('tap', 'earlier.wav');
  await mixer.loadSound('tap', 'latest.wav');
  finishDecoding({ uri: 'earlier.wav', duration: 0.1 });
  await earlierLoad;
  mixer.playSound('tap');

  expect(listPlayedUris()).toEqual(['latest.wav']);
});

test('plays each note of a 32nd-note stream at 195 BPM', async () => {
  const { hostClock, mixer, listPlayedUris } = await createMixerFixture();

  mixer.playSound('tap', 0.1);
  mixer.playSound('tap', 0.138);
  hostClock.advanceTime(200);

  expect(listPlayedUris()).toEqual(['tap.wav', 'tap.wav']);
});

test('plays a sound that is scheduled again after being canceled', async () => {
  const { hostClock, mixer, listPlayedUris } = await createMixerFixture();

  mixer.playSound('tap', 0.1).stop();
  mixer.playSound('tap', 0.1);
  hostClock.advanceTime(200);

  expect(listPlayedUris()).toEqual(['tap.wav']);
});

test.each([
  ['a tap', (mixer) => mixer.playSound('tap')],
  ['a released hold', (mixer) => mixer.playSound('hold').stop(0.5)],
  ['a canceled tap', (mixer) => mixer.playSound('tap', 0.5).stop()],
])('leaves only the four channel nodes connected after %s', async (_sound, playSound) => {
  const { hostClock, audioDevice, mixer } = await createMixerFixture();

  playSound(mixer);
  hostClock.advanceTime(1000);

  expect(audioDevice.connectedNodeCount).toBe(4);
});

test('removes the listener of an ended source', async () => {
  const { hostClock, audioDevice, mixer } = await createMixerFixture();
  mixer.playSound('tap');
  const sourceNode = [...audioDevice.context.connections.keys()].at(-1);

  hostClock.advanceTime(1000);
  audioDevice.context.dispatchEndedEvents();

  expect(sourceNode.onEnded).toBeNull();
});

test('keeps a canceled source connected until its start time', async () => {
  const { hostClock, audioDevice, mixer } = await createMixerFixture();
  const idleNodeCount = audioDevice.connectedNodeCount;

  mixer.playSound('tap', 2).stop();
  hostClock.advanceTime(1000);
  mixer.playSound('tap');

  expect(audioDevice.connectedNodeCount - idleNodeCount).toBe(2);
});

test('leaves the gain node of an idle channel unchanged until its next sound', async () => {
  const { audioDevice, mixer } = await createMixerFixture();
  const [tapGainNode] = audioDevice.context.connections.keys();

  mixer.setVolume('tap', 50);
  const idleGain = tapGainNode.gain.value;
  mixer.playSound('tap');

  expect([idleGain, tapGainNode.gain.value]).toEqual([1, 0.4]);
});

test('auditions a sound without assigning it', async () => {
  const { mixer, listPlayedUris } = await createMixerFixture();

  await mixer.auditionSound('tap', 'other.wav');
  mixer.playSound('tap');

  expect(listPlayedUris()).toEqual(['other.wav', 'tap.wav']);
});

test('plays only the latest of two overlapping auditions', async () => {
  const { mixer, listPlayedUris } = await createMixerFixture();

  await Promise.all([mixer.auditionSound('tap', '1.wav'), mixer.auditionSound('tap', '2.wav')]);

  expect(listPlayedUris()).toEqual(['2.wav']);
});

test.each([
  { elapsedMs: 900, loopCount: 1 },
  { elapsedMs: 1100, loopCount: 0 },
])('has $loopCount loops $elapsedMs ms into a hold audition', async ({ elapsedMs, loopCount }) => {
  const { hostClock, audioDevice, mixer } = await createMixerFixture();

  await mixer.auditionSound('hold', 'other.wav');
  hostClock.advanceTime(elapsedMs);

  expect(audioDevice.listActiveLoops()).toHaveLength(loopCount);
});
