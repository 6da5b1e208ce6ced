import { AudioMixer, type AudioChannel } from '../../src/audio/AudioMixer';
import type { LatencyProfile } from '../../src/domain/latency/latencyProfile';
import type { GestureEvent } from '../../src/domain/pad/gestureEvent';
import { getBeatGrid } from '../../src/domain/practice/tempoSettings';
import {
  EMPTY_REFERENCE_CHART,
  type ReferenceChart,
} from '../../src/domain/reference/referenceChart';
import { DEFAULT_PREFERENCES, type Settings } from '../../src/domain/settings';
import type { TakeDetail } from '../../src/domain/take';
import type { PracticeSettings, Video } from '../../src/domain/video';
import { PracticeSession } from '../../src/playback/PracticeSession';
import type { SessionSettings } from '../../src/playback/SessionSettings';
import type { Storage } from '../../src/storage/Storage';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { FakeSound } from '../fakes/FakeAudioContext';
import type { FakeNativeVideoPlayer } from '../fakes/FakeNativeVideoPlayer';
import type { FakePlatform } from '../fakes/FakePlatform';
import { insertVideo, openTestStorage } from './storageFixtures';

const CHANNELS: AudioChannel[] = ['tap', 'hold', 'flick', 'metronome'];

interface PracticeFixtureOptions {
  platform?: FakePlatform;
  services?: FakeServices;
  video?: Partial<Video>;
  chart?: ReferenceChart;
  latencyProfile?: LatencyProfile | null;
}

/** Emits a later step of a gesture, by default its release at the current host time. */
type ContinueGesture = (overrides?: Partial<GestureEvent>) => void;

export interface PracticeFixture
  extends
    Pick<FakeServices, 'hostClock' | 'audioDevice'>,
    Pick<PracticeSession, 'controller' | 'recording'> {
  services: FakeServices;
  storage: Storage;
  audioMixer: AudioMixer;
  session: PracticeSession;
  nativePlayer: FakeNativeVideoPlayer;
  reportedErrors: unknown[];
  updateVideo(patch: Partial<PracticeSettings>): void;
  updateSettings(patch: Partial<Settings>): void;
  pressPad(overrides?: Partial<GestureEvent>): ContinueGesture;
  tapPad(overrides?: Partial<GestureEvent>): void;
  /** Advances host time until the true position next crosses `videoTimeMs`. */
  playUntil(videoTimeMs: number): void;
  tapAt(videoTimesMs: readonly number[], overrides?: Partial<GestureEvent>): void;
  listSounds(channel: AudioChannel): FakeSound[];
  /** Returns the true position at each sound's start, rounded to 10 ms. */
  listSoundTimesMs(channel: AudioChannel): number[];
  /** Stops the recording and returns the newest stored take. */
  saveTake(): Promise<TakeDetail | null>;
}

/** Returns a PracticeSession with a loaded 60 s video, on fake devices and real storage. */
export async function createPracticeFixture({
  platform,
  services = createFakeServices({ platform }),
  video: videoOverrides,
  chart = EMPTY_REFERENCE_CHART,
  latencyProfile = null,
}: PracticeFixtureOptions = {}): Promise<PracticeFixture> {
  const { hostClock, audioDevice, fileStore } = services;
  const { storage } = await openTestStorage(services);
  let video = await insertVideo({ services, storage }, videoOverrides);
  let { settings } = DEFAULT_PREFERENCES;
  let gestureCount = 0;
  const reportedErrors: unknown[] = [];

  const audioMixer = new AudioMixer(audioDevice);
  for (const channel of CHANNELS) {
    fileStore.addFile(channel, { sizeBytes: 1 });
    await audioMixer.loadSound(channel, fileStore.getUri(channel));
  }

  const session = new PracticeSession({
    services,
    audioMixer,
    videoPlayer: services.createVideoPlayer().videoPlayer,
    takeRepository: storage.takes,
    settings: getSettings(),
    onSpeedChange: (speedPct) => updateVideo({ speedPct }),
    onAudioError: (error) => reportedErrors.push(error),
    onSaveError: (error) => reportedErrors.push(error),
  });
  const { controller, recording } = session;
  const nativePlayer = services.nativePlayers[services.nativePlayers.length - 1];
  await controller.load(fileStore.getUri(video.fileUri), video.durationMs);

  function getSettings(): SessionSettings {
    const latencyProfiles = { ...DEFAULT_PREFERENCES.latencyProfiles, speaker: latencyProfile };
    const preferences = { settings, latencyProfiles };
    return { video, grid: getBeatGrid(video), chart, preferences };
  }

  function updateVideo(patch: Partial<PracticeSettings>): void {
    video = { ...video, ...patch };
    session.setSettings(getSettings());
  }

  function updateSettings(patch: Partial<Settings>): void {
    settings = { ...settings, ...patch };
    session.setSettings(getSettings());
  }

  function pressPad(overrides: Partial<GestureEvent> = {}): ContinueGesture {
    let event: GestureEvent = {
      phase: 'start',
      gestureId: gestureCount++,
      type: 'tap',
      hostTimeMs: hostClock.getHostTimeMs(),
      x: 0.5,
      y: 0.8,
      flickAngleDeg: null,
      ...overrides,
    };
    session.handleGesture(event);
    return (laterOverrides) => {
      event = { ...event, phase: 'end', hostTimeMs: hostClock.getHostTimeMs(), ...laterOverrides };
      session.handleGesture(event);
    };
  }

  function playUntil(videoTimeMs: number): void {
    for (let elapsedMs = 0; elapsedMs < video.durationMs; elapsedMs++) {
      const previousPositionMs = nativePlayer.getTruePositionMs();
      hostClock.advanceTime(1);
      if (previousPositionMs < videoTimeMs && videoTimeMs <= nativePlayer.getTruePositionMs())
        return;
    }
    throw new Error(`The player did not reach videoTimeMs ${videoTimeMs}`);
  }

  function listSounds(channel: AudioChannel): FakeSound[] {
    return audioDevice.listPlayedSounds().filter(({ uri }) => uri === fileStore.getUri(channel));
  }

  return {
    services,
    hostClock,
    audioDevice,
    storage,
    audioMixer,
    session,
    controller,
    recording,
    nativePlayer,
    reportedErrors,
    updateVideo,
    updateSettings,
    pressPad,
    playUntil,
    listSounds,
    tapPad: (overrides) => pressPad(overrides)(),
    tapAt: (videoTimesMs, overrides) =>
      videoTimesMs.forEach((videoTimeMs) => {
        playUntil(videoTimeMs);
        pressPad(overrides)();
      }),
    listSoundTimesMs: (channel) =>
      listSounds(channel).map(
        (sound) => Math.round(nativePlayer.getTruePositionMs(sound.startHostTimeMs) / 10) * 10,
      ),
    saveTake: async () => {
      recording.stopRecording();
      await hostClock.advanceTimeAsync(0);
      const [take] = await storage.takes.listTakes(video.id);
      return take === undefined ? null : storage.takes.getTakeDetail(take.id);
    },
  };
}
