import { screen } from '@testing-library/react-native';

import { VIDEO_ID } from '../../support/buildVideo';
import { allowConsoleMessages } from '../../support/screens/consoleGuard';
import { createPlatformServices, renderApp } from '../../support/screens/renderApp';
import { pressControl } from '../../support/screens/userActions';
import { insertVideo, openTestStorage } from '../../support/storageFixtures';

async function renderWithUnreadableDatabase() {
  allowConsoleMessages(/Injected failure/);
  const services = createPlatformServices();
  services.failures.failOnce(/openConnection/);
  await renderApp(services);
  return services;
}

async function renderCrashingPlayer() {
  allowConsoleMessages(/createVideoPlayer failed/);
  const services = createPlatformServices();
  await insertVideo(await openTestStorage(services));
  const createVideoPlayer = jest.spyOn(services, 'createVideoPlayer').mockImplementation(() => {
    throw new Error('createVideoPlayer failed');
  });
  await renderApp(services, `/videos/${VIDEO_ID}`);
  return { createVideoPlayer };
}

test('explains a database that does not open', async () => {
  await renderWithUnreadableDatabase();

  expect(screen.getByRole('heading', { name: 'Your library won’t open' })).toBeOnTheScreen();
});

test('hides the splash screen after a failed start-up', async () => {
  const services = await renderWithUnreadableDatabase();

  expect(services.system.isSplashScreenVisible).toBe(false);
});

test('opens the Library when a retry opens the database', async () => {
  await renderWithUnreadableDatabase();

  await pressControl('Try again');

  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('asks for an update when the database is from a newer version', async () => {
  const { services } = await openTestStorage(createPlatformServices());
  services.database.queryRows('PRAGMA user_version = 999');

  await renderApp(services);

  expect(screen.getByRole('heading', { name: 'Update the app' })).toBeOnTheScreen();
});

test('opens the Library for a link that matches no route', async () => {
  await renderApp(createPlatformServices(), '/unknown');

  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('replaces a screen that throws with an error state', async () => {
  await renderCrashingPlayer();

  expect(screen.getByRole('heading', { name: 'This screen stopped working' })).toBeOnTheScreen();
});

test('restores a crashed screen on retry', async () => {
  const { createVideoPlayer } = await renderCrashingPlayer();
  createVideoPlayer.mockRestore();

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('limits the swipe back to the edge of the screen', async () => {
  await renderApp(createPlatformServices(), '/settings');

  const [nativeScreen] = screen.container.queryAll(({ type }) => type === 'RNSScreen');

  expect(nativeScreen).toHaveProp('fullScreenSwipeEnabled', 'false');
});
