import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { PINNED_MAX_FONT_SCALE } from '../../components/FontScaleLimit';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { TEXT_STYLES } from '../../theme/typography';
import { useThemeColors } from '../../theme/useThemeColors';

const FIELD_LABEL = 'Add items, dishes or meals';

interface ComposerFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  isBusy: boolean;
  autoFocus: boolean;
  /** Shown instead of the submit button while the field is empty. */
  idleButton: ReactNode;
}

export function ComposerField({ text, onChangeText, onSubmit, isBusy, autoFocus, idleButton }: ComposerFieldProps) {
  const colors = useThemeColors();
  const isNarrow = useIsNarrowWindow();
  return (
    <View className="flex-row items-end gap-2">
      <View className="min-h-12 flex-1 justify-center rounded-3xl border border-borderStrong bg-surface">
        <TextInput
          aria-label={FIELD_LABEL}
          placeholder={isNarrow ? 'Add items' : FIELD_LABEL}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          // A single-line input would join the lines of a pasted list.
          multiline
          autoFocus={autoFocus}
          submitBehavior="submit"
          enterKeyHint="send"
          style={[
            TEXT_STYLES.field,
            { maxHeight: 120, paddingHorizontal: 18, paddingTop: 12, paddingBottom: 12, color: colors.textPrimary },
          ]}
        />
      </View>
      {text === '' ? (
        idleButton
      ) : (
        <Tappable
          label="Add to list"
          onPress={onSubmit}
          aria-busy={isBusy}
          className="h-12 w-12 items-center justify-center rounded-full bg-primary"
        >
          {isBusy ? (
            <ActivityIndicator color={colors.onPrimary} aria-label="Reading" />
          ) : (
            <Icon icon={ArrowUp} color="onPrimary" size={22} />
          )}
        </Tappable>
      )}
    </View>
  );
}
