import { TakeReplayer } from '../../../src/playback/replay/TakeReplayer';
import { FAKE_PLATFORMS } from '../../fakes/FakePlatform';
import { createPracticeFixture } from '../../support/createPracticeFixture';
import { buildTakeDetail, buildTakePass, buildTapEvent } from '../../support/takeBuilders';

const TWO_PASSES = {
  passes: [
    buildTakePass({ passIndex: 0, startMs: 10_000, endMs: 12_000 }),
    buildTakePass({ passIndex: 1, startMs: 10_000, endMs: 12_000 }),
  ],
  events: [
    buildTapEvent({ passIndex: 0, videoTimeMs: 11_000 }),
    buildTapEvent({ passIndex: 0, videoTimeMs: 12_040 }),
    buildTapEvent({ passIndex: 1, videoTimeMs: 9980 }),
    buildTapEvent({ passIndex: 1, videoTimeMs: 11_500 }),
  ],
};
const HOLD = { events: [buildTapEvent({ type: 'hold', videoTimeMs: 1000, durationMs: 2000 })] };
const FLICK_EVENT = buildTapEvent({ type: 'flick', durationMs: 100, x: 0.25, flickAngleDeg: 30 });

describe.each(FAKE_PLATFORMS)('on %s', (platform) => {
  async function startReplay(content, speedPct = 100) {
    const fixture = await createPracticeFixture({ platform, video: { speedPct } });
    const replayer = new TakeReplayer(fixture, buildTakeDetail(content));
    const gestures = [];
    replayer.subscribeToGestures((gesture) => {
      const videoTimeMs = Math.round(fixture.nativePlayer.getTruePositionMs() / 10) * 10;
      gestures.push({ ...gesture, videoTimeMs });
    });
    replayer.play();
    const listStartTimesMs = () =>
      gestures.filter(({ phase }) => phase === 'start').map(({ videoTimeMs }) => videoTimeMs);
    return { ...fixture, replayer, gestures, listStartTimesMs };
  }

  test.each([10, 50, 100, 200])('shows each pass at its stored times at %i%%', async (speedPct) => {
    const { hostClock, listStartTimesMs } = await startReplay(TWO_PASSES, speedPct);

    hostClock.advanceTime(60_000);

    expect(listStartTimesMs()).toEqual([11_000, 12_040, 9980, 11_500]);
  });

  test.each([50, 100, 200])('sounds each pass at its stored times at %i%%', async (speedPct) => {
    const { hostClock, listSoundTimesMs } = await startReplay(TWO_PASSES, speedPct);

    hostClock.advanceTime(20_000);

    expect(listSoundTimesMs('tap')).toEqual([11_000, 12_040, 9980, 11_500]);
  });

  test.each([10, 50, 200])('keeps the stored times after a change to %i%%', async (speedPct) => {
    const { controller, hostClock, playUntil, listStartTimesMs } = await startReplay(TWO_PASSES);
    playUntil(10_200);

    controller.setSpeedPct(speedPct);
    hostClock.advanceTime(60_000);

    expect(listStartTimesMs()).toEqual([11_000, 12_040, 9980, 11_500]);
  });

  test('shows a tap made past the end of the video on its last frame', async () => {
    const { hostClock, listStartTimesMs } = await startReplay({
      passes: [buildTakePass({ startMs: 58_000, endMs: 60_000 })],
      events: [buildTapEvent({ videoTimeMs: 60_030 })],
    });

    hostClock.advanceTime(5000);

    expect(listStartTimesMs()).toEqual([59_980]);
  });

  test('replays only the selected pass', async () => {
    const { replayer, hostClock, listStartTimesMs } = await startReplay(TWO_PASSES);

    replayer.selectPass(0);
    hostClock.advanceTime(20_000);

    expect(listStartTimesMs()).toEqual([11_000, 12_040]);
  });

  test('continues from an event of another pass', async () => {
    const { replayer, hostClock, listStartTimesMs } = await startReplay(TWO_PASSES);

    replayer.seekToEvent({ passIndex: 1, videoTimeMs: 11_400 });
    hostClock.advanceTime(20_000);

    expect(listStartTimesMs()).toEqual([11_500]);
  });

  test('starts over after the last pass', async () => {
    const { replayer, controller, hostClock } = await startReplay(TWO_PASSES);
    hostClock.advanceTime(20_000);

    replayer.play();

    expect([replayer.store.getState().passIndex, controller.getVideoTimeMs()]).toEqual([0, 10_000]);
  });

  test('shows a hold as a tap until it is recognized', async () => {
    const { playUntil, gestures } = await startReplay(HOLD);

    playUntil(4000);

    expect(gestures).toMatchObject([
      { phase: 'start', type: 'tap', videoTimeMs: 1000 },
      { phase: 'recognize', type: 'hold', videoTimeMs: 1200 },
      { phase: 'end', type: 'hold', videoTimeMs: 3000 },
    ]);
  });

  test.each([
    [1150, 0],
    [2950, 1],
    [3100, 0],
  ])('at %i ms, has %i hold sounds playing', async (videoTimeMs, expectedCount) => {
    const { playUntil, audioDevice } = await startReplay(HOLD);

    playUntil(videoTimeMs);

    expect(audioDevice.listActiveLoops()).toHaveLength(expectedCount);
  });

  async function pauseDuringHold() {
    const fixture = await startReplay(HOLD);
    fixture.playUntil(2000);
    fixture.controller.pause();
    fixture.hostClock.advanceTime(100);
    return fixture;
  }

  test('stops the sound of a hold on a pause', async () => {
    const { audioDevice } = await pauseDuringHold();

    expect(audioDevice.listActiveLoops()).toHaveLength(0);
  });

  test('resumes the sound of a hold after a pause', async () => {
    const { controller, playUntil, audioDevice } = await pauseDuringHold();

    controller.play();
    playUntil(2200);

    expect(audioDevice.listActiveLoops()).toHaveLength(1);
  });

  test.each([
    ['a seek', ({ controller }) => controller.seek(5000)],
    ['dispose', ({ replayer }) => replayer.dispose()],
  ])('ends a hold on %s', async (_, interruptReplay) => {
    const fixture = await startReplay(HOLD);
    fixture.playUntil(2000);

    interruptReplay(fixture);

    expect(fixture.gestures.at(-1).phase).toBe('end');
  });

  test('sounds a flick after its tap', async () => {
    const { playUntil, listSoundTimesMs } = await startReplay({ events: [FLICK_EVENT] });

    playUntil(2000);

    expect([listSoundTimesMs('tap'), listSoundTimesMs('flick')]).toEqual([[1000], [1050]]);
  });

  test.each([
    [false, true, { x: 0.75, flickAngleDeg: 150 }],
    [true, false, { x: 0.75, flickAngleDeg: 150 }],
    [true, true, { x: 0.25, flickAngleDeg: 30 }],
  ])(
    'shows a take with mirrored %s on a video with mirrored %s',
    async (mirrored, isMirrored, expected) => {
      const { replayer, playUntil, gestures } = await startReplay({
        take: { mirrored },
        events: [FLICK_EVENT],
      });

      replayer.setMirrored(isMirrored);
      playUntil(2000);

      expect(gestures[1]).toMatchObject(expected);
    },
  );
});
