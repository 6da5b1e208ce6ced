import type { FileStore } from '../../src/services/FileStore';

const DOCUMENT_URL_PREFIX = `${location.origin}/documents/`;

async function startDocumentServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/documentServiceWorker.js');
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller !== null) return;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active?.postMessage('claim');
  });
}

/** Returns null for a URI outside the store, such as a picker's object URL. */
function getStoredFileName(uri: string): string | null {
  return uri.startsWith(DOCUMENT_URL_PREFIX) ? uri.slice(DOCUMENT_URL_PREFIX.length) : null;
}

/** Keeps files in one directory of the origin private file system, named by URI-encoded path. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle('documents', { create: true });
  await startDocumentServiceWorker();

  function listFileNames(): Promise<string[]> {
    return Array.fromAsync(directory.keys());
  }

  async function readBlob(uri: string): Promise<Blob> {
    const fileName = getStoredFileName(uri);
    if (fileName === null) return (await fetch(uri)).blob();
    return (await directory.getFileHandle(fileName)).getFile();
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    const handle = await directory.getFileHandle(encodeURIComponent(path), { create: true });
    const stream = await handle.createWritable();
    await stream.write(blob);
    await stream.close();
  }

  async function copyFile(sourceUri: string, destinationPath: string): Promise<void> {
    await writeBlob(destinationPath, await readBlob(sourceUri));
  }

  async function deleteFile(uri: string): Promise<void> {
    const fileName = getStoredFileName(uri);
    if (fileName === null) return;
    if ((await listFileNames()).includes(fileName)) await directory.removeEntry(fileName);
  }

  return {
    copyFile,
    deleteFile,
    getUri: (path) => DOCUMENT_URL_PREFIX + encodeURIComponent(path),
    hasFile: async (path) => (await listFileNames()).includes(encodeURIComponent(path)),
    async listFiles(directoryPath) {
      const paths = (await listFileNames()).map(decodeURIComponent);
      return paths.filter((path) => path.startsWith(`${directoryPath}/`));
    },
    async moveFile(sourceUri, destinationPath) {
      await copyFile(sourceUri, destinationPath);
      await deleteFile(sourceUri);
    },
    async readFileRange(path, offsetBytes, lengthBytes) {
      const file = await (await directory.getFileHandle(encodeURIComponent(path))).getFile();
      return new Uint8Array(await file.slice(offsetBytes, offsetBytes + lengthBytes).arrayBuffer());
    },
    writeFile: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    getFileSizeBytes: async (uri) => (await readBlob(uri)).size,
    async getFreeSpaceBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
