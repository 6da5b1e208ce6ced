import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Video } from '../../../src/domain/video';
import { VIDEO_ID } from '../buildVideo';
import { insertVideo, openTestStorage, type StorageFixture } from '../storageFixtures';
import { createPlatformServices, flushUpdates, renderApp } from './renderApp';
import { PORTRAIT_SIZE, setWindowSize } from './setWindowSize';

export async function createPlayerFixture(video: Partial<Video> = {}) {
  const fixture = await openTestStorage(createPlatformServices());
  return { ...fixture, video: await insertVideo(fixture, video) };
}

/** Opens the Player from the Library, so that Back has a screen to return to. */
export async function openPlayer({ services }: StorageFixture, windowSize = PORTRAIT_SIZE) {
  setWindowSize(windowSize);
  await renderApp(services);
  await act(() => router.push(`/videos/${VIDEO_ID}`));
  await flushUpdates();
}

export async function renderPlayer(video: Partial<Video> = {}, windowSize = PORTRAIT_SIZE) {
  const fixture = await createPlayerFixture(video);
  await openPlayer(fixture, windowSize);
  return { ...fixture, nativePlayer: fixture.services.nativePlayers[0] };
}
