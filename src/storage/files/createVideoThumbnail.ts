import type { MediaInspector, Thumbnail } from '../../services/MediaInspector';

/** A recording starts in menus and ends on a result screen. */
const THUMBNAIL_POSITION_FRACTION = 0.4;

/** Captures a frame that is likely to show gameplay. Null when no frame can be read. */
export function createVideoThumbnail(
  mediaInspector: MediaInspector,
  uri: string,
  durationMs: number,
): Promise<Thumbnail | null> {
  return mediaInspector.createThumbnail(uri, Math.round(durationMs * THUMBNAIL_POSITION_FRACTION));
}
