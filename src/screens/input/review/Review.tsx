import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import pluralize from 'pluralize';
import { useRef, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CheckPackNote } from '../../../components/CheckPackNote';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenFooter } from '../../../components/Screen';
import { useSyncActions } from '../../../contexts/SyncContext';
import type { ParseResultDto } from '../../../services/generated';
import { getItemsToAdd } from './reviewItems';
import { ReviewList } from './ReviewList';
import { createReviewState, updateItem, type ReviewItem, type ReviewState } from './reviewState';

interface ReviewProps {
  listId: string;
  result: ParseResultDto;
  replacedItemIds?: string[];
  /** Called after the items were added; it leaves the screen. */
  onCompleted: () => void;
}

export function Review({ listId, result, replacedItemIds = [], onCompleted }: ReviewProps) {
  const navigation = useNavigation();
  const actions = useSyncActions();
  const [state, setState] = useState(() => createReviewState(result));
  const isCompletedRef = useRef(false);
  const selectedCount = state.items.filter(item => item.selection === 'selected').length;
  const unplannedMessage = `We couldn’t find ${pluralize('more meal', result.unplannedMealCount, true)} to suit everyone.`;

  function completeReview(finalState: ReviewState) {
    // The button stays on screen during the transition, where a second tap would add everything again.
    if (isCompletedRef.current) return;
    isCompletedRef.current = true;
    const itemIds = actions.addItems(listId, getItemsToAdd(finalState));
    actions.removeItems(listId, replacedItemIds);
    actions.announceAddition(listId, itemIds, replacedItemIds);
    onCompleted();
  }

  function answerConflict({ key }: ReviewItem, isKept: boolean) {
    const nextState = updateItem(state, key, { selection: isKept ? 'selected' : 'deselected' });
    if (state.items.length === 1) completeReview(nextState);
    else setState(nextState);
  }

  if (state.items.length === 0 && state.dishes.length === 0) {
    return (
      <EmptyState
        illustration="basket"
        title="Nothing to add"
        message={
          result.unplannedMealCount > 0 ? `${unplannedMessage} Try naming a dish.` : 'Go back and say what you need.'
        }
      >
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  return (
    <>
      <ReviewList
        listId={listId}
        state={state}
        onUpdate={setState}
        onAnswerConflict={answerConflict}
        replacedItemIds={replacedItemIds}
        header={result.unplannedMealCount > 0 ? <Banner icon={Info} message={unplannedMessage} /> : null}
      />
      <ScreenFooter>
        <CheckPackNote />
        <Button
          label={selectedCount === 0 ? 'Add items' : `Add ${pluralize('item', selectedCount, true)}`}
          isDisabled={selectedCount === 0}
          onPress={() => completeReview(state)}
        />
      </ScreenFooter>
    </>
  );
}
