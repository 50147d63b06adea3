import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import type { PastItemDto } from './dto/past-item.dto';
import type { ListItem } from './entities/list-item.entity';
import { getItemAisle, getItemFood } from './item-food';

const MAX_PAST_ITEM_COUNT = 300;

type PastItemRecord = Pick<
  ListItem,
  'name' | 'quantity' | 'unit' | 'mergeKey' | 'foodId' | 'foodAisle' | 'customAisle'
> & {
  purchaseCount: number;
};

// An item that was removed unchecked is a mistake or a change of mind. A dish's amount does not suit another week.
const PAST_ITEMS_QUERY = `
  SELECT name, quantity, unit, "mergeKey", "foodId", "foodAisle", "customAisle", "purchaseCount" FROM (
    SELECT DISTINCT ON (merge_key)
      items.name, merge_key AS "mergeKey", food_id AS "foodId", items.updated_at,
      food_aisle AS "foodAisle", custom_aisle AS "customAisle",
      CASE WHEN dish_name IS NULL THEN quantity END AS quantity,
      CASE WHEN dish_name IS NULL THEN unit END AS unit,
      (count(*) FILTER (WHERE checked) OVER (PARTITION BY merge_key))::integer AS "purchaseCount"
    FROM list_items items
    JOIN lists ON lists.id = items.list_id
    WHERE lists.household_id = $1 AND (NOT lists.is_private OR lists.owner_id = $2)
      AND (checked OR status = 'confirmed') AND items.updated_at > now() - interval '1 year'
    ORDER BY merge_key, items.updated_at DESC
  ) latest_items
  ORDER BY "purchaseCount" DESC, updated_at DESC, name
  LIMIT $3`;

@Injectable()
export class PastItemsService {
  constructor(private readonly dataSource: DataSource) {}

  async getPastItems(user: AuthenticatedUser): Promise<PastItemDto[]> {
    const parameters = [user.householdId, user.id, MAX_PAST_ITEM_COUNT];
    const records = await this.dataSource.query<PastItemRecord[]>(PAST_ITEMS_QUERY, parameters);
    return records.map(({ foodId, foodAisle, customAisle, ...record }) => ({
      ...record,
      aisle: getItemAisle({ foodAisle, customAisle, rowState: null }),
      illustration: getItemFood({ foodId })?.illustration ?? null,
    }));
  }
}
