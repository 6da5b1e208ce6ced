import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';

import type { Take, TakeDetail, TakePass, TapEvent } from '../../domain/take';
import type { QuerySession } from '../database/Database';
import { takePasses, takes, tapEvents } from '../database/schema';

const { takeNumber, isFinalized, hasStaleSummary, ...takeColumns } = getTableColumns(takes);
const { takeId: passTakeId, ...passColumns } = getTableColumns(takePasses);
const { id: eventId, takeId: eventTakeId, ...eventColumns } = getTableColumns(tapEvents);

/** Returns the finalized takes that satisfy `condition`, newest first. */
export function selectTakes(session: QuerySession, condition: SQL | undefined): Promise<Take[]> {
  return session
    .select(takeColumns)
    .from(takes)
    .where(and(condition, eq(isFinalized, true)))
    .orderBy(desc(takeNumber));
}

/** Returns the take whether or not it is finalized. */
export async function selectTake(session: QuerySession, takeId: string): Promise<Take | null> {
  return (await session.select(takeColumns).from(takes).where(eq(takes.id, takeId)).get()) ?? null;
}

function selectPasses(session: QuerySession, takeId: string): Promise<TakePass[]> {
  return session
    .select(passColumns)
    .from(takePasses)
    .where(eq(passTakeId, takeId))
    .orderBy(takePasses.passIndex);
}

function selectEvents(session: QuerySession, takeId: string): Promise<TapEvent[]> {
  return session
    .select(eventColumns)
    .from(tapEvents)
    .where(eq(eventTakeId, takeId))
    .orderBy(tapEvents.passIndex, tapEvents.videoTimeMs, eventId);
}

export async function selectTakeDetail(session: QuerySession, take: Take): Promise<TakeDetail> {
  return {
    take,
    passes: await selectPasses(session, take.id),
    events: await selectEvents(session, take.id),
  };
}
