import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { VIDEO_ID } from '../../support/buildVideo';
import { sendPadTouch } from '../../support/screens/padTouches';
import { flushUpdates, renderApp } from '../../support/screens/renderApp';
import { createPlayerFixture } from '../../support/screens/renderPlayer';
import { LANDSCAPE_SIZE, setWindowSize } from '../../support/screens/setWindowSize';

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

test(`${VISIT_COUNT} visits leave nothing behind`, async () => {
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
