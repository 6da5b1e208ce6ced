import { act, screen } from '@testing-library/react-native';

import { allowConsoleMessages } from '../../support/screens/consoleGuard';
import { tapPad } from '../../support/screens/padTouches';
import { createPlatformServices, renderApp } from '../../support/screens/renderApp';
import { closeModal, pressControl } from '../../support/screens/userActions';
import { insertTake, insertVideo, openTestStorage } from '../../support/storageFixtures';

const THIRD_CLICK_MS = 2400;

async function renderCalibration(speakerProfile = null) {
  const services = createPlatformServices();
  const fixture = await openTestStorage(services);
  await insertVideo(fixture);
  const take = await insertTake(fixture, { take: { audioRoute: 'speaker', latencyProfile: null } });
  await fixture.storage.preferences.setLatencyProfile('speaker', speakerProfile);
  await renderApp(services, '/settings');
  await pressControl(/^Calibrate timing/);

  async function readStoredState() {
    const { storage } = await openTestStorage(services);
    const detail = await storage.takes.getTakeDetail(take.id);
    return { ...(await storage.preferences.getPreferences()), take: detail.take };
  }

  return { services, readStoredState };
}

async function tapThroughStep(services, delayMs, tapIntervalMs = 800) {
  await pressControl('Play clicks');
  await act(() => services.hostClock.advanceTime(THIRD_CLICK_MS + delayMs));
  for (let tapIndex = 0; tapIndex < 32; tapIndex++) {
    await tapPad(services, { padLabel: /^Calibration pad/ });
    await act(() => services.hostClock.advanceTime(tapIntervalMs));
  }
}

async function completeBothSteps(services) {
  await pressControl('Start calibration');
  await tapThroughStep(services, 40);
  await pressControl('Next step');
  await tapThroughStep(services, 210);
  await pressControl('See result');
}

test('saves the measured profile for the chosen route', async () => {
  const { services, readStoredState } = await renderCalibration();
  await pressControl(/^Bluetooth/, 'radio');
  await completeBothSteps(services);

  await pressControl('Save');

  expect((await readStoredState()).latencyProfiles).toEqual({
    speaker: null,
    wired: null,
    bluetooth: { inputLatencyMs: 40, outputLatencyMs: 170 },
  });
});

test('corrects earlier takes with a measured profile by default', async () => {
  const { services, readStoredState } = await renderCalibration();
  await completeBothSteps(services);

  await pressControl('Save');

  expect((await readStoredState()).take.latencyProfile).toEqual({
    inputLatencyMs: 40,
    outputLatencyMs: 170,
  });
});

test('plays no tap sound', async () => {
  const { services } = await renderCalibration();
  await pressControl('Start calibration');

  await tapThroughStep(services, 40);

  expect(screen.getByText('Step 1 is done')).toBeOnTheScreen();
  expect(services.audioDevice.listPlayedSounds()).toEqual([]);
});

test('offers only a retry after erratic taps', async () => {
  const { services } = await renderCalibration();
  await pressControl('Start calibration');

  await tapThroughStep(services, 40, 530);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next step' })).toBeNull();
});

test('releases the video player on leaving during a step', async () => {
  const { services } = await renderCalibration();
  await pressControl('Start calibration');
  await pressControl('Play clicks');

  await pressControl('Back');

  expect(services.nativePlayers.map(({ isReleased }) => isReleased)).toEqual([true]);
});

test('saves a manual adjustment without changing earlier takes', async () => {
  const { readStoredState } = await renderCalibration();
  await pressControl('Adjust by hand');

  await pressControl('Decrease Tap delay');
  await pressControl('Save');

  expect(await readStoredState()).toMatchObject({
    latencyProfiles: { speaker: { inputLatencyMs: -1, outputLatencyMs: 0 } },
    take: { latencyProfile: null },
  });
});

test('does not offer muting at 80 ms of output latency', async () => {
  await renderCalibration({ inputLatencyMs: 0, outputLatencyMs: 80 });

  await pressControl('Adjust by hand');

  expect(screen.queryByRole('switch', { name: 'Mute live tap sounds' })).toBeNull();
});

test('mutes live tap sounds on request above 80 ms of output latency', async () => {
  const { readStoredState } = await renderCalibration({ inputLatencyMs: 0, outputLatencyMs: 81 });
  await pressControl('Adjust by hand');

  await pressControl('Mute live tap sounds', 'switch');
  await pressControl('Save');

  expect((await readStoredState()).settings.shouldMuteDelayedPadSounds).toBe(true);
});

test('keeps the values for a retry after a failed save', async () => {
  const { services, readStoredState } = await renderCalibration();
  await pressControl('Adjust by hand');
  await pressControl('Increase Sound delay');
  allowConsoleMessages(/Injected failure/);
  services.failures.failOnce(/insert into "latency_profiles"/);
  await pressControl('Save');

  await pressControl('Save');

  expect((await readStoredState()).latencyProfiles.speaker).toEqual({
    inputLatencyMs: 0,
    outputLatencyMs: 1,
  });
});

test('closes without a question after saving', async () => {
  await renderCalibration();
  await pressControl('Adjust by hand');
  await pressControl('Increase Tap delay');

  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('asks before leaving a completed step', async () => {
  const { services } = await renderCalibration();
  await pressControl('Start calibration');
  await tapThroughStep(services, 40);

  await pressControl('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('keeps an unsaved measurement when the user stays', async () => {
  const { services } = await renderCalibration();
  await completeBothSteps(services);
  await pressControl('Back');

  await closeModal(services, 'Stay');

  expect(screen.getByText('170 ms')).toBeOnTheScreen();
});

test('discards an unsaved adjustment when the user leaves', async () => {
  const { services, readStoredState } = await renderCalibration();
  await pressControl('Adjust by hand');
  await pressControl('Increase Tap delay');
  await pressControl('Back');

  await closeModal(services, 'Leave');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect((await readStoredState()).latencyProfiles.speaker).toBeNull();
});
