import { replaceEqualDeep } from '@tanstack/react-query';
import type { ListDeltaDto, ListSummaryDto } from '../services/generated';
import { hasVersionGap, mergeDelta, pickListFields } from './mergeDelta';
import { RetryingTask } from './retryingTask';
import type { ServerClock } from './serverClock';
import { removeStoredList, type SyncStore } from './syncStore';
import { isNotFoundError, type SyncTransport } from './transport';

/** Keeps the stored server state of every list current. */
export class ListFetcher {
  readonly task = new RetryingTask(
    () => this.fetchStaleData(),
    hasFetchFailed => this.store.setState({ hasFetchFailed }),
  );

  private readonly staleListIds = new Set<string>();
  private isIndexStale = false;

  constructor(
    private readonly store: SyncStore,
    private readonly transport: SyncTransport,
    private readonly clock: ServerClock,
  ) {}

  /** Fetches the index of lists, then each list that is new or has changed. Resolves to whether it succeeded. */
  refreshLists(): Promise<boolean> {
    this.isIndexStale = true;
    return this.task.run();
  }

  refreshList(listId: string): Promise<boolean> {
    this.staleListIds.add(listId);
    return this.task.run();
  }

  receiveDelta(delta: ListDeltaDto): void {
    if (hasVersionGap(this.store.getState().lists[delta.id], delta)) void this.refreshList(delta.id);
    this.storeDelta(delta);
  }

  private storeDelta(delta: ListDeltaDto, replacesStoredList = false): void {
    const { lists } = this.store.getState();
    const list = mergeDelta(replacesStoredList ? undefined : lists[delta.id], delta);
    if (list && list !== lists[delta.id]) this.store.setState({ lists: { ...lists, [delta.id]: list } });
  }

  private async fetchStaleData(): Promise<void> {
    const isFetchingIndex = this.isIndexStale;
    this.isIndexStale = false;
    try {
      if (isFetchingIndex) await this.fetchIndex();
      await Promise.all([...this.staleListIds].map(listId => this.fetchList(listId)));
      if (isFetchingIndex) this.store.setState({ hasFetchedLists: true });
    } catch (error) {
      // Whatever interrupted this fetch may have hidden other changes too.
      this.isIndexStale = true;
      throw error;
    }
  }

  private async fetchIndex(): Promise<void> {
    // What is stored while the request is in flight can be newer than the response, so that is compared with these.
    const earlierLists = this.store.getState().lists;
    const { lists: summaries } = await this.clock.calibrateWith(() => this.transport.getLists());
    for (const listId of Object.keys(earlierLists)) {
      if (!summaries.some(summary => summary.id === listId)) removeStoredList(this.store, listId);
    }
    for (const summary of summaries) {
      if (summary.version === this.store.getState().lists[summary.id]?.version) this.storeListFields(summary);
      else if (summary.version !== earlierLists[summary.id]?.version) this.staleListIds.add(summary.id);
    }
    const membersById = new Map(summaries.flatMap(summary => summary.members).map(member => [member.id, member]));
    this.store.setState(({ members }) => ({ members: replaceEqualDeep(members, [...membersById.values()]) }));
  }

  /** `isReadOnly` changes with the subscription, at the same list version. */
  private storeListFields(summary: ListSummaryDto): void {
    const { lists } = this.store.getState();
    const storedList = lists[summary.id];
    const list = replaceEqualDeep(storedList, { ...pickListFields(summary), items: storedList?.items ?? [] });
    if (list !== storedList) this.store.setState({ lists: { ...lists, [summary.id]: list } });
  }

  private async fetchList(listId: string): Promise<void> {
    this.staleListIds.delete(listId);
    const since = this.store.getState().lists[listId]?.version;
    try {
      const delta = await this.clock.calibrateWith(() => this.transport.getList(listId, since));
      // A server restored from a backup is behind `since`, and answers with its whole list.
      this.storeDelta(delta, delta.version < (since ?? 0));
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
      if (since !== undefined) removeStoredList(this.store, listId);
    }
  }
}
