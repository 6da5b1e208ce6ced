import { VIDEO_ID } from '../../support/buildVideo';
import {
  insertSection,
  insertTake,
  insertVideo,
  openStorageWithVideo,
  openTestStorage,
} from '../../support/storageFixtures';
import { buildReferenceChart, buildTakeConditions } from '../../support/takeBuilders';

test('counts the finalized takes of each video', async () => {
  const fixture = await openStorageWithVideo({ importedAt: 2 });
  await insertVideo(fixture, { id: 'video-2', importedAt: 1 });
  await insertTake(fixture);
  await insertTake(fixture);
  await fixture.storage.takes.beginTake('unfinished', buildTakeConditions());

  expect(await fixture.storage.videos.listVideos()).toMatchObject([
    { id: VIDEO_ID, takeCount: 2 },
    { id: 'video-2', takeCount: 0 },
  ]);
});

test('returns null for an unknown video', async () => {
  const { storage } = await openTestStorage();

  expect(await storage.videos.getVideo('unknown')).toBeNull();
});

test('keeps the practice settings across a restart', async () => {
  const { services, storage } = await openStorageWithVideo();
  const patch = {
    bpm: 222.22,
    firstBeatMs: 1234,
    subdivision: 4,
    loopStartS: 10,
    loopEndS: 15,
    loopEnabled: true,
    speedPct: 70,
    mirrored: true,
    speedTrainer: { isEnabled: true, startSpeedPct: 50, targetSpeedPct: 90, passCountPerStep: 3 },
  };
  await storage.videos.updateVideo(VIDEO_ID, patch);

  const restarted = await openTestStorage(services);

  expect(await restarted.storage.videos.getVideo(VIDEO_ID)).toMatchObject(patch);
});

test.each(["Don't'); DROP TABLE videos; --", '../a/b\\c', '譜面 #3 100% 🎵', '007'])(
  'stores the title %s as text',
  async (title) => {
    const { storage } = await openStorageWithVideo();

    await storage.videos.updateVideo(VIDEO_ID, { title });

    expect(await storage.videos.listTitles()).toEqual([title]);
  },
);

test.each([
  ['default', { bpm: 195, firstBeatMs: 40, gridSource: 'detected', isGridAligned: true }],
  ['user', { bpm: 120, firstBeatMs: 0, gridSource: 'user', isGridAligned: false }],
])('applyDetectedGrid on a %s grid gives %j', async (gridSource, expected) => {
  const { storage } = await openStorageWithVideo({ bpm: 120, gridSource });

  await storage.videos.applyDetectedGrid(VIDEO_ID, { bpm: 195, firstBeatMs: 40 });

  expect(await storage.videos.getVideo(VIDEO_ID)).toMatchObject(expected);
});

describe('deleteVideo', () => {
  test('deletes only the files of that video', async () => {
    const fixture = await openStorageWithVideo();
    await insertVideo(fixture, { id: 'video-2' });

    await fixture.storage.videos.deleteVideo(VIDEO_ID);

    expect(fixture.services.fileStore.listDocumentPaths()).toEqual([
      'thumbnails/video-2.jpg',
      'videos/video-2.mp4',
    ]);
  });

  test.each([
    'takes',
    'take_passes',
    'tap_events',
    'loop_sections',
    'reference_ranges',
    'reference_notes',
    'audio_analyses',
    'pending_deletions',
  ])('leaves no row in %s', async (tableName) => {
    const fixture = await openStorageWithVideo();
    const { services, storage } = fixture;
    await insertTake(fixture);
    await insertSection(fixture);
    await storage.references.saveChart(VIDEO_ID, buildReferenceChart([1000]));
    await storage.audioAnalyses.saveAnalysis(VIDEO_ID, { tempo: null, waveform: Uint8Array.of(1) });

    await storage.videos.deleteVideo(VIDEO_ID);

    expect(services.database.queryRows(`SELECT * FROM ${tableName}`)).toEqual([]);
  });

  test('accepts a second call for the same video', async () => {
    const { storage } = await openStorageWithVideo();

    await Promise.all([storage.videos.deleteVideo(VIDEO_ID), storage.videos.deleteVideo(VIDEO_ID)]);

    expect(await storage.videos.listVideos()).toEqual([]);
  });
});
