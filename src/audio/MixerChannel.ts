import type {
  AudioGraphBuffer,
  AudioGraphContext,
  AudioGraphGainNode,
} from '../services/AudioGraph';
import { SoundSource, type Voice } from './SoundSource';

/**
 * Leaves headroom for a tap, a hold and a click at once, with sounds that peak near 0.5. The native
 * output scales down a whole block that peaks above 1, the other channels included.
 */
const FULL_VOLUME_GAIN = 0.8;
/** Sounds that start closer together than this are heard as one onset. */
const CHORD_WINDOW_S = 0.02;

/**
 * One gain node and the sources that feed it. The fingers of a chord share one source, as do
 * overlapping loops, so ten fingers peak no higher than one.
 */
export class MixerChannel {
  private readonly gainNode: AudioGraphGainNode;
  private sources: SoundSource[] = [];
  private pendingGain: number | null = FULL_VOLUME_GAIN;

  constructor(
    private readonly context: AudioGraphContext,
    private readonly isLooping: boolean,
  ) {
    this.gainNode = context.createGain();
    this.gainNode.connect(context.destination);
  }

  setVolume(volume: number): void {
    this.pendingGain = (FULL_VOLUME_GAIN * volume) / 100;
    // A native gain node without input does not consume its parameter events and queues at most
    // 64, which one slider drag exceeds. An idle channel takes its gain with the next sound.
    if (this.sources.length > 0) this.applyPendingGain();
  }

  playBuffer(buffer: AudioGraphBuffer, audioTimeS = 0): Voice {
    const startAudioTimeS = Math.max(audioTimeS, this.context.currentTime);
    this.applyPendingGain();
    const source =
      this.findShareableSource(buffer, startAudioTimeS) ??
      this.startSource(buffer, startAudioTimeS);
    return source.addVoice();
  }

  private findShareableSource(
    buffer: AudioGraphBuffer,
    startAudioTimeS: number,
  ): SoundSource | undefined {
    const maxDelayS = this.isLooping ? Infinity : CHORD_WINDOW_S;
    return this.sources.find((source) => {
      const delayS = startAudioTimeS - source.startAudioTimeS;
      const isOverlapping = delayS > -CHORD_WINDOW_S && delayS < maxDelayS;
      return isOverlapping && source.buffer === buffer && !source.isStopScheduled;
    });
  }

  private startSource(buffer: AudioGraphBuffer, startAudioTimeS: number): SoundSource {
    const source = new SoundSource(this.context, {
      buffer,
      startAudioTimeS,
      output: this.gainNode,
      isLooping: this.isLooping,
      onEnded: () => {
        this.sources = this.sources.filter((otherSource) => otherSource !== source);
      },
    });
    this.sources.push(source);
    return source;
  }

  private applyPendingGain(): void {
    if (this.pendingGain === null) return;
    this.gainNode.gain.value = this.pendingGain;
    this.pendingGain = null;
  }
}
