import { eq, inArray } from 'drizzle-orm';

import type { AudioRoute, LatencyProfile } from '../../domain/latency/latencyProfile';
import type { NoteStyle, NoteType } from '../../domain/pad/noteStyle';
import type { Preferences, Settings } from '../../domain/settings';
import type { Database } from '../database/Database';
import { latencyProfiles, noteStyles, referenceRanges, takes } from '../database/schema';
import {
  selectLatencyProfiles,
  selectNoteStyles,
  selectSettings,
  upsertSettings,
} from '../queries/preferenceQueries';
import type { SummaryUpdater } from '../SummaryUpdater';

export interface PreferenceRepository {
  getPreferences(): Promise<Preferences>;
  /** A patch that has `hitWindowRealMs` also judges the stored takes again. */
  updateSettings(patch: Partial<Settings>): Promise<void>;
  updateNoteStyle(type: NoteType, patch: Partial<Omit<NoteStyle, 'type'>>): Promise<void>;
  /** Null marks `route` as uncalibrated. */
  setLatencyProfile(route: AudioRoute, profile: LatencyProfile | null): Promise<void>;
}

export function createPreferenceRepository(
  database: Database,
  summaryUpdater: SummaryUpdater,
): PreferenceRepository {
  return {
    getPreferences: () =>
      database.read(async (session) => ({
        settings: await selectSettings(session),
        noteStyles: await selectNoteStyles(session),
        latencyProfiles: await selectLatencyProfiles(session),
      })),

    updateSettings(patch) {
      if (patch.hitWindowRealMs === undefined) {
        return database.write(['preferences'], (session) => upsertSettings(session, patch));
      }
      return summaryUpdater.writeInputs(['preferences', 'takes'], async (session) => {
        await upsertSettings(session, patch);
        const judgedVideoIds = session
          .select({ videoId: referenceRanges.videoId })
          .from(referenceRanges);
        return inArray(takes.videoId, judgedVideoIds);
      });
    },

    updateNoteStyle: (type, patch) =>
      database.write(['preferences'], async (session) => {
        const style = { ...(await selectNoteStyles(session))[type], ...patch, type };
        await session
          .insert(noteStyles)
          .values(style)
          .onConflictDoUpdate({ target: noteStyles.type, set: style });
      }),

    setLatencyProfile: (audioRoute, profile) =>
      database.write(['preferences'], async (session) => {
        await session.delete(latencyProfiles).where(eq(latencyProfiles.audioRoute, audioRoute));
        if (profile === null) return;
        await session.insert(latencyProfiles).values({ ...profile, audioRoute });
      }),
  };
}
