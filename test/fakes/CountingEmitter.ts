import { Emitter } from '../../src/domain/primitives/Emitter';

/** Exposes its listener count, so that a test can detect a leaked subscription. */
export class CountingEmitter<Event = void> extends Emitter<Event> {
  get listenerCount(): number {
    return this.listeners.size;
  }
}
