import { and, count, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import type { AudioRoute, LatencyProfile } from '../../domain/latency/latencyProfile';
import type { Take, TakeConditions, TakeDetail } from '../../domain/take';
import type { HostClock } from '../../services/HostClock';
import type { Database } from '../database/Database';
import { takes } from '../database/schema';
import {
  finalizeStoredTake,
  insertBatch,
  insertUnfinalizedTake,
  type TakeBatch,
} from '../queries/recordingQueries';
import { selectTake, selectTakeDetail, selectTakes } from '../queries/takeQueries';
import type { SummaryUpdater } from '../SummaryUpdater';

type TakeGrid = Pick<TakeConditions, 'bpm' | 'firstBeatMs' | 'subdivision'>;

/** A recording calls `beginTake`, `appendToTake` and `finalizeTake`. Each can be retried. */
export interface TakeRepository {
  /** The take is not listed until it is finalized. Does nothing if `takeId` exists. */
  beginTake(takeId: string, conditions: TakeConditions): Promise<void>;
  appendToTake(takeId: string, batch: TakeBatch): Promise<void>;
  /** Returns null after discarding a take that has no events. */
  finalizeTake(takeId: string): Promise<Take | null>;
  /** Newest first. */
  listTakes(videoId: string): Promise<Take[]>;
  getTakeDetail(takeId: string): Promise<TakeDetail | null>;
  renameTake(takeId: string, name: string): Promise<void>;
  deleteTake(takeId: string): Promise<void>;
  applyGrid(takeIds: readonly string[], grid: TakeGrid): Promise<void>;
  countUncalibratedTakes(route: AudioRoute): Promise<number>;
  /** Gives `profile` to the takes that were recorded on `route` without one. */
  applyLatencyProfile(route: AudioRoute, profile: LatencyProfile): Promise<void>;
}

function buildUncalibratedCondition(route: AudioRoute): SQL | undefined {
  return and(
    eq(takes.audioRoute, route),
    isNull(takes.latencyProfile),
    eq(takes.isFinalized, true),
  );
}

export function createTakeRepository(
  database: Database,
  summaryUpdater: SummaryUpdater,
  hostClock: HostClock,
): TakeRepository {
  return {
    beginTake: (id, conditions) =>
      database.write([], (session) =>
        insertUnfinalizedTake(session, { ...conditions, id, createdAt: hostClock.getUnixTimeMs() }),
      ),

    appendToTake: (takeId, batch) =>
      database.write([], (session) => insertBatch(session, takeId, batch)),

    finalizeTake: (takeId) =>
      database.write(['takes', 'videos'], (session) => finalizeStoredTake(session, takeId)),

    listTakes: (videoId) =>
      database.read((session) => selectTakes(session, eq(takes.videoId, videoId))),

    getTakeDetail: (takeId) =>
      database.read(async (session) => {
        const take = await selectTake(session, takeId);
        return take === null ? null : selectTakeDetail(session, take);
      }),

    renameTake: (takeId, name) =>
      database.write(['takes'], async (session) => {
        await session.update(takes).set({ name }).where(eq(takes.id, takeId));
      }),

    deleteTake: (takeId) =>
      database.write(['takes', 'videos', 'references'], async (session) => {
        await session.delete(takes).where(eq(takes.id, takeId));
      }),

    applyGrid: (takeIds, { bpm, firstBeatMs, subdivision }) =>
      summaryUpdater.writeInputs(['takes'], async (session) => {
        const condition = inArray(takes.id, takeIds);
        await session.update(takes).set({ bpm, firstBeatMs, subdivision }).where(condition);
        return condition;
      }),

    countUncalibratedTakes: (route) =>
      database.read(async (session) => {
        const [{ takeCount }] = await session
          .select({ takeCount: count() })
          .from(takes)
          .where(buildUncalibratedCondition(route));
        return takeCount;
      }),

    applyLatencyProfile: (route, latencyProfile) =>
      summaryUpdater.writeInputs(['takes'], async (session) => {
        const updatedRows = await session
          .update(takes)
          .set({ latencyProfile })
          .where(buildUncalibratedCondition(route))
          .returning({ id: takes.id });
        const takeIds = updatedRows.map((row) => row.id);
        return inArray(takes.id, takeIds);
      }),
  };
}
