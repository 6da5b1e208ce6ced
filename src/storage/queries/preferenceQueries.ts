import type { LatencyProfiles } from '../../domain/latency/latencyProfile';
import type { NoteStyles } from '../../domain/pad/noteStyle';
import { DEFAULT_PREFERENCES, type Settings } from '../../domain/settings';
import type { QuerySession } from '../database/Database';
import { latencyProfiles, noteStyles, settings } from '../database/schema';

const SETTINGS_ROW_ID = 1;

async function selectSettingOverrides(session: QuerySession): Promise<Partial<Settings>> {
  return (await session.select().from(settings).get())?.overrides ?? {};
}

export async function selectSettings(session: QuerySession): Promise<Settings> {
  return { ...DEFAULT_PREFERENCES.settings, ...(await selectSettingOverrides(session)) };
}

export async function upsertSettings(
  session: QuerySession,
  patch: Partial<Settings>,
): Promise<void> {
  const overrides = { ...(await selectSettingOverrides(session)), ...patch };
  await session
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, overrides })
    .onConflictDoUpdate({ target: settings.id, set: { overrides } });
}

export async function selectNoteStyles(session: QuerySession): Promise<NoteStyles> {
  const stylesByType = { ...DEFAULT_PREFERENCES.noteStyles };
  for (const style of await session.select().from(noteStyles)) {
    stylesByType[style.type] = style;
  }
  return stylesByType;
}

export async function selectLatencyProfiles(session: QuerySession): Promise<LatencyProfiles> {
  const profilesByRoute = { ...DEFAULT_PREFERENCES.latencyProfiles };
  for (const { audioRoute, ...profile } of await session.select().from(latencyProfiles)) {
    profilesByRoute[audioRoute] = profile;
  }
  return profilesByRoute;
}
