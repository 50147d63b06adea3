import Mic from 'lucide-react-native/icons/mic';
import { useRef } from 'react';
import { View, type PointerEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../../components/Icon';
import { showToast } from '../../../components/Toast';
import type { SpeechInput } from '../../../hooks/input/useSpeechInput';

const LOCK_DISTANCE = 64;
const CANCEL_DISTANCE = 88;
const MIN_HOLD_DURATION_MS = 350;

/** Hold to talk: release to finish, slide up to lock, slide left to cancel. */
export function MicButton({ speech }: { speech: SpeechInput }) {
  // Null once the touch has locked or cancelled, so that its release does nothing.
  const holdStartMsRef = useRef<number>(null);

  function startHandsFree() {
    holdStartMsRef.current = null;
    if (speech.phase === 'holding') speech.lockListening();
    else speech.startListening('locked');
  }

  const gesture = Gesture.Pan()
    .withTestId('mic')
    .minDistance(0)
    .runOnJS(true)
    .onBegin(() => {
      holdStartMsRef.current = speech.availability === 'available' ? Date.now() : null;
      speech.startListening('holding');
    })
    .onUpdate(({ translationX, translationY }) => {
      if (holdStartMsRef.current === null) return;
      const isCancelling = translationX < -CANCEL_DISTANCE;
      if (!isCancelling && translationY > -LOCK_DISTANCE) return;
      holdStartMsRef.current = null;
      if (isCancelling) speech.cancelListening();
      else speech.lockListening();
    })
    .onEnd((_event, isReleased) => {
      if (isReleased || holdStartMsRef.current === null) return;
      holdStartMsRef.current = null;
      speech.interruptListening();
    })
    .onFinalize(() => {
      if (holdStartMsRef.current === null) return;
      const holdDurationMs = Date.now() - holdStartMsRef.current;
      holdStartMsRef.current = null;
      if (holdDurationMs >= MIN_HOLD_DURATION_MS) return void speech.finishListening();
      speech.cancelListening();
      showToast('Hold the mic while you talk.', {
        label: 'Hands-free',
        onPress: () => speech.startListening('locked'),
      });
    });

  // A keyboard's Enter sends a click without a pointer. React Native's ViewProps type omits `onClick`.
  const keyboardProps = { onClick: ({ nativeEvent }: PointerEvent) => !nativeEvent.pointerType && startHandsFree() };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label="Add by voice"
        accessibilityActions={[{ name: 'activate', label: 'Start listening' }]}
        onAccessibilityAction={startHandsFree}
        onAccessibilityTap={startHandsFree}
        focusable
        {...keyboardProps}
        collapsable={false}
        className="h-12 w-12 items-center justify-center rounded-full bg-primary"
      >
        <Icon icon={Mic} color="onPrimary" size={22} />
      </View>
    </GestureDetector>
  );
}
