import clsx from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'aria-label' | 'accessibilityLabel'> {
  /** The accessible name. */
  label: string;
}

/** The base of every control: a role, an accessible name and pressed feedback. */
export function Tappable({ label, role = 'button', className, ...pressableProps }: TappableProps) {
  return (
    <Pressable {...pressableProps} role={role} aria-label={label} className={clsx('active:opacity-60', className)} />
  );
}
