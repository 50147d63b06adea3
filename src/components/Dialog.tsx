import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeColors } from '../theme/useThemeColors';
import { AppText } from './AppText';

const FADE_DURATION_MS = 160;

interface DialogProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  picture?: ReactNode;
  children: ReactNode;
}

/** A centred modal for one question. */
export function Dialog({ isVisible, onClose, title, picture, children }: DialogProps) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const durationMs = useReducedMotion() ? 1 : FADE_DURATION_MS;
  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      avoidKeyboard
      statusBarTranslucent
      style={{ margin: 20, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="max-h-full overflow-hidden rounded-sheet border border-border bg-background">
        <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerClassName="gap-3 p-6">
          {picture}
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}
