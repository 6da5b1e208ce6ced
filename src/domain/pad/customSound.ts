export interface CustomSound {
  id: string;
  name: string;
  /** Relative to the document directory. */
  fileUri: string;
  durationMs: number;
  addedAt: number;
}
