import { MAX_THUMBNAIL_SIZE_PX } from '../../src/platform/createMediaInspector';
import type { Thumbnail } from '../../src/services/MediaInspector';
import { unloadVideoElement } from './unloadVideoElement';

/** Resolves to false if `error` fires first. */
function waitForEvent(
  element: HTMLVideoElement,
  eventName: 'loadeddata' | 'seeked',
): Promise<boolean> {
  return new Promise((resolve) => {
    element.addEventListener(eventName, () => resolve(true));
    element.addEventListener('error', () => resolve(false));
  });
}

/** Runs `readElement` on a temporary element. Returns null when `uri` has no playable video. */
async function inspectVideo<Result>(
  uri: string,
  readElement: (element: HTMLVideoElement) => Promise<Result | null>,
): Promise<Result | null> {
  const element = document.createElement('video');
  element.preload = 'auto';
  element.src = uri;
  try {
    const hasVideo = (await waitForEvent(element, 'loadeddata')) && element.videoWidth > 0;
    return hasVideo ? await readElement(element) : null;
  } finally {
    unloadVideoElement(element);
  }
}

export function readVideoDurationMs(uri: string): Promise<number | null> {
  return inspectVideo(uri, async ({ duration }) =>
    Number.isFinite(duration) ? Math.round(duration * 1000) : null,
  );
}

export function createThumbnail(uri: string, videoTimeMs: number): Promise<Thumbnail | null> {
  return inspectVideo(uri, async (element) => {
    element.currentTime = videoTimeMs / 1000;
    if (!(await waitForEvent(element, 'seeked'))) return null;
    const scale = MAX_THUMBNAIL_SIZE_PX / Math.max(element.videoWidth, element.videoHeight);
    const widthPx = Math.round(element.videoWidth * scale);
    const heightPx = Math.round(element.videoHeight * scale);
    const canvas = new OffscreenCanvas(widthPx, heightPx);
    canvas.getContext('2d')?.drawImage(element, 0, 0, widthPx, heightPx);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return { uri: URL.createObjectURL(blob), widthPx, heightPx };
  });
}
