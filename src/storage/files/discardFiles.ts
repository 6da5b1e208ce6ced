import type { FileStore } from '../../services/FileStore';
import { runBestEffort } from '../runBestEffort';

/** Deletes files that no row refers to, in order. Never rejects. */
export async function discardFiles(fileStore: FileStore, uris: readonly string[]): Promise<void> {
  for (const uri of uris) {
    await runBestEffort(`delete ${uri}`, () => fileStore.deleteFile(uri));
  }
}
