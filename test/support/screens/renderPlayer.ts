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

export async function openPlayer({ services }: StorageFixture, windowSize = PORTRAIT_SIZE) {
  setWindowSize(windowSize);
  await renderApp(services, `/videos/${VIDEO_ID}`);
}

export async function renderPlayer(video: Partial<Video> = {}, windowSize = PORTRAIT_SIZE) {
  const fixture = await createPlayerFixture(video);
  await openPlayer(fixture, windowSize);
  return { ...fixture, nativePlayer: fixture.services.nativePlayers[0] };
}

/** Slower than `renderPlayer`, but gives Back a screen to return to. */
export async function renderPlayerFromLibrary(
  video: Partial<Video> = {},
  windowSize = PORTRAIT_SIZE,
) {
  const { services } = await createPlayerFixture(video);
  setWindowSize(windowSize);
  await renderApp(services);
  await act(() => router.push(`/videos/${VIDEO_ID}`));
  await flushUpdates();
  return { services, nativePlayer: services.nativePlayers[0] };
}
