export interface Thumbnail {
  /** A temporary JPEG. The receiver moves or deletes it. */
  uri: string;
  /** Has the aspect ratio of the video as displayed, after rotation. */
  widthPx: number;
  heightPx: number;
}

/**
 * Reads media files without decoding them whole. Each method returns null for an unreadable file.
 */
export interface MediaInspector {
  readVideoDurationMs(uri: string): Promise<number | null>;
  readAudioDurationMs(uri: string): Promise<number | null>;
  createThumbnail(uri: string, videoTimeMs: number): Promise<Thumbnail | null>;
}
