import { Mutex } from 'async-mutex';
import type { SQL } from 'drizzle-orm';

import type { Database, QuerySession } from './database/Database';
import { invalidateSummaries, recomputeSummaryBatch } from './queries/summaryQueries';
import { runBestEffort } from './runBestEffort';
import type { StorageTopic } from './Storage';

/** Emitting `'takes'` makes open screens reload their events, so not every batch emits it. */
const BATCHES_PER_CHANGE_EVENT = 25;

/**
 * Keeps each stored TakeSummary equal to its inputs. A write recomputes one batch, newest takes
 * first, and the rest follow in the background, so its duration does not grow with their events.
 * Until then a take keeps its previous summary and is marked stale, which a restart preserves.
 */
export class SummaryUpdater {
  private readonly mutex = new Mutex();
  private hasStaleSummaries = false;
  private isSuspended = false;

  constructor(private readonly database: Database) {}

  /** `runQueries` changes an input, and returns the condition of the takes that it affects. */
  async writeInputs(
    changedTopics: readonly StorageTopic[],
    runQueries: (session: QuerySession) => Promise<SQL>,
  ): Promise<void> {
    const hasRemainingTakes = await this.database.write(changedTopics, async (session) => {
      const condition = await runQueries(session);
      await invalidateSummaries(session, condition);
      return recomputeSummaryBatch(session, condition);
    });
    if (hasRemainingTakes) void this.updateStaleSummaries();
  }

  /** Resolves when no summary is stale, on suspension, or after a failure. Never rejects. */
  updateStaleSummaries(): Promise<void> {
    this.hasStaleSummaries = true;
    return runBestEffort('update take summaries', () =>
      this.mutex.runExclusive(() => this.runBatches()),
    );
  }

  /** Suspend it during playback, because judging a long take blocks the JS thread. */
  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    if (!isSuspended && this.hasStaleSummaries) void this.updateStaleSummaries();
  }

  private async runBatches(): Promise<void> {
    for (let batchCount = 1; this.hasStaleSummaries && !this.isSuspended; batchCount++) {
      this.hasStaleSummaries = await this.database.write([], recomputeSummaryBatch);
      if (!this.hasStaleSummaries || batchCount % BATCHES_PER_CHANGE_EVENT === 0) {
        this.database.emitChange('takes');
      }
    }
  }
}
