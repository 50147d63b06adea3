import { createStore } from 'zustand/vanilla';
import type { WidgetPublisher, WidgetSnapshot } from '../../src/platform/homeScreen';

/** Records the latest snapshot, and passes it on to `realPublisher` on a phone. */
export class FakeWidgetPublisher implements WidgetPublisher {
  readonly snapshot = createStore<WidgetSnapshot | null>(() => null);

  constructor(private readonly realPublisher?: WidgetPublisher) {}

  async publishSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshot.setState(snapshot, true);
    await this.realPublisher?.publishSnapshot(snapshot);
  }
}
