import { act, screen } from '@testing-library/react-native';

import { tapPad } from '../../support/screens/padTouches';
import { flushUpdates } from '../../support/screens/renderApp';
import { createPlayerFixture, openPlayer } from '../../support/screens/renderPlayer';
import { LANDSCAPE_SIZE, PORTRAIT_SIZE } from '../../support/screens/setWindowSize';
import { pressControl } from '../../support/screens/userActions';

const LOOP = { loopStartS: 10, loopEndS: 15, loopEnabled: true };

/**
 * The log's functions report renders since it was started. A render of the screen reaches
 * VideoSurface, and a render of a control gives its element a new style array.
 */
async function startRenderLog(windowSize, buttonNames) {
  const fixture = await createPlayerFixture({ ...LOOP, bpm: 120, isMetronomeEnabled: true });
  const { services } = fixture;
  const VideoSurface = jest.fn(() => null);
  const { createVideoPlayer } = services;
  services.createVideoPlayer = () => ({ ...createVideoPlayer(), VideoSurface });
  await openPlayer(fixture, windowSize);
  for (const buttonName of buttonNames) await pressControl(buttonName);

  VideoSurface.mockClear();
  const controls = screen.getAllByRole(/button|switch/);
  const initialStyles = controls.map(({ props }) => props.style);
  return {
    services,
    countScreenRenders: () => VideoSurface.mock.calls.length,
    listRenderedControls: () =>
      controls
        .filter(({ props }, index) => props.style !== initialStyles[index])
        .map(({ props }) => props.accessibilityLabel ?? props['aria-label']),
  };
}

async function tapRepeatedly(services, { tapCount, intervalMs }) {
  for (let index = 0; index < tapCount; index += 1) {
    await tapPad(services);
    await act(() => {
      services.hostClock.advanceTime(intervalMs);
      jest.advanceTimersByTime(intervalMs);
    });
  }
  await flushUpdates();
}

test.each([
  ['playing in portrait', PORTRAIT_SIZE, ['Play']],
  ['playing in landscape', LANDSCAPE_SIZE, ['Play']],
  ['recording in portrait', PORTRAIT_SIZE, ['Play', 'Record']],
  ['recording in landscape', LANDSCAPE_SIZE, ['Play', 'Record']],
])('100 touches in 10 s cause no render while %s', async (_, windowSize, buttonNames) => {
  const { services, countScreenRenders, listRenderedControls } = await startRenderLog(
    windowSize,
    buttonNames,
  );

  await tapRepeatedly(services, { tapCount: 100, intervalMs: 100 });

  expect(countScreenRenders()).toBe(0);
  expect(listRenderedControls()).toEqual([]);
});

test('the simulated touches are recorded across a loop wrap', async () => {
  const { services } = await startRenderLog(LANDSCAPE_SIZE, ['Play', 'Record']);

  await tapRepeatedly(services, { tapCount: 60, intervalMs: 100 });

  expect(screen.getByRole('button', { name: 'Stop recording' })).toHaveTextContent(
    /^Pass 2.* 60 taps$/,
  );
});

test('the log detects a render of the screen', async () => {
  const { countScreenRenders, listRenderedControls } = await startRenderLog(PORTRAIT_SIZE, [
    'Play',
  ]);

  await pressControl('Volume');

  expect(countScreenRenders()).toBe(1);
  expect(listRenderedControls()).toEqual(
    expect.arrayContaining(['Tap pad', 'Back', 'Loop', 'Pause']),
  );
});
