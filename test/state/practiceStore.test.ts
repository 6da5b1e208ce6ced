import { createPracticeStore, selectTempoSettings } from '../../src/state/practiceStore';
import { VIDEO_ID } from '../support/buildVideo';
import { insertSection, insertVideo, openTestStorage } from '../support/storageFixtures';

async function createStoreFixture() {
  const fixture = await openTestStorage();
  await insertVideo(fixture, { bpm: null });
  const section = await insertSection(fixture, { loopStartS: 10, loopEndS: 20 });
  const store = await createPracticeStore(fixture.storage, VIDEO_ID, jest.fn());
  return { ...fixture, section, store, actions: store.getState().actions };
}

test('resolves to null for a video that does not exist', async () => {
  const { storage } = await openTestStorage();

  expect(await createPracticeStore(storage, 'missing', jest.fn())).toBeNull();
});

test('persists a changed setting', async () => {
  const { storage, actions } = await createStoreFixture();

  actions.updateVideo({ speedPct: 70 });

  expect(await storage.videos.getVideo(VIDEO_ID)).toMatchObject({ speedPct: 70 });
});

test('reloads a grid that detection stored', async () => {
  const { storage, store, actions } = await createStoreFixture();
  await storage.videos.applyDetectedGrid(VIDEO_ID, { bpm: 195, firstBeatMs: 214 });

  await actions.reloadData();

  expect(store.getState().video).toMatchObject({ bpm: 195, firstBeatMs: 214 });
});

test('keeps a change that is made during a reload', async () => {
  const { store, actions } = await createStoreFixture();

  const reload = actions.reloadData();
  actions.updateVideo({ speedPct: 70 });
  await reload;

  expect(store.getState().video.speedPct).toBe(70);
});

test('selects the tempo of the section that contains the loop', async () => {
  const { section, store, actions } = await createStoreFixture();

  actions.updateSectionTempo(section.id, { bpm: 240 });
  actions.updateVideo({ bpm: 120, loopStartS: 12, loopEndS: 15, loopEnabled: true });

  expect(selectTempoSettings(store.getState()).bpm).toBe(240);
});
