import clsx from 'clsx';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';

const AVATAR_TONES: Tone[] = ['primary', 'promotion', 'info', 'warning', 'neutral'];

interface AvatarProps {
  name: string;
  /** The person's index in the household, which selects the colour. */
  index: number;
  isLarge?: boolean;
}

export function Avatar({ name, index, isLarge = false }: AvatarProps) {
  const { className, color } = TONES[AVATAR_TONES[index % AVATAR_TONES.length] ?? 'neutral'];
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full',
        className,
        isLarge ? 'h-11 w-11' : 'h-7 w-7 border-2 border-surface',
      )}
    >
      <AppText variant={isLarge ? 'heading' : 'label'} color={color} maxFontSizeMultiplier={1.2}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}
