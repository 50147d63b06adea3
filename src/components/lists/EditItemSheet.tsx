import { useState } from 'react';
import { View } from 'react-native';
import { DISCARD_CONFIRMATION, useConfirm } from '../../contexts/ConfirmContext';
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
  const confirm = useConfirm();
  const [isVisible, setIsVisible] = useState(true);
  // A sheet that is still sliding out cannot be presented again, so "Keep editing" mounts a new one.
  const [sheetKey, setSheetKey] = useState(0);
  const [name, setName] = useState(initialValues.name);
  const [amountFields, setAmountFields] = useState(() => toAmountFields(initialValues));
  const [note, setNote] = useState(initialValues.note ?? '');
  const amount = readAmountFields(amountFields);
  const isNameMissing = name.trim() === '';

  function saveItem() {
    if (amount) onSave({ ...amount, name: name.trim(), note: note.trim() || null });
  }

  async function handleDismiss() {
    const hasTypedText =
      name !== initialValues.name ||
      note !== (initialValues.note ?? '') ||
      amountFields.quantityText !== toAmountFields(initialValues).quantityText;
    setIsVisible(false);
    if (!hasTypedText || (await confirm(DISCARD_CONFIRMATION))) return onClose();
    setSheetKey(sheetKey + 1);
    setIsVisible(true);
  }

  return (
    <Sheet key={sheetKey} isVisible={isVisible} title="Edit item" onClose={handleDismiss}>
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
