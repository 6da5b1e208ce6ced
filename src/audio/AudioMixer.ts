import type { NoteType } from '../domain/pad/noteStyle';
import type { AudioDevice } from '../services/AudioDevice';
import type { AudioGraphBuffer } from '../services/AudioGraph';
import { MixerChannel } from './MixerChannel';
import { smoothLoopSeam } from './smoothLoopSeam';
import type { Voice } from './SoundSource';

export type AudioChannel = NoteType | 'metronome';

const MIN_HOLD_AUDITION_DURATION_S = 1;
const SILENT_VOICE: Voice = { stop: () => {} };

/** Plays the note sounds and the metronome, each through its own gain node. */
export class AudioMixer {
  private readonly channels: Record<AudioChannel, MixerChannel>;
  private readonly buffers = new Map<AudioChannel, AudioGraphBuffer>();
  private readonly requestedUris = new Map<AudioChannel, string>();
  private auditionVoice = SILENT_VOICE;
  private auditionRequestId = 0;

  constructor(
    private readonly audioDevice: Pick<AudioDevice, 'context' | 'activate' | 'decodeBuffer'>,
  ) {
    const createChannel = (channel: AudioChannel): MixerChannel =>
      new MixerChannel(audioDevice.context, channel === 'hold');
    this.channels = {
      tap: createChannel('tap'),
      hold: createChannel('hold'),
      flick: createChannel('flick'),
      metronome: createChannel('metronome'),
    };
  }

  /** Requests audio focus and starts the audio clock, also after an interruption. */
  activate(): Promise<void> {
    return this.audioDevice.activate();
  }

  getAudioTimeS(): number {
    return this.audioDevice.context.currentTime;
  }

  /** The latest call for `channel` wins. The previous sound stays if decoding fails. */
  async loadSound(channel: AudioChannel, uri: string): Promise<void> {
    this.requestedUris.set(channel, uri);
    const buffer = await this.decodeSound(channel, uri);
    if (this.requestedUris.get(channel) === uri) this.buffers.set(channel, buffer);
  }

  /** `volume` is in [0, 100]. */
  setVolume(channel: AudioChannel, volume: number): void {
    this.channels[channel].setVolume(volume);
  }

  /** Starts at `audioTimeS`, or now. The hold channel loops until the voice is stopped. */
  playSound(channel: AudioChannel, audioTimeS?: number): Voice {
    const buffer = this.buffers.get(channel);
    if (buffer === undefined) return SILENT_VOICE;
    return this.channels[channel].playBuffer(buffer, audioTimeS);
  }

  /** Plays `uri` as `channel` would, without assigning it. Replaces the previous audition. */
  async auditionSound(channel: AudioChannel, uri: string): Promise<void> {
    this.stopAudition();
    const requestId = this.auditionRequestId;
    const [buffer] = await Promise.all([this.decodeSound(channel, uri), this.activate()]);
    if (requestId !== this.auditionRequestId) return;

    this.auditionVoice = this.channels[channel].playBuffer(buffer);
    if (channel === 'hold') {
      const durationS = Math.max(buffer.duration, MIN_HOLD_AUDITION_DURATION_S);
      this.auditionVoice.stop(this.getAudioTimeS() + durationS);
    }
  }

  /** Also cancels an audition that is still decoding. */
  stopAudition(): void {
    this.auditionRequestId += 1;
    this.auditionVoice.stop();
    this.auditionVoice = SILENT_VOICE;
  }

  private async decodeSound(channel: AudioChannel, uri: string): Promise<AudioGraphBuffer> {
    const buffer = await this.audioDevice.decodeBuffer(uri);
    if (channel !== 'hold') return buffer;
    for (let channelIndex = 0; channelIndex < buffer.numberOfChannels; channelIndex++) {
      smoothLoopSeam(buffer.getChannelData(channelIndex), buffer.sampleRate);
    }
    return buffer;
  }
}
