import clsx from 'clsx';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { SplitRow } from './SplitRow';
import { Tappable } from './Tappable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({ message, tone = 'info', icon, action, className }: BannerProps) {
  const { className: toneClassName, color } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className={clsx('min-h-11 flex-row items-center gap-2.5 rounded-field px-3.5', toneClassName, className)}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <SplitRow
        className="flex-1"
        trailing={
          action && (
            <Tappable
              label={action.label}
              onPress={() => action.onPress()}
              className="min-h-11 min-w-11 items-end justify-center"
            >
              <AppText variant="captionStrong" color={color} className="underline">
                {action.label}
              </AppText>
            </Tappable>
          )
        }
      >
        <AppText variant="captionStrong" color={color} className="py-2.5">
          {message}
        </AppText>
      </SplitRow>
    </View>
  );
}
