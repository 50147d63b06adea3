import { sortAisles } from '../components/lists/listCells';
import { createListUrl, HOME_URL } from '../navigation/appLinks';
import type { WidgetContent, WidgetSnapshot } from '../platform/homeScreen';
import type { Aisle } from '../services/generated';
import type { ListRow, ListView } from '../sync/types';
import { formatItemLabel } from './amounts';
import { countRemainingRows, describePendingRows } from './listProgress';
import { capitalize } from './text';

const MAX_ITEM_COUNT = 5;

function createNotice(headline: string, message: string): WidgetContent {
  return { title: 'Punnet', headline, itemLabels: [], message, url: HOME_URL };
}

const SIGNED_OUT_CONTENT = createNotice('Sign in', 'Open Punnet to see your list here.');
const NO_LISTS_CONTENT = createNotice('No lists yet', 'Tap to start one.');
const MISSING_LIST_CONTENT = createNotice('List gone', 'Touch and hold the widget to choose another.');

export const SIGNED_OUT_SNAPSHOT: WidgetSnapshot = {
  formatVersion: 1,
  lists: [],
  defaultContent: SIGNED_OUT_CONTENT,
  missingListContent: SIGNED_OUT_CONTENT,
};

/** A pending row is left out, because the widget cannot show its conflict. */
function getItemLabels(rows: ListRow[], aisleOrder: Aisle[]): string[] {
  const remainingRows = rows.filter(row => !row.checked && !row.isPending);
  const aisles = remainingRows.map(row => row.aisle);
  return sortAisles(aisles, aisleOrder)
    .flatMap(aisle => remainingRows.filter(row => row.aisle === aisle))
    .slice(0, MAX_ITEM_COUNT)
    .map(row => capitalize(formatItemLabel(row.name, row.amounts)));
}

function createListContent({ id, name, rows }: ListView, aisleOrder: Aisle[]): WidgetContent {
  const content = { title: name, itemLabels: getItemLabels(rows, aisleOrder), url: createListUrl(id) };
  const remainingCount = countRemainingRows(rows);
  const pendingMessage = describePendingRows(rows);
  if (rows.length === 0) return { ...content, headline: 'Nothing yet', message: 'Tap to add what you need.' };
  if (remainingCount > 0) return { ...content, headline: `${remainingCount} left`, message: pendingMessage };
  return { ...content, headline: 'All done', message: pendingMessage ?? 'Everything is ticked off.' };
}

/** `lists` starts with the most recently changed one. */
export function createWidgetSnapshot(lists: ListView[], getAisleOrder: (list: ListView) => Aisle[]): WidgetSnapshot {
  const widgetLists = lists.map(list => ({ id: list.id, content: createListContent(list, getAisleOrder(list)) }));
  return {
    formatVersion: 1,
    lists: widgetLists,
    defaultContent: widgetLists[0]?.content ?? NO_LISTS_CONTENT,
    missingListContent: MISSING_LIST_CONTENT,
  };
}

export function selectWidgetContent(snapshot: WidgetSnapshot, listId: string | null): WidgetContent {
  if (listId === null) return snapshot.defaultContent;
  return snapshot.lists.find(list => list.id === listId)?.content ?? snapshot.missingListContent;
}
