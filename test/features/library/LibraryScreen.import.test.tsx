import { screen } from '@testing-library/react-native';

import { ANIMATION_DURATION_MS } from '../../../src/ui/tokens';
import { buildVideoFile } from '../../fakes/FakeFile';
import { allowConsoleMessages } from '../../support/screens/consoleGuard';
import {
  advanceTime,
  createPlatformServices,
  flushUpdates,
  renderApp,
} from '../../support/screens/renderApp';
import { closeModal } from '../../support/screens/userActions';

async function renderEmptyLibrary() {
  const services = createPlatformServices();
  await renderApp(services);
  return services;
}

/** Also completes the dismissal of the progress sheet, which precedes the outcome. */
async function startImport(services, buttonName = 'Import') {
  await closeModal(services, buttonName);
}

test.each(['Import', 'Try the sample song'])('%s ends in the Player', async (name) => {
  const services = await renderEmptyLibrary();
  services.videoPicker.queueVideo();

  await startImport(services, name);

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

  await startImport(services);

  expect(screen.getByRole('progressbar', { name: 'Getting your video' })).toBeOnTheScreen();
});

async function startBlockedImport() {
  const services = await renderEmptyLibrary();
  let finishStep;
  const durationMs = new Promise((resolve) => (finishStep = () => resolve(60_000)));
  services.mediaInspector.readVideoDurationMs = () => durationMs;
  services.videoPicker.queueVideo('Stream.mp4', buildVideoFile({ sizeBytes: 340_000_000 }));
  await startImport(services);
  return { services, finishStep };
}

test('shows the step in progress', async () => {
  await startBlockedImport();

  expect(screen.getByText('Checking the video · 340 MB')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { value: { now: 17 } })).toBeOnTheScreen();
});

test('keeps no file after Cancel', async () => {
  const { services, finishStep } = await startBlockedImport();

  await closeModal(services, 'Cancel');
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

  await startImport(services);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([
  ['denied', 'No access to your videos'],
  ['insufficientSpace', 'Not enough space'],
  ['unreadable', 'Can’t read this video'],
])('explains the picker result %s', async (status, name) => {
  const services = await renderEmptyLibrary();
  services.videoPicker.queueResult({ status });

  await startImport(services);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('reports a failed save', async () => {
  const services = await renderEmptyLibrary();
  services.failures.failOnce(/^copyFile/);
  allowConsoleMessages(/Injected failure/);

  await startImport(services, 'Try the sample song');

  expect(screen.getByRole('heading', { name: 'Couldn’t save this video' })).toBeOnTheScreen();
});

test('links to the system settings after denied access', async () => {
  const services = await renderEmptyLibrary();
  services.videoPicker.queueResult({ status: 'denied' });
  await startImport(services);

  await closeModal(services, 'Open Settings');

  expect(services.system.systemSettingsOpenCount).toBe(1);
});

test('opens the picker again from a rejection', async () => {
  const services = await renderEmptyLibrary();
  services.videoPicker.queueResult({ status: 'unreadable' });
  await startImport(services);

  await closeModal(services, 'Choose another video');

  expect(services.videoPicker.openCount).toBe(2);
});
