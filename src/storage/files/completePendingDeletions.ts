import { eq } from 'drizzle-orm';

import type { FileStore } from '../../services/FileStore';
import type { Database } from '../database/Database';
import { pendingDeletions } from '../database/schema';
import { runBestEffort } from '../runBestEffort';

/** Deletes each file, then its `pendingDeletions` row. Start-up retries one that fails. */
export async function completePendingDeletions(
  database: Database,
  fileStore: FileStore,
  paths: readonly string[],
): Promise<void> {
  for (const path of paths) {
    await runBestEffort(`delete ${path}`, async () => {
      await fileStore.deleteFile(fileStore.getUri(path));
      await database.write([], (session) =>
        session.delete(pendingDeletions).where(eq(pendingDeletions.path, path)),
      );
    });
  }
}
