import clsx from 'clsx';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Text, View } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';
import { useSyncActions } from '../../contexts/SyncContext';
import { useIsLargeText, useIsNarrowWindow } from '../../hooks/useWindowSize';
import type { UndoableChange } from '../../sync/types';
import { FLOATING_SHADOW } from '../../theme/effects';
import { TEXT_STYLES } from '../../theme/typography';
import { useThemeColors } from '../../theme/useThemeColors';
import { AppText } from '../AppText';
import { FontScaleLimit } from '../FontScaleLimit';
import { Tappable } from '../Tappable';

const UNDO_DURATION_SECONDS = 8;
const REDRAW_INTERVAL_SECONDS = 0.05;

const firstShownAtMsByChange = new WeakMap<UndoableChange, number>();

/** The countdown starts when `change` is first shown, and continues while its list is off screen. */
function getRemainingSeconds(change: UndoableChange): number {
  const firstShownAtMs = firstShownAtMsByChange.get(change) ?? Date.now();
  firstShownAtMsByChange.set(change, firstShownAtMs);
  return Math.max(0, UNDO_DURATION_SECONDS - (Date.now() - firstShownAtMs) / 1000);
}

/** Floats over the end of its parent. The change is already saved: only Undo alters it. */
export function UndoBar({ change }: { change: UndoableChange }) {
  const { confirmChange, undoChange } = useSyncActions();
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const isNarrow = useIsNarrowWindow();
  const [initialRemainingSeconds] = useState(() => getRemainingSeconds(change));
  const isAddition = change.addedItemIds.length > 0;
  const isStacked = useIsLargeText() && isAddition;
  useEffect(() => AccessibilityInfo.announceForAccessibility(change.message), [change.message]);

  return (
    <Animated.View entering={FadeInDown.duration(200)} style={{ position: 'absolute', left: 16, right: 16, bottom: 8 }}>
      <FontScaleLimit>
        <View
          role="status"
          className="min-h-14 flex-row flex-wrap content-center items-center gap-x-2 rounded-card bg-textPrimary py-1.5 pl-3 pr-2"
          style={FLOATING_SHADOW}
        >
          <View aria-hidden>
            <CountdownCircleTimer
              isPlaying
              duration={UNDO_DURATION_SECONDS}
              initialRemainingTime={initialRemainingSeconds}
              updateInterval={isMotionReduced ? 1 : REDRAW_INTERVAL_SECONDS}
              size={28}
              strokeWidth={3}
              colors={colors.background as ColorFormat & `#${string}`}
              trailColor={`${colors.background}40` as ColorFormat}
              onComplete={() => confirmChange(change)}
            >
              {({ remainingTime }) => (
                <Text style={[TEXT_STYLES.label, { color: colors.background }]} allowFontScaling={false}>
                  {remainingTime}
                </Text>
              )}
            </CountdownCircleTimer>
          </View>
          <AppText
            variant={isNarrow ? 'caption' : 'body'}
            color="background"
            numberOfLines={2}
            className="min-w-0 flex-1"
          >
            {change.message}
          </AppText>
          <View className={clsx('flex-row justify-end gap-1', isStacked && 'w-full')}>
            <Tappable label="Undo" onPress={() => undoChange(change)} className="min-h-11 justify-center px-2">
              <AppText variant="bodyStrong" color="background">
                Undo
              </AppText>
            </Tappable>
            {isAddition && (
              <Tappable
                label="Confirm"
                onPress={() => confirmChange(change)}
                className="min-h-11 justify-center rounded-full bg-background px-3"
              >
                <AppText variant="bodyStrong">Confirm</AppText>
              </Tappable>
            )}
          </View>
        </View>
      </FontScaleLimit>
    </Animated.View>
  );
}
