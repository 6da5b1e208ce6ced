import { posix } from 'node:path';

import type { FileStore } from '../../src/services/FileStore';
import { FailureInjector } from './FailureInjector';
import type { FakeFile } from './FakeFile';

const DOCUMENT_URI = 'file:///documents/';
const CACHE_URI = 'file:///cache/';
export const BUNDLE_URI = 'file:///bundle/';

/** The document directory, the cache and the read-only app bundle, in memory. */
export class FakeFileStore implements FileStore {
  /** Keyed by URI. */
  readonly files = new Map<string, FakeFile>();
  /** Copying or writing a larger file fails. Writes do not reduce it. */
  freeSpaceBytes = 64_000_000_000;
  private cacheFileCount = 0;

  constructor(readonly failures = new FailureInjector()) {}

  /** Adds a file to the document directory and returns its URI. */
  addFile(path: string, file: FakeFile): string {
    this.files.set(this.getUri(path), file);
    return this.getUri(path);
  }

  /** Adds a temporary file, as a picker does, and returns its URI. */
  addCacheFile(fileName: string, file: FakeFile): string {
    const uri = `${CACHE_URI}${++this.cacheFileCount}${posix.extname(fileName)}`;
    this.files.set(uri, file);
    return uri;
  }

  listDocumentPaths(): string[] {
    return this.listPathsUnder(DOCUMENT_URI);
  }

  listCachePaths(): string[] {
    return this.listPathsUnder(CACHE_URI);
  }

  getUri(path: string): string {
    return DOCUMENT_URI + path;
  }

  async hasFile(path: string): Promise<boolean> {
    this.failures.checkOperation(`hasFile ${path}`);
    return this.files.has(this.getUri(path));
  }

  async listFiles(directoryPath: string): Promise<string[]> {
    this.failures.checkOperation(`listFiles ${directoryPath}`);
    return this.listDocumentPaths().filter((path) => posix.dirname(path) === directoryPath);
  }

  async moveFile(sourceUri: string, destinationPath: string): Promise<void> {
    this.failures.checkOperation(`moveFile ${sourceUri} ${destinationPath}`);
    const file = this.getFile(sourceUri);
    this.removeFile(sourceUri);
    this.addFile(destinationPath, file);
  }

  async copyFile(sourceUri: string, destinationPath: string): Promise<void> {
    this.failures.checkOperation(`copyFile ${sourceUri} ${destinationPath}`);
    this.allocateFile(destinationPath, this.getFile(sourceUri));
  }

  async readFileRange(path: string, offsetBytes: number, lengthBytes: number): Promise<Uint8Array> {
    this.failures.checkOperation(`readFileRange ${path}`);
    const { bytes = new Uint8Array() } = this.getFile(this.getUri(path));
    return bytes.slice(offsetBytes, offsetBytes + lengthBytes);
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.failures.checkOperation(`writeFile ${path}`);
    this.allocateFile(path, { sizeBytes: bytes.byteLength, bytes });
  }

  async deleteFile(uri: string): Promise<void> {
    this.failures.checkOperation(`deleteFile ${uri}`);
    this.removeFile(uri);
  }

  async getFileSizeBytes(uri: string): Promise<number> {
    this.failures.checkOperation(`getFileSizeBytes ${uri}`);
    return this.getFile(uri).sizeBytes;
  }

  async getFreeSpaceBytes(): Promise<number> {
    this.failures.checkOperation('getFreeSpaceBytes');
    return this.freeSpaceBytes;
  }

  private getFile(uri: string): FakeFile {
    const file = this.files.get(uri);
    if (file === undefined) throw new Error(`ENOENT: no file at ${uri}`);
    return file;
  }

  private allocateFile(path: string, file: FakeFile): void {
    if (file.sizeBytes > this.freeSpaceBytes) {
      throw new Error(`ENOSPC: ${file.sizeBytes} bytes exceed the free ${this.freeSpaceBytes}`);
    }
    this.addFile(path, file);
  }

  private removeFile(uri: string): void {
    if (!uri.startsWith('file://')) throw new Error(`uri must be absolute, got ${uri}`);
    if (uri.startsWith(BUNDLE_URI)) throw new Error(`EROFS: ${uri} is read-only`);
    this.files.delete(uri);
  }

  private listPathsUnder(directoryUri: string): string[] {
    return [...this.files.keys()]
      .filter((uri) => uri.startsWith(directoryUri))
      .map((uri) => uri.slice(directoryUri.length))
      .sort();
  }
}
