import { ANIMATION_DURATION_MS } from '../../src/ui/tokens';
import { advanceTime } from './renderApp';

/** Jest's Modal never reports its dismissal on iOS, so the app's timeout has to elapse. */
const DISMISSAL_TIMEOUT_MS = 1000;

/** Completes the exit of a closing sheet or dialog, which runs its deferred action. */
export async function finishModalDismissal(services) {
  await advanceTime(services, ANIMATION_DURATION_MS);
  await advanceTime(services, DISMISSAL_TIMEOUT_MS);
}
