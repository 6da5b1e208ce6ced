import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';

import { summarizeTake } from '../../domain/analysis/summarizeTake';
import type { ReferenceChart } from '../../domain/reference/referenceChart';
import type { QuerySession } from '../database/Database';
import { takes } from '../database/schema';
import { selectChart } from './chartQueries';
import { selectSettings } from './preferenceQueries';
import { selectTakeDetail, selectTakes } from './takeQueries';

// A batch ends with the take that reaches either limit. Other queries wait for one batch at most.
const BATCH_TAKE_COUNT = 10;
const BATCH_EVENT_COUNT = 2000;

export async function invalidateSummaries(session: QuerySession, condition: SQL): Promise<void> {
  await session
    .update(takes)
    .set({ hasStaleSummary: true })
    .where(and(condition, eq(takes.isFinalized, true)));
}

async function selectStaleBatch(
  session: QuerySession,
  condition: SQL | undefined,
): Promise<{ takeIds: string[]; hasRemainingTakes: boolean }> {
  const staleRows = await session
    .select({ id: takes.id, eventCount: takes.eventCount })
    .from(takes)
    .where(and(condition, eq(takes.hasStaleSummary, true)))
    .orderBy(desc(takes.createdAt), desc(takes.takeNumber))
    .limit(BATCH_TAKE_COUNT + 1);

  const takeIds: string[] = [];
  let eventCount = 0;
  for (const row of staleRows) {
    if (takeIds.length >= BATCH_TAKE_COUNT || eventCount >= BATCH_EVENT_COUNT) break;
    takeIds.push(row.id);
    eventCount += row.eventCount;
  }
  return { takeIds, hasRemainingTakes: takeIds.length < staleRows.length };
}

/**
 * Rewrites the newest stale summaries among the takes that satisfy `condition`. Returns true when
 * stale ones remain.
 */
export async function recomputeSummaryBatch(
  session: QuerySession,
  condition?: SQL,
): Promise<boolean> {
  const { takeIds, hasRemainingTakes } = await selectStaleBatch(session, condition);
  const { hitWindowRealMs } = await selectSettings(session);
  const chartsByVideoId = new Map<string, ReferenceChart>();
  for (const take of await selectTakes(session, inArray(takes.id, takeIds))) {
    const chart = chartsByVideoId.get(take.videoId) ?? (await selectChart(session, take.videoId));
    chartsByVideoId.set(take.videoId, chart);
    const summary = summarizeTake(await selectTakeDetail(session, take), chart, hitWindowRealMs);
    await session
      .update(takes)
      .set({ summary, hasStaleSummary: false })
      .where(eq(takes.id, take.id));
  }
  return hasRemainingTakes;
}
