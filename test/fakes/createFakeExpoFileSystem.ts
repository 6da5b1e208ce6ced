import { posix } from 'node:path';

const DOCUMENT_DIRECTORY_URI = 'file:///app/Documents';

type PathSegment = string | { uri: string };

interface FakeFileHandle {
  offset: number;
  readBytes(lengthBytes: number): Promise<Uint8Array>;
  close(): void;
}

interface FakeDisk {
  files: Map<string, Uint8Array>;
  directoryUris: Set<string>;
  openHandles: Set<FakeFileHandle>;
}

/** Simulates expo-file-system. Each call throws where the Swift and Kotlin implementations do. */
export function createFakeExpoFileSystem(): { library: object; disk: FakeDisk } {
  const disk: FakeDisk = {
    files: new Map(),
    directoryUris: new Set([DOCUMENT_DIRECTORY_URI]),
    openHandles: new Set(),
  };

  class Entry {
    readonly uri: string;

    constructor(...segments: PathSegment[]) {
      this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
      if (!this.uri.startsWith('file:///')) throw new Error(`${this.uri} is not a file URI`);
    }

    get name(): string {
      return posix.basename(this.uri);
    }

    get parentDirectory(): Directory {
      return new Directory(posix.dirname(this.uri));
    }
  }

  class Directory extends Entry {
    get exists(): boolean {
      return disk.directoryUris.has(this.uri);
    }

    create({ intermediates = false, idempotent = false } = {}): void {
      if (this.exists && idempotent) return;
      if (this.exists) throw new Error(`${this.uri} already exists`);
      if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
      if (!this.parentDirectory.exists) throw new Error(`${this.uri} has no parent directory`);
      disk.directoryUris.add(this.uri);
    }

    list(): Entry[] {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      const isChild = (uri: string): boolean => posix.dirname(uri) === this.uri;
      return [
        ...[...disk.directoryUris].filter(isChild).map((uri) => new Directory(uri)),
        ...[...disk.files.keys()].filter(isChild).map((uri) => new File(uri)),
      ];
    }
  }

  class File extends Entry {
    get exists(): boolean {
      return disk.files.has(this.uri);
    }

    get size(): number {
      return disk.files.get(this.uri)?.length ?? 0;
    }

    delete(): void {
      if (!disk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }

    async write(bytes: Uint8Array): Promise<void> {
      if (!this.parentDirectory.exists) throw new Error(`${this.uri} has no parent directory`);
      disk.files.set(this.uri, bytes);
    }

    async copy(destination: File, { overwrite = false } = {}): Promise<void> {
      if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
      await destination.write(this.readContent());
    }

    async move(destination: File, options = {}): Promise<void> {
      await this.copy(destination, options);
      this.delete();
    }

    open(): FakeFileHandle {
      const content = this.readContent();
      const handle: FakeFileHandle = {
        offset: 0,
        close: () => disk.openHandles.delete(handle),
        async readBytes(lengthBytes) {
          await Promise.resolve();
          if (!disk.openHandles.has(handle)) throw new Error('The handle closed during a read');
          return content.slice(handle.offset, handle.offset + lengthBytes);
        },
      };
      disk.openHandles.add(handle);
      return handle;
    }

    private readContent(): Uint8Array {
      const content = disk.files.get(this.uri);
      if (content === undefined) throw new Error(`${this.uri} does not exist`);
      return content;
    }
  }

  const Paths = { document: new Directory(DOCUMENT_DIRECTORY_URI), availableDiskSpace: 5000 };
  return { library: { Directory, File, Paths, FileMode: { ReadOnly: 'r' } }, disk };
}
