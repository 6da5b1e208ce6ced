import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/screens/renderApp';
import { createPlayerFixture, openPlayer, renderPlayer } from '../../support/screens/renderPlayer';
import { LANDSCAPE_SIZE, PORTRAIT_SIZE, setWindowSize } from '../../support/screens/setWindowSize';
import { closeModal, incrementSlider, pressControl } from '../../support/screens/userActions';
import { insertTake, readStoredVideo } from '../../support/storageFixtures';

const LOOP = { loopStartS: 10, loopEndS: 15, loopEnabled: true };
const TABLET_SIZE = { width: 1180, height: 820 };

function getSpeedStepper() {
  return screen.getByRole('adjustable', { name: 'Speed' });
}

describe('loop', () => {
  test('opens at A when the loop is on', async () => {
    await renderPlayer(LOOP);

    expect(screen.getByRole('timer')).toHaveTextContent('0:10.00 / 1:00');
  });

  test('sets A at the current second', async () => {
    const { services } = await renderPlayer();
    await pressControl('Play');
    await advanceTime(services, 3700);

    await pressControl('Set A');

    expect(await readStoredVideo(services)).toMatchObject({ loopStartS: 3 });
  });

  test('swaps the points when B is set before A', async () => {
    const { services } = await renderPlayer({ loopStartS: 10 });

    await pressControl('Set B');

    expect(await readStoredVideo(services)).toMatchObject({ loopStartS: 0, loopEndS: 10 });
  });

  test('nudges B by one second', async () => {
    await renderPlayer(LOOP);

    await pressControl('Increase Loop end');

    expect(screen.getByRole('button', { name: 'Set B' })).toHaveAccessibilityValue({
      text: '0:16',
    });
  });

  test.each([
    ['Loop start', '0:11'],
    ['Loop end', '0:16'],
  ])('steps %s from a screen reader', async (name, text) => {
    await renderPlayer(LOOP);

    await incrementSlider(name);

    expect(screen.getByRole('adjustable', { name })).toHaveAccessibilityValue({ text });
  });

  test('reads an unset point as not set', async () => {
    await renderPlayer();

    expect(screen.getByRole('adjustable', { name: 'Loop start' })).toHaveAccessibilityValue({
      text: 'Not set',
    });
  });

  test('keeps B at 0:20 in a 20.6 s video', async () => {
    const { services } = await renderPlayer({ ...LOOP, loopEndS: 20, durationMs: 20_600 });

    await incrementSlider('Loop end');

    expect(await readStoredVideo(services)).toMatchObject({ loopEndS: 20 });
  });

  test('rejects B at the second of A', async () => {
    await renderPlayer({ loopStartS: 0 });

    await pressControl('Set B');

    expect(screen.getByRole('alert')).toHaveTextContent(/at least 1 second/);
  });

  test('asks for both points before it turns the loop on', async () => {
    await renderPlayer({ loopStartS: 10 });

    await pressControl('Loop', 'switch');

    expect(screen.getByRole('alert')).toHaveTextContent(/Set A and B first/);
    expect(screen.getByRole('switch', { name: 'Loop' })).not.toBeChecked();
  });
});

describe('speed', () => {
  test('repeats a held step down to the minimum', async () => {
    const { services } = await renderPlayer({ speedPct: 20 });

    await fireEvent(screen.getByRole('button', { name: 'Decrease Speed' }), 'longPress');
    await advanceTime(services, 1000);

    expect(getSpeedStepper()).toHaveAccessibilityValue({ text: '10%' });
  });

  test('resets to 100% on a long press', async () => {
    await renderPlayer({ speedPct: 45 });

    await fireEvent(getSpeedStepper(), 'longPress');

    expect(getSpeedStepper()).toHaveAccessibilityValue({ text: '100%' });
  });

  test('steps from a screen reader without starting playback', async () => {
    const { nativePlayer } = await renderPlayer();

    await incrementSlider('Speed');

    expect(getSpeedStepper()).toHaveAccessibilityValue({ text: '105%' });
    expect(nativePlayer.isPlaying).toBe(false);
  });
});

describe('other controls', () => {
  test('seeks by one second from a screen reader', async () => {
    const { nativePlayer } = await renderPlayer();

    await incrementSlider('Position');

    expect(nativePlayer.seekTargetsMs).toEqual([1000]);
  });

  test('steps one frame', async () => {
    await renderPlayer();

    await pressControl('Next frame');

    expect(screen.getByRole('timer')).toHaveTextContent('0:00.01 / 1:00');
  });

  test.each([
    { bpm: null, expectedBpm: 120 },
    { bpm: 195, expectedBpm: 195 },
  ])('runs the metronome at $expectedBpm BPM when bpm is $bpm', async ({ bpm, expectedBpm }) => {
    const { services } = await renderPlayer({ bpm });

    await pressControl('Metronome', 'switch');

    expect(await readStoredVideo(services)).toMatchObject({
      isMetronomeEnabled: true,
      bpm: expectedBpm,
    });
  });

  test('mirrors the video', async () => {
    await renderPlayer();

    await pressControl('Mirror', 'switch');

    expect(screen.getByTestId('video-surface')).toHaveStyle({ transform: [{ scaleX: -1 }] });
  });
});

describe('full-screen layout', () => {
  test.each([
    ['in landscape', {}, LANDSCAPE_SIZE],
    ['on a tablet', {}, TABLET_SIZE],
    ['for a portrait recording', { widthPx: 1080, heightPx: 2340 }, PORTRAIT_SIZE],
  ])('keeps only the top bar during playback %s', async (_, video, windowSize) => {
    await renderPlayer(video, windowSize);

    await pressControl('Play');

    const buttons = screen.getAllByRole('button');
    expect(buttons.map(({ props }) => props.accessibilityLabel ?? props['aria-label'])).toEqual([
      'Tap pad',
      'Pause',
      'Restart',
      'Decrease Speed',
      'Increase Speed',
      'Record',
    ]);
  });

  test('turns the loop on from the bottom bar', async () => {
    await renderPlayer({ ...LOOP, loopEnabled: false }, TABLET_SIZE);

    await pressControl('Loop', 'switch');

    expect(screen.getByRole('switch', { name: 'Loop' })).toBeChecked();
  });

  test('shows the take count after a pause without reading it again', async () => {
    const fixture = await createPlayerFixture();
    await insertTake(fixture);
    await openPlayer(fixture, LANDSCAPE_SIZE);
    await pressControl('Play');
    fixture.services.failures.failAlways(/from "takes"/);

    await pressControl('Pause');

    expect(screen.getByRole('button', { name: 'Takes, 1' })).toBeOnTheScreen();
  });

  test('collapses the bottom bar', async () => {
    await renderPlayer({}, LANDSCAPE_SIZE);

    await pressControl('Hide controls');

    expect(screen.queryByRole('adjustable', { name: 'Position' })).toBeNull();
  });

  test('opens a sheet from the menu', async () => {
    const { services } = await renderPlayer({}, LANDSCAPE_SIZE);

    await pressControl('More');
    await closeModal(services, 'Volume');

    expect(screen.getByRole('heading', { name: 'Volume' })).toBeOnTheScreen();
  });

  test('keeps the video surface mounted through a rotation', async () => {
    await renderPlayer();
    const surface = screen.getByTestId('video-surface');

    await act(() => setWindowSize(LANDSCAPE_SIZE));

    expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
    expect(surface).toBeOnTheScreen();
  });
});
