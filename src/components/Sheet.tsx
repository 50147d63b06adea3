import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { Tappable } from './Tappable';
import { AppText } from './AppText';

export const IsInSheetContext = createContext(false);

interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** The accessible name, shown as a heading unless `isTitleHidden`. */
  title: string;
  isTitleHidden?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Dismiss" />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-sheet bg-background" />;
}

/** A bottom sheet as tall as its content. Its content is rendered in a portal, outside the screen's route context. */
export function Sheet({ isVisible, onClose, title, isTitleHidden = false, children }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  useHardwareBack(isVisible, onClose);

  useEffect(() => {
    if (isVisible === isPresentedRef.current) return;
    isPresentedRef.current = isVisible;
    Keyboard.dismiss();
    if (isVisible) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isVisible]);

  function handleDismiss() {
    // A dismissal that `isVisible` caused must not close the sheet that the caller opened next.
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + 16}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <Tappable label="Close" onPress={onClose} className="z-10 -mb-4 h-11 w-24 items-center self-center pt-3">
            <View className="h-1 w-10 rounded-full bg-borderStrong opacity-50" />
          </Tappable>
          {!isTitleHidden && (
            <AppText variant="title" role="heading" className="px-1 pb-3">
              {title}
            </AppText>
          )}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
