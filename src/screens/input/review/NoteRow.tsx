import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import type { ColorToken } from '../../../theme/colors';

interface NoteRowProps {
  text: string;
  color: ColorToken;
  action: { label: string; accessibleName: string; onPress: () => void };
}

/** A card row about ingredients that are not being added, with the action that brings them back. */
export function NoteRow({ text, color, action }: NoteRowProps) {
  return (
    <View className="min-h-14 flex-row items-center pl-4">
      <AppText variant="caption" color={color} className="flex-1 py-2.5">
        {text}
      </AppText>
      <Button {...action} variant="link" isCompact />
    </View>
  );
}
