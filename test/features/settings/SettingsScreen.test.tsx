import { fireEvent, screen } from '@testing-library/react-native';

import { createPlatformServices, renderApp } from '../../support/screens/renderApp';
import { closeModal, incrementSlider, pressControl } from '../../support/screens/userActions';
import { openTestStorage, readStoredPreferences } from '../../support/storageFixtures';

async function renderSettings() {
  const services = createPlatformServices();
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
    screen.getByRole('button', { name: 'Calibrate timing, Speaker, 24 ms total delay' }),
  ).toBeOnTheScreen();
});

test('shows the build number', async () => {
  await renderSettings();

  expect(screen.getByText('1.0.0 (build 42)')).toBeOnTheScreen();
});

test('stores ad consent in a region that does not require it', async () => {
  const services = await renderSettings();
  await pressControl('Privacy and ads');

  await pressControl(/^Allow personalized ads/, 'radio');

  expect((await readSettings(services)).adConsent).toBe('personalized');
});

test('links to More apps', async () => {
  await renderSettings();

  await pressControl('More apps');

  expect(screen.getByRole('heading', { name: 'More apps' })).toBeOnTheScreen();
});

describe('Sound credits', () => {
  test.each([
    [/^Audio playback/, /^Permission is hereby granted/],
    [/^Audio decoding, .*FFmpeg.*LGPL/, 'GNU LESSER GENERAL PUBLIC LICENSE'],
    [/^Typeface/, /^SIL OPEN FONT LICENSE Version 1.1/],
  ])('shows the license text of %s', async (rowName, expectedText) => {
    await renderSettings();
    await pressControl('Sound credits');

    await pressControl(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('links to the source of the bundled FFmpeg version', async () => {
    const services = await renderSettings();
    await pressControl('Sound credits');
    await pressControl(/^Audio decoding/);

    await pressControl(/^Source code/, 'link');

    expect(services.system.openedUrls).toEqual(['https://github.com/FFmpeg/FFmpeg/tree/n8.0.1']);
  });

  test('leads to the license of any other library', async () => {
    const services = await renderSettings();
    await pressControl('Sound credits');
    await closeModal(services, /^All licenses/);

    await pressControl('AndroidX Media3, Apache-2.0');

    expect(screen.getByText(/^Apache License Version 2.0/)).toBeOnTheScreen();
  });
});
