import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RowCard } from './Card';

/** Pulses its children, which are muted blocks in the shape of the content that is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="h-16 flex-row items-center gap-3 px-4">
            <View className="h-11 w-11 rounded-thumbnail bg-surfaceMuted" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-1/2 rounded-full bg-surfaceMuted" />
              <View className="h-3 w-3/4 rounded-full bg-surfaceMuted" />
            </View>
          </View>
        ))}
      </RowCard>
    </Skeleton>
  );
}
