import { eq, type SQL } from 'drizzle-orm';

import { summarizeTake } from '../../domain/analysis/summarizeTake';
import type { ReferenceChart } from '../../domain/referenceChart';
import type { Session } from '../database/Database';
import { takes } from '../database/schema';
import { selectChart } from './chartQueries';
import { selectSettings } from './preferenceQueries';
import { selectTakeDetail, selectTakes } from './takeQueries';

/**
 * Rewrites the summary of each take that satisfies `condition`. Call it in the transaction that
 * changed a summary's input. It holds one take's events at a time, and the JS thread is free while
 * each query runs.
 */
export async function recomputeSummaries(session: Session, condition: SQL): Promise<void> {
  const { hitWindowRealMs } = await selectSettings(session);
  const chartsByVideoId = new Map<string, ReferenceChart>();
  for (const take of await selectTakes(session, condition)) {
    const chart = chartsByVideoId.get(take.videoId) ?? (await selectChart(session, take.videoId));
    chartsByVideoId.set(take.videoId, chart);
    const summary = summarizeTake(await selectTakeDetail(session, take), chart, hitWindowRealMs);
    await session.update(takes).set({ summary }).where(eq(takes.id, take.id));
  }
}
