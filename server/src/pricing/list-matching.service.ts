import { isDeepStrictEqual } from 'node:util';
import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { OnEvent } from '@nestjs/event-emitter';
import { DataSource } from 'typeorm';
import type { PersonRestrictions } from '../avoidance/avoidance.types';
import { KeyedQueue } from '../concurrency/keyed-queue';
import { PeopleService } from '../households/people.service';
import type { List, ListBranch } from '../lists/entities/list.entity';
import { findChangedItems, findListState, lockList, type ListState } from '../lists/list-queries';
import { ListWriter, MATCHES_OUTDATED_EVENT } from '../lists/list-writer';
import { mergeItems } from '../lists/merge-items';
import { applyMatches, findOutdatedRows, isAwaitingMatches, type MatchResult } from './apply-matches';
import { BranchMatcher } from './branch-matcher';

/** Edits that arrive within this delay share one matching pass. */
const BATCH_DELAY_MS = 50;

type Snapshot = ListState & { people: PersonRestrictions[] };

/** Matches a list's rows at its branches, without holding the list's lock while it does so. */
@Injectable()
export class ListMatchingService implements OnModuleDestroy {
  private readonly logger = new Logger(ListMatchingService.name);
  /** Keyed by household, so that a change to all of its lists cannot occupy every database connection. */
  private readonly queue = new KeyedQueue();
  private readonly scheduledListIds = new Set<string>();
  private isStopping = false;

  constructor(
    private readonly dataSource: DataSource,
    private readonly peopleService: PeopleService,
    private readonly branchMatcher: BranchMatcher,
    private readonly listWriter: ListWriter,
  ) {}

  /** A pass that fails or is interrupted leaves the list outdated, so that its next read schedules another. */
  @OnEvent(MATCHES_OUTDATED_EVENT)
  scheduleMatching({ id: listId, householdId }: List): void {
    if (this.scheduledListIds.has(listId)) return;
    this.scheduledListIds.add(listId);
    setTimeout(() => {
      this.queue
        .enqueue(householdId, () => this.runScheduledPass(listId))
        .catch((error: unknown) => this.logger.warn({ err: error, listId }, 'Background matching failed'));
    }, BATCH_DELAY_MS);
  }

  /** Returns the list as saved, or null when it is deleted. A row that was edited meanwhile is still `matching`. */
  async matchOutdatedRows(listId: string): Promise<ListState | null> {
    // This pass covers every edit so far, so it replaces one that is scheduled.
    this.scheduledListIds.delete(listId);
    const snapshot = await this.readSnapshot(listId);
    if (!snapshot) return null;
    const results = await Promise.all(snapshot.list.branches.map(branch => this.matchBranch(snapshot, branch)));

    return this.dataSource.transaction(async manager => {
      const list = await lockList(manager, listId);
      if (!list || list.isDeleted) return null;
      const changedItems = await findChangedItems(manager, listId, snapshot.list.version);
      const current = {
        list,
        items: mergeItems(snapshot.items, changedItems).filter(item => item.status !== 'removed'),
      };
      const people = await this.peopleService.getRestrictions(list.householdId, manager);
      const validResults = isDeepStrictEqual(people, snapshot.people) ? results.flat() : [];
      return this.listWriter.saveState(manager, current, applyMatches(current, validResults, people));
    });
  }

  async onModuleDestroy(): Promise<void> {
    this.isStopping = true;
    await this.queue.waitUntilIdle();
  }

  private async runScheduledPass(listId: string): Promise<void> {
    if (this.isStopping || !this.scheduledListIds.has(listId)) return;
    const state = await this.matchOutdatedRows(listId);
    if (state && isAwaitingMatches(state.items)) this.scheduleMatching(state.list);
  }

  private async readSnapshot(listId: string): Promise<Snapshot | null> {
    const { manager } = this.dataSource;
    // Outside a transaction, the lock only waits for the transaction that scheduled this pass to commit.
    await lockList(manager, listId);
    const state = await findListState(manager, listId);
    if (!state || state.list.isDeleted) return null;
    return { ...state, people: await this.peopleService.getRestrictions(state.list.householdId) };
  }

  private async matchBranch({ list, items, people }: Snapshot, branch: ListBranch): Promise<MatchResult[]> {
    const rows = findOutdatedRows(items, branch);
    const matches = await this.branchMatcher.matchRows(list.householdId, branch.id, rows, people);
    return rows.flatMap(({ rowId, rowState: { request } }, index) => {
      const match = matches[index];
      const catalogVersion = match?.status === 'failed' ? null : branch.catalogVersion;
      return match ? { rowId, request, match: { ...match, catalogVersion } } : [];
    });
  }
}
