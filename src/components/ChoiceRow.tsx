import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { CheckMark } from './Checkbox';
import { Tappable } from './Tappable';

interface ChoiceRowProps {
  role: 'checkbox' | 'radio';
  title: string;
  isChecked: boolean;
  onPress: () => void;
  /** Shown beneath the title. */
  children?: ReactNode;
}

/** A row of a `RowCard` that is itself a check box or a radio button. */
export function ChoiceRow({ role, title, isChecked, onPress, children }: ChoiceRowProps) {
  return (
    <Tappable
      role={role}
      label={title}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className="min-h-[56px] flex-row items-center gap-3 px-4 py-3"
    >
      <CheckMark isChecked={isChecked} />
      <View className="flex-1 gap-1.5">
        <AppText variant="item">{title}</AppText>
        {children}
      </View>
    </Tappable>
  );
}
