import { fireEvent, screen } from '@testing-library/react-native';

import { incrementSlider } from '../../support/incrementSlider';
import { pressControl } from '../../support/pressControl';
import { createPlatformServices, renderApp } from '../../support/renderApp';
import { openTestStorage, readStoredPreferences } from '../../support/storageFixtures';

const PROMOTED_APPS = [
  { name: 'Example App', description: 'A test entry', url: 'https://example.com/app' },
];

async function renderSettings(serviceOverrides = {}) {
  const services = { ...createPlatformServices(), ...serviceOverrides };
  await renderApp(services, '/settings');
  return services;
}

async function readSettings(services) {
  return (await readStoredPreferences(services)).settings;
}

async function submitDefaultBpm(text) {
  await pressControl('Default BPM, 120');
  await fireEvent.changeText(screen.getByLabelText('BPM'), text);
  await pressControl('Save');
}

test.each([
  ['Video', { videoVolume: 85, metronomeVolume: 70 }],
  ['Metronome', { videoVolume: 80, metronomeVolume: 75 }],
])('stores the %s volume', async (name, expectedVolumes) => {
  const services = await renderSettings();

  await incrementSlider(name);

  expect(await readSettings(services)).toMatchObject(expectedVolumes);
});

test('plays one click after the metronome volume changes', async () => {
  const services = await renderSettings();

  await incrementSlider('Metronome');

  expect(services.audioDevice.listPlayedSounds()).toHaveLength(1);
});

test('stores the chosen theme', async () => {
  const services = await renderSettings();

  await pressControl('Pink', 'radio');

  expect(screen.getByRole('radio', { name: 'Pink' })).toBeChecked();
  expect((await readSettings(services)).theme).toBe('pink');
});

test('stores a default BPM typed with a decimal comma', async () => {
  const services = await renderSettings();

  await submitDefaultBpm('195,5');

  expect((await readSettings(services)).defaultBpm).toBe(195.5);
});

test('rejects a default BPM above 300', async () => {
  const services = await renderSettings();

  await submitDefaultBpm('301');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a BPM from 20 to 300.');
  expect((await readSettings(services)).defaultBpm).toBe(120);
});

test('shows the total latency of the active profile', async () => {
  const { services, storage } = await openTestStorage(createPlatformServices());
  await storage.preferences.setLatencyProfile('speaker', {
    inputLatencyMs: 14,
    outputLatencyMs: 10,
  });

  await renderApp(services, '/settings');

  expect(
    screen.getByRole('button', { name: 'Calibrate timing, Speaker, 24 ms' }),
  ).toBeOnTheScreen();
});

test('shows the build number', async () => {
  await renderSettings();

  expect(screen.getByText('1.0.0 (build 42)')).toBeOnTheScreen();
});

test('credits FFmpeg under the LGPL', async () => {
  await renderSettings();

  await pressControl('Sound credits');

  expect(screen.getByText(/FFmpeg project, under the GNU LGPL/)).toBeOnTheScreen();
});

test('stores ad consent in a region that does not require it', async () => {
  const services = await renderSettings();
  await pressControl('Privacy and ads');

  await pressControl(/^Allow personalized ads/, 'radio');

  expect((await readSettings(services)).adConsent).toBe('personalized');
});

describe('More apps', () => {
  test('has an empty state', async () => {
    await renderSettings();

    await pressControl('More apps');

    expect(screen.getByText('No other apps yet')).toBeOnTheScreen();
  });

  test('is not available offline', async () => {
    await renderSettings({ isOnline: async () => false });

    await pressControl('More apps');

    expect(screen.getByText('Not available offline')).toBeOnTheScreen();
  });

  test('leaves the offline state once the connection is back', async () => {
    const services = await renderSettings();
    services.system.isOnline = false;
    await pressControl('More apps');
    services.system.isOnline = true;

    await pressControl('Try again');

    expect(screen.queryByText('Not available offline')).toBeNull();
  });

  test('opens an entry with the system link handler', async () => {
    const services = await renderSettings({ promotedApps: PROMOTED_APPS });
    await pressControl('More apps');

    await pressControl(/^Example App/, 'link');

    expect(services.system.openedUrls).toEqual(['https://example.com/app']);
  });

  test('opens no entry after the connection drops', async () => {
    const services = await renderSettings({ promotedApps: PROMOTED_APPS });
    await pressControl('More apps');
    services.system.isOnline = false;

    await pressControl(/^Example App/, 'link');

    expect(services.system.openedUrls).toEqual([]);
    expect(screen.getByText('Not available offline')).toBeOnTheScreen();
  });

  test('reports a link that fails to open', async () => {
    await renderSettings({
      promotedApps: PROMOTED_APPS,
      openUrl: () => Promise.reject(new Error('No handler for url')),
    });
    await pressControl('More apps');

    await pressControl(/^Example App/, 'link');

    expect(screen.getByRole('alert')).toHaveTextContent('That link didn’t open. Try again.');
  });
});
