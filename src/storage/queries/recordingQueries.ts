import { and, eq, inArray, max } from 'drizzle-orm';

import { summarizeTake } from '../../domain/analysis/summarizeTake';
import { getEnclosingRange } from '../../domain/primitives/timeRange';
import {
  EMPTY_TAKE_SUMMARY,
  type Take,
  type TakeConditions,
  type TakePass,
  type TapEvent,
} from '../../domain/take';
import type { QuerySession } from '../database/Database';
import { insertRows } from '../database/insertRows';
import { takePasses, takes, tapEvents } from '../database/schema';
import { selectChart } from './chartQueries';
import { selectSettings } from './preferenceQueries';
import { selectTake, selectTakeDetail } from './takeQueries';

export interface TakeBatch {
  /** Each replaces the stored pass with the same `passIndex`. */
  passes: readonly TakePass[];
  events: readonly TapEvent[];
}

export async function insertUnfinalizedTake(
  session: QuerySession,
  take: TakeConditions & Pick<Take, 'id' | 'createdAt'>,
): Promise<void> {
  const [{ lastTakeNumber }] = await session
    .select({ lastTakeNumber: max(takes.takeNumber) })
    .from(takes)
    .where(eq(takes.videoId, take.videoId));
  const takeNumber = (lastTakeNumber ?? 0) + 1;
  await session
    .insert(takes)
    .values({
      ...take,
      takeNumber,
      name: `Take ${takeNumber}`,
      isFinalized: false,
      startMs: 0,
      endMs: 0,
      eventCount: 0,
      summary: EMPTY_TAKE_SUMMARY,
    })
    .onConflictDoNothing();
}

export async function insertBatch(
  session: QuerySession,
  takeId: string,
  { passes, events }: TakeBatch,
): Promise<void> {
  const passIndexes = passes.map((pass) => pass.passIndex);
  await session
    .delete(takePasses)
    .where(and(eq(takePasses.takeId, takeId), inArray(takePasses.passIndex, passIndexes)));
  await insertRows(session, takePasses, { takeId }, passes);
  await insertRows(session, tapEvents, { takeId }, events);
}

/**
 * Derives the take's range, count and summary from its stored batches, or deletes an empty take.
 */
export async function finalizeStoredTake(
  session: QuerySession,
  takeId: string,
): Promise<Take | null> {
  const take = await selectTake(session, takeId);
  if (take === null) return null;
  const detail = await selectTakeDetail(session, take);
  if (detail.events.length === 0) {
    await session.delete(takes).where(eq(takes.id, takeId));
    return null;
  }

  const chart = await selectChart(session, take.videoId);
  const { hitWindowRealMs } = await selectSettings(session);
  const derivedFields = {
    ...getEnclosingRange(detail.passes),
    eventCount: detail.events.length,
    summary: summarizeTake(detail, chart, hitWindowRealMs),
  };
  await session
    .update(takes)
    .set({ ...derivedFields, isFinalized: true })
    .where(eq(takes.id, takeId));
  return { ...take, ...derivedFields };
}
