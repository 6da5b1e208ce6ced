import type {
  AudioGraphBuffer,
  AudioGraphContext,
  AudioGraphGainNode,
  AudioGraphNode,
  AudioGraphSourceNode,
} from '../services/AudioGraph';

const ATTACK_DURATION_S = 0.005;
/** Longer than one burst of the audio clock, so a release that is delivered late still fades. */
const RELEASE_DURATION_S = 0.04;

/** One request for a sound. */
export interface Voice {
  /** Defaults to now. A time before the start cancels it. Of several calls, the earliest wins. */
  stop(audioTimeS?: number): void;
}

interface SoundSourceOptions {
  buffer: AudioGraphBuffer;
  output: AudioGraphNode;
  startAudioTimeS: number;
  isLooping: boolean;
  /** Called once the source has ended and its nodes are disconnected. */
  onEnded: () => void;
}

/** A started source node that one or more voices share. It stops with the last of them. */
export class SoundSource {
  readonly buffer: AudioGraphBuffer;
  readonly startAudioTimeS: number;
  private readonly sourceNode: AudioGraphSourceNode;
  /** Only a loop needs fades, because it starts and stops at arbitrary samples. */
  private readonly envelopeNode: AudioGraphGainNode | null = null;
  private readonly voiceStopTimesS: number[] = [];
  private stopAudioTimeS = Infinity;

  constructor(
    private readonly context: AudioGraphContext,
    { buffer, output, startAudioTimeS, isLooping, onEnded }: SoundSourceOptions,
  ) {
    this.buffer = buffer;
    this.startAudioTimeS = startAudioTimeS;
    if (isLooping) {
      this.envelopeNode = context.createGain();
      this.envelopeNode.gain.value = 0;
      this.envelopeNode.gain.setValueAtTime(0, startAudioTimeS);
      this.envelopeNode.gain.linearRampToValueAtTime(1, startAudioTimeS + ATTACK_DURATION_S);
      this.envelopeNode.connect(output);
    }
    this.sourceNode = context.createBufferSource();
    this.sourceNode.buffer = buffer;
    this.sourceNode.loop = isLooping;
    this.sourceNode.connect(this.envelopeNode ?? output);
    // The native graph never frees a source that is disconnected before it has ended.
    this.sourceNode.onEnded = () => {
      this.releaseNodes();
      onEnded();
    };
    this.sourceNode.start(startAudioTimeS);
  }

  get isStopScheduled(): boolean {
    return this.stopAudioTimeS !== Infinity;
  }

  addVoice(): Voice {
    const voiceIndex = this.voiceStopTimesS.push(Infinity) - 1;
    return {
      stop: (audioTimeS = 0) => {
        this.voiceStopTimesS[voiceIndex] = Math.min(this.voiceStopTimesS[voiceIndex], audioTimeS);
        this.scheduleStop(Math.max(this.context.currentTime, ...this.voiceStopTimesS));
      },
    };
  }

  private releaseNodes(): void {
    // The native event registry retains the listener, and through it this source and its buffer.
    this.sourceNode.onEnded = null;
    this.sourceNode.disconnect();
    this.envelopeNode?.disconnect();
  }

  private scheduleStop(audioTimeS: number): void {
    if (audioTimeS >= this.stopAudioTimeS) return;
    this.stopAudioTimeS = audioTimeS;
    if (this.envelopeNode === null || audioTimeS <= this.startAudioTimeS) {
      this.sourceNode.stop(audioTimeS);
      return;
    }
    // The release starts strictly after the attack, whose end would otherwise be canceled too.
    const releaseStartS = Math.max(audioTimeS, this.startAudioTimeS + 2 * ATTACK_DURATION_S);
    const { gain } = this.envelopeNode;
    gain.cancelScheduledValues(releaseStartS);
    gain.setValueAtTime(1, releaseStartS);
    gain.linearRampToValueAtTime(0, releaseStartS + RELEASE_DURATION_S);
    this.sourceNode.stop(releaseStartS + RELEASE_DURATION_S);
  }
}
