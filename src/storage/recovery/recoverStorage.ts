import { eq } from 'drizzle-orm';

import type { FileStore } from '../../services/FileStore';
import type { Database, QuerySession } from '../database/Database';
import { customSounds, pendingDeletions, takes, videos } from '../database/schema';
import { completePendingDeletions } from '../files/completePendingDeletions';
import { SOUND_DIRECTORY, STAGING_DIRECTORY, VIDEO_DIRECTORY } from '../files/mediaPaths';
import { runBestEffort } from '../runBestEffort';
import type { Storage, StorageServices } from '../Storage';
import { restoreSound } from './restoreSound';
import { restoreVideo } from './restoreVideo';

interface RecoveryState {
  unfinalizedTakeIds: string[];
  hasStaleSummaries: boolean;
  pendingDeletionPaths: string[];
  /** Files of the stored videos and sounds. */
  mediaPaths: string[];
}

async function selectRecoveryState(session: QuerySession): Promise<RecoveryState> {
  const takeRows = await session
    .select({ id: takes.id })
    .from(takes)
    .where(eq(takes.isFinalized, false));
  const staleRows = await session
    .select({ id: takes.id })
    .from(takes)
    .where(eq(takes.hasStaleSummary, true))
    .limit(1);
  const deletionRows = await session.select().from(pendingDeletions);
  const mediaRows = await session
    .select({ path: videos.fileUri })
    .from(videos)
    .unionAll(session.select({ path: customSounds.fileUri }).from(customSounds));
  return {
    unfinalizedTakeIds: takeRows.map((row) => row.id),
    hasStaleSummaries: staleRows.length > 0,
    pendingDeletionPaths: deletionRows.map((row) => row.path),
    mediaPaths: mediaRows.map((row) => row.path),
  };
}

/** Calls `recoverFile` for each file of `directoryPath` that is not in `knownPaths`. */
function recoverUnknownFiles(
  fileStore: FileStore,
  directoryPath: string,
  knownPaths: ReadonlySet<string>,
  recoverFile: (path: string) => Promise<void>,
): Promise<void> {
  return runBestEffort(`list ${directoryPath}`, async () => {
    for (const path of await fileStore.listFiles(directoryPath)) {
      if (!knownPaths.has(path)) await runBestEffort(`recover ${path}`, () => recoverFile(path));
    }
  });
}

/**
 * Completes what a kill or a failure interrupted. Rejects only if the database cannot be read: any
 * other step that fails, as on a full disk, is repeated at the next start.
 */
export async function recoverStorage(
  services: StorageServices,
  database: Database,
  storage: Storage,
): Promise<void> {
  const { fileStore } = services;
  const { unfinalizedTakeIds, hasStaleSummaries, pendingDeletionPaths, mediaPaths } =
    await database.read(selectRecoveryState);
  const knownPaths = new Set([...mediaPaths, ...pendingDeletionPaths]);

  // Deletions come first, because they free the space that the other steps need.
  await completePendingDeletions(database, fileStore, pendingDeletionPaths);
  await recoverUnknownFiles(fileStore, STAGING_DIRECTORY, knownPaths, (path) =>
    fileStore.deleteFile(fileStore.getUri(path)),
  );
  for (const takeId of unfinalizedTakeIds) {
    await runBestEffort(`finalize take ${takeId}`, () => storage.takes.finalizeTake(takeId));
  }
  // An emptied database file looks like a new one, so media without a row is never deleted.
  await recoverUnknownFiles(fileStore, VIDEO_DIRECTORY, knownPaths, (path) =>
    restoreVideo(services, storage, path),
  );
  await recoverUnknownFiles(fileStore, SOUND_DIRECTORY, knownPaths, (path) =>
    restoreSound(services, storage, path),
  );
  if (hasStaleSummaries) void storage.summaryUpdater.updateStaleSummaries();
}
