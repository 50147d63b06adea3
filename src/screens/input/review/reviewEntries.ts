import type { ReviewDish, ReviewItem, ReviewState } from './reviewState';

type CardRow =
  | { type: 'item' | 'omitted'; key: string; item: ReviewItem }
  | { type: 'staples'; key: string; dishKey: string; names: string[] };

export type ReviewEntry =
  | { type: 'conflict'; key: string; item: ReviewItem }
  | { type: 'dishHeader'; key: string; reviewDish: ReviewDish }
  | { type: 'sectionTitle'; key: string; title: string }
  | (CardRow & { isFirst: boolean; isLast: boolean });

function toCardEntries(rows: CardRow[]): ReviewEntry[] {
  return rows.map((row, index) => ({ ...row, isFirst: index === 0, isLast: index === rows.length - 1 }));
}

function toItemRow(item: ReviewItem): CardRow {
  return { type: item.isOmitted ? 'omitted' : 'item', key: item.key, item };
}

function getDishEntries(reviewDish: ReviewDish, items: ReviewItem[]): ReviewEntry[] {
  const { key, areStaplesShown } = reviewDish;
  const staples = items.filter(item => item.ingredient.isStaple && !item.isOmitted);
  const rows = items.filter(item => !staples.includes(item)).map(toItemRow);
  if (areStaplesShown) rows.push(...staples.map(toItemRow));
  else if (staples.length > 0)
    rows.push({
      type: 'staples',
      key: `${key}/staples`,
      dishKey: key,
      names: staples.map(item => item.ingredient.name),
    });
  return [{ type: 'dishHeader', key, reviewDish }, ...toCardEntries(rows)];
}

/** Flattens the review for the list: unanswered conflicts, then each dish, then the single items. */
export function getReviewEntries({ items, dishes }: ReviewState): ReviewEntry[] {
  const undecidedItems = items.filter(item => item.selection === 'undecided');
  const getItemsOfDish = (dishKey: string | null) =>
    items.filter(item => item.dishKey === dishKey && item.selection !== 'undecided');
  const singleItems = getItemsOfDish(null);
  const title = dishes.length > 0 || undecidedItems.length > 0 ? 'Other items' : 'Items';
  return [
    ...undecidedItems.map((item): ReviewEntry => ({ type: 'conflict', key: item.key, item })),
    ...dishes.flatMap(reviewDish => getDishEntries(reviewDish, getItemsOfDish(reviewDish.key))),
    ...(singleItems.length > 0 ? [{ type: 'sectionTitle' as const, key: 'single-items', title }] : []),
    ...toCardEntries(singleItems.map(toItemRow)),
  ];
}
