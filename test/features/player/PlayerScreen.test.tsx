import { act, fireEvent, screen } from '@testing-library/react-native';

import { incrementSlider } from '../../support/incrementSlider';
import { tapPad } from '../../support/padTouches';
import { advanceTime } from '../../support/renderApp';
import { LANDSCAPE_SIZE, PORTRAIT_SIZE, setWindowSize } from '../../support/setWindowSize';
import { insertTake, readStoredVideo } from '../../support/storageFixtures';
import { pressControl } from '../../support/pressControl';
import { createPlayerFixture, openPlayer, renderPlayer } from './renderPlayer';

const LOOP = { loopStartS: 10, loopEndS: 15, loopEnabled: true };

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

    await pressControl('Increase B');

    expect(screen.getByRole('button', { name: 'Set B' })).toHaveAccessibilityValue({
      text: '0:16',
    });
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
    ['for a portrait recording', { widthPx: 1080, heightPx: 2340 }, PORTRAIT_SIZE],
  ])('keeps only the top bar during playback %s', async (_, video, windowSize) => {
    await renderPlayer(video, windowSize);

    await pressControl('Play');

    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Pause',
      'Restart',
      'Decrease Speed',
      'Increase Speed',
      'Record',
    ]);
  });

  test('collapses the bottom bar', async () => {
    await renderPlayer({}, LANDSCAPE_SIZE);

    await pressControl('Hide controls');

    expect(screen.queryByRole('adjustable', { name: 'Position' })).toBeNull();
  });

  test('opens a sheet from the menu', async () => {
    const { services } = await renderPlayer({}, LANDSCAPE_SIZE);

    await pressControl('More');
    await pressControl('Volume');
    await advanceTime(services, 250);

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

describe('lifecycle', () => {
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
    const { services, nativePlayer } = await renderPlayer({ bpm: 120, isMetronomeEnabled: true });
    await pressControl('Play');
    await advanceTime(services, 1000);

    await pressControl('Back');

    expect(nativePlayer.isReleased).toBe(true);
    expect(services.hostClock.pendingTimerCount).toBe(0);
    expect(services.system.keepAwakeCount).toBe(0);
  });

  test('reaches the takes of a video whose file is missing', async () => {
    const fixture = await createPlayerFixture();
    const { fileStore } = fixture.services;
    await insertTake(fixture);
    await fileStore.deleteFile(fileStore.getUri(fixture.video.fileUri));
    await openPlayer(fixture);
    expect(screen.getByRole('heading', { name: 'The video file is missing' })).toBeOnTheScreen();

    await pressControl('Open Takes');

    expect(screen.getByRole('heading', { name: 'Takes' })).toBeOnTheScreen();
  });

  test('explains a video that fails during playback', async () => {
    const { services, nativePlayer } = await renderPlayer();

    await act(() => nativePlayer.simulateFailure());
    await advanceTime(services, 100);

    expect(screen.getByRole('heading', { name: 'This video won’t play' })).toBeOnTheScreen();
  });
});

describe('renders', () => {
  /** Nothing above VideoSurface is memoized, so it renders whenever the screen does. */
  async function renderCountingPlayer(windowSize) {
    const fixture = await createPlayerFixture({ ...LOOP, bpm: 120, isMetronomeEnabled: true });
    const VideoSurface = jest.fn(() => null);
    const { createVideoPlayer } = fixture.services;
    fixture.services.createVideoPlayer = () => ({ ...createVideoPlayer(), VideoSurface });
    await openPlayer(fixture, windowSize);
    await pressControl('Play');
    return { services: fixture.services, VideoSurface };
  }

  async function tapRepeatedly(services, { tapCount, intervalMs }) {
    for (let index = 0; index < tapCount; index += 1) {
      await tapPad(services);
      await act(() => {
        services.hostClock.advanceTime(intervalMs);
        jest.advanceTimersByTime(intervalMs);
      });
    }
  }

  test.each([
    ['portrait', PORTRAIT_SIZE],
    ['landscape', LANDSCAPE_SIZE],
  ])('100 touches during 10 s of playback cause no render of the %s screen', async (_, size) => {
    const { services, VideoSurface } = await renderCountingPlayer(size);
    await pressControl('Record');
    const pauseButtonProps = screen.getByRole('button', { name: 'Pause' }).props;
    VideoSurface.mockClear();

    await tapRepeatedly(services, { tapCount: 100, intervalMs: 100 });

    expect(screen.getByText('100% · 100 taps')).toBeOnTheScreen();
    expect(VideoSurface).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Pause' }).props.style).toBe(pauseButtonProps.style);
  });

  test('the render counter detects a render of the screen', async () => {
    const { VideoSurface } = await renderCountingPlayer(PORTRAIT_SIZE);
    VideoSurface.mockClear();

    await pressControl('Volume');

    expect(VideoSurface).toHaveBeenCalledTimes(1);
  });
});
