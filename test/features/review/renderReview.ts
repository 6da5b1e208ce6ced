import { VIDEO_ID } from '../../support/buildVideo';
import { createPlatformServices, renderApp } from '../../support/screens/renderApp';
import { PORTRAIT_SIZE, setWindowSize } from '../../support/screens/setWindowSize';
import { insertTake, insertVideo, openTestStorage } from '../../support/storageFixtures';
import { buildReferenceChart, buildTakePass, buildTapEvents } from '../../support/takeBuilders';

export const STRIP_LABEL = /^Timing of/;
export const EIGHTH_NOTES_MS = Array.from({ length: 38 }, (_, index) => 250 + index * 250);

/** `passTimesMs` lists the tap times of each pass. */
export async function renderReview({
  passTimesMs = [[970, 1510]],
  take,
  video,
  notes,
  isFileMissing,
} = {}) {
  const fixture = await openTestStorage(createPlatformServices());
  const { services, storage } = fixture;
  const { fileUri } = await insertVideo(fixture, video);
  await insertTake(fixture, {
    take: { id: 'take-1', ...take },
    passes: passTimesMs.map((_, passIndex) =>
      buildTakePass({ passIndex, speedPct: take?.speedPct ?? 100 }),
    ),
    events: passTimesMs.flatMap((timesMs, passIndex) => buildTapEvents(timesMs, { passIndex })),
  });
  if (notes) await storage.references.saveChart(VIDEO_ID, buildReferenceChart(notes));
  if (isFileMissing) await services.fileStore.deleteFile(services.fileStore.getUri(fileUri));
  setWindowSize(PORTRAIT_SIZE);
  await renderApp(services, '/takes/take-1');
  return services;
}
