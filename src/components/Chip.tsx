import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibleName?: string;
  /** When set, the chip is a check box; otherwise it is a button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chip({ label, onPress, accessibleName = label, isSelected, isDisabled, leading, trailing }: ChipProps) {
  return (
    <Tappable
      label={accessibleName}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 max-w-full shrink flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
        isSelected ? 'border-primary bg-primaryMuted' : 'border-border bg-surface',
        isDisabled && 'opacity-40',
      )}
    >
      {isSelected ? <Icon icon={Check} color="primary" size={16} strokeWidth={2.6} /> : leading}
      <AppText
        variant="captionStrong"
        color={isSelected ? 'primary' : 'textPrimary'}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </AppText>
      {trailing}
    </Tappable>
  );
}
