// Paths are relative to the document directory. They are built from ids, never from users' text.

export const VIDEO_DIRECTORY = 'videos';
export const SOUND_DIRECTORY = 'sounds';
/** Holds files that can be incomplete. A file leaves it by a rename; start-up empties it. */
export const STAGING_DIRECTORY = 'staging';

/**
 * Every video is stored as `.mp4`, whatever its container: the audio decoder selects FFmpeg by
 * extension and refuses `.mov`, while FFmpeg and the video players read the container's header.
 */
export const VIDEO_EXTENSION = 'mp4';

export function getVideoPath(videoId: string): string {
  return `${VIDEO_DIRECTORY}/${videoId}.${VIDEO_EXTENSION}`;
}

export function getThumbnailPath(videoId: string): string {
  return `thumbnails/${videoId}.jpg`;
}

export function getSoundPath(soundId: string): string {
  return `${SOUND_DIRECTORY}/${soundId}.wav`;
}

export function getStagingPath(id: string, extension: string): string {
  return `${STAGING_DIRECTORY}/${id}.${extension}`;
}

/** Returns the id from which a video's or sound's `path` was built. */
export function getIdFromPath(path: string): string {
  return path.replace(/^.*\/|\.[^.]*$/g, '');
}
