import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { sendPadTouch, tapPad } from '../../support/screens/padTouches';
import { advanceTime, createPlatformServices, renderApp } from '../../support/screens/renderApp';
import { renderPlayer } from '../../support/screens/renderPlayer';
import { setViewFrames } from '../../support/screens/setViewFrames';
import { LANDSCAPE_SIZE } from '../../support/screens/setWindowSize';
import { openTestStorage } from '../../support/storageFixtures';

async function renderPad(services = createPlatformServices()) {
  await renderApp(services, '/sounds');
  return services;
}

function listSoundNames({ audioDevice }) {
  return audioDevice.listPlayedSounds().map(({ uri }) => uri.split('/').at(-1));
}

test('plays the tap sound at touch-down, then the flick sound on recognition', async () => {
  const services = await renderPad();

  await sendPadTouch(services, 'touchStart');
  await sendPadTouch(services, 'touchMove', { pageX: 140 });

  expect(listSoundNames(services)).toEqual(['tap-tick.wav', 'flick-whoosh.wav']);
});

test.each([
  ['a release', (services) => sendPadTouch(services, 'touchEnd')],
  ['a cancel', (services) => sendPadTouch(services, 'touchCancel')],
  ['backgrounding', ({ system }) => act(() => system.appState.emit(false))],
  ['an interruption', ({ audioDevice }) => act(() => audioDevice.simulateInterruption())],
  ['a blur', () => act(() => router.push('/settings'))],
  ['unmounting', () => screen.unmount()],
])('stops the hold sound on %s', async (_cause, endHold) => {
  const services = await renderPad();
  await sendPadTouch(services, 'touchStart');
  await advanceTime(services, 1000);
  const [holdSound] = services.audioDevice.listActiveLoops();

  await endHold(services);

  expect(holdSound.stopAudioTimeS).toBeCloseTo(1.04, 1);
});

test('resumes the audio clock on the first touch after an interruption', async () => {
  const services = await renderPad();
  services.audioDevice.simulateInterruption();

  await tapPad(services);
  await advanceTime(services, 500);

  expect(services.audioDevice.clock.getExactTimeS()).toBe(0.5);
});

test('plays no sound while delayed sounds are muted', async () => {
  const { services, storage } = await openTestStorage(createPlatformServices());
  await storage.preferences.updateSettings({ shouldMuteDelayedPadSounds: true });
  await storage.preferences.setLatencyProfile('speaker', {
    inputLatencyMs: 0,
    outputLatencyMs: 150,
  });
  await renderPad(services);

  await tapPad(services);

  expect(listSoundNames(services)).toEqual([]);
});

describe('a second finger that Android sends to the pad', () => {
  afterEach(() => setViewFrames({}));

  test.each([
    ['the video', { pageX: 500, pageY: 300 }, ['tap-tick.wav', 'tap-tick.wav']],
    ['a control over the video', { pageX: 100, pageY: 30 }, ['tap-tick.wav']],
    ['the letterbox', { pageX: 20, pageY: 300 }, ['tap-tick.wav']],
  ])('on %s at %j plays %j', async (_area, position, expectedSoundNames) => {
    const { services } = await renderPlayer({}, LANDSCAPE_SIZE);
    setViewFrames({ 'Tap pad': [75, 0, 694, 390], Play: [80, 12, 44, 44] });
    await sendPadTouch(services, 'touchStart', { pageX: 200, pageY: 300 });
    await advanceTime(services, 100);

    await tapPad(services, { identifier: 1, ...position });

    expect(listSoundNames(services)).toEqual(expectedSoundNames);
  });
});
