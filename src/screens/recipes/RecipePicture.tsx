import clsx from 'clsx';
import { View } from 'react-native';
import { Illustration } from '../../components/illustrations/Illustration';
import { TONES, type Tone } from '../../theme/tones';

const PICTURE_TONES: Tone[] = ['warning', 'primary', 'promotion', 'info'];
const ILLUSTRATION_RATIO = 0.64;

export function RecipePicture({ illustration, size }: { illustration: string; size: number }) {
  const hash = [...illustration].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = PICTURE_TONES[hash % PICTURE_TONES.length] ?? 'warning';
  return (
    <View
      className={clsx('items-center justify-center', TONES[tone].className)}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Illustration name={illustration} size={size * ILLUSTRATION_RATIO} />
    </View>
  );
}
