/**
 * The app's document directory. A `path` is relative to it, such as `videos/1.mp4`. A `uri` is
 * absolute and can point outside it, such as a picker's copy in the cache. Writes create missing
 * directories and replace an existing file.
 */
export interface FileStore {
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Returns the paths of the files in `directoryPath`; none if it does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  moveFile(sourceUri: string, destinationPath: string): Promise<void>;
  copyFile(sourceUri: string, destinationPath: string): Promise<void>;
  /** Returns fewer than `lengthBytes` bytes, or none, at the end of the file. */
  readFileRange(path: string, offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  getFileSizeBytes(uri: string): Promise<number>;
  getFreeSpaceBytes(): Promise<number>;
}
