import { View } from 'react-native';
import { AppText } from '../../components/AppText';

export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-1 px-2 pt-1">
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}
