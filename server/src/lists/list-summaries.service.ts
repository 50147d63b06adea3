import { Injectable } from '@nestjs/common';
import { DataSource, In, IsNull, Not } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { User } from '../users/entities/user.entity';
import type { ListSummariesDto } from './dto/list-summary.dto';
import { ListItem } from './entities/list-item.entity';
import { getItemFood } from './item-food';
import { ListPresenter } from './list-presenter';
import { findReadableLists } from './list-queries';

const ILLUSTRATION_COUNT = 4;

function getIllustrations(rows: Pick<ListItem, 'foodId'>[]): string[] {
  return [...new Set(rows.flatMap(row => getItemFood(row)?.illustration ?? []))].slice(0, ILLUSTRATION_COUNT);
}

@Injectable()
export class ListSummariesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly listPresenter: ListPresenter,
  ) {}

  async getSummaries(user: AuthenticatedUser): Promise<ListSummariesDto> {
    const { manager } = this.dataSource;
    const lists = await findReadableLists(manager, user);
    const users = await manager.find(User, { where: { householdId: user.householdId }, order: { createdAt: 'ASC' } });
    const firstItems = await manager.find(ListItem, {
      select: { listId: true, id: true, checked: true, status: true, foodId: true },
      where: { listId: In(lists.map(list => list.id)), status: Not('removed'), rowState: Not(IsNull()) },
      order: { checked: 'ASC', position: 'ASC' },
    });

    const members = users.map(({ id, displayName }) => ({ id, displayName }));
    const rowsByListId = new Map<string, ListItem[]>(lists.map(list => [list.id, []]));
    for (const item of firstItems) rowsByListId.get(item.listId)?.push(item);

    const summaries = lists.map(list => {
      const rows = rowsByListId.get(list.id) ?? [];
      return {
        ...this.listPresenter.toListDto(user, list),
        itemCount: rows.length,
        remainingCount: rows.filter(row => !row.checked).length,
        pendingCount: rows.filter(row => row.status === 'pending').length,
        illustrations: getIllustrations(rows),
        members: members.filter(member => !list.isPrivate || member.id === list.ownerId),
      };
    });
    return { lists: summaries, serverTime: new Date().toISOString() };
  }
}
