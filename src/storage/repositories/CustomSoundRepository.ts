import { and, eq } from 'drizzle-orm';

import type { CustomSound } from '../../domain/pad/customSound';
import { DEFAULT_NOTE_STYLES, NOTE_TYPES } from '../../domain/pad/noteStyle';
import type { FileStore } from '../../services/FileStore';
import type { Database, QuerySession } from '../database/Database';
import { customSounds, noteStyles, pendingDeletions } from '../database/schema';
import { completePendingDeletions } from '../files/completePendingDeletions';

export interface CustomSoundRepository {
  /** Oldest first. */
  listSounds(): Promise<CustomSound[]>;
  insertSound(sound: CustomSound): Promise<void>;
  renameSound(soundId: string, name: string): Promise<void>;
  /** Each note type that uses the sound returns to its default, in the same transaction. */
  deleteSound(soundId: string): Promise<void>;
}

async function restoreDefaultSounds(session: QuerySession, deletedSoundId: string): Promise<void> {
  for (const type of NOTE_TYPES) {
    await session
      .update(noteStyles)
      .set({ soundRef: DEFAULT_NOTE_STYLES[type].soundRef })
      .where(and(eq(noteStyles.type, type), eq(noteStyles.soundRef, deletedSoundId)));
  }
}

export function createCustomSoundRepository(
  database: Database,
  fileStore: FileStore,
): CustomSoundRepository {
  return {
    listSounds: () =>
      database.read((session) => session.select().from(customSounds).orderBy(customSounds.addedAt)),

    insertSound: (sound) =>
      database.write(['customSounds'], async (session) => {
        await session.insert(customSounds).values(sound);
      }),

    renameSound: (soundId, name) =>
      database.write(['customSounds'], async (session) => {
        await session.update(customSounds).set({ name }).where(eq(customSounds.id, soundId));
      }),

    async deleteSound(soundId) {
      const paths = await database.write(['preferences', 'customSounds'], async (session) => {
        const sound = await session
          .delete(customSounds)
          .where(eq(customSounds.id, soundId))
          .returning()
          .get();
        if (sound === undefined) return [];
        await restoreDefaultSounds(session, soundId);
        await session.insert(pendingDeletions).values({ path: sound.fileUri });
        return [sound.fileUri];
      });
      await completePendingDeletions(database, fileStore, paths);
    },
  };
}
