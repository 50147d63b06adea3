import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useWindowSize';

interface SplitRowProps {
  /** A price or a control. */
  trailing: ReactNode;
  className?: string;
  children: ReactNode;
}

/** Shows `trailing` beside its children, or beneath them when the text is large. */
export function SplitRow({ trailing, className, children }: SplitRowProps) {
  const isStacked = useIsLargeText();
  return (
    <View className={clsx(isStacked ? 'items-start gap-1' : 'flex-row items-center gap-2', className)}>
      <View className={isStacked ? 'self-stretch' : 'flex-1'}>{children}</View>
      {trailing}
    </View>
  );
}
