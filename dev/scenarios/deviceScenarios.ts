import type { AdBannerEvent } from '../../src/ads/AdBanner';
import type { PromotedApp } from '../../src/services/Services';
import type { SoundPickResult } from '../../src/services/SoundPicker';
import { FakeAdBanner } from '../../test/fakes/FakeAdBanner';
import { ExampleAdView } from './ExampleAdView';
import { simulateSlowOperation, type Scenario } from './Scenario';

const EXAMPLE_APPS: PromotedApp[] = [
  { name: 'Example App', description: 'An example entry.', url: 'https://example.com/first' },
  {
    name: 'Example App With a Name Too Long for One Line',
    description: 'An example entry whose description is long enough to wrap on a narrow phone.',
    url: 'https://example.com/second',
  },
];

function createMusicLibraryScenario(result: SoundPickResult): Scenario {
  return ({ soundPicker }) => ({
    soundPicker: { ...soundPicker, pickFromMusicLibrary: async () => result },
  });
}

function createAdScenario(loadResult: AdBannerEvent): Scenario {
  return ({ hostClock }) => ({ adBanner: new FakeAdBanner(hostClock, loadResult, ExampleAdView) });
}

export const DEVICE_SCENARIOS: Record<string, Scenario> = {
  'video-denied': ({ videoPicker }) => ({
    videoPicker: { ...videoPicker, pickVideo: async () => ({ status: 'denied' }) },
  }),
  'low-space': ({ fileStore }) => ({
    fileStore: { ...fileStore, getFreeSpaceBytes: async () => 1_000_000 },
  }),
  'slow-import': ({ mediaInspector, hostClock }) => ({
    mediaInspector: {
      ...mediaInspector,
      async createThumbnail(uri, videoTimeMs) {
        await simulateSlowOperation(hostClock);
        return mediaInspector.createThumbnail(uri, videoTimeMs);
      },
    },
  }),
  'music-denied': createMusicLibraryScenario({ status: 'denied' }),
  'protected-track': createMusicLibraryScenario({ status: 'protected' }),
  offline: () => ({ isOnline: async () => false }),
  'ad-loaded': createAdScenario('loaded'),
  'ad-failed': createAdScenario('failedToLoad'),
  'eea-region': ({ deviceInfo }) => ({ deviceInfo: { ...deviceInfo, regionCode: 'DE' } }),
  'promoted-apps': () => ({ promotedApps: EXAMPLE_APPS }),
  bluetooth: ({ audioDevice }) => ({
    audioDevice: { ...audioDevice, getRoute: async () => 'bluetooth' },
  }),
  'player-crash': () => ({
    createVideoPlayer() {
      throw new Error('createVideoPlayer failed in the player-crash scenario');
    },
  }),
};
