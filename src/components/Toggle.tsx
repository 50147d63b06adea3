import clsx from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { SPRING } from '../theme/effects';
import { Tappable } from './Tappable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled = false }: ToggleProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  return (
    <Tappable
      role="switch"
      label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={clsx('h-11 justify-center', isDisabled && 'opacity-40')}
    >
      <View className={clsx('h-8 w-[52px] rounded-full p-1', isOn ? 'bg-primary' : 'bg-borderStrong')}>
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-surface" />
        </Animated.View>
      </View>
    </Tappable>
  );
}
