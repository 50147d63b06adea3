import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the value in the buttons' labels: "More servings". */
  name: string;
  value: number;
  valueText?: string;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
}

export function Stepper({
  name,
  value,
  valueText = String(value),
  onChange,
  min = 1,
  max = 99,
  step = 1,
}: StepperProps) {
  return (
    <View className="flex-row items-center rounded-full bg-surfaceMuted">
      <IconButton
        icon={Minus}
        label={`Fewer ${name}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText variant="captionStrong" aria-live="polite" className="min-w-4 text-center">
        {valueText}
      </AppText>
      <IconButton
        icon={Plus}
        label={`More ${name}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
