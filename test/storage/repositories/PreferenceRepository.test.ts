import { DEFAULT_PREFERENCES } from '../../../src/domain/settings';
import { openTestStorage, readStoredPreferences } from '../../support/storageFixtures';

const LATENCY_PROFILE = { inputLatencyMs: -12, outputLatencyMs: 180 };

test('starts with the defaults', async () => {
  const { storage } = await openTestStorage();

  expect(await storage.preferences.getPreferences()).toEqual(DEFAULT_PREFERENCES);
});

test('merges successive settings patches', async () => {
  const { services, storage } = await openTestStorage();

  await storage.preferences.updateSettings({ theme: 'pink' });
  await storage.preferences.updateSettings({ videoVolume: 0 });

  const { settings } = await readStoredPreferences(services);
  expect(settings).toMatchObject({ theme: 'pink', videoVolume: 0, defaultBpm: 120 });
});

test('merges successive patches of one note style', async () => {
  const { services, storage } = await openTestStorage();

  await storage.preferences.updateNoteStyle('hold', { sizePt: 100 });
  await storage.preferences.updateNoteStyle('hold', { shape: 'square' });

  expect((await readStoredPreferences(services)).noteStyles).toMatchObject({
    tap: { sizePt: 64 },
    hold: { sizePt: 100, shape: 'square', animMs: 250 },
  });
});

test('stores the latency profile of one route', async () => {
  const { services, storage } = await openTestStorage();

  await storage.preferences.setLatencyProfile('bluetooth', LATENCY_PROFILE);

  const { latencyProfiles } = await readStoredPreferences(services);
  expect(latencyProfiles).toEqual({ speaker: null, wired: null, bluetooth: LATENCY_PROFILE });
});

test('clears a latency profile', async () => {
  const { storage } = await openTestStorage();
  await storage.preferences.setLatencyProfile('wired', LATENCY_PROFILE);

  await storage.preferences.setLatencyProfile('wired', null);

  expect((await storage.preferences.getPreferences()).latencyProfiles.wired).toBeNull();
});
