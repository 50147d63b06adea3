import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import clsx from 'clsx';
import { useContext, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../theme/typography';
import { useThemeColors } from '../theme/useThemeColors';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconComponent } from './Icon';
import { IsInSheetContext } from './Sheet';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps `label` as the accessible name only, for search fields and table cells. */
  isLabelHidden?: boolean;
  icon?: IconComponent;
  trailing?: ReactNode;
  error?: string | null;
  hint?: string;
  onBlur?: () => void;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  error,
  hint,
  onBlur,
  className,
  style,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet follows the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const idleBorderClassName = isFocused ? 'border-primary' : 'border-borderStrong';

  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && <AppText variant="captionStrong">{label}</AppText>}
      <View
        className={clsx(
          'min-h-[52px] flex-row items-center gap-2 rounded-field border bg-surface px-3.5',
          error ? 'border-danger' : idleBorderClassName,
        )}
      >
        {icon && <Icon icon={icon} color="textSecondary" size={18} />}
        <Input
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            TEXT_STYLES.field,
            { flex: 1, minWidth: 0, paddingVertical: 14, paddingHorizontal: 0, color: colors.textPrimary },
            style,
          ]}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
