import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { capitalize } from '../../../utils/text';

interface EntryFieldProps {
  label: string;
  placeholder: string;
  entries: string[];
  text: string;
  onChangeText: (text: string) => void;
  onAdd: () => void;
  onRemove: (entry: string) => void;
}

/** A text field whose submitted entries become removable chips. */
export function EntryField({ label, placeholder, entries, text, onChangeText, onAdd, onRemove }: EntryFieldProps) {
  return (
    <View className="gap-2.5">
      <TextField
        label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onAdd}
        submitBehavior="submit"
        autoCapitalize="none"
        returnKeyType="done"
        trailing={
          text.trim() !== '' && (
            <IconButton icon={Plus} label={`Add ${text}`} color="primary" hasBackground={false} onPress={onAdd} />
          )
        }
      />
      {entries.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {entries.map(entry => (
            <Chip
              key={entry}
              label={capitalize(entry)}
              accessibleName={`Remove ${entry}`}
              trailing={<Icon icon={X} color="textSecondary" size={15} />}
              onPress={() => onRemove(entry)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
