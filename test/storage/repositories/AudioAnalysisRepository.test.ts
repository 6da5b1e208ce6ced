import { VIDEO_ID } from '../../support/buildVideo';
import { openStorageWithVideo, openTestStorage } from '../../support/storageFixtures';

const MUSIC_ANALYSIS = {
  tempo: { bpm: 195.5, firstBeatMs: 120, isConfident: true },
  waveform: Uint8Array.of(0, 128, 255),
};

test.each([
  ['music', MUSIC_ANALYSIS],
  ['a video without audio', { tempo: null, waveform: new Uint8Array() }],
])('stores the analysis of %s', async (_description, analysis) => {
  const { storage } = await openStorageWithVideo();

  await storage.audioAnalyses.saveAnalysis(VIDEO_ID, analysis);

  expect(await storage.audioAnalyses.getAnalysis(VIDEO_ID)).toEqual(analysis);
});

test('ignores the analysis of a deleted video', async () => {
  const { storage } = await openTestStorage();

  await storage.audioAnalyses.saveAnalysis(VIDEO_ID, MUSIC_ANALYSIS);

  expect(await storage.audioAnalyses.getAnalysis(VIDEO_ID)).toBeNull();
});
