// After a change to this file, run `npm run generate-migration`.
import {
  customType,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { TempoEstimate } from '../../domain/audio/audioAnalysis';
import type { Subdivision } from '../../domain/beatGrid';
import type { AudioRoute, LatencyProfile } from '../../domain/latency/latencyProfile';
import type { NoteShape, NoteType } from '../../domain/pad/noteStyle';
import type { SpeedTrainerSettings } from '../../domain/practice/speedTrainer';
import type { GridSource } from '../../domain/practice/tempoSettings';
import type { Settings } from '../../domain/settings';
import type { TakeSummary } from '../../domain/take';

/** Drizzle's own `blob` needs Node's `Buffer`, which Hermes lacks. */
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

const tempoColumns = {
  bpm: real(),
  firstBeatMs: real().notNull(),
  gridSource: text().$type<GridSource>().notNull(),
  isGridAligned: integer({ mode: 'boolean' }).notNull(),
};

export const videos = sqliteTable('videos', {
  id: text().primaryKey(),
  title: text().notNull(),
  fileUri: text().notNull(),
  thumbUri: text(),
  durationMs: integer().notNull(),
  widthPx: integer().notNull(),
  heightPx: integer().notNull(),
  importedAt: integer().notNull(),
  lastOpenedAt: integer(),
  ...tempoColumns,
  subdivision: integer().$type<Subdivision>(),
  loopStartS: integer(),
  loopEndS: integer(),
  loopEnabled: integer({ mode: 'boolean' }).notNull(),
  preRollS: integer().notNull(),
  speedPct: integer().notNull(),
  mirrored: integer({ mode: 'boolean' }).notNull(),
  isMetronomeEnabled: integer({ mode: 'boolean' }).notNull(),
  speedTrainer: text({ mode: 'json' }).$type<SpeedTrainerSettings>().notNull(),
});

const videoId = text()
  .notNull()
  .references(() => videos.id, { onDelete: 'cascade' });

export const takes = sqliteTable(
  'takes',
  {
    id: text().primaryKey(),
    videoId,
    /** The N of the default name "Take N". A rename does not release it. */
    takeNumber: integer().notNull(),
    /** False while recording. The range, `eventCount` and `summary` are valid once it is true. */
    isFinalized: integer({ mode: 'boolean' }).notNull(),
    name: text().notNull(),
    createdAt: integer().notNull(),
    startMs: real().notNull(),
    endMs: real().notNull(),
    loopStartS: integer(),
    loopEndS: integer(),
    speedPct: integer().notNull(),
    mirrored: integer({ mode: 'boolean' }).notNull(),
    bpm: real(),
    firstBeatMs: real().notNull(),
    subdivision: integer().$type<Subdivision>(),
    audioRoute: text().$type<AudioRoute>().notNull(),
    latencyProfile: text({ mode: 'json' }).$type<LatencyProfile>(),
    eventCount: integer().notNull(),
    summary: text({ mode: 'json' }).$type<TakeSummary>().notNull(),
    /** True from a change to an input of `summary` until SummaryUpdater has recomputed it. */
    hasStaleSummary: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('takes_by_video').on(table.videoId, table.isFinalized, table.takeNumber)],
);

const takeId = text()
  .notNull()
  .references(() => takes.id, { onDelete: 'cascade' });

export const takePasses = sqliteTable(
  'take_passes',
  {
    takeId,
    passIndex: integer().notNull(),
    startMs: real().notNull(),
    endMs: real().notNull(),
    speedPct: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.takeId, table.passIndex] })],
);

export const tapEvents = sqliteTable(
  'tap_events',
  {
    id: integer().primaryKey(),
    takeId,
    passIndex: integer().notNull(),
    type: text().$type<NoteType>().notNull(),
    videoTimeMs: real().notNull(),
    durationMs: real().notNull(),
    x: real().notNull(),
    y: real().notNull(),
    flickAngleDeg: real(),
    hasValidTiming: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('tap_events_by_take').on(table.takeId, table.passIndex, table.videoTimeMs)],
);

export const loopSections = sqliteTable(
  'loop_sections',
  {
    id: text().primaryKey(),
    videoId,
    name: text().notNull(),
    loopStartS: integer().notNull(),
    loopEndS: integer().notNull(),
    ...tempoColumns,
  },
  (table) => [
    uniqueIndex('loop_sections_by_range').on(table.videoId, table.loopStartS, table.loopEndS),
  ],
);

export const referenceRanges = sqliteTable(
  'reference_ranges',
  {
    id: integer().primaryKey(),
    videoId,
    startMs: real().notNull(),
    endMs: real().notNull(),
    sourceTakeId: text().references(() => takes.id, { onDelete: 'set null' }),
    sourcePassIndex: integer().notNull(),
  },
  (table) => [index('reference_ranges_by_video').on(table.videoId, table.startMs)],
);

export const referenceNotes = sqliteTable(
  'reference_notes',
  {
    id: integer().primaryKey(),
    videoId,
    type: text().$type<NoteType>().notNull(),
    videoTimeMs: real().notNull(),
    durationMs: real().notNull(),
    x: real().notNull(),
    y: real().notNull(),
    isSnapped: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('reference_notes_by_video').on(table.videoId, table.videoTimeMs)],
);

export const audioAnalyses = sqliteTable(
  'audio_analyses',
  {
    videoId,
    tempo: text({ mode: 'json' }).$type<TempoEstimate>(),
    /** Nullable because SQLite binds an empty buffer that has no address as NULL. */
    waveform: bytes(),
  },
  (table) => [primaryKey({ columns: [table.videoId] })],
);

export const customSounds = sqliteTable('custom_sounds', {
  id: text().primaryKey(),
  name: text().notNull(),
  fileUri: text().notNull(),
  durationMs: integer().notNull(),
  addedAt: integer().notNull(),
});

/** A note type without a row has its default style. */
export const noteStyles = sqliteTable('note_styles', {
  type: text().$type<NoteType>().primaryKey(),
  soundRef: text().notNull(),
  volume: integer().notNull(),
  color: text().notNull(),
  shape: text().$type<NoteShape>().notNull(),
  sizePt: integer().notNull(),
  animMs: integer().notNull(),
});

export const latencyProfiles = sqliteTable('latency_profiles', {
  audioRoute: text().$type<AudioRoute>().primaryKey(),
  inputLatencyMs: real().notNull(),
  outputLatencyMs: real().notNull(),
});

/** One row with the values that the user has set, so a new setting needs no migration. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  overrides: text({ mode: 'json' }).$type<Partial<Settings>>().notNull(),
});

/** Files whose rows are deleted. An entry stays until its file is deleted too. */
export const pendingDeletions = sqliteTable('pending_deletions', {
  path: text().primaryKey(),
});
