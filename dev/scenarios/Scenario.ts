import type { HostClock } from '../../src/services/HostClock';
import type { Services } from '../../src/services/Services';

/** Returns the services to replace, to reach a state that a browser does not produce by itself. */
export type Scenario = (services: Services) => Partial<Services>;

const SLOW_OPERATION_DURATION_MS = 5000;

export function simulateSlowOperation(hostClock: HostClock): Promise<void> {
  return new Promise((resolve) => hostClock.startTimer(SLOW_OPERATION_DURATION_MS, resolve));
}
