import { VideoImportFlow } from '../../../../src/features/library/import/VideoImportFlow';
import { openTestStorage } from '../../../support/storageFixtures';

async function createFlowFixture() {
  const { services, storage } = await openTestStorage();
  return { services, storage, flow: new VideoImportFlow(services, storage) };
}

test('opens one picker on a double tap', async () => {
  const { services, flow } = await createFlowFixture();

  await Promise.all([flow.importFromPicker(), flow.importFromPicker()]);

  expect(services.videoPicker.openCount).toBe(1);
});

test('imports one sample song on a double tap', async () => {
  const { storage, flow } = await createFlowFixture();

  await Promise.all([flow.importSampleSong(), flow.importSampleSong()]);

  expect(await storage.videos.listTitles()).toEqual(['Starfall Circuit (sample)']);
});

test('ignores a tap between a finished import and the opening of its video', async () => {
  const { storage, flow } = await createFlowFixture();
  await flow.importSampleSong();

  await flow.importSampleSong();

  expect(await storage.videos.listTitles()).toHaveLength(1);
});

test('deletes the copy of a picker that resolves after a cancel', async () => {
  const { services, flow } = await createFlowFixture();
  services.videoPicker.queueVideo();

  const canceledImport = flow.importFromPicker();
  flow.resetState();
  await canceledImport;

  expect([...services.fileStore.files.keys()]).toEqual([]);
});

test('keeps the state of a new import when a canceled one ends', async () => {
  const { services, flow } = await createFlowFixture();
  let resolvePicker;
  services.videoPicker.queueResult(new Promise((resolve) => (resolvePicker = resolve)));
  const canceledImport = flow.importFromPicker();
  flow.resetState();
  await flow.importSampleSong();

  resolvePicker({ status: 'picked', video: services.videoPicker.createPickedVideo() });
  await canceledImport;

  expect(flow.store.getState()).toEqual({ status: 'imported', videoId: 'id-1' });
});
