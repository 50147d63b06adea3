import clsx from 'clsx';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { className, color } = TONES[tone];
  return (
    <View className={clsx('max-w-full flex-row items-center gap-1 self-start rounded-badge px-2 py-0.5', className)}>
      {icon && <Icon icon={icon} color={color} size={13} strokeWidth={2.4} />}
      <AppText variant="label" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
