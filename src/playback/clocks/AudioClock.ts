import type { AudioMixer } from '../../audio/AudioMixer';
import type { HostClock } from '../../services/HostClock';
import { ClockFilter } from './ClockFilter';

/** A reading further behind than any render burst means that the context was suspended. */
const MAX_LAG_MS = 150;

/** Maps host time to the audio context's time. Call `sample` about every 50 ms while in use. */
export class AudioClock {
  private filter: ClockFilter | null = null;
  private previousReadingMs: number | null = null;

  constructor(
    private readonly hostClock: HostClock,
    private readonly audioMixer: Pick<AudioMixer, 'getAudioTimeS'>,
  ) {}

  sample(): void {
    const readingMs = this.audioMixer.getAudioTimeS() * 1000;
    const hostTimeMs = this.hostClock.getHostTimeMs();
    if (this.filter !== null && this.filter.getClockTimeMs(hostTimeMs) - readingMs > MAX_LAG_MS) {
      this.reset();
    }
    // Once the context resumes, a reading taken while it was frozen would be the furthest ahead.
    const hasAdvanced = this.previousReadingMs !== null && readingMs > this.previousReadingMs;
    this.previousReadingMs = readingMs;
    if (!hasAdvanced) return;

    if (this.filter === null) this.filter = new ClockFilter(1, hostTimeMs, readingMs);
    else this.filter.addSample(hostTimeMs, readingMs);
  }

  /** Discards the samples. Call it when sampling stops. */
  reset(): void {
    this.filter = null;
    this.previousReadingMs = null;
  }

  /** Null until the context has been seen to advance. */
  getAudioTimeS(hostTimeMs: number): number | null {
    return this.filter === null ? null : this.filter.getClockTimeMs(hostTimeMs) / 1000;
  }
}
