import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { getErrorMessage } from '../../services/apiErrors';
import { NameField } from './NameField';

interface RenameFormProps {
  label: string;
  initialName: string;
  saveName: (name: string) => Promise<unknown>;
  onClose: () => void;
}

function RenameForm({ label, initialName, saveName, onClose }: RenameFormProps) {
  const [name, setName] = useState(initialName);
  const save = useMutation({ mutationFn: saveName, onSuccess: onClose });
  const submitName = () => save.mutate(name);
  return (
    <View className="gap-3">
      <NameField
        label={label}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        isSubmitted={save.isError}
        error={save.error && getErrorMessage(save.error)}
      />
      <Button label="Save" onPress={submitName} isLoading={save.isPending} />
    </View>
  );
}

export function RenameSheet({
  isVisible,
  title,
  ...formProps
}: RenameFormProps & { isVisible: boolean; title: string }) {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={formProps.onClose}>
      <RenameForm {...formProps} />
    </Sheet>
  );
}
