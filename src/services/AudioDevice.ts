import type { PcmAudio } from '../domain/audio/pcmAudio';
import type { AudioRoute } from '../domain/latency/latencyProfile';
import type { Unsubscribe } from '../domain/primitives/Emitter';
import type { AudioGraphBuffer, AudioGraphContext } from './AudioGraph';

export interface AudioDevice {
  /** Suspended at first, and again when the app enters the background. */
  readonly context: AudioGraphContext;
  /** Requests audio focus and resumes `context`. Cheap when it is already running. */
  activate(): Promise<void>;
  /** Decodes at the sample rate of `context`, because sources do not resample. */
  decodeBuffer(uri: string): Promise<AudioGraphBuffer>;
  /** Decodes a whole audio or video file. Null when it has no decodable audio track. */
  decodePcm(uri: string, sampleRateHz: number): Promise<PcmAudio | null>;
  /** Reports a call or another app taking the audio. `activate` recovers from it. */
  subscribeToInterruption(listener: () => void): Unsubscribe;
  /** Null where the OS does not report the route. */
  getRoute(): Promise<AudioRoute | null>;
  /** Only iOS emits route changes. */
  subscribeToRouteChange(listener: (route: AudioRoute) => void): Unsubscribe;
}
