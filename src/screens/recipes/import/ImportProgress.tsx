import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SkeletonRows } from '../../../components/Skeleton';

export function ImportProgress({ message }: { message: string }) {
  return (
    <View className="mt-5 gap-3">
      <AppText variant="item" aria-live="polite" className="px-2">
        {message}
      </AppText>
      <SkeletonRows rowCount={4} />
    </View>
  );
}
