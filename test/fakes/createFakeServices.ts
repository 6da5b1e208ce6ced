import { createElement, type ComponentType } from 'react';

import { createTouchHandlers } from '../../src/platform/createTouchHandlers';
import type { BundledAssetName, HapticType, Services } from '../../src/services/Services';
import { CountingEmitter } from './CountingEmitter';
import { createFakeVideoPlayer } from './createFakeVideoPlayer';
import { FailureInjector } from './FailureInjector';
import { FakeAdBanner } from './FakeAdBanner';
import { FakeAudioDevice } from './FakeAudioDevice';
import { FakeDatabase } from './FakeDatabase';
import { buildSoundFile, buildVideoFile, type FakeFile } from './FakeFile';
import { BUNDLE_URI, FakeFileStore } from './FakeFileStore';
import { FakeHostClock } from './FakeHostClock';
import { FakeMediaInspector } from './FakeMediaInspector';
import type { FakeNativeVideoPlayer, FakeVideoTiming } from './FakeNativeVideoPlayer';
import type { FakePlatform } from './FakePlatform';
import { FakeSoundPicker } from './FakeSoundPicker';
import { FakeVideoPicker } from './FakeVideoPicker';

/** The state behind the single-function services. */
interface FakeSystem {
  /** Emit false to send the app to the background. */
  appState: CountingEmitter<boolean>;
  isOnline: boolean;
  isSplashScreenVisible: boolean;
  keepAwakeCount: number;
  systemSettingsOpenCount: number;
  haptics: HapticType[];
  openedUrls: string[];
}

export interface FakeServices extends Services {
  hostClock: FakeHostClock;
  fileStore: FakeFileStore;
  audioDevice: FakeAudioDevice;
  videoPicker: FakeVideoPicker;
  soundPicker: FakeSoundPicker;
  mediaInspector: FakeMediaInspector;
  adBanner: FakeAdBanner;
  database: FakeDatabase;
  /** Shared by `fileStore` and `database`, so a step index counts the operations of both. */
  failures: FailureInjector;
  /** One for each `createVideoPlayer` call. */
  nativePlayers: FakeNativeVideoPlayer[];
  system: FakeSystem;
}

interface FakeServicesOptions {
  platform?: FakePlatform;
  videoTiming?: Partial<FakeVideoTiming>;
}

const BUNDLED_VIDEOS: Partial<Record<BundledAssetName, FakeFile>> = {
  'sample-song': buildVideoFile({ durationMs: 45_000, sizeBytes: 2_500_000 }),
  'calibration-clicks': buildVideoFile({ durationMs: 60_000, sizeBytes: 200_000 }),
};

/** Names the host component, because react-native cannot be imported on plain Node. */
function createLabeledView(accessibilityLabel: string): ComponentType {
  return function LabeledView() {
    return createElement('View', { accessibilityLabel });
  };
}

/** Passing the same object to a second app instance simulates a restart. */
export function createFakeServices({
  platform = 'ios',
  videoTiming: timing,
}: FakeServicesOptions = {}): FakeServices {
  const hostClock = new FakeHostClock();
  const failures = new FailureInjector();
  const fileStore = new FakeFileStore(failures);
  const database = new FakeDatabase(failures);
  const nativePlayers: FakeNativeVideoPlayer[] = [];
  const system: FakeSystem = {
    appState: new CountingEmitter<boolean>(),
    isOnline: true,
    isSplashScreenVisible: true,
    keepAwakeCount: 0,
    systemSettingsOpenCount: 0,
    haptics: [],
    openedUrls: [],
  };
  let idCount = 0;

  return {
    hostClock,
    failures,
    fileStore,
    database,
    nativePlayers,
    system,
    audioDevice: new FakeAudioDevice({ hostClock, platform, fileStore }),
    videoPicker: new FakeVideoPicker(fileStore),
    soundPicker: new FakeSoundPicker(fileStore),
    mediaInspector: new FakeMediaInspector(fileStore),
    adBanner: new FakeAdBanner(hostClock, 'failedToLoad', createLabeledView('Example ad')),
    deviceInfo: { locale: 'en-US', regionCode: 'US', appVersion: '1.0.0', buildNumber: '42' },
    promotedApps: [],
    createTouchHandlers: (listener, isOnView) => createTouchHandlers(hostClock, listener, isOnView),
    createVideoPlayer: () => {
      const fake = createFakeVideoPlayer({ platform, hostClock, fileStore, timing });
      nativePlayers.push(fake.nativePlayer);
      return { videoPlayer: fake.videoPlayer, VideoSurface: createLabeledView('Video surface') };
    },
    createId: () => `id-${++idCount}`,
    openDatabase: () => database.openConnection(),
    loadAssetUri: async (assetName) => {
      const videoFile = BUNDLED_VIDEOS[assetName];
      const uri = `${BUNDLE_URI}${assetName}.${videoFile ? 'mp4' : 'wav'}`;
      fileStore.files.set(uri, videoFile ?? buildSoundFile(100));
      return uri;
    },
    subscribeToAppState: system.appState.subscribe,
    keepScreenAwake: () => {
      system.keepAwakeCount += 1;
      return () => {
        system.keepAwakeCount -= 1;
      };
    },
    hideSplashScreen: () => {
      system.isSplashScreenVisible = false;
    },
    playHaptic: (type) => {
      system.haptics.push(type);
    },
    isOnline: async () => system.isOnline,
    openUrl: async (url) => {
      system.openedUrls.push(url);
    },
    openSystemSettings: async () => {
      system.systemSettingsOpenCount += 1;
    },
  };
}
