import type { AudioMixer } from '../../audio/AudioMixer';
import { CALIBRATION_GRID, CLICK_TRACK_DURATION_MS } from '../../domain/latency/calibration';
import type { Services } from '../../services/Services';
import { PlaybackController } from '../PlaybackController';
import { MetronomeScheduler } from '../scheduling/MetronomeScheduler';

/** Replaces the user's volumes, either of which can be 0. */
const CLICK_VOLUME = 80;

export type ClickSource = 'video' | 'metronome';

export interface ClickTrackDependencies {
  services: Services;
  audioMixer: AudioMixer;
  /** Returns the user's setting, which `dispose` restores. */
  getMetronomeVolume: () => number;
  onAudioError: (error: unknown) => void;
}

/**
 * One playback of the calibration clicks. The metronome source runs over the muted video, so that
 * its clicks and the taps pass through the same clocks as in the Player.
 */
export class ClickTrack {
  readonly controller: PlaybackController;
  private readonly metronome: MetronomeScheduler;

  constructor(
    private readonly dependencies: ClickTrackDependencies,
    source: ClickSource,
  ) {
    const { services, audioMixer, onAudioError } = dependencies;
    const { videoPlayer } = services.createVideoPlayer();
    const controller = new PlaybackController({ services, videoPlayer, onAudioError });
    this.controller = controller;
    this.metronome = new MetronomeScheduler({
      hostClock: services.hostClock,
      audioMixer,
      controller,
    });

    controller.setVideoVolume(source === 'video' ? CLICK_VOLUME : 0);
    audioMixer.setVolume('metronome', CLICK_VOLUME);
    this.metronome.setGrid(source === 'metronome' ? CALIBRATION_GRID : null);
  }

  /** Does not start playback if `dispose` is called while the video loads. */
  async play(): Promise<void> {
    const uri = await this.dependencies.services.loadAssetUri('calibration-clicks');
    await this.controller.load(uri, CLICK_TRACK_DURATION_MS);
    this.controller.play();
  }

  dispose(): void {
    const { audioMixer, getMetronomeVolume } = this.dependencies;
    this.metronome.dispose();
    this.controller.dispose();
    audioMixer.setVolume('metronome', getMetronomeVolume());
  }
}
