// The subset of the Web Audio API that the app uses. Times are seconds on the audio clock.

export interface AudioGraphBuffer {
  readonly duration: number;
  readonly sampleRate: number;
  readonly numberOfChannels: number;
  /** Returns a writable view of the buffer's samples. */
  getChannelData(channelIndex: number): Float32Array;
}

interface AudioGraphParam {
  value: number;
  setValueAtTime(value: number, audioTimeS: number): unknown;
  linearRampToValueAtTime(value: number, audioTimeS: number): unknown;
  cancelScheduledValues(audioTimeS: number): unknown;
}

export interface AudioGraphNode {
  connect(destination: AudioGraphNode): unknown;
  disconnect(): void;
}

export interface AudioGraphGainNode extends AudioGraphNode {
  readonly gain: AudioGraphParam;
}

export interface AudioGraphSourceNode extends AudioGraphNode {
  buffer: AudioGraphBuffer | null;
  loop: boolean;
  /** A source that was stopped before its start ends no later than its start time. */
  get onEnded(): unknown;
  set onEnded(listener: (() => void) | null);
  start(audioTimeS: number): void;
  stop(audioTimeS: number): void;
}

export interface AudioGraphContext {
  /** Advances in bursts, and freezes while the context is suspended. */
  readonly currentTime: number;
  readonly destination: AudioGraphNode;
  createGain(): AudioGraphGainNode;
  createBufferSource(): AudioGraphSourceNode;
}
