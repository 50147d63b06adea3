import { StackActions, useNavigation } from '@react-navigation/native';
import pluralize from 'pluralize';
import { Keyboard } from 'react-native';
import { showToast } from '../../components/Toast';
import { useDrafts } from '../../contexts/DraftContext';
import { useSyncEngine } from '../../contexts/SyncContext';
import type { TextReviewParams } from '../../navigation/types';
import { useIsListOnScreen } from '../../navigation/useIsListOnScreen';
import { groupBy } from '../../utils/groupBy';
import { createPlainItems } from '../../utils/plainItems';
import { combineReviews, getShortcutAction, type ParsedShortcutRequest } from '../../utils/shortcuts';
import { capitalize } from '../../utils/text';
import { useDirectAddition } from '../input/useDirectAddition';
import { useResolveTargetList } from './useResolveTargetList';

/** Returns a function that adds each request's items or opens Parse review, once for each list. */
export function useApplyShortcutRequests(): (requests: ParsedShortcutRequest[]) => void {
  const navigation = useNavigation();
  const { selectors, store } = useSyncEngine();
  const { addItems, addParsedItem } = useDirectAddition();
  const { prependToDraft } = useDrafts();
  const resolveTargetList = useResolveTargetList();
  const isListOnScreen = useIsListOnScreen();

  function reportAddition(listId: string, itemIds: string[]) {
    const list = selectors.selectList(store.getState(), listId);
    if (!list || isListOnScreen(listId)) return;
    // A pending row is announced by its notification.
    const addedRows = list.rows.filter(row => !row.isPending && row.itemIds.some(id => itemIds.includes(id)));
    if (!addedRows[0]) return;
    const subject = addedRows.length === 1 ? capitalize(addedRows[0].name) : pluralize('item', addedRows.length, true);
    showToast(`${subject} added to ${list.name}`, {
      label: 'Show',
      onPress: () => navigation.navigate('ListDetail', { listId }, { pop: true }),
    });
  }

  /** Screens are pushed, so that work in progress stays beneath them. The text stays in the field until it is added. */
  function openReview(listId: string, review: TextReviewParams) {
    prependToDraft(listId, review.text);
    Keyboard.dismiss();
    if (!isListOnScreen(listId)) navigation.dispatch(StackActions.push('ListDetail', { listId }));
    navigation.dispatch(StackActions.push('ParseReview', { listId, ...review }));
  }

  function applyToList(listId: string, requests: ParsedShortcutRequest[]) {
    const itemIds: string[] = [];
    const reviews: TextReviewParams[] = [];
    for (const { text, result } of requests) {
      const action = getShortcutAction(result);
      if (action.type === 'review') reviews.push({ text, result: action.result });
      else if (action.type === 'addItem') itemIds.push(...addParsedItem(listId, action.item));
      else itemIds.push(...addItems(listId, createPlainItems(text)));
    }
    if (reviews.length > 0) openReview(listId, combineReviews(reviews));
    else reportAddition(listId, itemIds);
  }

  return requests => {
    for (const [listId, listRequests] of groupBy(requests, request => resolveTargetList({ id: request.listId }))) {
      applyToList(listId, listRequests);
    }
  };
}
