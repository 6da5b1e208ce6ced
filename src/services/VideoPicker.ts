export interface PickedVideo {
  /** The picker's temporary copy. The receiver moves or deletes it. */
  uri: string;
  fileName: string | null;
  /** Size as displayed, after rotation; 0 when the picker could not read it. */
  widthPx: number;
  heightPx: number;
}

export type VideoPickResult =
  | { status: 'picked'; video: PickedVideo }
  | { status: 'canceled' | 'denied' | 'insufficientSpace' | 'unreadable' };

export interface VideoPicker {
  /** Resolves after the OS has copied the video into the cache, which reports no progress. */
  pickVideo(): Promise<VideoPickResult>;
  /** Returns the selection of a picker whose Android activity was destroyed, once. */
  getPendingResult(): Promise<VideoPickResult | null>;
}
