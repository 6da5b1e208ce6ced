import { getAudioDurationMs, type PcmAudio } from '../../src/domain/audio/pcmAudio';
import type { AudioRoute } from '../../src/domain/latency/latencyProfile';
import type { AudioDevice } from '../../src/services/AudioDevice';
import type { HostClock } from '../../src/services/HostClock';
import { CountingEmitter } from './CountingEmitter';
import { FailureInjector } from './FailureInjector';
import { FakeAudioClock } from './FakeAudioClock';
import { FakeAudioContext, type FakeAudioBuffer, type FakeSound } from './FakeAudioContext';
import type { FakeFileStore } from './FakeFileStore';
import type { FakePlatform } from './FakePlatform';

const DEFAULT_SOUND_DURATION_MS = 100;

interface FakeAudioDeviceOptions {
  hostClock: HostClock;
  platform?: FakePlatform;
  /** Without it, `decodeBuffer` accepts every URI. */
  fileStore?: FakeFileStore;
}

/** Uses the nearest earlier sample, without filtering. */
function resampleAudio(audio: PcmAudio, sampleRateHz: number): PcmAudio {
  const step = audio.sampleRateHz / sampleRateHz;
  const channels = audio.channels.map((samples) =>
    new Float32Array(Math.round(samples.length / step)).map(
      (_, index) => samples[Math.floor(index * step)],
    ),
  );
  return { sampleRateHz, channels };
}

/** Its clock is frozen until `activate`, and again after each interruption. */
export class FakeAudioDevice implements AudioDevice {
  readonly clock: FakeAudioClock;
  readonly context: FakeAudioContext;
  readonly failures = new FailureInjector();
  private readonly interruptions = new CountingEmitter();
  private readonly routeChanges = new CountingEmitter<AudioRoute>();
  readonly subscribeToInterruption = this.interruptions.subscribe;
  readonly subscribeToRouteChange = this.routeChanges.subscribe;
  private route: AudioRoute = 'speaker';

  constructor(private readonly options: FakeAudioDeviceOptions) {
    this.clock = new FakeAudioClock(options.hostClock);
    this.context = new FakeAudioContext(this.clock);
  }

  /** Dispatches the pending `ended` events first. */
  get connectedNodeCount(): number {
    this.context.dispatchEndedEvents();
    return this.context.connections.size;
  }

  get listenerCount(): number {
    return this.interruptions.listenerCount + this.routeChanges.listenerCount;
  }

  /** Returns the sounds that have begun by now, without those stopped before their start. */
  listPlayedSounds(): FakeSound[] {
    const nowS = this.clock.getExactTimeS();
    return this.context.sounds.filter(
      ({ startAudioTimeS, stopAudioTimeS }) =>
        startAudioTimeS <= nowS && (stopAudioTimeS ?? Infinity) > startAudioTimeS,
    );
  }

  /** Returns the looping sounds that have begun and have not yet stopped. */
  listActiveLoops(): FakeSound[] {
    const nowS = this.clock.getExactTimeS();
    return this.listPlayedSounds().filter(
      ({ isLooping, stopAudioTimeS }) => isLooping && (stopAudioTimeS ?? Infinity) > nowS,
    );
  }

  simulateInterruption(): void {
    this.clock.setRunning(false);
    this.interruptions.emit();
  }

  simulateRouteChange(route: AudioRoute): void {
    this.route = route;
    if (this.options.platform !== 'android') this.routeChanges.emit(route);
  }

  async activate(): Promise<void> {
    this.failures.checkOperation('activate');
    this.clock.setRunning(true);
  }

  async decodeBuffer(uri: string): Promise<FakeAudioBuffer> {
    this.failures.checkOperation(`decodeBuffer ${uri}`);
    const files = this.options.fileStore?.files;
    if (files?.has(uri) === false) throw new Error(`ENOENT: no file at ${uri}`);
    const audioTrack = files?.get(uri)?.audioTrack;
    const durationMs = audioTrack ? getAudioDurationMs(audioTrack) : DEFAULT_SOUND_DURATION_MS;
    return {
      uri,
      duration: durationMs / 1000,
      sampleRate: 48_000,
      numberOfChannels: 1,
      getChannelData: () => new Float32Array(),
    };
  }

  async decodePcm(uri: string, sampleRateHz: number): Promise<PcmAudio | null> {
    this.failures.checkOperation(`decodePcm ${uri}`);
    const audioTrack = this.options.fileStore?.files.get(uri)?.audioTrack;
    // The native library selects its decoder by extension, and has none for .mov.
    if (audioTrack === undefined || /\.mov$/i.test(uri)) return null;
    return resampleAudio(audioTrack, sampleRateHz);
  }

  async getRoute(): Promise<AudioRoute | null> {
    return this.options.platform === 'android' ? null : this.route;
  }
}
