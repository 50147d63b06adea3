import clsx from 'clsx';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import { Icon, type IconComponent } from './Icon';

export function IconTile({ icon, tone = 'primary' }: { icon: IconComponent; tone?: Tone }) {
  return (
    <View className={clsx('h-10 w-10 items-center justify-center rounded-thumbnail', TONES[tone].className)}>
      <Icon icon={icon} color={TONES[tone].color} />
    </View>
  );
}
