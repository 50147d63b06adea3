import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAiConsent } from '../../contexts/AiConsentContext';
import { useDrafts } from '../../contexts/DraftContext';
import { getErrorMessage, getErrorStatus } from '../../services/apiErrors';
import type { ParseResultDto } from '../../services/generated';
import { MAX_TEXT_LENGTH } from '../../utils/limits';
import { findDirectItem, isEmptyResult } from '../../utils/parsedItems';
import { createPlainItems } from '../../utils/plainItems';
import { useIsOffline } from '../lists/useSyncStatus';
import { useDirectAddition } from './useDirectAddition';
import { useParseText } from './useParseText';

const TEXT_TOO_LONG_MESSAGE = 'That’s more than 20,000 characters. Add it in smaller parts.';

/** Takes the text in a list's field to the list: directly, through Parse review, or as plain items. */
export function useSubmitDraft(listId: string) {
  const navigation = useNavigation();
  const { addItems, addParsedItem } = useDirectAddition();
  const { getDraft, removeFromDraft } = useDrafts();
  const { requestConsentOnce } = useAiConsent();
  const { parse, isParsing, abortParse } = useParseText();
  const isOffline = useIsOffline();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isSubmittingRef = useRef(false);

  function addPlainItems(text: string) {
    addItems(listId, createPlainItems(text));
    removeFromDraft(listId, text);
  }

  function handleResult(text: string, result: ParseResultDto) {
    const directItem = findDirectItem(result);
    if (directItem) {
      addParsedItem(listId, directItem);
      removeFromDraft(listId, text);
    } else if (isEmptyResult(result)) {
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
    const text = getDraft(listId);
    if (text.trim() === '' || isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setErrorMessage(null);
    await submitText(text).finally(() => (isSubmittingRef.current = false));
  }

  return { submitDraft, isParsing, skipParse: abortParse, errorMessage, clearError: () => setErrorMessage(null) };
}
