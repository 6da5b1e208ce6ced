import { VIDEO_ID } from '../../support/buildVideo';
import { insertTake, openStorageWithVideo } from '../../support/storageFixtures';

test('runs overlapping calls in call order', async () => {
  const { storage } = await openStorageWithVideo();

  const [, titlesInBetween] = await Promise.all([
    storage.videos.updateVideo(VIDEO_ID, { title: 'First' }),
    storage.videos.listTitles(),
    storage.videos.updateVideo(VIDEO_ID, { title: 'Second' }),
  ]);

  expect(titlesInBetween).toEqual(['First']);
});

test('keeps a write that overlaps a failing transaction', async () => {
  const { services, storage } = await openStorageWithVideo();
  services.failures.failOnce(/^commit/);

  await Promise.allSettled([
    storage.videos.updateVideo(VIDEO_ID, { speedPct: 50 }),
    storage.videos.updateVideo(VIDEO_ID, { mirrored: true }),
  ]);

  expect(await storage.videos.getVideo(VIDEO_ID)).toMatchObject({ speedPct: 100, mirrored: true });
});

test('emits topics only for the last step of a recording', async () => {
  const fixture = await openStorageWithVideo();
  const listener = jest.fn();
  fixture.storage.subscribeToChanges(listener);

  await insertTake(fixture);

  expect(listener.mock.calls).toEqual([['takes'], ['videos']]);
});

test('emits no topic for a failed write', async () => {
  const { services, storage } = await openStorageWithVideo();
  const listener = jest.fn();
  storage.subscribeToChanges(listener);
  services.failures.failOnce(/^commit/);

  await expect(storage.videos.updateVideo(VIDEO_ID, { speedPct: 50 })).rejects.toThrow();

  expect(listener).not.toHaveBeenCalled();
});
