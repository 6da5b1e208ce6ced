import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { allowConsoleMessages } from '../../support/screens/consoleGuard';
import { sendPadTouch, tapPad } from '../../support/screens/padTouches';
import { advanceTime, flushUpdates } from '../../support/screens/renderApp';
import { renderPlayer, renderPlayerFromLibrary } from '../../support/screens/renderPlayer';
import { LANDSCAPE_SIZE } from '../../support/screens/setWindowSize';
import { closeModal, pressControl } from '../../support/screens/userActions';

const EVENT_INSERT_PATTERN = /insert into "tap_events"/;

/** Leaves the Player recording a take that has one tap. */
async function renderRecordingPlayer(windowSize?) {
  const fixture = await renderPlayerFromLibrary({ bpm: 120 }, windowSize);
  await pressControl('Play');
  await pressControl('Record');
  await advanceTime(fixture.services, 1000);
  await tapPad(fixture.services);
  await advanceTime(fixture.services, 500);
  return fixture;
}

/** Presses as a second finger does on Android, where only gesture-handler sees it. */
async function pressWithGesture(label: string) {
  await act(() => fireGestureHandler(getByGestureTestId(label)));
  await flushUpdates();
}

function listSavedEventCounts(services) {
  return services.database.queryRows('select event_count from takes where is_finalized').flat();
}

describe('starting', () => {
  test('counts down to A while paused', async () => {
    await renderPlayer({ loopStartS: 10, loopEndS: 15, loopEnabled: true, speedPct: 75 });

    await pressControl('Record');

    expect(screen.getByText('Recording from 0:10 at 75%')).toBeOnTheScreen();
  });

  test('stays paused after a canceled countdown', async () => {
    const { services, nativePlayer } = await renderPlayer({}, LANDSCAPE_SIZE);
    await pressControl('Record');
    await advanceTime(services, 500);

    await pressControl('Cancel recording');
    await advanceTime(services, 3000);

    expect(nativePlayer.isPlaying).toBe(false);
  });

  test('acts once on a double tap', async () => {
    const { services } = await renderPlayer();
    await pressControl('Play');

    await pressControl('Record');
    await advanceTime(services, 150);
    await pressControl('Stop recording');

    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  });

  test('locks the conditions of the take', async () => {
    await renderRecordingPlayer();

    expect(screen.getByRole('switch', { name: 'Mirror' })).toBeDisabled();
    expect(screen.getByRole('switch', { name: 'Metronome' })).toBeDisabled();
    expect(screen.getByRole('switch', { name: 'Loop' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Set BPM, 120 BPM' })).toBeDisabled();
  });
});

describe('stopping', () => {
  test('shows the result of a saved take', async () => {
    await renderRecordingPlayer();

    await pressControl('Stop recording');

    expect(screen.getByRole('button', { name: 'Review' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Takes, 1' })).toBeOnTheScreen();
  });

  test('records again from the result', async () => {
    const { services } = await renderRecordingPlayer();
    await pressControl('Stop recording');

    await closeModal(services, 'Again');

    expect(screen.getByRole('button', { name: 'Cancel recording' })).toBeOnTheScreen();
  });

  test('explains why an empty take was discarded', async () => {
    const { services } = await renderPlayer();
    await pressControl('Record');
    await advanceTime(services, 3000);

    await pressControl('Stop recording');

    expect(screen.getByRole('alert')).toHaveTextContent(/No taps, so no take was saved/);
  });

  test('saves in the background', async () => {
    const { services } = await renderRecordingPlayer();

    await act(() => services.system.appState.emit(false));
    await flushUpdates();

    expect(listSavedEventCounts(services)).toEqual([1]);
  });

  test.each([
    ['Back', 'Library'],
    ['Sounds & Visuals', 'Sounds & Visuals'],
  ])('saves on leaving through %s', async (buttonName, expectedHeading) => {
    await renderRecordingPlayer();

    await pressControl(buttonName);

    expect(screen.getByRole('alert')).toHaveTextContent('Take 1 is saved in Takes.');
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  test('succeeds on Retry', async () => {
    const { services } = await renderRecordingPlayer();
    services.failures.failAlways(EVENT_INSERT_PATTERN);
    await pressControl('Stop recording');
    services.failures.reset();

    await pressControl('Retry');

    expect(listSavedEventCounts(services)).toEqual([1]);
  });

  test('is reported while the recording continues', async () => {
    const { services } = await renderRecordingPlayer();
    services.failures.failOnce(EVENT_INSERT_PATTERN);
    allowConsoleMessages(/Injected failure/);

    await advanceTime(services, 5000);

    expect(screen.getByRole('alert')).toHaveTextContent(/latest taps aren’t saved yet/);
  });

  test('keeps the Player open when the user was leaving', async () => {
    const { services, nativePlayer } = await renderRecordingPlayer();
    services.failures.failAlways(EVENT_INSERT_PATTERN);

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Your take isn’t saved yet' })).toBeOnTheScreen();
    expect(nativePlayer.isReleased).toBe(false);
  });

  test('asks before it gives up the take', async () => {
    const { services } = await renderRecordingPlayer();
    services.failures.failAlways(EVENT_INSERT_PATTERN);
    await pressControl('Stop recording');

    await closeModal(services, 'Don’t save');

    expect(screen.getByRole('heading', { name: 'Give up on this take?' })).toBeOnTheScreen();
  });
});

describe('while a finger holds the pad', () => {
  test('Pause leaves the hold sounding', async () => {
    const { services, nativePlayer } = await renderRecordingPlayer(LANDSCAPE_SIZE);
    await sendPadTouch(services, 'touchStart');
    await advanceTime(services, 300);

    await pressWithGesture('Pause');

    expect(nativePlayer.isPlaying).toBe(false);
    expect(services.audioDevice.listActiveLoops()).toHaveLength(1);
  });

  test('Stop saves the take', async () => {
    const { services } = await renderRecordingPlayer(LANDSCAPE_SIZE);
    await sendPadTouch(services, 'touchStart');
    await advanceTime(services, 300);

    await pressWithGesture('Stop recording');

    expect(listSavedEventCounts(services)).toEqual([2]);
  });

  test('a press that both touch systems report acts once', async () => {
    const { services, nativePlayer } = await renderRecordingPlayer();
    await sendPadTouch(services, 'touchStart');

    await pressWithGesture('Pause');
    await pressControl('Play');

    expect(nativePlayer.isPlaying).toBe(false);
  });
});
