import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_LIST_NAME_LENGTH } from '../../utils/limits';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface ListNameSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  initialName: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
  /** Further fields. */
  children?: ReactNode;
}

/** Keeps a typed name when it is dismissed, so that opening it again loses nothing. */
export function ListNameSheet({ initialName, submitLabel, onSubmit, children, ...sheetProps }: ListNameSheetProps) {
  const [typedName, setTypedName] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const name = typedName ?? initialName;
  const isBlank = name.trim() === '';

  function submitName() {
    // A second press can arrive while the sheet is closing.
    if (!sheetProps.isVisible) return;
    setHasSubmitted(isBlank);
    if (isBlank) return;
    setTypedName(null);
    sheetProps.onClose();
    onSubmit(name.trim());
  }

  return (
    <Sheet {...sheetProps}>
      <View className="gap-4">
        <TextField
          label="List name"
          placeholder="Weekend barbecue"
          defaultValue={name}
          onChangeText={setTypedName}
          onSubmitEditing={submitName}
          error={hasSubmitted && isBlank ? 'Give the list a name.' : null}
          maxLength={MAX_LIST_NAME_LENGTH}
          returnKeyType="done"
          autoFocus
          selectTextOnFocus
        />
        {children}
        <Button label={submitLabel} onPress={submitName} />
      </View>
    </Sheet>
  );
}
