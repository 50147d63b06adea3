import clsx from 'clsx';
import { View } from 'react-native';
import { Badge, type BadgeProps } from './Badge';

export function BadgeList({ badges, className }: { badges: BadgeProps[]; className?: string }) {
  if (badges.length === 0) return null;
  return (
    <View className={clsx('flex-row flex-wrap gap-1.5', className)}>
      {badges.map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
    </View>
  );
}
