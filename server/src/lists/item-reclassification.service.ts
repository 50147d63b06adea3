import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Cron, CronExpression, Timeout } from '@nestjs/schedule';
import { DataSource, Not, type EntityManager } from 'typeorm';
import { mapWithoutBlocking } from '../concurrency/map-without-blocking';
import { PeopleService } from '../households/people.service';
import { List } from './entities/list.entity';
import { ITEM_CLASSIFIER_VERSION } from './item-classifier-version';
import { checkConflicts } from './item-conflicts';
import { classifyName } from './item-food';
import { findUnremovedItems, lockList } from './list-queries';
import { deriveItems, ListWriter } from './list-writer';

/** Makes stored items follow a release that changes the lexicon or the avoidance rules. */
@Injectable()
export class ItemReclassificationService implements OnModuleDestroy {
  private isStopping = false;

  constructor(
    private readonly dataSource: DataSource,
    private readonly peopleService: PeopleService,
    private readonly listWriter: ListWriter,
  ) {}

  onModuleDestroy(): void {
    this.isStopping = true;
  }

  /** Runs while the server serves, since its duration grows with the number of lists. */
  @Timeout(0)
  reclassifyAfterStart(): Promise<void> {
    return this.reclassifyOutdatedLists();
  }

  /** The schedule covers the lists that a process of the previous release wrote to after this process started. */
  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  async reclassifyOutdatedLists(): Promise<void> {
    const lists = await this.dataSource.manager.find(List, {
      select: { id: true },
      where: { isDeleted: false, classifierVersion: Not(ITEM_CLASSIFIER_VERSION) },
      order: { updatedAt: 'DESC' },
    });
    for (const { id } of lists) {
      if (this.isStopping) return;
      await this.dataSource.transaction(manager => this.reclassifyList(manager, id));
    }
  }

  /** Drops the matches, whose conflicts can be outdated too. The list's next read schedules the matching pass. */
  private async reclassifyList(manager: EntityManager, listId: string): Promise<void> {
    const storedList = await lockList(manager, listId);
    // Another process may have done the work while this one waited for the lock.
    if (!storedList || storedList.isDeleted || storedList.classifierVersion === ITEM_CLASSIFIER_VERSION) return;

    const storedItems = await findUnremovedItems(manager, listId);
    const people = await this.peopleService.getRestrictions(storedList.householdId, manager);
    const list = { ...storedList, classifierVersion: ITEM_CLASSIFIER_VERSION, matchedCatalogVersions: {} };
    const items = await mapWithoutBlocking(storedItems, item =>
      checkConflicts({ ...item, ...classifyName(item.name, item.isPlain, item.unit), rowState: null }, people),
    );
    const previous = { list: storedList, items: storedItems };
    await this.listWriter.saveState(manager, previous, { list, items: deriveItems({ list, items }) });
  }
}
