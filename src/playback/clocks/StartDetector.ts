/** After this, any advancing position ends a seek, wherever the player has landed. */
const SEEK_TIMEOUT_MS = 2000;
/** After a seek, a player can advance by one audio buffer and then wait for its audio output. */
const MIN_ADVANCE_REAL_MS = 22;
/** An exact seek lands within one frame of its target. */
const SEEK_TOLERANCE_MS = 50;

/** `max` exceeds `requested` while an earlier rate can still be in effect. */
interface PlaybackRates {
  requested: number;
  max: number;
}

/** Decides from position readings when the player is moving, because no event reports it. */
export class StartDetector {
  private pendingSeek: { targetMs: number; hostTimeMs: number } | null = null;
  private previousPositionMs: number | null = null;

  get hasPendingSeek(): boolean {
    return this.pendingSeek !== null;
  }

  expectSeek(targetMs: number, hostTimeMs: number): void {
    this.pendingSeek = { targetMs, hostTimeMs };
  }

  discardReadings(): void {
    this.previousPositionMs = null;
  }

  /** Returns true when the position has advanced, from the target if a seek is pending. */
  detectStart(positionMs: number, hostTimeMs: number, rates: PlaybackRates): boolean {
    const hasAdvanced = this.previousPositionMs !== null && positionMs > this.previousPositionMs;
    this.previousPositionMs = positionMs;
    if (!hasAdvanced || !this.isReachable(positionMs, hostTimeMs, rates)) return false;
    this.pendingSeek = null;
    return true;
  }

  /** Rejects the old position that iOS can report during a seek. */
  private isReachable(positionMs: number, hostTimeMs: number, rates: PlaybackRates): boolean {
    if (this.pendingSeek === null) return true;
    const elapsedRealMs = hostTimeMs - this.pendingSeek.hostTimeMs;
    if (elapsedRealMs > SEEK_TIMEOUT_MS) return true;
    const advanceMs = positionMs - this.pendingSeek.targetMs;
    return (
      advanceMs >= MIN_ADVANCE_REAL_MS * rates.requested &&
      advanceMs <= elapsedRealMs * rates.max + SEEK_TOLERANCE_MS
    );
  }
}
