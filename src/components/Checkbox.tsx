import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { SPRING } from '../theme/effects';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface CheckMarkProps {
  isChecked: boolean;
  size?: number;
}

/** The circle alone, for a row that is itself the check box or radio button. */
export function CheckMark({ isChecked, size = 24 }: CheckMarkProps) {
  const markStyle = useAnimatedStyle(() => ({ transform: [{ scale: withSpring(isChecked ? 1 : 0, SPRING) }] }));
  return (
    <View
      className={clsx(
        'items-center justify-center rounded-full border-2',
        isChecked ? 'border-primary bg-primary' : 'border-borderStrong',
      )}
      style={{ width: size, height: size }}
    >
      <Animated.View style={markStyle}>
        {isChecked && <Icon icon={Check} color="onPrimary" size={size * 0.62} strokeWidth={3.2} />}
      </Animated.View>
    </View>
  );
}

interface CheckboxProps extends CheckMarkProps {
  label: string;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({ label, isChecked, onChange, size, isDisabled = false }: CheckboxProps) {
  return (
    <Tappable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className={clsx('min-h-11 min-w-11 items-center justify-center self-stretch', isDisabled && 'opacity-40')}
    >
      <CheckMark isChecked={isChecked} size={size} />
    </Tappable>
  );
}
