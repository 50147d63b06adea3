import clsx from 'clsx';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useThemeColors } from '../theme/useThemeColors';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Tappable } from './Tappable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-border bg-surface', color: 'textPrimary' },
  inverse: { className: 'bg-textPrimary', color: 'background' },
  danger: { className: 'bg-danger', color: 'background' },
  link: { className: '', color: 'primary' },
  dangerLink: { className: '', color: 'danger' },
} as const satisfies Record<string, { className: string; color: ColorToken }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` as the accessible name when the visible text needs context. */
  accessibleName?: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibleName = label,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps) {
  const colors = useThemeColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Tappable
      label={accessibleName}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-sheet px-4 py-2',
        isCompact ? 'min-h-11' : 'min-h-[52px]',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-label="Loading" />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={isCompact ? 18 : 20} />}
      <AppText variant={isCompact ? 'bodyStrong' : 'itemStrong'} color={color} className="shrink text-center">
        {label}
      </AppText>
    </Tappable>
  );
}
