import { Mutex } from 'async-mutex';

import type { Take, TakeConditions } from '../../domain/take';
import type { TakeBatch } from '../../storage/queries/recordingQueries';
import type { TakeRepository } from '../../storage/repositories/TakeRepository';

export type RecordingRepository = Pick<
  TakeRepository,
  'beginTake' | 'appendToTake' | 'finalizeTake'
>;

/** Stores one take's batches in order. A batch stays queued until its write succeeds. */
export class TakeWriter {
  private readonly mutex = new Mutex();
  private readonly unsavedBatches: TakeBatch[] = [];
  private hasBegun = false;

  constructor(
    private readonly takeRepository: RecordingRepository,
    private readonly takeId: string,
    private readonly conditions: TakeConditions,
  ) {}

  enqueueBatch(batch: TakeBatch): void {
    this.unsavedBatches.push(batch);
  }

  writeBatches(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.hasBegun) await this.takeRepository.beginTake(this.takeId, this.conditions);
      this.hasBegun = true;
      while (this.unsavedBatches.length > 0) {
        await this.takeRepository.appendToTake(this.takeId, this.unsavedBatches[0]);
        this.unsavedBatches.shift();
      }
    });
  }

  /** Resolves to null for a take without events. After a rejection it can be called again. */
  async finalizeTake(): Promise<Take | null> {
    await this.writeBatches();
    return this.takeRepository.finalizeTake(this.takeId);
  }
}
