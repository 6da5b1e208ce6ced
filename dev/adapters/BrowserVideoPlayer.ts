import { EventEmitter } from 'expo';
import type {
  AudioMixingMode,
  ScrubbingModeOptions,
  VideoPlayerEvents,
  VideoTrack,
} from 'expo-video';

import type { NativeVideoPlayer } from '../../src/platform/video/NativeVideoPlayer';
import { unloadVideoElement } from './unloadVideoElement';

function describeVideoTrack({ videoWidth, videoHeight }: HTMLVideoElement): VideoTrack {
  return {
    id: '1',
    size: { width: videoWidth, height: videoHeight },
    // A browser loads only the audio of a file whose video codec it lacks.
    isSupported: videoWidth > 0,
    videoRange: 'sdr',
    url: null,
    mimeType: null,
    bitrate: null,
    averageBitrate: null,
    peakBitrate: null,
    frameRate: null,
  };
}

/**
 * The native player's interface on a video element. expo-video's own web player cannot serve: it
 * loads only while a view is mounted, starts playback on load and never emits `sourceLoad`.
 */
export class BrowserVideoPlayer
  extends EventEmitter<VideoPlayerEvents>
  implements NativeVideoPlayer
{
  readonly element = document.createElement('video');
  readonly videoTrack = null;
  allowsExternalPlayback = true;
  audioMixingMode: AudioMixingMode = 'auto';
  scrubbingModeOptions: ScrubbingModeOptions = {};
  /** A video element preserves the pitch by default. */
  preservesPitch = true;

  constructor() {
    super();
    const { element } = this;
    element.playsInline = true;
    element.onended = () => this.emit('playToEnd');
    element.onerror = () => this.emit('statusChange', { status: 'error' });
    element.oncanplay = () => this.emit('statusChange', { status: 'readyToPlay' });
    element.onloadedmetadata = () =>
      this.emit('sourceLoad', {
        videoSource: element.src,
        duration: element.duration,
        availableVideoTracks: [describeVideoTrack(element)],
        availableAudioTracks: [],
        availableSubtitleTracks: [],
      });
  }

  get currentTime(): number {
    return this.element.currentTime;
  }

  set currentTime(timeS: number) {
    this.element.currentTime = timeS;
  }

  get playbackRate(): number {
    return this.element.playbackRate;
  }

  set playbackRate(rate: number) {
    this.element.playbackRate = rate;
  }

  get volume(): number {
    return this.element.volume;
  }

  set volume(gain: number) {
    this.element.volume = gain;
  }

  play(): void {
    this.element.play().catch((error: DOMException) => {
      // AbortError means that pause was called before playback began.
      if (error.name !== 'AbortError') this.emit('statusChange', { status: 'error', error });
    });
  }

  pause(): void {
    this.element.pause();
  }

  async replaceAsync(uri: string): Promise<void> {
    this.element.src = uri;
  }

  release(): void {
    unloadVideoElement(this.element);
  }
}
