import clsx from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { Divider } from '../Card';
import type { RowPosition } from './listCells';

/** One row's slice of its aisle's card. Rows are virtualized singly, so no view spans the whole card. */
export function RowFrame({ isFirst, isLast, children }: RowPosition & { children: ReactNode }) {
  return (
    <View className={clsx('overflow-hidden bg-surface', isFirst && 'rounded-t-card', isLast && 'rounded-b-card')}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

/** The background of a row that was just added. */
export function RowHighlight() {
  return (
    <Animated.View entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill} testID="row-highlight">
      <View className="flex-1 bg-primaryMuted" />
    </Animated.View>
  );
}
