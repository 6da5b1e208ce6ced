import { createVideoTitle } from '../../domain/library/mediaName';
import { DEFAULT_PRACTICE_SETTINGS, type Video } from '../../domain/video';
import { createVideoThumbnail } from '../files/createVideoThumbnail';
import { discardFiles } from '../files/discardFiles';
import {
  getStagingPath,
  getThumbnailPath,
  getVideoPath,
  VIDEO_EXTENSION,
} from '../files/mediaPaths';
import type { Storage, StorageServices } from '../Storage';
import { checkVideoSource, type VideoRejection, type VideoSource } from './checkVideoSource';
import { commitFiles, type FileMove } from './commitFiles';

export const VIDEO_IMPORT_STEPS = ['checking', 'saving', 'creatingThumbnail'] as const;

export interface VideoImportProgress {
  step: (typeof VIDEO_IMPORT_STEPS)[number];
  title: string;
  sizeBytes: number;
}

export type VideoImportResult =
  { status: 'imported'; video: Video } | { status: 'canceled' } | VideoRejection;

interface VideoImportOptions {
  /** Takes effect when the current step ends. */
  signal?: AbortSignal;
  onProgress?: (progress: VideoImportProgress) => void;
}

/**
 * Adds `source` to the Library. Rejects if a file or database operation fails. Any outcome other
 * than `'imported'` leaves no row and no file.
 */
export async function importVideo(
  services: StorageServices,
  storage: Storage,
  source: VideoSource,
  { signal, onProgress }: VideoImportOptions = {},
): Promise<VideoImportResult> {
  const { fileStore, mediaInspector, hostClock, deviceInfo } = services;
  const id = services.createId();
  const stagingPath = getStagingPath(id, VIDEO_EXTENSION);
  const stagingUri = fileStore.getUri(stagingPath);
  const temporaryUris = source.isTemporary ? [source.uri, stagingUri] : [stagingUri];

  try {
    const importedAt = hostClock.getUnixTimeMs();
    const title = createVideoTitle(source.fileName, {
      importedAt,
      locale: deviceInfo.locale,
      existingTitles: await storage.videos.listTitles(),
    });
    const sizeBytes = await fileStore.getFileSizeBytes(source.uri);

    onProgress?.({ step: 'checking', title, sizeBytes });
    const sourceCheck = await checkVideoSource(services, source, sizeBytes);
    if (signal?.aborted) return { status: 'canceled' };
    if (sourceCheck.status !== 'accepted') return sourceCheck;
    const { durationMs } = sourceCheck;

    onProgress?.({ step: 'saving', title, sizeBytes });
    if (source.isTemporary) await fileStore.moveFile(source.uri, stagingPath);
    else await fileStore.copyFile(source.uri, stagingPath);
    if (signal?.aborted) return { status: 'canceled' };

    onProgress?.({ step: 'creatingThumbnail', title, sizeBytes });
    const thumbnail = await createVideoThumbnail(mediaInspector, stagingUri, durationMs);
    const moves: FileMove[] = [{ sourceUri: stagingUri, destinationPath: getVideoPath(id) }];
    if (thumbnail !== null) {
      temporaryUris.push(thumbnail.uri);
      moves.push({ sourceUri: thumbnail.uri, destinationPath: getThumbnailPath(id) });
    }
    if (signal?.aborted) return { status: 'canceled' };

    // With neither a size nor a frame, the file has no picture that this device can decode.
    const frameSize = source.widthPx > 0 && source.heightPx > 0 ? source : thumbnail;
    if (frameSize === null) return { status: 'unreadable' };

    const video: Video = {
      ...DEFAULT_PRACTICE_SETTINGS,
      id,
      title,
      fileUri: getVideoPath(id),
      thumbUri: thumbnail === null ? null : getThumbnailPath(id),
      durationMs,
      widthPx: frameSize.widthPx,
      heightPx: frameSize.heightPx,
      importedAt,
      lastOpenedAt: null,
    };
    await commitFiles(fileStore, moves, () => storage.videos.insertVideo(video));
    if (!signal?.aborted) return { status: 'imported', video };

    await storage.videos.deleteVideo(id);
    return { status: 'canceled' };
  } finally {
    await discardFiles(fileStore, temporaryUris);
  }
}
