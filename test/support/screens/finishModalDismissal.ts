import { ANIMATION_DURATION_MS } from '../../../src/ui/tokens';
import { advanceTime } from './renderApp';

/** Completes the exit of a closing sheet or dialog, which runs its deferred action. */
export async function finishModalDismissal(services) {
  await advanceTime(services, ANIMATION_DURATION_MS);
}
