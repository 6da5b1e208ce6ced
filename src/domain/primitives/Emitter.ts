export type Unsubscribe = () => void;

/** Delivers events synchronously to listeners, in subscription order. */
export class Emitter<Event = void> {
  protected readonly listeners = new Set<(event: Event) => void>();

  readonly subscribe = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(event: Event): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
