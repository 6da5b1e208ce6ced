import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { VIDEO_ID } from '../../support/buildVideo';
import { sendPadTouch } from '../../support/screens/padTouches';
import { advanceTime, flushUpdates, renderApp } from '../../support/screens/renderApp';
import {
  createPlayerFixture,
  openPlayer,
  renderPlayer,
  renderPlayerFromLibrary,
} from '../../support/screens/renderPlayer';
import { LANDSCAPE_SIZE, setWindowSize } from '../../support/screens/setWindowSize';
import { pressControl } from '../../support/screens/userActions';
import { insertTake, readStoredVideo } from '../../support/storageFixtures';

/** Each visit renders the whole screen, and the clean-up code is the same on both platforms. */
const VISIT_COUNT = Platform.OS === 'android' ? 100 : 3;

/** Leaves the Player while it plays, with clicks queued and a finger holding the pad. */
async function visitPlayer(services, visitCount) {
  for (let index = 0; index < visitCount; index++) {
    services.failures.reset();
    await act(() => router.push(`/videos/${VIDEO_ID}`));
    await flushUpdates();
    await fireEvent.press(screen.getByLabelText('Play'));
    await sendPadTouch(services, 'touchStart');
    await act(() => {
      services.hostClock.advanceTime(300);
      router.back();
    });
    services.hostClock.blockThread(200);
  }
}

function countResources({ nativePlayers, hostClock, audioDevice, system, failures }) {
  return {
    playerCount: nativePlayers.filter((player) => !player.isReleased).length,
    timerCount: hostClock.pendingTimerCount,
    holdSoundCount: audioDevice.listActiveLoops().length,
    keepAwakeCount: system.keepAwakeCount,
    audioNodeCount: audioDevice.connectedNodeCount,
    listenerCount: [audioDevice, system.appState, ...nativePlayers].reduce(
      (sum, { listenerCount }) => sum + listenerCount,
      0,
    ),
    // A leaked storage listener would add its queries to each later visit.
    lastVisitOperationCount: failures.operationCount,
  };
}

test(`${VISIT_COUNT} visits leak no resource`, async () => {
  const { services } = await createPlayerFixture({ bpm: 300, isMetronomeEnabled: true });
  setWindowSize(LANDSCAPE_SIZE);
  await renderApp(services, '/more-apps');
  // The first visit also analyzes the video.
  await visitPlayer(services, 2);
  const initialCounts = countResources(services);

  await visitPlayer(services, VISIT_COUNT - 2);

  expect(services.nativePlayers).toHaveLength(VISIT_COUNT);
  expect(countResources(services)).toEqual({
    ...initialCounts,
    playerCount: 0,
    timerCount: 0,
    holdSoundCount: 0,
    keepAwakeCount: 0,
  });
});

test('stores when the video was opened', async () => {
  const { services } = await renderPlayer();

  expect(await readStoredVideo(services)).toMatchObject({
    lastOpenedAt: services.hostClock.getUnixTimeMs(),
  });
});

test('keeps the screen awake', async () => {
  const { services } = await renderPlayer();

  expect(services.system.keepAwakeCount).toBe(1);
});

test('pauses under another screen', async () => {
  const { nativePlayer } = await renderPlayer();
  await pressControl('Play');

  await pressControl('Sounds & Visuals');

  expect(nativePlayer.isPlaying).toBe(false);
});

test('releases everything on leaving', async () => {
  const { services, nativePlayer } = await renderPlayerFromLibrary({
    bpm: 120,
    isMetronomeEnabled: true,
  });
  await pressControl('Play');
  await advanceTime(services, 1000);

  await pressControl('Back');

  expect(nativePlayer.isReleased).toBe(true);
  expect(services.hostClock.pendingTimerCount).toBe(0);
  expect(services.system.keepAwakeCount).toBe(0);
});

test.each([
  { delayMs: 150, hasLeft: false },
  { delayMs: 300, hasLeft: true },
])(
  'Back $delayMs ms after Pause leaves the full screen: $hasLeft',
  async ({ delayMs, hasLeft }) => {
    const { services, nativePlayer } = await renderPlayerFromLibrary({}, LANDSCAPE_SIZE);
    await pressControl('Play');
    await pressControl('Pause');
    await advanceTime(services, delayMs);

    await pressControl('Back');

    expect(nativePlayer.isReleased).toBe(hasLeft);
  },
);

describe('a video whose file is missing', () => {
  beforeEach(async () => {
    const fixture = await createPlayerFixture();
    const { fileStore } = fixture.services;
    await insertTake(fixture);
    await fileStore.deleteFile(fileStore.getUri(fixture.video.fileUri));
    await openPlayer(fixture);
  });

  test('is explained', () => {
    expect(screen.getByRole('heading', { name: 'The video file is missing' })).toBeOnTheScreen();
  });

  test('links to its takes', async () => {
    await pressControl('Open Takes');

    expect(screen.getByRole('heading', { name: 'Takes' })).toBeOnTheScreen();
  });
});

test('explains a video that fails during playback', async () => {
  const { services, nativePlayer } = await renderPlayer();

  await act(() => nativePlayer.simulateFailure());
  await advanceTime(services, 100);

  expect(screen.getByRole('heading', { name: 'This video won’t play' })).toBeOnTheScreen();
});
