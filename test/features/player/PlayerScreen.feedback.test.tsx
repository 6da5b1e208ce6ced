import { act, screen } from '@testing-library/react-native';

import { VIDEO_ID } from '../../support/buildVideo';
import { tapPad } from '../../support/screens/padTouches';
import { advanceTime } from '../../support/screens/renderApp';
import { createPlayerFixture, openPlayer, renderPlayer } from '../../support/screens/renderPlayer';
import { LANDSCAPE_SIZE, setWindowSize } from '../../support/screens/setWindowSize';
import { closeModal, pressControl } from '../../support/screens/userActions';
import { buildReferenceChart } from '../../support/takeBuilders';

const PAD_CENTER = { pageX: 195 };

/** Starts a recording, waits out its countdown, then taps once at `videoTimeMs`. */
async function recordTapAt(services, videoTimeMs) {
  await pressControl('Record');
  await advanceTime(services, 4000);
  await advanceTime(services, videoTimeMs - services.nativePlayers[0].getTruePositionMs());
  await tapPad(services, PAD_CENTER);
}

async function saveTake(services, videoTimeMs = 6000) {
  await recordTapAt(services, videoTimeMs);
  await advanceTime(services, 500);
  await pressControl('Stop recording');
}

async function saveFullCombo() {
  const fixture = await createPlayerFixture();
  await fixture.storage.references.saveChart(VIDEO_ID, buildReferenceChart([6000]));
  await openPlayer(fixture);
  await saveTake(fixture.services);
  return fixture;
}

describe('a tap 25 ms before the beat', () => {
  test('reads as early on the meter', async () => {
    const { services } = await renderPlayer({ bpm: 120, subdivision: 1 });

    await recordTapAt(services, 5975);

    expect(screen.getByRole('img', { name: /^Timing meter: 2\d ms early$/ })).toBeOnTheScreen();
  });

  test('stays on the meter after a rotation', async () => {
    const { services } = await renderPlayer({ bpm: 120, subdivision: 1 });
    await recordTapAt(services, 5975);

    await act(() => setWindowSize(LANDSCAPE_SIZE));

    expect(screen.getByRole('img', { name: /^Timing meter: 2\d ms early$/ })).toBeOnTheScreen();
  });

  test('shows its offset on the pad', async () => {
    const { services } = await renderPlayer({ bpm: 120, subdivision: 1 });

    await recordTapAt(services, 5975);

    expect(screen.getByText(/^−2\d ms$/, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

test('marks a first full combo as the best', async () => {
  await saveFullCombo();

  expect(screen.getByText('Your best')).toBeOnTheScreen();
});

test('records again 5% faster after a full combo', async () => {
  const { services } = await saveFullCombo();

  await closeModal(services, 'Again at 105%');

  expect(screen.getByText(/^Recording from .* at 105%$/)).toBeOnTheScreen();
});

test.each([
  { name: 'Review', pathname: '/takes/id-1' },
  { name: /^Calibrate timing/, pathname: '/calibration' },
])('opens $pathname from the result card', async ({ name, pathname }) => {
  const { services } = await renderPlayer({ bpm: 120 });
  await saveTake(services);

  await closeModal(services, name);

  expect(screen).toHavePathname(pathname);
});

test('does not offer calibration after the second take', async () => {
  const { services } = await renderPlayer({ bpm: 120 });
  await saveTake(services);
  await closeModal(services, 'Close result');
  await advanceTime(services, 1000);

  await saveTake(services, 12_000);

  expect(screen.getByRole('heading', { name: 'Take saved' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Calibrate timing/ })).toBeNull();
});
