import { View } from 'react-native';
import { AppText } from '../../components/AppText';

export function StepNumber({ index }: { index: number }) {
  return (
    <View className="h-7 w-7 items-center justify-center rounded-full bg-primaryMuted">
      <AppText variant="label" color="primary" maxFontSizeMultiplier={1.3}>
        {index + 1}
      </AppText>
    </View>
  );
}
