import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { startRuntime } from '../../src/state/startRuntime';
import { createFakeServices } from '../fakes/createFakeServices';
import { insertCustomSound } from '../support/storageFixtures';

async function createRuntimeFixture(services = createFakeServices()) {
  const showNotice = jest.fn();
  const { runtime } = await startRuntime(services, showNotice);
  await runtime.audioMixer.activate();
  await flushMicrotasks();
  return { ...runtime, services, showNotice, actions: runtime.preferencesStore.getState().actions };
}

async function assignCustomFlickSound(fixture) {
  const sound = await insertCustomSound(fixture, { id: 'cowbell' });
  fixture.actions.updateNoteStyle('flick', { soundRef: sound.id });
  await flushMicrotasks();
}

function playFlick({ audioMixer, services }) {
  audioMixer.playSound('flick');
  return services.audioDevice.listPlayedSounds().at(-1);
}

test('plays the custom sound that is assigned to a note type', async () => {
  const fixture = await createRuntimeFixture();

  await assignCustomFlickSound(fixture);

  expect(playFlick(fixture).uri).toMatch(/cowbell\.wav$/);
});

test('plays the default sound after the assigned sound is deleted', async () => {
  const fixture = await createRuntimeFixture();
  await assignCustomFlickSound(fixture);

  await fixture.storage.customSounds.deleteSound('cowbell');
  await flushMicrotasks();

  expect(playFlick(fixture).uri).toMatch(/flick-whoosh\.wav$/);
});

test('restores a changed setting after a restart', async () => {
  const { services, actions } = await createRuntimeFixture();
  actions.updateSettings({ theme: 'pink' });
  await flushMicrotasks();

  const { preferencesStore } = await createRuntimeFixture(services);

  expect(preferencesStore.getState().settings.theme).toBe('pink');
});

test('shows a notice when a setting fails to save', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services, actions, showNotice } = await createRuntimeFixture();
  services.failures.failAlways(/settings/);

  actions.updateSettings({ theme: 'pink' });
  await flushMicrotasks();

  expect(showNotice).toHaveBeenCalledWith({
    type: 'error',
    message: 'That change wasn’t saved. Check your free space and try again.',
  });
});

test.each([
  { platform: 'ios', expectedRoute: 'bluetooth' },
  { platform: 'android', expectedRoute: 'speaker' },
])(
  'selects $expectedRoute on $platform when Bluetooth connects',
  async ({ platform, expectedRoute }) => {
    const { services, preferencesStore } = await createRuntimeFixture(
      createFakeServices({ platform }),
    );

    services.audioDevice.simulateRouteChange('bluetooth');

    expect(preferencesStore.getState().settings.audioRoute).toBe(expectedRoute);
  },
);
