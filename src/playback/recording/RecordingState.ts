import type { Take } from '../../domain/take';

export type StopReason =
  'requested' | 'interrupted' | 'audioRouteChanged' | 'videoEnded' | 'eventLimit';

/** `'saved'`, `'discarded'` (no events) and `'saveFailed'` last until they are dismissed. */
export type RecordingState =
  | { status: 'idle' }
  | { status: 'countdown'; remainingCount: number; startMs: number }
  | { status: 'recording' }
  | { status: 'saving' }
  | { status: 'saved'; take: Take; stopReason: StopReason }
  | { status: 'discarded'; stopReason: StopReason }
  | { status: 'saveFailed'; error: unknown; stopReason: StopReason };

/** Changes on every touch, so only a leaf component may subscribe to it. */
export interface RecordingProgress {
  /** Starts at 1. */
  passNumber: number;
  eventCount: number;
}
