/** After this, any advancing position ends a seek, wherever the player has landed. */
const SEEK_TIMEOUT_MS = 2000;
/** Android reports whole milliseconds. */
const POSITION_RESOLUTION_MS = 1;
/** An exact seek lands within one frame of its target. */
const SEEK_TOLERANCE_MS = 50;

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
  detectStart(positionMs: number, hostTimeMs: number, maxPlaybackRate: number): boolean {
    const hasAdvanced = this.previousPositionMs !== null && positionMs > this.previousPositionMs;
    this.previousPositionMs = positionMs;
    if (!hasAdvanced || !this.isReachable(positionMs, hostTimeMs, maxPlaybackRate)) return false;
    this.pendingSeek = null;
    return true;
  }

  /** Rejects the old position that iOS can report during a seek. */
  private isReachable(positionMs: number, hostTimeMs: number, maxPlaybackRate: number): boolean {
    if (this.pendingSeek === null) return true;
    const elapsedRealMs = hostTimeMs - this.pendingSeek.hostTimeMs;
    if (elapsedRealMs > SEEK_TIMEOUT_MS) return true;
    const advanceMs = positionMs - this.pendingSeek.targetMs;
    return (
      advanceMs >= POSITION_RESOLUTION_MS &&
      advanceMs <= elapsedRealMs * maxPlaybackRate + SEEK_TOLERANCE_MS
    );
  }
}
