import type { ComponentProps } from 'react';
import { TextField } from '../../components/TextField';
import { MAX_NAME_LENGTH } from './names';

interface NameFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  /** After a submit attempt, a blank name shows its error. */
  isSubmitted: boolean;
}

/** The name of a user, a person or a household. */
export function NameField({ isSubmitted, error, ...fieldProps }: NameFieldProps) {
  return (
    <TextField
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      error={isSubmitted && !fieldProps.value.trim() ? 'Enter a name.' : error}
      {...fieldProps}
    />
  );
}
