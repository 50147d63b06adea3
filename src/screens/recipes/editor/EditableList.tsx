import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Tappable } from '../../../components/Tappable';
import { showToast } from '../../../components/Toast';
import { moveElement } from '../../../utils/recipes/recipeForm';
import { RecipeSectionHeader } from '../RecipeSectionHeader';

export type FieldsUpdater<Field> = (update: (fields: Field[]) => Field[]) => void;

interface EditableListProps<Field> {
  title: string;
  addLabel: string;
  fields: Field[];
  onChange: FieldsUpdater<Field>;
  createField: () => Field;
  isBlank: (field: Field) => boolean;
  /** A field with an error stays open. */
  hasError?: (field: Field) => boolean;
  error?: string;
  /** Names the field in accessible labels. */
  getLabel: (field: Field, index: number) => string;
  renderSummary: (field: Field, index: number) => ReactNode;
  renderInputs: (field: Field, index: number, onChangeField: (field: Field) => void) => ReactNode;
}

/** Rows that open one at a time for editing, and that can be added, removed and reordered. */
export function EditableList<Field extends { key: string }>(props: EditableListProps<Field>) {
  const { title, addLabel, fields, onChange, isBlank, getLabel, renderSummary, error } = props;
  const [openKey, setOpenKey] = useState<string | null>(null);
  const [isReordering, setIsReordering] = useState(false);

  function openField(key: string | null) {
    onChange(current => current.filter(field => !isBlank(field)));
    setOpenKey(key);
  }

  function addField() {
    const field = props.createField();
    openField(field.key);
    onChange(current => [...current, field]);
  }

  function changeField(changed: Field) {
    // Correcting a field that an error opened must not close it.
    setOpenKey(changed.key);
    onChange(current => current.map(field => (field.key === changed.key ? changed : field)));
  }

  function removeField(removed: Field, index: number) {
    onChange(current => current.filter(field => field.key !== removed.key));
    const restoreField = () => onChange(current => moveElement([...current, removed], current.length, index));
    if (!isBlank(removed)) showToast(`Removed ${getLabel(removed, index)}`, { label: 'Undo', onPress: restoreField });
  }

  function toggleReordering() {
    openField(null);
    setIsReordering(!isReordering);
  }

  function renderField(field: Field, index: number) {
    const label = getLabel(field, index);
    const moveBy = (offset: number) => onChange(current => moveElement(current, index, index + offset));
    if (isReordering) {
      return (
        <View key={field.key} className="flex-row items-center pl-4 pr-1">
          {renderSummary(field, index)}
          <IconButton
            icon={ArrowUp}
            label={`Move ${label} up`}
            hasBackground={false}
            isDisabled={index === 0}
            onPress={() => moveBy(-1)}
          />
          <IconButton
            icon={ArrowDown}
            label={`Move ${label} down`}
            hasBackground={false}
            isDisabled={index === fields.length - 1}
            onPress={() => moveBy(1)}
          />
        </View>
      );
    }
    if (field.key !== openKey && !props.hasError?.(field)) {
      return (
        <Tappable
          key={field.key}
          label={`Edit ${label}`}
          onPress={() => openField(field.key)}
          className="flex-row items-center gap-2 px-4"
        >
          {renderSummary(field, index)}
          <Icon icon={Pencil} color="textSecondary" size={16} />
        </Tappable>
      );
    }
    return (
      <View key={field.key} className="gap-3 bg-surfaceMuted px-4 pb-2 pt-3.5">
        {props.renderInputs(field, index, changeField)}
        <View className="-mx-3 -mt-1 flex-row justify-between">
          <Button
            label="Remove"
            accessibleName={`Remove ${label}`}
            variant="dangerLink"
            icon={Trash}
            isCompact
            onPress={() => removeField(field, index)}
          />
          <Button
            label="Done"
            accessibleName={`Done editing ${label}`}
            variant="link"
            isCompact
            onPress={() => openField(null)}
          />
        </View>
      </View>
    );
  }

  return (
    <>
      <RecipeSectionHeader title={title}>
        {(isReordering || fields.length > 1) && (
          <Button
            label={isReordering ? 'Done' : 'Reorder'}
            accessibleName={`${isReordering ? 'Done reordering' : 'Reorder'} ${title.toLowerCase()}`}
            variant="link"
            isCompact
            onPress={toggleReordering}
          />
        )}
      </RecipeSectionHeader>
      <RowCard>
        {fields.map(renderField)}
        {!isReordering && <Button label={addLabel} variant="link" icon={Plus} onPress={addField} />}
      </RowCard>
      {error ? <FieldError message={error} className="mt-1.5" /> : null}
    </>
  );
}
