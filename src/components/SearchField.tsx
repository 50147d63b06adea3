import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, query, onChange, autoFocus }: SearchFieldProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={query}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      trailing={
        query !== '' && (
          <View className="-mr-3">
            <IconButton
              icon={X}
              label="Clear search"
              color="textSecondary"
              hasBackground={false}
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}
