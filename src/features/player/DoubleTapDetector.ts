import type { HostClock } from '../../services/HostClock';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Protects a button that appears at the position of the one that was just pressed. */
export class DoubleTapDetector {
  private firstTapHostTimeMs = -Infinity;

  constructor(private readonly hostClock: HostClock) {}

  registerFirstTap(): void {
    this.firstTapHostTimeMs = this.hostClock.getHostTimeMs();
  }

  isSecondTap(): boolean {
    return this.hostClock.getHostTimeMs() - this.firstTapHostTimeMs < DOUBLE_TAP_INTERVAL_MS;
  }
}
