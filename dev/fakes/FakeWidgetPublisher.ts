import { createStore } from 'zustand/vanilla';
import type { WidgetPublisher, WidgetSnapshot } from '../../src/platform/homeScreen';

export class FakeWidgetPublisher implements WidgetPublisher {
  readonly snapshot = createStore<WidgetSnapshot | null>(() => null);

  async publishSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshot.setState(snapshot, true);
  }
}
