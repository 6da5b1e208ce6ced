import { screen } from '@testing-library/react-native';

import { createPlayerFixture, openPlayer } from '../../../support/screens/renderPlayer';
import { closeModal, incrementSlider, pressControl } from '../../../support/screens/userActions';
import { readStoredPreferences } from '../../../support/storageFixtures';

async function openVolumeSheet(audioRoute = 'speaker', profile = null) {
  const fixture = await createPlayerFixture();
  await fixture.storage.preferences.setLatencyProfile(audioRoute, profile);
  await openPlayer(fixture);
  await pressControl('Volume');
  return fixture.services;
}

test('applies the video volume to the open player', async () => {
  const services = await openVolumeSheet();

  await incrementSlider('Video');

  expect(services.nativePlayers[0].volume).toBe(0.85);
});

test.each([
  ['Metronome', [75, 80, 80, 80]],
  ['Tap', [70, 85, 80, 80]],
  ['Hold', [70, 80, 85, 80]],
  ['Flick', [70, 80, 80, 85]],
])('changes only the %s volume', async (name, expectedVolumes) => {
  const services = await openVolumeSheet();

  await incrementSlider(name);

  const {
    settings,
    noteStyles: { tap, hold, flick },
  } = await readStoredPreferences(services);
  expect([settings.metronomeVolume, tap.volume, hold.volume, flick.volume]).toEqual(
    expectedVolumes,
  );
});

test('switches the latency profile', async () => {
  await openVolumeSheet('bluetooth', { inputLatencyMs: 18, outputLatencyMs: 150 });
  await pressControl('Listening on, Speaker, not calibrated');

  await pressControl(/^Bluetooth/, 'radio');
  await pressControl('Done');

  expect(
    screen.getByRole('button', { name: 'Listening on, Bluetooth, 168 ms total delay' }),
  ).toBeOnTheScreen();
});

test('opens calibration once the sheet has closed', async () => {
  const services = await openVolumeSheet();
  await pressControl(/^Listening on/);

  await closeModal(services, 'Calibrate timing');

  expect(screen.getByRole('heading', { name: 'Calibrate timing' })).toBeOnTheScreen();
});

test('does not offer muting at 80 ms of output latency', async () => {
  await openVolumeSheet('speaker', { inputLatencyMs: 50, outputLatencyMs: 80 });

  expect(screen.queryByRole('switch', { name: 'Mute live tap sounds' })).toBeNull();
});

test('offers muting above 80 ms of output latency', async () => {
  const services = await openVolumeSheet('speaker', { inputLatencyMs: 0, outputLatencyMs: 81 });

  await pressControl('Mute live tap sounds', 'switch');

  expect((await readStoredPreferences(services)).settings.shouldMuteDelayedPadSounds).toBe(true);
});
