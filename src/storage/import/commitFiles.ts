import type { FileStore } from '../../services/FileStore';
import { discardFiles } from '../files/discardFiles';

export interface FileMove {
  sourceUri: string;
  destinationPath: string;
}

/**
 * Moves complete files to their final paths, then inserts their row; a failure deletes them again.
 * In this order no row can refer to a missing file. A kill in between leaves a file without a row,
 * which start-up restores.
 */
export async function commitFiles(
  fileStore: FileStore,
  moves: readonly FileMove[],
  insertRow: () => Promise<void>,
): Promise<void> {
  try {
    for (const { sourceUri, destinationPath } of moves) {
      await fileStore.moveFile(sourceUri, destinationPath);
    }
    await insertRow();
  } catch (error) {
    const destinationUris = moves.map((move) => fileStore.getUri(move.destinationPath));
    await discardFiles(fileStore, destinationUris.reverse());
    throw error;
  }
}
