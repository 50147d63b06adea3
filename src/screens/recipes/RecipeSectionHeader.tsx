import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';

export function RecipeSectionHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="mb-2.5 mt-4 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2 pl-2">
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}
