import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useWindowSize';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. It must not be a control in that case. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-[60px] flex-row items-center gap-3 px-4 py-2.5';

/** A row of a `RowCard`: a setting, a menu action or a plain fact. */
export function Row({ title, subtitle, icon, leading, trailing, isDestructive = false, onPress }: RowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
      {leading}
      <View className="flex-1">
        <AppText variant="item" color={isDestructive ? 'danger' : 'textPrimary'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} color="textSecondary" size={18} /> : trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Tappable label={subtitle ? `${title}, ${subtitle}` : title} onPress={() => onPress()} className={ROW_CLASS_NAME}>
      {content}
    </Tappable>
  );
}
