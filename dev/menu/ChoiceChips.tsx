import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../src/components/Chip';

interface ChoiceChipsProps<Value extends string> {
  choices: readonly { value: Value; label: string }[];
  initialValue: Value;
  onChange: (value: Value) => void;
}

/** Sets one property of a stand-in. */
export function ChoiceChips<Value extends string>({ choices, initialValue, onChange }: ChoiceChipsProps<Value>) {
  const [selectedValue, setSelectedValue] = useState(initialValue);
  return (
    <View className="flex-row flex-wrap gap-2">
      {choices.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === selectedValue}
          onPress={() => {
            setSelectedValue(value);
            onChange(value);
          }}
        />
      ))}
    </View>
  );
}
