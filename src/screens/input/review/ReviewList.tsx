import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ConflictCard } from '../../../components/lists/ConflictCard';
import { RowFrame } from '../../../components/lists/RowFrame';
import { SectionTitle } from '../../../components/SectionTitle';
import { useItemPreviews } from '../../../hooks/input/useReviewQueries';
import { describeConflicts } from '../../../utils/conflicts';
import { capitalize } from '../../../utils/text';
import { DishHeader } from './DishHeader';
import { EditItemSheet } from '../../../components/lists/EditItemSheet';
import { NoteRow } from './NoteRow';
import { getReviewEntries, type ReviewEntry } from './reviewEntries';
import { ReviewItemRow } from './ReviewItemRow';
import { getProposedItems } from './reviewItems';
import {
  convertItemToDish,
  editItem,
  getScaledIngredient,
  getSelectionWhenChecked,
  updateDish,
  updateItem,
  type ReviewItem,
  type ReviewState,
} from './reviewState';

interface ReviewListProps {
  listId: string;
  state: ReviewState;
  onUpdate: (update: (state: ReviewState) => ReviewState) => void;
  onAnswerConflict: (item: ReviewItem, isKept: boolean) => void;
  /** Rows that the reviewed items replace rather than join. */
  replacedItemIds: string[];
  header: ReactElement | null;
}

export function ReviewList({ listId, state, onUpdate, onAnswerConflict, replacedItemIds, header }: ReviewListProps) {
  const [editedItem, setEditedItem] = useState<ReviewItem | null>(null);
  const previewByKey = useItemPreviews(listId, getProposedItems(state)).data;

  function getPreview({ key }: ReviewItem) {
    const preview = previewByKey?.[key];
    return preview?.existingRow && replacedItemIds.includes(preview.existingRow.rowId)
      ? { ...preview, existingRow: null }
      : preview;
  }

  function selectItem(item: ReviewItem, isSelected: boolean) {
    const selection = isSelected ? getSelectionWhenChecked(item) : 'deselected';
    onUpdate(current => updateItem(current, item.key, { selection }));
  }

  function renderContent(entry: ReviewEntry) {
    switch (entry.type) {
      case 'conflict':
        return (
          <ConflictCard
            item={entry.item.ingredient}
            title={<AppText variant="item">{capitalize(entry.item.ingredient.name)}</AppText>}
            reason={describeConflicts(entry.item.ingredient.conflicts)}
            onAnswer={isKept => onAnswerConflict(entry.item, isKept)}
          />
        );
      case 'dishHeader':
        return (
          <DishHeader
            key={entry.key}
            reviewDish={entry.reviewDish}
            proposedNames={state.proposedNames}
            onUpdate={onUpdate}
          />
        );
      case 'sectionTitle':
        return <SectionTitle title={entry.title} />;
      case 'staples': {
        const onPress = () => onUpdate(current => updateDish(current, entry.dishKey, { areStaplesShown: true }));
        const names = entry.names.join(', ');
        return (
          <NoteRow
            text={`You probably have: ${names}`}
            color="textSecondary"
            action={{ label: 'Review', accessibleName: `Review ${names}`, onPress }}
          />
        );
      }
      case 'omitted': {
        const { name, conflicts } = entry.item.ingredient;
        const onPress = () =>
          onUpdate(current => updateItem(current, entry.key, { isOmitted: false, selection: 'selected' }));
        return (
          <NoteRow
            text={`Left out ${name}. ${describeConflicts(conflicts)}`}
            color="danger"
            action={{ label: 'Keep anyway', accessibleName: `Keep anyway: ${name}`, onPress }}
          />
        );
      }
      case 'item':
        return (
          <ReviewItemRow
            item={entry.item}
            ingredient={getScaledIngredient(state, entry.item)}
            preview={getPreview(entry.item)}
            onSelect={isSelected => selectItem(entry.item, isSelected)}
            onEdit={() => setEditedItem(entry.item)}
            onConvertToDish={() => onUpdate(current => convertItemToDish(current, entry.item))}
          />
        );
    }
  }

  function renderEntry({ item: entry }: { item: ReviewEntry }) {
    if (!('isFirst' in entry)) return renderContent(entry);
    return (
      <RowFrame isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderContent(entry)}
      </RowFrame>
    );
  }

  return (
    <>
      <FlashList
        data={getReviewEntries(state)}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 }}
      />
      {editedItem && (
        <EditItemSheet
          initialValues={getScaledIngredient(state, editedItem)}
          onClose={() => setEditedItem(null)}
          onSave={edit => {
            onUpdate(current => editItem(current, editedItem, edit));
            setEditedItem(null);
          }}
        />
      )}
    </>
  );
}
