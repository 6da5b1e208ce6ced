/** A long computation that yields after each step of about a millisecond. */
export type SlicedTask<Result> = Generator<void, Result, void>;

export interface SliceScheduler {
  getHostTimeMs(): number;
  /** Resolves once other work, such as touches and timers, has had the JS thread. */
  waitForNextSlice(): Promise<void>;
}

/** Leaves most of a 16 ms frame for the step that crosses the limit and for other work. */
const SLICE_DURATION_MS = 4;

/** Returns a scheduler that frees the JS thread between slices with a 0 ms timer of `hostClock`. */
export function createSliceScheduler(hostClock: {
  getHostTimeMs(): number;
  startTimer(delayMs: number, callback: () => void): unknown;
}): SliceScheduler {
  return {
    getHostTimeMs: () => hostClock.getHostTimeMs(),
    waitForNextSlice: () => new Promise((resolve) => hostClock.startTimer(0, resolve)),
  };
}

/**
 * Runs `task` to its end, blocking the JS thread for one slice at a time. The first runs at once.
 */
export async function runInTimeSlices<Result>(
  task: SlicedTask<Result>,
  scheduler: SliceScheduler,
): Promise<Result> {
  while (true) {
    const deadlineHostTimeMs = scheduler.getHostTimeMs() + SLICE_DURATION_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (scheduler.getHostTimeMs() < deadlineHostTimeMs);
    await scheduler.waitForNextSlice();
  }
}
