import type { AdBanner } from '../ads/AdBanner';
import type { BuiltInSoundId } from '../domain/pad/builtInSounds';
import type { Unsubscribe } from '../domain/primitives/Emitter';
import type { AudioDevice } from './AudioDevice';
import type { FileStore } from './FileStore';
import type { HostClock } from './HostClock';
import type { MediaInspector } from './MediaInspector';
import type { SoundPicker } from './SoundPicker';
import type { SqlConnection } from './SqlConnection';
import type { CreateTouchHandlers } from './TouchInput';
import type { VideoPicker } from './VideoPicker';
import type { VideoPlayerBinding } from './VideoPlayer';

export type BundledAssetName =
  BuiltInSoundId | 'metronome-click' | 'sample-song' | 'calibration-clicks';

export type HapticType = 'selection' | 'impact' | 'success' | 'error';

export interface DeviceInfo {
  /** BCP 47 language tag. */
  locale: string;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  appVersion: string;
  buildNumber: string;
}

/** An entry of the More apps list. */
export interface PromotedApp {
  name: string;
  description: string;
  url: string;
}

/** Everything that the app needs from the device. Each entry point builds one. */
export interface Services {
  hostClock: HostClock;
  fileStore: FileStore;
  audioDevice: AudioDevice;
  videoPicker: VideoPicker;
  soundPicker: SoundPicker;
  mediaInspector: MediaInspector;
  adBanner: AdBanner;
  deviceInfo: DeviceInfo;
  promotedApps: readonly PromotedApp[];
  createTouchHandlers: CreateTouchHandlers;
  createVideoPlayer(): VideoPlayerBinding;
  createId(): string;
  openDatabase(): Promise<SqlConnection>;
  /** Returns the URI of a read-only local file: copy it, never move it. */
  loadAssetUri(assetName: BundledAssetName): Promise<string>;
  /** `isActive` is false in the background, and on iOS also under Control Center or a call. */
  subscribeToAppState(listener: (isActive: boolean) => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  hideSplashScreen(): void;
  playHaptic(type: HapticType): void;
  isOnline(): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
