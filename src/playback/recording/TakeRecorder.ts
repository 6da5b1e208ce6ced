import { MAX_TAKE_EVENT_COUNT } from '../../domain/limits';
import type { GestureEvent } from '../../domain/pad/gestureEvent';
import type { Unsubscribe } from '../../domain/primitives/Emitter';
import type { Take, TakeConditions } from '../../domain/take';
import type { CancelTimer, HostClock } from '../../services/HostClock';
import type { VideoClock } from '../clocks/VideoClock';
import type { RecordingProgress } from './RecordingState';
import { TakeWriter, type RecordingRepository } from './TakeWriter';
import { TapEventBuffer } from './TapEventBuffer';

/** With a late timer and the write itself, a kill loses at most 5 s of a recording. */
const BATCH_INTERVAL_MS = 4500;

interface TakeRecorderOptions {
  hostClock: HostClock;
  videoClock: VideoClock;
  takeRepository: RecordingRepository;
  takeId: string;
  conditions: TakeConditions;
  onProgress: (progress: RecordingProgress) => void;
  onEventLimit: () => void;
  /** The batch is kept, and is written with the next one. */
  onBatchError: (error: unknown) => void;
}

/** Records one take, from construction until `saveTake`. */
export class TakeRecorder {
  private readonly buffer: TapEventBuffer;
  private readonly writer: TakeWriter;
  private readonly unsubscribeFromClock: Unsubscribe;
  private cancelBatchTimer: CancelTimer;
  private eventCount = 0;
  private isStopped = false;

  constructor(private readonly options: TakeRecorderOptions) {
    const { videoClock, takeRepository, takeId, conditions } = options;
    this.writer = new TakeWriter(takeRepository, takeId, conditions);
    this.buffer = new TapEventBuffer(
      videoClock,
      () => conditions.latencyProfile?.inputLatencyMs ?? 0,
      () => this.storeBatch(),
    );
    this.unsubscribeFromClock = videoClock.subscribeToSegment(() => this.reportProgress());
    this.cancelBatchTimer = this.startBatchTimer();
    this.reportProgress();
  }

  addGesture(event: GestureEvent): void {
    if (this.isStopped) return;
    this.buffer.addGesture(event);
    if (event.phase !== 'start') return;
    this.eventCount += 1;
    this.reportProgress();
    if (this.eventCount >= MAX_TAKE_EVENT_COUNT) this.options.onEventLimit();
  }

  /**
   * Stops at once, then resolves to the take, or to null when it has no events and was discarded.
   * A rejection loses nothing: call it again to retry.
   */
  saveTake(): Promise<Take | null> {
    if (!this.isStopped) this.stop();
    return this.writer.finalizeTake();
  }

  private stop(): void {
    this.isStopped = true;
    this.cancelBatchTimer();
    this.unsubscribeFromClock();
    this.buffer.releaseTouches(this.options.hostClock.getHostTimeMs());
    this.writer.enqueueBatch(this.buffer.drainBatch());
    this.buffer.dispose();
  }

  private storeBatch(): void {
    this.cancelBatchTimer();
    this.cancelBatchTimer = this.startBatchTimer();
    this.writer.enqueueBatch(this.buffer.drainBatch());
    this.writer.writeBatches().catch(this.options.onBatchError);
  }

  private startBatchTimer(): CancelTimer {
    return this.options.hostClock.startTimer(BATCH_INTERVAL_MS, () => this.storeBatch());
  }

  private reportProgress(): void {
    const passNumber = this.buffer.getCurrentPassIndex() + 1;
    this.options.onProgress({ passNumber, eventCount: this.eventCount });
  }
}
