import { screen } from '@testing-library/react-native';

import { VIDEO_ID } from '../../support/buildVideo';
import { allowConsoleMessages } from '../../support/screens/consoleGuard';
import { createPlatformServices, renderApp } from '../../support/screens/renderApp';
import { pressControl } from '../../support/screens/userActions';
import { insertVideo, openTestStorage } from '../../support/storageFixtures';
import { buildReferenceChart } from '../../support/takeBuilders';

const REFERENCE_URL = `/videos/${VIDEO_ID}/reference`;
const NOTES = [
  { type: 'tap', videoTimeMs: 1000, x: 0.25 },
  { type: 'flick', videoTimeMs: 2000, x: 0.75 },
  { type: 'hold', videoTimeMs: 3000, x: 0.25 },
];

async function createChartFixture(notes = NOTES, videoOverrides = {}) {
  const fixture = await openTestStorage(createPlatformServices());
  const video = await insertVideo(fixture, videoOverrides);
  await fixture.storage.references.saveChart(VIDEO_ID, buildReferenceChart(notes));
  return { ...fixture, video };
}

async function renderEditor(notes, videoOverrides) {
  const fixture = await createChartFixture(notes, videoOverrides);
  await renderApp(fixture.services, REFERENCE_URL);
  return fixture;
}

async function readNoteTimesMs(services) {
  const { storage } = await openTestStorage(services);
  const { notes } = await storage.references.getChart(VIDEO_ID);
  return notes.map(({ videoTimeMs }) => videoTimeMs);
}

function getMarkers() {
  return screen.getAllByTestId('reference-note-marker', { includeHiddenElements: true });
}

describe('stepping', () => {
  test('starts at the first note of the active loop', async () => {
    await renderEditor(NOTES, { loopStartS: 2, loopEndS: 4, loopEnabled: true });

    expect(screen.getByText('Note 2 of 3')).toBeOnTheScreen();
  });

  test('describes the next note', async () => {
    await renderEditor();

    await pressControl('Next note');

    expect(screen.getByText('Note 2 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Flick on the right at 0:02.00')).toBeOnTheScreen();
  });

  test('seeks the paused video to the nearest frame of each note', async () => {
    const { services } = await renderEditor();

    await pressControl('Next note');

    expect(services.nativePlayers[0].seekTargetsMs).toEqual([1008, 2008]);
    expect(services.nativePlayers[0].isPlaying).toBe(false);
  });

  test('disables both directions for a single note', async () => {
    await renderEditor([1000]);

    expect(screen.getByRole('button', { name: 'Previous note' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next note' })).toBeDisabled();
  });

  test('marks every note of a chord', async () => {
    await renderEditor([{ videoTimeMs: 1000, x: 0.2 }, { videoTimeMs: 1000, x: 0.8 }, 1100]);

    expect(getMarkers()).toHaveLength(2);
  });

  test.each([
    [false, '25%', 'Tap on the left at 0:01.00'],
    [true, '75%', 'Tap on the right at 0:01.00'],
  ])('places the note by the video’s mirror setting (%s)', async (mirrored, left, description) => {
    await renderEditor(NOTES, { mirrored });

    expect(getMarkers()[0]).toHaveStyle({ left });
    expect(screen.getByText(description)).toBeOnTheScreen();
  });
});

describe('removal', () => {
  test('removes only the selected note', async () => {
    const { services } = await renderEditor();
    await pressControl('Next note');

    await pressControl('Remove this note');

    expect(await readNoteTimesMs(services)).toEqual([1000, 3000]);
    expect(screen.getByText('Hold on the left at 0:03.00')).toBeOnTheScreen();
  });

  test('selects the previous note after the last one is removed', async () => {
    await renderEditor([1000, 2000]);
    await pressControl('Next note');

    await pressControl('Remove this note');

    expect(screen.getByText('Note 1 of 1')).toBeOnTheScreen();
  });

  test('undoes the latest removal first', async () => {
    const { services } = await renderEditor();
    await pressControl('Remove this note');
    await pressControl('Remove this note');

    await pressControl('Undo');

    expect(await readNoteTimesMs(services)).toEqual([2000, 3000]);
  });

  test('undoes the removal of the only note', async () => {
    await renderEditor([1000]);
    await pressControl('Remove this note');

    await pressControl('Undo');

    expect(screen.getByText('Note 1 of 1')).toBeOnTheScreen();
  });

  test.each([
    ['Remove all', []],
    ['Cancel', [1000, 2000, 3000]],
  ])('answering the confirmation with %s leaves %j', async (answer, expectedTimesMs) => {
    const { services } = await renderEditor();
    await pressControl('Remove all notes');

    await pressControl(answer);

    expect(await readNoteTimesMs(services)).toEqual(expectedTimesMs);
  });

  test('reports a failed save without losing the note', async () => {
    allowConsoleMessages(/Injected failure/);
    const { services } = await renderEditor();
    services.failures.failOnce(/insert into "reference_notes"/);

    await pressControl('Remove this note');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(await readNoteTimesMs(services)).toEqual([1000, 2000, 3000]);
  });
});

test('opens Takes to replace the notes', async () => {
  await renderEditor();

  await pressControl(/^Replace from another take/);

  expect(screen.getByRole('heading', { name: 'Takes' })).toBeOnTheScreen();
});

test('explains reference notes when there are none', async () => {
  await renderEditor([]);

  expect(screen.getByText(/^Use a slow, clean take as the reference/)).toBeOnTheScreen();
});

test('keeps the notes editable when the video file is missing', async () => {
  const { services, video } = await createChartFixture();
  await services.fileStore.deleteFile(services.fileStore.getUri(video.fileUri));

  await renderApp(services, REFERENCE_URL);

  expect(screen.getByText(/You can still edit its notes/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove this note' })).toBeEnabled();
});

test('loads the notes again after a failed read', async () => {
  const { services } = await createChartFixture();
  services.failures.failOnce(/from "reference_notes"/);
  await renderApp(services, REFERENCE_URL);

  await pressControl('Try again');

  expect(screen.getByText('Note 1 of 3')).toBeOnTheScreen();
});

test('reports a video that does not exist', async () => {
  await renderApp(createPlatformServices(), REFERENCE_URL);

  expect(screen.getByText('Video not found')).toBeOnTheScreen();
});
