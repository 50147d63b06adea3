import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { LEVEL_COUNT } from '../../../hooks/input/useSpeechInput';
import { useThemeColors } from '../../../theme/useThemeColors';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 36;

function LevelBar({ levels, index }: { levels: SharedValue<number[]>; index: number }) {
  const colors = useThemeColors();
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(MIN_BAR_HEIGHT + (levels.get()[index] ?? 0) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT), {
      duration: 80,
    }),
  }));
  return <Animated.View style={[{ width: 4, borderRadius: 2, backgroundColor: colors.primary }, heightStyle]} />;
}

/** The recent input levels, oldest first. */
export function LevelMeter({ levels }: { levels: SharedValue<number[]> }) {
  return (
    <View aria-hidden className="flex-row items-center gap-1" style={{ height: MAX_BAR_HEIGHT }}>
      {Array.from({ length: LEVEL_COUNT }, (_, index) => (
        <LevelBar key={index} levels={levels} index={index} />
      ))}
    </View>
  );
}
