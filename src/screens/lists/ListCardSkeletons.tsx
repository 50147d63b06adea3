import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';

const INDEXES = [0, 1, 2];

export function ListCardSkeletons() {
  return (
    <Skeleton>
      {INDEXES.map(cardIndex => (
        <Card key={cardIndex} className="mb-3 gap-3 p-4">
          <View className="h-5 w-1/2 rounded-full bg-surfaceMuted" />
          <View className="h-3 w-1/3 rounded-full bg-surfaceMuted" />
          <View className="h-1.5 rounded-full bg-surfaceMuted" />
          <View className="flex-row gap-1.5">
            {INDEXES.map(index => (
              <View key={index} className="h-9 w-9 rounded-thumbnail bg-surfaceMuted" />
            ))}
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
