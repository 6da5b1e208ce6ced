import { fireEvent, screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '../../../src/domain/primitives/timeUnits';
import { allowConsoleMessages } from '../../support/screens/consoleGuard';
import { createPlatformServices, renderApp } from '../../support/screens/renderApp';
import { LANDSCAPE_SIZE, PORTRAIT_SIZE, setWindowSize } from '../../support/screens/setWindowSize';
import {
  closeModal,
  pressControl,
  runAccessibilityAction,
} from '../../support/screens/userActions';
import { insertTake, insertVideo, openTestStorage } from '../../support/storageFixtures';

const ROW_LABEL_PATTERN = /, \d+:\d\d, /;

function listRowTitles() {
  return screen
    .queryAllByRole('button', { name: ROW_LABEL_PATTERN })
    .map((row) => row.props.accessibilityLabel.split(ROW_LABEL_PATTERN)[0]);
}

async function createServicesWithTwoVideos() {
  const fixture = await openTestStorage(createPlatformServices());
  const lastOpenedAt = fixture.services.hostClock.getUnixTimeMs() - MS_PER_DAY;
  await insertVideo(fixture, { title: 'Starfall', durationMs: 138_000, bpm: 195, lastOpenedAt });
  await insertVideo(fixture, { id: 'video-2', title: 'Glass 100%' });
  await insertTake(fixture);
  await insertTake(fixture);
  return fixture.services;
}

async function renderTwoVideos() {
  const services = await createServicesWithTwoVideos();
  await renderApp(services);
  return services;
}

beforeEach(() => setWindowSize(PORTRAIT_SIZE));

test.each([
  PORTRAIT_SIZE,
  LANDSCAPE_SIZE,
  { width: 320, height: 568 },
  { width: 1180, height: 820 },
])('shows the three-step guide without videos at $width x $height', async (windowSize) => {
  setWindowSize(windowSize);
  await renderApp(createPlatformServices());

  expect(screen.getAllByText(/^(1\. Record|2\. Import|3\. Practice)$/)).toHaveLength(3);
});

test.each(['Sounds & Visuals', 'Settings', 'More apps'])('opens %s', async (name) => {
  await renderTwoVideos();

  await pressControl(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

describe('list', () => {
  test('describes a video in its row', async () => {
    await renderTwoVideos();

    expect(
      screen.getByRole('button', { name: 'Starfall, 2:18, 2 takes, 195 BPM, Opened yesterday' }),
    ).toBeOnTheScreen();
  });

  test('marks a video whose file is missing', async () => {
    const services = await createServicesWithTwoVideos();
    await services.fileStore.deleteFile(services.fileStore.getUri('videos/video-1.mp4'));

    await renderApp(services);

    expect(
      screen.getByRole('button', { name: /^Starfall.*Video file missing$/ }),
    ).toBeOnTheScreen();
  });

  test('sorts by last opened at first', async () => {
    await renderTwoVideos();

    expect(listRowTitles()).toEqual(['Starfall', 'Glass 100%']);
  });

  test('sorts by title after the sort button is pressed', async () => {
    await renderTwoVideos();

    await pressControl('Sort order, Last opened');

    expect(listRowTitles()).toEqual(['Glass 100%', 'Starfall']);
  });

  test('filters by the search text', async () => {
    await renderTwoVideos();

    await fireEvent.changeText(screen.getByRole('searchbox'), '%');

    expect(listRowTitles()).toEqual(['Glass 100%']);
  });

  test('explains a search without results', async () => {
    await renderTwoVideos();

    await fireEvent.changeText(screen.getByRole('searchbox'), 'zzz');

    expect(screen.getByRole('heading', { name: 'No videos found' })).toBeOnTheScreen();
  });

  test('loads again after a failed read', async () => {
    const services = await createServicesWithTwoVideos();
    services.failures.failOnce(/from "videos" left join/);
    await renderApp(services);

    await pressControl('Try again');

    expect(listRowTitles()).toEqual(['Starfall', 'Glass 100%']);
  });

  test('offers no import after a failed read', async () => {
    const services = await createServicesWithTwoVideos();
    services.failures.failOnce(/from "videos" left join/);

    await renderApp(services);

    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  test('renames a video', async () => {
    const services = await renderTwoVideos();
    await runAccessibilityAction(/^Starfall/, 'rename');

    await fireEvent.changeText(screen.getByLabelText('Name'), '  A/B "mix" 🎵 ');
    await closeModal(services, 'Save');

    expect(listRowTitles()).toEqual(['A/B "mix" 🎵', 'Glass 100%']);
  });

  test.each([
    ['Delete', ['Glass 100%']],
    ['Cancel', ['Starfall', 'Glass 100%']],
  ])('answering %s to a deletion leaves %j', async (answer, expected) => {
    const services = await renderTwoVideos();
    await runAccessibilityAction(/^Starfall/, 'delete');

    await closeModal(services, answer);

    expect(listRowTitles()).toEqual(expected);
  });

  test('reports a failed deletion', async () => {
    const services = await renderTwoVideos();
    await runAccessibilityAction(/^Starfall/, 'delete');
    services.failures.failOnce(/^commit/);
    allowConsoleMessages(/Injected failure/);

    await closeModal(services, 'Delete');

    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  });
});

test('returns to the list when the picker is canceled', async () => {
  await renderTwoVideos();

  await pressControl('Import');

  expect(listRowTitles()).toEqual(['Starfall', 'Glass 100%']);
});
