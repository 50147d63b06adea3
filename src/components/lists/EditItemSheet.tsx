import { useState } from 'react';
import { View } from 'react-native';
import type { ParsedIngredientDto } from '../../services/generated';
import { AmountFields, readAmountFields, toAmountFields } from '../AmountFields';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { MAX_ITEM_TEXT_LENGTH, MAX_NOTE_LENGTH } from '../../utils/limits';

export type ItemEdit = Pick<ParsedIngredientDto, 'name' | 'quantity' | 'unit' | 'note'>;

interface EditItemSheetProps {
  initialValues: ItemEdit;
  onSave: (edit: ItemEdit) => void;
  onClose: () => void;
}

export function EditItemSheet({ initialValues, onSave, onClose }: EditItemSheetProps) {
  const [name, setName] = useState(initialValues.name);
  const [amountFields, setAmountFields] = useState(() => toAmountFields(initialValues));
  const [note, setNote] = useState(initialValues.note ?? '');
  const amount = readAmountFields(amountFields);
  const isNameMissing = name.trim() === '';

  function saveItem() {
    if (amount) onSave({ ...amount, name: name.trim(), note: note.trim() || null });
  }

  return (
    <Sheet isVisible title="Edit item" onClose={onClose}>
      <View className="gap-3">
        <TextField
          label="Name"
          value={name}
          onChangeText={setName}
          maxLength={MAX_ITEM_TEXT_LENGTH}
          error={isNameMissing ? 'Enter a name.' : null}
        />
        <AmountFields fields={amountFields} onChange={setAmountFields} />
        <TextField
          label="Note"
          value={note}
          onChangeText={setNote}
          maxLength={MAX_NOTE_LENGTH}
          placeholder="Ripe ones, any brand…"
        />
        <Button label="Save" onPress={saveItem} isDisabled={isNameMissing || !amount} />
      </View>
    </Sheet>
  );
}
