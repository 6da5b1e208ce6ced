import type {
  AudioGraphBuffer,
  AudioGraphContext,
  AudioGraphGainNode,
  AudioGraphNode,
  AudioGraphSourceNode,
} from '../../src/services/AudioGraph';
import type { FakeAudioClock } from './FakeAudioClock';

export interface FakeAudioBuffer extends AudioGraphBuffer {
  uri: string;
}

export interface FakeSound {
  uri: string;
  isLooping: boolean;
  /** Product of the gains between the source and the destination when `start` was called. */
  gain: number;
  /** A sound that was scheduled in the past starts at the current audio time. */
  startAudioTimeS: number;
  startHostTimeMs: number;
  /** Null until the source is stopped or disconnected. */
  stopAudioTimeS: number | null;
}

function assertAudioTime(audioTimeS: number): void {
  if (!Number.isFinite(audioTimeS) || audioTimeS < 0) {
    throw new RangeError(`audioTimeS must be finite and non-negative, got ${audioTimeS}`);
  }
}

/** Automation takes effect at once: `value` is the target of the latest call. */
class FakeAudioParam {
  value = 1;
  readonly linearRampToValueAtTime = this.setValueAtTime;
  readonly cancelScheduledValues = assertAudioTime;

  setValueAtTime(value: number, audioTimeS: number): void {
    assertAudioTime(audioTimeS);
    this.value = value;
  }
}

class FakeAudioNode implements AudioGraphNode {
  constructor(protected readonly context: FakeAudioContext) {}

  connect(destination: AudioGraphNode): void {
    this.context.connections.set(this, destination);
  }

  disconnect(): void {
    this.context.connections.delete(this);
  }
}

class FakeGainNode extends FakeAudioNode implements AudioGraphGainNode {
  readonly gain = new FakeAudioParam();
}

class FakeSourceNode extends FakeAudioNode implements AudioGraphSourceNode {
  buffer: FakeAudioBuffer | null = null;
  loop = false;
  onEnded: (() => void) | null = null;
  private sound: FakeSound | null = null;

  /** A canceled source ends at its start time, as a native one does. */
  get endAudioTimeS(): number {
    if (this.sound === null || this.buffer === null) return Infinity;
    const { startAudioTimeS, stopAudioTimeS } = this.sound;
    const bufferEndS = startAudioTimeS + (this.loop ? Infinity : this.buffer.duration);
    return Math.max(startAudioTimeS, Math.min(bufferEndS, stopAudioTimeS ?? Infinity));
  }

  start(audioTimeS: number): void {
    assertAudioTime(audioTimeS);
    if (this.sound !== null) throw new Error('start was called twice on one source');
    if (this.buffer === null) throw new Error('start was called on a source without a buffer');
    const { clock } = this.context;
    const startAudioTimeS = Math.max(audioTimeS, clock.getExactTimeS());
    this.sound = {
      uri: this.buffer.uri,
      isLooping: this.loop,
      gain: this.context.getPathGain(this),
      startAudioTimeS,
      startHostTimeMs: clock.convertToHostTimeMs(startAudioTimeS),
      stopAudioTimeS: null,
    };
    this.context.sounds.push(this.sound);
  }

  stop(audioTimeS: number): void {
    assertAudioTime(audioTimeS);
    if (this.sound === null) throw new Error('stop was called before start');
    const nowS = this.context.clock.getExactTimeS();
    const hasStopped = this.sound.stopAudioTimeS !== null && this.sound.stopAudioTimeS <= nowS;
    if (!hasStopped) this.sound.stopAudioTimeS = Math.max(audioTimeS, nowS);
  }

  override disconnect(): void {
    super.disconnect();
    if (this.sound !== null) this.stop(0);
  }
}

/** Records sounds instead of rendering them. */
export class FakeAudioContext implements AudioGraphContext {
  readonly destination: AudioGraphNode = new FakeAudioNode(this);
  /** Maps each connected node to its destination. */
  readonly connections = new Map<AudioGraphNode, AudioGraphNode>();
  /** One entry for each `start` call, including sounds that were canceled. */
  readonly sounds: FakeSound[] = [];

  constructor(readonly clock: FakeAudioClock) {}

  get currentTime(): number {
    return this.clock.getReportedTimeS();
  }

  createGain(): AudioGraphGainNode {
    return new FakeGainNode(this);
  }

  createBufferSource(): AudioGraphSourceNode {
    this.dispatchEndedEvents();
    return new FakeSourceNode(this);
  }

  /** Delivers the `ended` events that are due. The fake has no audio thread to send them. */
  dispatchEndedEvents(): void {
    const nowS = this.clock.getExactTimeS();
    for (const node of this.connections.keys()) {
      if (node instanceof FakeSourceNode && node.endAudioTimeS <= nowS) node.onEnded?.();
    }
  }

  /** Returns 0 when `node` does not reach the destination. */
  getPathGain(node: AudioGraphNode): number {
    if (node === this.destination) return 1;
    const nextNode = this.connections.get(node);
    if (nextNode === undefined) return 0;
    return (node instanceof FakeGainNode ? node.gain.value : 1) * this.getPathGain(nextNode);
  }
}
