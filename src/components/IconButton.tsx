import clsx from 'clsx';
import type { ColorToken } from '../theme/colors';
import { Icon, type IconComponent } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  hasBackground?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, hasBackground = true, isDisabled = false }: IconButtonProps) {
  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        hasBackground && 'bg-surfaceMuted',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} color={color} />
    </Tappable>
  );
}
