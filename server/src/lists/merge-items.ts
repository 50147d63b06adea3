import type { ListItem } from './entities/list-item.entity';

/** Returns the items of both arrays, with the copy from `newerItems` of each that is in both. */
export function mergeItems(items: ListItem[], newerItems: ListItem[]): ListItem[] {
  return [...new Map([...items, ...newerItems].map(item => [item.id, item])).values()];
}
