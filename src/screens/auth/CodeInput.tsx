import clsx from 'clsx';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  hasError: boolean;
}

/** One box per digit, under a single transparent input so that paste and autofill work. */
export function CodeInput({ code, onChange, hasError }: CodeInputProps) {
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const idleClassName = index === code.length ? 'border-2 border-primary' : 'border border-borderStrong';
          return (
            <View
              key={index}
              className={clsx(
                'h-16 flex-1 items-center justify-center rounded-field bg-surface',
                hasError ? 'border border-danger' : idleClassName,
              )}
            >
              <AppText variant="title">{code[index]}</AppText>
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        // iOS delivers no touches to a view whose opacity is below 0.01.
        style={[StyleSheet.absoluteFill, { color: 'transparent', opacity: 0.02 }]}
      />
    </View>
  );
}
