import { openStorage } from '../../src/storage/openStorage';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildVideoFile } from '../fakes/FakeFile';
import { VIDEO_ID } from '../support/buildVideo';
import {
  insertCustomSound,
  insertTake,
  insertVideo,
  openStorageWithVideo,
  openTestStorage,
} from '../support/storageFixtures';
import { buildTakeConditions, buildTakePass, buildTapEvents } from '../support/takeBuilders';

const VIDEO_PATHS = ['thumbnails/video-1.jpg', 'videos/video-1.mp4'];

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('after a kill', () => {
  test('deletes staging files', async () => {
    const { services } = await openStorageWithVideo();
    services.fileStore.addFile('staging/partial.mp4', buildVideoFile());

    await openTestStorage(services);

    expect(services.fileStore.listDocumentPaths()).toEqual(VIDEO_PATHS);
  });

  test('finalizes a take with the batches that were stored', async () => {
    const { services, storage } = await openStorageWithVideo();
    await storage.takes.beginTake('take-1', buildTakeConditions());
    await storage.takes.appendToTake('take-1', {
      passes: [buildTakePass({ endMs: 5000 })],
      events: buildTapEvents([1010, 2010]),
    });

    const restarted = await openTestStorage(services);

    expect(await restarted.storage.takes.listTakes(VIDEO_ID)).toMatchObject([
      { name: 'Take 1', endMs: 5000, eventCount: 2, summary: { meanOffsetVideoMs: 10 } },
    ]);
  });

  test('discards a take that has no stored events', async () => {
    const { services, storage } = await openStorageWithVideo();
    await storage.takes.beginTake('take-1', buildTakeConditions());

    await openTestStorage(services);

    expect(services.database.queryRows('SELECT id FROM takes')).toEqual([]);
  });
});

test('does not restore a deleted video whose file cannot be deleted', async () => {
  const { services, storage } = await openStorageWithVideo();
  services.failures.failAlways(/^deleteFile/);
  await storage.videos.deleteVideo(VIDEO_ID);

  const restarted = await openTestStorage(services);

  expect(await restarted.storage.videos.listVideos()).toEqual([]);
});

test('opens for reading when every write fails', async () => {
  const { services, storage } = await openStorageWithVideo();
  await storage.takes.beginTake('take-1', buildTakeConditions());
  services.failures.failAlways(/^commit/);

  const restarted = await openTestStorage(services);

  expect(await restarted.storage.videos.listTitles()).toEqual(['Starfall Circuit']);
});

describe('with an emptied database file', () => {
  test('returns each video to the Library', async () => {
    const fixture = await openStorageWithVideo();
    await insertVideo(fixture, { id: 'video-2', durationMs: 20_600, widthPx: 432, heightPx: 960 });
    fixture.services.database.replaceFile(new Uint8Array());

    const { storage } = await openTestStorage(fixture.services);

    expect(await storage.videos.listTitles()).toEqual([
      'Recovered recording',
      'Recovered recording (2)',
    ]);
    expect(await storage.videos.getVideo('video-2')).toMatchObject({
      fileUri: 'videos/video-2.mp4',
      thumbUri: 'thumbnails/video-2.jpg',
      durationMs: 20_600,
      widthPx: 108,
      heightPx: 240,
    });
  });

  test('restores the custom sounds', async () => {
    const fixture = await openTestStorage();
    await insertCustomSound(fixture);
    fixture.services.database.replaceFile(new Uint8Array());

    const { storage } = await openTestStorage(fixture.services);

    expect(await storage.customSounds.listSounds()).toMatchObject([
      { name: 'Recovered sound', fileUri: 'sounds/sound-1.wav', durationMs: 200 },
    ]);
  });

  test('keeps a video file that it cannot read', async () => {
    const { services } = await openStorageWithVideo();
    services.fileStore.addFile('videos/video-1.mp4', { sizeBytes: 1000 });
    services.database.replaceFile(new Uint8Array());

    await openTestStorage(services);

    expect(services.fileStore.listDocumentPaths()).toEqual(VIDEO_PATHS);
  });
});

describe('with a missing video file', () => {
  async function restartWithoutVideoFile() {
    const fixture = await openStorageWithVideo();
    const { fileStore } = fixture.services;
    await insertVideo(fixture, { id: 'video-2' });
    await insertTake(fixture, { take: { id: 'take-1' }, events: buildTapEvents([1000, 2000]) });
    await fileStore.deleteFile(fileStore.getUri('videos/video-1.mp4'));
    return openTestStorage(fixture.services);
  }

  test('keeps its takes readable', async () => {
    const { storage } = await restartWithoutVideoFile();

    expect((await storage.takes.getTakeDetail('take-1')).events).toHaveLength(2);
  });

  test('reports the video', async () => {
    const { storage } = await restartWithoutVideoFile();

    expect(await storage.videos.listVideoIdsWithoutFile()).toEqual([VIDEO_ID]);
  });
});

describe('with a database that cannot be used', () => {
  test('leaves a corrupt file as it is', async () => {
    const { services } = await openStorageWithVideo();
    services.database.replaceFile(new Uint8Array(4096).fill(7));

    expect(await openStorage(services)).toEqual({ status: 'unreadable' });
    expect(() => services.database.queryRows('SELECT id FROM videos')).toThrow('not a database');
    expect(services.fileStore.listDocumentPaths()).toEqual(VIDEO_PATHS);
  });

  test('has all its data once it opens again', async () => {
    const { services } = await openStorageWithVideo();
    services.failures.failOnce(/^openConnection/);
    expect(await openStorage(services)).toEqual({ status: 'unreadable' });

    const { storage } = await openTestStorage(services);

    expect(await storage.videos.listTitles()).toEqual(['Starfall Circuit']);
  });

  test('leaves a database from a newer version as it is', async () => {
    const { services, storage } = await openStorageWithVideo();
    await storage.takes.beginTake('unfinished', buildTakeConditions());
    services.database.queryRows('PRAGMA user_version = 999');

    expect(await openStorage(services)).toEqual({ status: 'newerVersion' });
    expect(services.database.queryRows('PRAGMA user_version')).toEqual([[999]]);
    expect(services.database.queryRows('SELECT id FROM takes')).toEqual([['unfinished']]);
  });
});

test('repeats a failed migration at the next start', async () => {
  const services = createFakeServices();
  services.failures.failOnce(/PRAGMA user_version = 1/);

  const results = [await openStorage(services), await openStorage(services)];

  expect(results).toMatchObject([{ status: 'unreadable' }, { status: 'ready' }]);
});
