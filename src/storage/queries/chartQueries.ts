import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { ReferenceChart } from '../../domain/reference/referenceChart';
import type { QuerySession } from '../database/Database';
import { insertRows } from '../database/insertRows';
import { referenceNotes, referenceRanges, takes } from '../database/schema';

const { id: rangeId, videoId: rangeVideoId, ...rangeColumns } = getTableColumns(referenceRanges);
const { id: noteId, videoId: noteVideoId, ...noteColumns } = getTableColumns(referenceNotes);

export async function selectChart(session: QuerySession, videoId: string): Promise<ReferenceChart> {
  const ranges = await session
    .select(rangeColumns)
    .from(referenceRanges)
    .where(eq(rangeVideoId, videoId))
    .orderBy(referenceRanges.startMs, rangeId);
  const notes = await session
    .select(noteColumns)
    .from(referenceNotes)
    .where(eq(noteVideoId, videoId))
    .orderBy(referenceNotes.videoTimeMs, noteId);
  return { ranges, notes };
}

export async function replaceChart(
  session: QuerySession,
  videoId: string,
  { ranges, notes }: ReferenceChart,
): Promise<void> {
  await session.delete(referenceRanges).where(eq(rangeVideoId, videoId));
  await session.delete(referenceNotes).where(eq(noteVideoId, videoId));
  for (const range of ranges) {
    // Null if the take was deleted after the caller read the chart.
    const sourceTakeId = sql`(select ${takes.id} from ${takes} where ${takes.id} = ${range.sourceTakeId})`;
    await session.insert(referenceRanges).values({ ...range, videoId, sourceTakeId });
  }
  await insertRows(session, referenceNotes, { videoId }, notes);
}
