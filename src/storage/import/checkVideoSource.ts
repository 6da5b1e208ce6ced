import { MAX_VIDEO_DURATION_MS, MIN_VIDEO_DURATION_MS } from '../../domain/limits';
import type { PickedVideo } from '../../services/VideoPicker';
import type { StorageServices } from '../Storage';

/** Must stay free after an import, for the thumbnail and for takes. */
const RESERVED_SPACE_BYTES = 20_000_000;

export interface VideoSource extends PickedVideo {
  /** True for a picker's copy, which is moved or deleted. Any other file is copied. */
  isTemporary: boolean;
}

export type VideoRejection =
  | { status: 'unreadable' | 'tooShort' | 'tooLong' }
  | { status: 'insufficientSpace'; requiredBytes: number; freeBytes: number };

export async function checkVideoSource(
  { fileStore, mediaInspector }: StorageServices,
  source: VideoSource,
  sizeBytes: number,
): Promise<{ status: 'accepted'; durationMs: number } | VideoRejection> {
  if (sizeBytes === 0) return { status: 'unreadable' };
  const durationMs = await mediaInspector.readVideoDurationMs(source.uri);
  if (durationMs === null) return { status: 'unreadable' };
  if (durationMs < MIN_VIDEO_DURATION_MS) return { status: 'tooShort' };
  if (durationMs > MAX_VIDEO_DURATION_MS) return { status: 'tooLong' };

  // The space of a picker's copy counts as free: a move reuses it, and a rejection releases it.
  const freeBytes = (await fileStore.getFreeSpaceBytes()) + (source.isTemporary ? sizeBytes : 0);
  const requiredBytes = sizeBytes + RESERVED_SPACE_BYTES;
  if (freeBytes < requiredBytes) return { status: 'insufficientSpace', requiredBytes, freeBytes };

  return { status: 'accepted', durationMs: Math.round(durationMs) };
}
