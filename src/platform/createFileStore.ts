import type * as FileSystem from 'expo-file-system';

import type { FileStore } from '../services/FileStore';

export function createFileStore({
  Directory,
  File,
  FileMode,
  Paths,
}: Pick<typeof FileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'>): FileStore {
  function getFile(path: string): FileSystem.File {
    return new File(Paths.document, path);
  }

  function prepareDestination(path: string): FileSystem.File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    getUri: (path) => getFile(path).uri,
    hasFile: async (path) => getFile(path).exists,
    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      if (!directory.exists) return [];
      const files = directory.list().filter((entry) => entry instanceof File);
      return files.map((file) => `${directoryPath}/${file.name}`);
    },
    async moveFile(sourceUri, destinationPath) {
      await new File(sourceUri).move(prepareDestination(destinationPath), { overwrite: true });
    },
    async copyFile(sourceUri, destinationPath) {
      await new File(sourceUri).copy(prepareDestination(destinationPath), { overwrite: true });
    },
    async readFileRange(path, offsetBytes, lengthBytes) {
      const file = getFile(path);
      const availableBytes = Math.min(lengthBytes, file.size - offsetBytes);
      if (availableBytes <= 0) return new Uint8Array();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offsetBytes;
        return await handle.readBytes(availableBytes);
      } finally {
        handle.close();
      }
    },
    async writeFile(path, bytes) {
      await prepareDestination(path).write(bytes);
    },
    async deleteFile(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
    getFileSizeBytes: async (uri) => new File(uri).size,
    getFreeSpaceBytes: async () => Paths.availableDiskSpace,
  };
}
