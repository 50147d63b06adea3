import type { Unsubscribe } from '../../src/platform/unsubscribe';

export class Emitter<Event> {
  private readonly handlers = new Set<(event: Event) => void>();

  readonly subscribe = (handler: (event: Event) => void): Unsubscribe => {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  };

  emit(event: Event): void {
    this.handlers.forEach(handler => handler(event));
  }
}
