import Trash from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../components/Icon';
import { SPRING } from '../../theme/effects';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 110;
/** Adds the distance that the row would travel in this time at its release velocity. */
const PROJECTION_SECONDS = 0.08;
const EXIT_DURATION_MS = 150;

interface SwipeToDeleteProps {
  /** Resets the offset when the list recycles this view for another row. */
  rowId: string;
  isEnabled: boolean;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ rowId, isEnabled, onDelete, children }: SwipeToDeleteProps) {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  // Mounting the background only for a swipe keeps an SVG and an animated view out of every other row.
  const [swipedRowId, setSwipedRowId] = useState<string | null>(null);
  useLayoutEffect(() => offsetX.set(0), [offsetX, rowId]);

  const pan = Gesture.Pan()
    .withTestId(`swipe-${rowId}`)
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE / 2, ACTIVATION_DISTANCE / 2])
    .onStart(() => scheduleOnRN(setSwipedRowId, rowId))
    .onUpdate(event => offsetX.set(Math.min(0, event.translationX)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationX + event.velocityX * PROJECTION_SECONDS < -DELETE_DISTANCE) {
        offsetX.set(withTiming(-width, { duration: EXIT_DURATION_MS }, () => scheduleOnRN(onDelete)));
      } else {
        offsetX.set(withSpring(0, SPRING, isFinished => isFinished && scheduleOnRN(setSwipedRowId, null)));
      }
    });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {swipedRowId === rowId && (
          <View className="absolute inset-0 items-end justify-center bg-danger pr-6">
            <Icon icon={Trash} color="background" size={22} />
          </View>
        )}
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
