import fc from 'fast-check';

import { TakeReplayer } from '../../src/playback/replay/TakeReplayer';
import { SeededRandom } from '../../scripts/SeededRandom';
import { FAKE_PLATFORMS } from '../fakes/FakePlatform';
import { VIDEO_ID } from '../support/buildVideo';
import { createPracticeFixture } from '../support/createPracticeFixture';
import {
  sampleAudioBurstDurationMs,
  sampleSeekDurationMs,
  sampleTimerLatenessMs,
} from '../support/deviceDelays';
import { buildTakeDetail, buildTakePass, buildTapEvent } from '../support/takeBuilders';

const PARAMETERS = { seed: 20_270_108, numRuns: 25 };
const VIDEO = { durationMs: 8000, bpm: 120, firstBeatMs: 250, isMetronomeEnabled: true };
const SPEAKER_LATENCY_PROFILE = { inputLatencyMs: 60, outputLatencyMs: 40 };
const TRAINER = { startSpeedPct: 100, targetSpeedPct: 200, passCountPerStep: 1 };

jest.setTimeout(60_000);

/** Each takes a `fraction` in [0, 1] that selects its argument. */
const COMMANDS = {
  play: (run) => {
    run.isPlaybackRequested = true;
    (run.replayer ?? run.controller).play();
  },
  pause: (run) => {
    run.isPlaybackRequested = run.recording.store.getState().status === 'countdown';
    run.controller.pause();
  },
  seek: (run, fraction) => run.controller.seek(fraction * VIDEO.durationMs),
  scrub: (run, fraction) => {
    run.controller.setScrubbing(true);
    run.controller.seek(fraction * VIDEO.durationMs);
    run.hostClock.advanceTime(50);
    run.controller.setScrubbing(false);
  },
  setSpeed: (run, fraction) => run.updateVideo({ speedPct: 10 + 5 * Math.round(fraction * 38) }),
  stall: (run, fraction) => run.nativePlayer.simulateStall(fraction * 200),
  enterBackground: (run) => {
    run.isPlaybackRequested = false;
    run.services.system.appState.emit(false);
    run.services.system.appState.emit(true);
  },
  interruptAudio: (run) => {
    run.isPlaybackRequested = false;
    run.audioDevice.simulateInterruption();
  },
};

const PRACTICE_COMMANDS = {
  ...COMMANDS,
  setLoop: (run, fraction) => {
    const loopStartS = Math.round(fraction * 6);
    run.updateVideo({ loopStartS, loopEndS: loopStartS + 2, loopEnabled: loopStartS !== 3 });
  },
  setTrainer: (run, fraction) =>
    run.updateVideo({ speedTrainer: { ...TRAINER, isEnabled: fraction > 0.3 } }),
  setAudioRoute: (run, fraction) =>
    run.updateSettings({ audioRoute: fraction > 0.5 ? 'speaker' : 'wired' }),
  startRecording: (run) => {
    run.isPlaybackRequested = true;
    run.recording.startRecording();
  },
  stopRecording: (run) => run.recording.stopRecording(),
};

function createScenarioArbitrary(commands) {
  const step = fc.record({
    name: fc.constantFrom('play', 'play', ...Object.keys(commands)),
    fraction: fc.nat(100).map((percent) => percent / 100),
    waitMs: fc.oneof(fc.nat(60), fc.nat(2500)),
  });
  return fc.record({ seed: fc.nat(), steps: fc.array(step, { maxLength: 60, size: 'max' }) });
}

async function createRun(platform, seed) {
  const fixture = await createPracticeFixture({
    platform,
    video: VIDEO,
    latencyProfile: SPEAKER_LATENCY_PROFILE,
  });
  const { hostClock, nativePlayer, audioDevice } = fixture;
  const random = new SeededRandom(seed);
  const seekHostTimesMs = [];
  hostClock.getTimerLatenessMs = () => sampleTimerLatenessMs(random);
  audioDevice.clock.getBurstDurationMs = () => sampleAudioBurstDurationMs(random);
  nativePlayer.timing.getReadCostMs = () => random.sampleUniform(0, 4);
  nativePlayer.timing.getSeekDurationMs = () => {
    seekHostTimesMs.push(hostClock.getHostTimeMs());
    return sampleSeekDurationMs(random);
  };
  return {
    ...fixture,
    seekHostTimesMs,
    isPlaybackRequested: false,
    unrequestedPlaybackCount: 0,
    playStateMismatchCount: 0,
    recordedTouchCount: 0,
  };
}

/** Holds one finger from before each command until after it. */
async function runSteps(run, steps) {
  for (const { name, fraction, waitMs } of steps) {
    run.recordedTouchCount += Number(run.recording.store.getState().status === 'recording');
    const continueGesture = run.pressPad();
    if (fraction > 0.5) continueGesture({ phase: 'recognize', type: 'hold' });
    PRACTICE_COMMANDS[name](run, fraction);
    run.hostClock.advanceTime(waitMs);
    await run.hostClock.advanceTimeAsync(0);
    continueGesture();
    run.unrequestedPlaybackCount += Number(run.nativePlayer.isPlaying && !run.isPlaybackRequested);
    run.playStateMismatchCount += Number(run.nativePlayer.isPlaying && !run.controller.isPlaying);
  }
}

/** Returns the clicks that repeat the previous click's beat without a seek between them. */
function listDoubledClicks({ listSounds, nativePlayer, seekHostTimesMs }) {
  const clicks = listSounds('metronome').map(({ startHostTimeMs }) => ({
    startHostTimeMs,
    beatIndex: Math.round((nativePlayer.getTruePositionMs(startHostTimeMs) - 250) / 500),
  }));
  // A click within one audio burst of a seek is not canceled, and sounds just after it.
  const hasSeekBetween = (first, second) =>
    seekHostTimesMs.some(
      (timeMs) => timeMs > first.startHostTimeMs - 25 && timeMs < second.startHostTimeMs,
    );
  return clicks
    .slice(1)
    .filter(
      (click, index) =>
        click.beatIndex === clicks[index].beatIndex && !hasSeekBetween(clicks[index], click),
    );
}

function countResources({ services, hostClock, audioDevice, nativePlayer }) {
  // A stopped hold fades out for 40 ms of audio time.
  audioDevice.clock.setRunning(true);
  hostClock.blockThread(50);
  const playedSoundCount = audioDevice.listPlayedSounds().length;
  const counts = {
    playerCount: Number(!nativePlayer.isReleased),
    timerCount: hostClock.pendingTimerCount,
    listenerCount:
      nativePlayer.listenerCount +
      audioDevice.listenerCount +
      services.system.appState.listenerCount,
    loopCount: audioDevice.listActiveLoops().length,
  };
  hostClock.blockThread(5000);
  return { ...counts, queuedSoundCount: audioDevice.listPlayedSounds().length - playedSoundCount };
}

const NO_RESOURCES = {
  playerCount: 0,
  timerCount: 0,
  listenerCount: 0,
  loopCount: 0,
  queuedSoundCount: 0,
};

describe.each(FAKE_PLATFORMS)('random practice on %s', (platform) => {
  function assertAfterPractice(assertRun) {
    const scenarios = createScenarioArbitrary(PRACTICE_COMMANDS);
    const property = fc.asyncProperty(scenarios, async ({ seed, steps }) => {
      const run = await createRun(platform, seed);
      await runSteps(run, steps);
      await assertRun(run);
      run.services.database.dispose();
    });
    return fc.assert(property, PARAMETERS);
  }

  test('never plays without a play request', () =>
    assertAfterPractice((run) => {
      expect(run).toMatchObject({ unrequestedPlaybackCount: 0, playStateMismatchCount: 0 });
    }));

  test('plays no click twice', () =>
    assertAfterPractice((run) => {
      expect(listDoubledClicks(run)).toEqual([]);
    }));

  test('stores each recorded touch once', () =>
    assertAfterPractice(async (run) => {
      await run.saveTake();
      const takes = await run.storage.takes.listTakes(VIDEO_ID);

      expect(takes.reduce((sum, take) => sum + take.eventCount, 0)).toBe(run.recordedTouchCount);
    }));

  test('keeps the video clock within 5 ms of the player', () =>
    assertAfterPractice(({ controller, hostClock, nativePlayer, updateVideo }) => {
      updateVideo({ loopEnabled: false, speedPct: 50 });
      controller.play();
      hostClock.advanceTime(3000);

      expect(Math.abs(controller.getVideoTimeMs() - nativePlayer.getTruePositionMs())).toBeLessThan(
        5,
      );
    }));

  test('releases every resource on dispose', () =>
    assertAfterPractice((run) => {
      run.session.dispose();

      expect(countResources(run)).toEqual(NO_RESOURCES);
    }));
});

describe.each(FAKE_PLATFORMS)('random replay on %s', (platform) => {
  const DETAIL = buildTakeDetail({
    passes: [
      buildTakePass({ passIndex: 0, startMs: 1000, endMs: 4000 }),
      buildTakePass({ passIndex: 1, startMs: 5000, endMs: 8000 }),
    ],
    events: [
      buildTapEvent({ type: 'hold', videoTimeMs: 1100, durationMs: 2900 }),
      buildTapEvent({ type: 'hold', videoTimeMs: 2000, durationMs: 500 }),
      buildTapEvent({ type: 'hold', passIndex: 1, videoTimeMs: 5500, durationMs: 2500 }),
    ],
  });

  test('ends every hold by dispose', () =>
    fc.assert(
      fc.asyncProperty(createScenarioArbitrary(COMMANDS), async ({ seed, steps }) => {
        const run = await createRun(platform, seed);
        const phaseCounts = { start: 0, recognize: 0, end: 0 };
        run.replayer = new TakeReplayer(run, DETAIL);
        run.replayer.subscribeToGestures(({ phase }) => phaseCounts[phase]++);

        await runSteps(run, steps);
        run.replayer.dispose();
        run.session.dispose();

        expect(phaseCounts.end).toBe(phaseCounts.start);
        expect(countResources(run)).toEqual(NO_RESOURCES);
      }),
      PARAMETERS,
    ));
});
