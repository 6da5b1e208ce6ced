import { DEFAULT_PREFERENCES } from '../../../src/domain/settings';
import { openTestStorage } from '../../support/storageFixtures';

const LATENCY_PROFILE = { inputLatencyMs: -12, outputLatencyMs: 180 };

test('starts with the defaults', async () => {
  const { storage } = await openTestStorage();

  expect(await storage.preferences.getPreferences()).toEqual(DEFAULT_PREFERENCES);
});

test('merges successive patches across a restart', async () => {
  const { services, storage } = await openTestStorage();
  await storage.preferences.updateSettings({ theme: 'pink' });
  await storage.preferences.updateSettings({ videoVolume: 0 });
  await storage.preferences.updateNoteStyle('hold', { sizePt: 100 });
  await storage.preferences.updateNoteStyle('hold', { shape: 'square' });
  await storage.preferences.setLatencyProfile('bluetooth', LATENCY_PROFILE);

  const restarted = await openTestStorage(services);

  expect(await restarted.storage.preferences.getPreferences()).toMatchObject({
    settings: { theme: 'pink', videoVolume: 0, defaultBpm: 120 },
    noteStyles: { tap: { sizePt: 64 }, hold: { sizePt: 100, shape: 'square', animMs: 250 } },
    latencyProfiles: { speaker: null, bluetooth: LATENCY_PROFILE },
  });
});

test('clears a latency profile', async () => {
  const { storage } = await openTestStorage();
  await storage.preferences.setLatencyProfile('wired', LATENCY_PROFILE);

  await storage.preferences.setLatencyProfile('wired', null);

  expect((await storage.preferences.getPreferences()).latencyProfiles.wired).toBeNull();
});
