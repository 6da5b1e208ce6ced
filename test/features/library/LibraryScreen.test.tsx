import { fireEvent, screen } from '@testing-library/react-native';

import { ANIMATION_DURATION_MS } from '../../../src/ui/tokens';
import { buildVideoFile } from '../../fakes/FakeFile';
import { pressControl } from '../../support/screens/pressControl';
import {
  advanceTime,
  createPlatformServices,
  flushUpdates,
  renderApp,
} from '../../support/screens/renderApp';
import { LANDSCAPE_SIZE, PORTRAIT_SIZE, setWindowSize } from '../../support/screens/setWindowSize';
import { insertTake, insertVideo, openTestStorage } from '../../support/storageFixtures';

const MS_PER_DAY = 86_400_000;
const ROW_LABEL_PATTERN = /, \d+:\d\d, /;

/** Also waits for a sheet or dialog that the press closes. */
async function pressButton(services, name) {
  await pressControl(name);
  await advanceTime(services, ANIMATION_DURATION_MS);
}

async function runRowAction(name, actionName) {
  await fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushUpdates();
}

function listRowTitles() {
  return screen
    .queryAllByRole('button', { name: ROW_LABEL_PATTERN })
    .map((row) => row.props.accessibilityLabel.split(ROW_LABEL_PATTERN)[0]);
}

async function renderEmptyLibrary() {
  const services = createPlatformServices();
  await renderApp(services);
  return services;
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

function suppressNextWarning() {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
}

beforeEach(() => setWindowSize(PORTRAIT_SIZE));

test.each([
  PORTRAIT_SIZE,
  LANDSCAPE_SIZE,
  { width: 320, height: 568 },
  { width: 1180, height: 820 },
])('shows the three-step guide without videos at $width x $height', async (windowSize) => {
  setWindowSize(windowSize);
  await renderEmptyLibrary();

  expect(screen.getAllByText(/^(1\. Record|2\. Import|3\. Practice)$/)).toHaveLength(3);
});

test.each(['Sounds & Visuals', 'Settings', 'More apps'])('opens %s', async (name) => {
  const services = await renderTwoVideos();

  await pressButton(services, name);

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
    const services = await renderTwoVideos();

    await pressButton(services, 'Sort order, Last opened');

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

    await pressButton(services, 'Try again');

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
    await runRowAction(/^Starfall/, 'rename');

    await fireEvent.changeText(screen.getByLabelText('Name'), '  A/B "mix" 🎵 ');
    await pressButton(services, 'Save');

    expect(listRowTitles()).toEqual(['A/B "mix" 🎵', 'Glass 100%']);
  });

  test.each([
    ['Delete', ['Glass 100%']],
    ['Cancel', ['Starfall', 'Glass 100%']],
  ])('answering %s to a deletion leaves %j', async (answer, expected) => {
    const services = await renderTwoVideos();
    await runRowAction(/^Starfall/, 'delete');

    await pressButton(services, answer);

    expect(listRowTitles()).toEqual(expected);
  });

  test('reports a failed deletion', async () => {
    const services = await renderTwoVideos();
    await runRowAction(/^Starfall/, 'delete');
    services.failures.failOnce(/^commit/);
    suppressNextWarning();

    await pressButton(services, 'Delete');

    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  test.each(['Import', 'Try the sample song'])('%s ends in the Player', async (name) => {
    const services = await renderEmptyLibrary();
    services.videoPicker.queueVideo();

    await pressButton(services, name);

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('continues a selection that was pending at start-up', async () => {
    const services = createPlatformServices();
    const video = services.videoPicker.createPickedVideo('Pending.mp4');
    services.videoPicker.pendingResult = { status: 'picked', video };

    await renderApp(services);
    await advanceTime(services, ANIMATION_DURATION_MS);

    expect(services.database.queryRows('SELECT title FROM videos')).toEqual([['Pending']]);
  });

  test('shows a waiting state while the picker copies', async () => {
    const services = await renderEmptyLibrary();
    services.videoPicker.queueResult(new Promise(() => {}));

    await pressButton(services, 'Import');

    expect(screen.getByRole('progressbar', { name: 'Getting your video' })).toBeOnTheScreen();
  });

  test('returns to the list when the picker is canceled', async () => {
    const services = await renderTwoVideos();

    await pressButton(services, 'Import');

    expect(listRowTitles()).toEqual(['Starfall', 'Glass 100%']);
  });

  async function startImportThatStallsAtStepOne() {
    const services = await renderEmptyLibrary();
    let finishStep;
    const durationMs = new Promise((resolve) => (finishStep = () => resolve(60_000)));
    services.mediaInspector.readVideoDurationMs = () => durationMs;
    services.videoPicker.queueVideo('Stream.mp4', buildVideoFile({ sizeBytes: 340_000_000 }));
    await pressButton(services, 'Import');
    return { services, finishStep };
  }

  test('shows the step in progress', async () => {
    await startImportThatStallsAtStepOne();

    expect(screen.getByText('Checking the video · 340 MB')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { value: { now: 17 } })).toBeOnTheScreen();
  });

  test('keeps no file after Cancel', async () => {
    const { services, finishStep } = await startImportThatStallsAtStepOne();

    await pressButton(services, 'Cancel');
    finishStep();
    await flushUpdates();

    expect(services.fileStore.listDocumentPaths()).toEqual([]);
    expect(services.fileStore.listCachePaths()).toEqual([]);
  });

  test.each([
    [/The file is damaged/, { sizeBytes: 200_000 }],
    [/at least 1 second long/, buildVideoFile({ durationMs: 600 })],
    [/up to 3 hours long/, buildVideoFile({ durationMs: 10_801_000 })],
    [/needs 340 MB and your phone has 321 MB free/, buildVideoFile({ sizeBytes: 320_000_000 })],
  ])('explains a rejected video with %s', async (message, file) => {
    const services = await renderEmptyLibrary();
    services.fileStore.freeSpaceBytes = 1_000_000;
    services.videoPicker.queueVideo('Stream.mp4', file);

    await pressButton(services, 'Import');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'No access to your videos'],
    ['insufficientSpace', 'Not enough space'],
    ['unreadable', 'Can’t read this video'],
  ])('explains the picker result %s', async (status, name) => {
    const services = await renderEmptyLibrary();
    services.videoPicker.queueResult({ status });

    await pressButton(services, 'Import');

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('reports a failed save', async () => {
    const services = await renderEmptyLibrary();
    services.failures.failOnce(/^copyFile/);
    suppressNextWarning();

    await pressButton(services, 'Try the sample song');

    expect(screen.getByRole('heading', { name: 'Couldn’t save this video' })).toBeOnTheScreen();
  });

  test('links to the system settings after denied access', async () => {
    const services = await renderEmptyLibrary();
    services.videoPicker.queueResult({ status: 'denied' });
    await pressButton(services, 'Import');

    await pressButton(services, 'Open Settings');

    expect(services.system.systemSettingsOpenCount).toBe(1);
  });

  test('opens the picker again from a rejection', async () => {
    const services = await renderEmptyLibrary();
    services.videoPicker.queueResult({ status: 'unreadable' });
    await pressButton(services, 'Import');

    await pressButton(services, 'Choose another video');

    expect(services.videoPicker.openCount).toBe(2);
  });
});
