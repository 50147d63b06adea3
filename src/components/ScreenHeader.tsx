import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';

/** The character counts that one line holds on a small phone. A longer title takes the next smaller style. */
const MAX_TITLE_LENGTH = 20;
const MAX_DISPLAY_LENGTH = 16;
const MAX_HEADER_FONT_SCALE = 1.15;

interface HeaderProps {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
}

interface ScreenHeaderProps extends HeaderProps {
  /** Shows Close instead of Back, for a screen that slides up over the app. */
  isModal?: boolean;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, subtitle, trailing, isModal = false }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <FontScaleLimit maxScale={MAX_HEADER_FONT_SCALE}>
      <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
        <IconButton icon={isModal ? X : ChevronLeft} label={isModal ? 'Close' : 'Back'} onPress={navigation.goBack} />
        <View className="flex-1">
          {title ? (
            <AppText variant={title.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} role="heading" numberOfLines={2}>
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
    </FontScaleLimit>
  );
}

/** The header of a tab's first screen. `subtitle` stands above the title. */
export function TabHeader({ title, subtitle, trailing }: HeaderProps & { title: string }) {
  return (
    <FontScaleLimit maxScale={MAX_HEADER_FONT_SCALE}>
      <View className="min-h-20 flex-row items-end gap-3 px-5 pb-3 pt-2.5">
        <View className="flex-1">
          {subtitle ? (
            <AppText color="textSecondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
          <AppText variant={title.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'} role="heading" numberOfLines={2}>
            {title}
          </AppText>
        </View>
        {trailing}
      </View>
    </FontScaleLimit>
  );
}
