import { requestWidgetUpdate, type WidgetInfo, type WidgetTaskHandlerProps } from 'react-native-android-widget';
import { selectWidgetContent, SIGNED_OUT_SNAPSHOT } from '../../../utils/widgetSnapshot';
import type { WidgetPublisher, WidgetSnapshot } from '../../homeScreen';
import { storage } from '../storage';
import { createListWidget } from './ListWidget';

/** The class name of the widget's provider, ListWidget.kt. */
const WIDGET_NAME = 'ListWidget';
const SNAPSHOT_KEY = 'widget/snapshot';

function getListIdKey(widgetId: number): string {
  return `widget/${widgetId}/listId`;
}

export async function readWidgetSnapshot(): Promise<WidgetSnapshot> {
  const json = await storage.getItem(SNAPSHOT_KEY);
  const snapshot: WidgetSnapshot | null = json === null ? null : JSON.parse(json);
  return snapshot?.formatVersion === SIGNED_OUT_SNAPSHOT.formatVersion ? snapshot : SIGNED_OUT_SNAPSHOT;
}

/** A null `listId` makes the widget show the most recently changed list. */
export function saveWidgetListId(widgetId: number, listId: string | null): Promise<void> {
  const key = getListIdKey(widgetId);
  return listId === null ? storage.removeItem(key) : storage.setItem(key, listId);
}

export async function loadListWidget({ widgetId }: WidgetInfo) {
  const [snapshot, listId] = await Promise.all([readWidgetSnapshot(), storage.getItem(getListIdKey(widgetId))]);
  return createListWidget(selectWidgetContent(snapshot, listId));
}

/** Runs without a screen when the launcher adds, resizes, refreshes or removes a widget. */
export async function handleWidgetTask({ widgetAction, widgetInfo, renderWidget }: WidgetTaskHandlerProps) {
  if (widgetAction === 'WIDGET_DELETED') await saveWidgetListId(widgetInfo.widgetId, null);
  else renderWidget(await loadListWidget(widgetInfo));
}

export const widgetPublisher: WidgetPublisher = {
  async publishSnapshot(snapshot) {
    await storage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: loadListWidget });
  },
};
