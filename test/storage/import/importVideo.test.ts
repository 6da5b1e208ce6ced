import { importVideo } from '../../../src/storage/import/importVideo';
import { buildVideoFile } from '../../fakes/FakeFile';
import { openTestStorage } from '../../support/storageFixtures';

const NOTHING_STORED = { videos: [], documentPaths: [], cachePaths: [] };

async function createImportFixture(file = buildVideoFile(), fileName = 'Stream.mp4') {
  const { services, storage } = await openTestStorage();
  const source = { ...services.videoPicker.createPickedVideo(fileName, file), isTemporary: true };
  return {
    services,
    storage,
    source,
    runImport: (options = {}) => importVideo(services, storage, source, options),
    readStoredState: async () => ({
      videos: await storage.videos.listVideos(),
      documentPaths: services.fileStore.listDocumentPaths(),
      cachePaths: services.fileStore.listCachePaths(),
    }),
  };
}

/** Returns import options whose signal aborts when `canceledStep` is reported. */
function createCancelingOptions(canceledStep) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: ({ step }) => {
      if (step === canceledStep) controller.abort();
    },
  };
}

test('moves a .mov from the cache to a relative .mp4 path', async () => {
  const file = buildVideoFile({ durationMs: 20_600.4, widthPx: 432, heightPx: 960 });
  const { runImport, readStoredState } = await createImportFixture(file, '譜面 #3 100%.MOV');

  await runImport();

  expect(await readStoredState()).toMatchObject({
    videos: [
      {
        title: '譜面 #3 100%',
        fileUri: 'videos/id-1.mp4',
        thumbUri: 'thumbnails/id-1.jpg',
        durationMs: 20_600,
        widthPx: 432,
        heightPx: 960,
        bpm: null,
      },
    ],
    documentPaths: ['thumbnails/id-1.jpg', 'videos/id-1.mp4'],
    cachePaths: [],
  });
});

test('leaves a source that is not temporary in place', async () => {
  const { services, storage, source } = await createImportFixture();

  const result = await importVideo(services, storage, { ...source, isTemporary: false });

  expect(result.status).toBe('imported');
  expect(services.fileStore.files.has(source.uri)).toBe(true);
});

test('reports three steps', async () => {
  const { runImport } = await createImportFixture(buildVideoFile({ sizeBytes: 340 }));
  const onProgress = jest.fn();

  await runImport({ onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { step: 'checking', title: 'Stream', sizeBytes: 340 },
    { step: 'saving', title: 'Stream', sizeBytes: 340 },
    { step: 'creatingThumbnail', title: 'Stream', sizeBytes: 340 },
  ]);
});

test('captures the thumbnail at 40% of the duration', async () => {
  const { services, runImport } = await createImportFixture(buildVideoFile({ durationMs: 60_000 }));
  const createThumbnail = jest.spyOn(services.mediaInspector, 'createThumbnail');

  await runImport();

  expect(createThumbnail).toHaveBeenCalledWith(expect.any(String), 24_000);
});

test('imports a video without a thumbnail when no frame can be read', async () => {
  const { services, runImport } = await createImportFixture();
  services.mediaInspector.shouldFailThumbnails = true;

  expect(await runImport()).toMatchObject({ status: 'imported', video: { thumbUri: null } });
});

test('rejects a video that has neither a size nor a readable frame', async () => {
  const file = buildVideoFile({ widthPx: 0, heightPx: 0 });
  const { services, runImport, readStoredState } = await createImportFixture(file);
  services.mediaInspector.shouldFailThumbnails = true;

  expect(await runImport()).toEqual({ status: 'unreadable' });
  expect(await readStoredState()).toEqual(NOTHING_STORED);
});

test.each([1000, 10_800_000])('accepts a video of exactly %i ms', async (durationMs) => {
  const { runImport } = await createImportFixture(buildVideoFile({ durationMs }));

  expect((await runImport()).status).toBe('imported');
});

test.each([
  ['unreadable', { sizeBytes: 0 }],
  ['tooShort', buildVideoFile({ durationMs: 999 })],
  ['tooLong', buildVideoFile({ durationMs: 10_800_001 })],
])('stores nothing for a video that is %s', async (status, file) => {
  const { runImport, readStoredState } = await createImportFixture(file);

  expect(await runImport()).toEqual({ status });
  expect(await readStoredState()).toEqual(NOTHING_STORED);
});

test('stores nothing for a video that would leave no space for takes', async () => {
  const file = buildVideoFile({ sizeBytes: 340_000_000 });
  const { services, runImport, readStoredState } = await createImportFixture(file);
  services.fileStore.freeSpaceBytes = 5_000_000;

  expect(await runImport()).toEqual({
    status: 'insufficientSpace',
    requiredBytes: 360_000_000,
    freeBytes: 345_000_000,
  });
  expect(await readStoredState()).toEqual(NOTHING_STORED);
});

test('needs no space for a second copy of a picked video', async () => {
  const file = buildVideoFile({ sizeBytes: 340_000_000 });
  const { services, runImport } = await createImportFixture(file);
  services.fileStore.freeSpaceBytes = 120_000_000;

  expect((await runImport()).status).toBe('imported');
});

test.each(['checking', 'saving', 'creatingThumbnail'])(
  'stores nothing when canceled during %s',
  async (canceledStep) => {
    const { runImport, readStoredState } = await createImportFixture();

    const result = await runImport(createCancelingOptions(canceledStep));

    expect(result).toEqual({ status: 'canceled' });
    expect(await readStoredState()).toEqual(NOTHING_STORED);
  },
);

test('stores nothing when canceled while the row is inserted', async () => {
  const { storage, runImport, readStoredState } = await createImportFixture();
  const controller = new AbortController();
  storage.subscribeToChanges(() => controller.abort());

  expect(await runImport({ signal: controller.signal })).toEqual({ status: 'canceled' });
  expect(await readStoredState()).toEqual(NOTHING_STORED);
});

test.each([/^moveFile .* staging/, /^moveFile .* videos/, /^moveFile .* thumbnails/, /^insert/])(
  'deletes its files at once when %s fails',
  async (operationPattern) => {
    const { services, runImport, readStoredState } = await createImportFixture();
    services.failures.failOnce(operationPattern);

    await expect(runImport()).rejects.toThrow();

    expect(await readStoredState()).toEqual(NOTHING_STORED);
  },
);
