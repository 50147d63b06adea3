import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '../hooks/useWindowSize';
import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Illustration } from './illustrations/Illustration';

interface EmptyStateProps {
  illustration: string;
  title: string;
  message: string;
  tone?: Tone;
  /** The actions that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, tone = 'primary', children }: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <View className={clsx('grow items-center justify-center px-4', isShortWindow ? 'py-3' : 'py-6')}>
      <View
        className={clsx(
          'items-center justify-center rounded-full',
          isShortWindow ? 'mb-3 h-24 w-24' : 'mb-5 h-36 w-36',
          TONES[tone].className,
        )}
      >
        <Illustration name={illustration} size={isShortWindow ? 56 : 84} />
      </View>
      <AppText variant="title" role="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="mt-2 max-w-80 text-center">
        {message}
      </AppText>
      {children ? <View className="mt-5 min-w-[168px] gap-2">{children}</View> : null}
    </View>
  );
}
