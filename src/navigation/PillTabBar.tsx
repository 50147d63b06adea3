import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import clsx from 'clsx';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { useContext, useState } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { AppText } from '../components/AppText';
import { Icon, type IconComponent } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { useIsNarrowWindow } from '../hooks/useWindowSize';
import { FLOATING_SHADOW, SPRING } from '../theme/effects';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconComponent> = {
  Lists: ListChecks,
  Recipes: BookOpen,
  Stores: Store,
  Household: Users,
  Settings,
};

function Indicator({ layout: { x, y, width, height } }: { layout: LayoutRectangle }) {
  const slideStyle = useAnimatedStyle(() => ({
    width: withSpring(width, SPRING),
    transform: [{ translateX: withSpring(x, SPRING) }],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', left: 0, top: y, height }, slideStyle]}>
      <View className="flex-1 rounded-full bg-primary" />
    </Animated.View>
  );
}

export function PillTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [tabLayouts, setTabLayouts] = useState<Record<number, LayoutRectangle>>({});
  const isNarrow = useIsNarrowWindow();
  const selectedLayout = tabLayouts[state.index];
  return (
    <View
      className={clsx('absolute inset-x-0 bottom-0', isNarrow ? 'px-1.5' : 'px-3')}
      style={{ paddingBottom: Math.max(insets.bottom - 8, 12), pointerEvents: 'box-none' }}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View className="rounded-full border border-border bg-surface p-1" style={FLOATING_SHADOW}>
        <View role="tablist" className="flex-row">
          {selectedLayout && <Indicator layout={selectedLayout} />}
          {state.routes.map(({ key, name }, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'onPrimary' : 'textSecondary';
            return (
              <Tappable
                key={key}
                role="tab"
                label={name}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                onLayout={({ nativeEvent: { layout } }) => setTabLayouts(layouts => ({ ...layouts, [index]: layout }))}
                className="h-[54px] min-w-11 grow items-center justify-center gap-0.5"
              >
                <Icon icon={TAB_ICONS[name as keyof TabParamList]} color={color} />
                <AppText variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
                  {name}
                </AppText>
              </Tappable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
