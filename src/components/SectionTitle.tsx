import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  detail?: string;
}

export const SectionTitle = memo(function SectionTitleContent({ title, detail }: SectionTitleProps) {
  return (
    <View className="flex-row justify-between gap-3 px-2 pb-2 pt-5">
      <AppText variant="section" color="textSecondary" role="heading" className="shrink">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
});
