import { DEFAULT_PRACTICE_SETTINGS, type Video } from '../../src/domain/video';
import { getThumbnailPath, getVideoPath } from '../../src/storage/files/mediaPaths';

export const VIDEO_ID = 'video-1';

/** Returns a 60 s landscape video that has never been opened. */
export function buildVideo({ id = VIDEO_ID, ...overrides }: Partial<Video> = {}): Video {
  return {
    ...DEFAULT_PRACTICE_SETTINGS,
    id,
    title: 'Starfall Circuit',
    fileUri: getVideoPath(id),
    thumbUri: getThumbnailPath(id),
    durationMs: 60_000,
    widthPx: 1920,
    heightPx: 1080,
    importedAt: Date.UTC(2027, 0, 1, 12),
    lastOpenedAt: null,
    ...overrides,
  };
}
