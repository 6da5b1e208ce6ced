import { createUniqueName } from '../../domain/library/mediaName';
import { DEFAULT_PRACTICE_SETTINGS } from '../../domain/video';
import { createVideoThumbnail } from '../files/createVideoThumbnail';
import { getIdFromPath, getThumbnailPath } from '../files/mediaPaths';
import type { Storage, StorageServices } from '../Storage';

/** Assumed when no frame can be read, because most recordings are landscape. */
const FALLBACK_SIZE = { widthPx: 1920, heightPx: 1080 };

/** Returns the video file at `path`, which has no row, to the Library. */
export async function restoreVideo(
  { fileStore, mediaInspector, hostClock }: StorageServices,
  storage: Storage,
  path: string,
): Promise<void> {
  const id = getIdFromPath(path);
  const uri = fileStore.getUri(path);
  const durationMs = await mediaInspector.readVideoDurationMs(uri);
  if (durationMs === null) throw new Error(`Cannot read the duration of ${path}`);

  const thumbnail = await createVideoThumbnail(mediaInspector, uri, durationMs);
  if (thumbnail !== null) await fileStore.moveFile(thumbnail.uri, getThumbnailPath(id));
  const { widthPx, heightPx } = thumbnail ?? FALLBACK_SIZE;
  const existingTitles = await storage.videos.listTitles();
  await storage.videos.insertVideo({
    ...DEFAULT_PRACTICE_SETTINGS,
    id,
    title: createUniqueName('Recovered recording', existingTitles),
    fileUri: path,
    thumbUri: thumbnail === null ? null : getThumbnailPath(id),
    durationMs: Math.round(durationMs),
    widthPx,
    heightPx,
    importedAt: hostClock.getUnixTimeMs(),
    lastOpenedAt: null,
  });
}
