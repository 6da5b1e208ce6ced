export interface PickedSound {
  /** The picker's temporary copy. The receiver moves or deletes it. */
  uri: string;
  /** A file name or track title. It can lack an extension. */
  name: string;
  mimeType: string | null;
}

export type SoundPickResult =
  | { status: 'picked'; sound: PickedSound }
  | { status: 'canceled' | 'denied' | 'protected' | 'tooLong' | 'unreadable' };

export interface SoundPicker {
  pickFromFiles(): Promise<SoundPickResult>;
  pickFromMusicLibrary(): Promise<SoundPickResult>;
}
