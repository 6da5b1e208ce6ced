import { eq } from 'drizzle-orm';

import type { LoopSection } from '../../domain/practice/loopSection';
import type { Database } from '../database/Database';
import { loopSections } from '../database/schema';

export interface SectionRepository {
  /** Ordered by start, then end. */
  listSections(videoId: string): Promise<LoopSection[]>;
  /** If the video has a section with these loop points, renames that one instead. */
  insertSection(section: Omit<LoopSection, 'id'>): Promise<LoopSection>;
  updateSection(
    sectionId: string,
    patch: Partial<Omit<LoopSection, 'id' | 'videoId'>>,
  ): Promise<void>;
  deleteSection(sectionId: string): Promise<void>;
}

export function createSectionRepository(
  database: Database,
  createId: () => string,
): SectionRepository {
  return {
    listSections: (videoId) =>
      database.read((session) =>
        session
          .select()
          .from(loopSections)
          .where(eq(loopSections.videoId, videoId))
          .orderBy(loopSections.loopStartS, loopSections.loopEndS),
      ),

    insertSection: (section) =>
      database.write(['sections'], (session) =>
        session
          .insert(loopSections)
          .values({ id: createId(), ...section })
          .onConflictDoUpdate({
            target: [loopSections.videoId, loopSections.loopStartS, loopSections.loopEndS],
            set: { name: section.name },
          })
          .returning()
          .get(),
      ),

    updateSection: (sectionId, patch) =>
      database.write(['sections'], async (session) => {
        await session.update(loopSections).set(patch).where(eq(loopSections.id, sectionId));
      }),

    deleteSection: (sectionId) =>
      database.write(['sections'], async (session) => {
        await session.delete(loopSections).where(eq(loopSections.id, sectionId));
      }),
  };
}
