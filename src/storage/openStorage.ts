import type { SqlConnection } from '../services/SqlConnection';
import { Database } from './database/Database';
import { migrateDatabase } from './database/migrateDatabase';
import { recoverStorage } from './recovery/recoverStorage';
import { createAudioAnalysisRepository } from './repositories/AudioAnalysisRepository';
import { createCustomSoundRepository } from './repositories/CustomSoundRepository';
import { createPreferenceRepository } from './repositories/PreferenceRepository';
import { createReferenceRepository } from './repositories/ReferenceRepository';
import { createSectionRepository } from './repositories/SectionRepository';
import { createTakeRepository } from './repositories/TakeRepository';
import { createVideoRepository } from './repositories/VideoRepository';
import { runBestEffort } from './runBestEffort';
import type { Storage, StorageServices } from './Storage';
import { SummaryUpdater } from './SummaryUpdater';

type OpenStorageResult =
  { status: 'ready'; storage: Storage } | { status: 'unreadable' | 'newerVersion' };

function createStorage(services: StorageServices, database: Database): Storage {
  const summaryUpdater = new SummaryUpdater(database);
  return {
    videos: createVideoRepository(database, services.fileStore),
    takes: createTakeRepository(database, summaryUpdater, services.hostClock),
    sections: createSectionRepository(database, services.createId),
    references: createReferenceRepository(database, summaryUpdater),
    customSounds: createCustomSoundRepository(database, services.fileStore),
    preferences: createPreferenceRepository(database, summaryUpdater),
    audioAnalyses: createAudioAnalysisRepository(database),
    summaryUpdater,
    subscribeToChanges: database.subscribeToChanges,
  };
}

/**
 * Opens and migrates the database, then completes whatever the previous run left unfinished. A
 * database that cannot be used is closed and left as it is.
 */
export async function openStorage(services: StorageServices): Promise<OpenStorageResult> {
  let connection: SqlConnection | undefined;
  try {
    connection = await services.openDatabase();
    if ((await migrateDatabase(connection)) === 'newerVersion') {
      await connection.close();
      return { status: 'newerVersion' };
    }
    const database = new Database(connection);
    const storage = createStorage(services, database);
    await recoverStorage(services, database, storage);
    return { status: 'ready', storage };
  } catch (error) {
    console.warn('Failed to open the database', error);
    await runBestEffort('close the database', async () => connection?.close());
    return { status: 'unreadable' };
  }
}
