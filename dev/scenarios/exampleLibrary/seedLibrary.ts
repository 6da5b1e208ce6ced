import { SeededRandom } from '../../../scripts/SeededRandom';
import { AudioAnalyzer } from '../../../src/audio/AudioAnalyzer';
import { UNSET_TEMPO_SETTINGS } from '../../../src/domain/practice/tempoSettings';
import { MS_PER_DAY } from '../../../src/domain/primitives/timeUnits';
import { createReference } from '../../../src/domain/reference/createReference';
import type { Video } from '../../../src/domain/video';
import type { Services } from '../../../src/services/Services';
import type { SqlConnection } from '../../../src/services/SqlConnection';
import { importVideo } from '../../../src/storage/import/importVideo';
import { openStorage } from '../../../src/storage/openStorage';
import type { Storage } from '../../../src/storage/Storage';
import type { ExampleVideo } from './exampleVideos';
import { simulateTake } from './simulateTake';

async function importSampleSong(
  services: Services,
  storage: Storage,
  { id, title, thumbnailTimeMs }: ExampleVideo,
): Promise<Video> {
  const importServices: Services = {
    ...services,
    createId: () => id,
    mediaInspector: {
      ...services.mediaInspector,
      createThumbnail: (uri) => services.mediaInspector.createThumbnail(uri, thumbnailTimeMs),
    },
  };
  const result = await importVideo(importServices, storage, {
    uri: await services.loadAssetUri('sample-song'),
    fileName: title,
    widthPx: 0,
    heightPx: 0,
    isTemporary: false,
  });
  if (result.status !== 'imported') throw new Error(`importVideo returned "${result.status}"`);
  return result.video;
}

/** Every video is the same file, so one analysis serves them all. */
async function analyzeVideos(services: Services, storage: Storage, videos: Video[]): Promise<void> {
  await new AudioAnalyzer(services, storage).analyzeVideo(videos[0]);
  const analysis = await storage.audioAnalyses.getAnalysis(videos[0].id);
  if (!analysis?.tempo) throw new Error(`analyzeVideo found no tempo in video "${videos[0].id}"`);
  for (const { id } of videos.slice(1)) {
    await storage.audioAnalyses.saveAnalysis(id, analysis);
    await storage.videos.applyDetectedGrid(id, analysis.tempo);
  }
}

async function saveReference(storage: Storage, takeId: string): Promise<void> {
  const detail = await storage.takes.getTakeDetail(takeId);
  const reference = detail && createReference(detail, 0);
  if (!reference) throw new Error(`Take "${takeId}" has no reference notes in pass 0`);
  const { range, notes } = reference;
  await storage.references.saveChart(detail.take.videoId, { ranges: [range], notes });
}

/** Writes `examples` through the app's own storage. Leaves a library that has videos unchanged. */
export async function seedLibrary(
  services: Services,
  connection: SqlConnection,
  examples: ExampleVideo[],
): Promise<void> {
  const nowUnixTimeMs = services.hostClock.getUnixTimeMs();
  let takeUnixTimeMs = nowUnixTimeMs;
  const openResult = await openStorage({
    ...services,
    openDatabase: async () => connection,
    hostClock: { ...services.hostClock, getUnixTimeMs: () => takeUnixTimeMs },
  });
  if (openResult.status !== 'ready') throw new Error(`openStorage returned "${openResult.status}"`);
  const { storage } = openResult;
  if ((await storage.videos.listVideos()).length > 0) return;

  const random = new SeededRandom(1);
  const videos = await Promise.all(
    examples.map((example) => importSampleSong(services, storage, example)),
  );
  await analyzeVideos(services, storage, videos);

  for (const { id: videoId, daysSinceOpened, settings, sections = [], takes = [] } of examples) {
    const lastOpenedAt = nowUnixTimeMs - daysSinceOpened * MS_PER_DAY;
    await storage.videos.updateVideo(videoId, { ...settings, lastOpenedAt });
    for (const section of sections) {
      await storage.sections.insertSection({ ...UNSET_TEMPO_SETTINGS, ...section, videoId });
    }
    for (const [index, take] of takes.entries()) {
      const takeId = `${videoId}-take-${index + 1}`;
      const { conditions, ...batch } = simulateTake(videoId, take, random);
      takeUnixTimeMs = lastOpenedAt - (takes.length - 1 - index) * MS_PER_DAY;
      await storage.takes.beginTake(takeId, conditions);
      await storage.takes.appendToTake(takeId, batch);
      await storage.takes.finalizeTake(takeId);
      if (take.name) await storage.takes.renameTake(takeId, take.name);
      if (take.isReference) await saveReference(storage, takeId);
    }
  }
}
