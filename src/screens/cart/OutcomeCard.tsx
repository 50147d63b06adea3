import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconComponent } from '../../components/Icon';
import { useIsShortWindow } from '../../hooks/useWindowSize';
import { TONES, type Tone } from '../../theme/tones';

export interface Outcome {
  title: string;
  message: string;
  tone: Tone;
  icon: IconComponent;
}

/** How a fill ended, above its details. */
export function OutcomeCard({ outcome, children }: { outcome: Outcome; children?: ReactNode }) {
  const { className, color } = TONES[outcome.tone];
  const isShortWindow = useIsShortWindow();
  return (
    <Card>
      <View role="alert" className={clsx('items-center gap-1 p-5', className)}>
        {!isShortWindow && (
          <View className="mb-1 h-14 w-14 items-center justify-center rounded-full bg-surface">
            <Icon icon={outcome.icon} color={color} size={28} strokeWidth={2.4} />
          </View>
        )}
        <AppText variant="title" role="heading" color={color} className="text-center">
          {outcome.title}
        </AppText>
        <AppText className="text-center">{outcome.message}</AppText>
      </View>
      {children}
    </Card>
  );
}
