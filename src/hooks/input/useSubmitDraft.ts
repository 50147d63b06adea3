import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '../../components/Toast';
import { useAiConsent } from '../../contexts/AiConsentContext';
import { useDraftActions } from '../../contexts/DraftContext';
import { useSyncEngine } from '../../contexts/SyncContext';
import { getErrorMessage, getErrorStatus } from '../../services/apiErrors';
import type { ParsedItemDto, ParseResultDto } from '../../services/generated';
import type { NewItem } from '../../sync/types';
import { MAX_TEXT_LENGTH } from '../../utils/limits';
import { findDirectItem, toNewItem } from '../../utils/parsedItems';
import { createPlainItems } from '../../utils/plainItems';
import { capitalize } from '../../utils/text';
import { useIsOffline } from '../lists/useSyncStatus';
import { useParseText } from './useParseText';

const TEXT_TOO_LONG_MESSAGE = 'That’s more than 20,000 characters. Add it in smaller parts.';

/** Takes the text in a list's field to the list: directly, through Parse review, or as plain items. */
export function useSubmitDraft(listId: string) {
  const navigation = useNavigation();
  const { actions, selectors, store } = useSyncEngine();
  const { getDraft, removeFromDraft } = useDraftActions(listId);
  const { requestConsentOnce } = useAiConsent();
  const { parse, isParsing, abortParse } = useParseText();
  const isOffline = useIsOffline();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isSubmittingRef = useRef(false);

  function addToList(items: NewItem[]) {
    actions.announceAddition(listId, actions.addItems(listId, items));
  }

  function addPlainItems(text: string) {
    addToList(createPlainItems(text));
    removeFromDraft(text);
  }

  function addDirectItem(item: ParsedItemDto) {
    const rows = selectors.selectList(store.getState(), listId)?.rows ?? [];
    const existingRow = rows.find(row => !row.checked && row.mergeKey === item.mergeKey);
    if (!existingRow || item.quantity !== null || item.note !== null) return addToList([toNewItem(item)]);
    // A row without an amount stands for one, but adds nothing to a sum.
    const quantity = existingRow.amounts.length === 0 ? 2 : 1;
    showToast(`Already on the list: ${capitalize(existingRow.name)}`, {
      label: 'Add one more',
      onPress: () => addToList([toNewItem({ ...item, quantity })]),
    });
  }

  function handleResult(text: string, result: ParseResultDto) {
    const directItem = findDirectItem(result);
    if (directItem) {
      addDirectItem(directItem);
      removeFromDraft(text);
    } else if (result.items.length + result.dishes.length + result.unplannedMealCount === 0) {
      setErrorMessage('We didn’t find anything to add in that.');
    } else {
      Keyboard.dismiss();
      navigation.navigate('ParseReview', { listId, text, result });
    }
  }

  function handleParseError(text: string, error: unknown) {
    if (getErrorStatus(error) === 400) setErrorMessage(getErrorMessage(error));
    else addPlainItems(text);
  }

  async function submitText(text: string) {
    if (text.length > MAX_TEXT_LENGTH) return setErrorMessage(TEXT_TOO_LONG_MESSAGE);
    if (isOffline || !(await requestConsentOnce())) return addPlainItems(text);
    await parse(text).then(
      result => handleResult(text, result),
      error => handleParseError(text, error),
    );
  }

  async function submitDraft() {
    const text = getDraft();
    if (text.trim() === '' || isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setErrorMessage(null);
    await submitText(text).finally(() => (isSubmittingRef.current = false));
  }

  return { submitDraft, isParsing, skipParse: abortParse, errorMessage, clearError: () => setErrorMessage(null) };
}
