import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useThemeColors } from '../theme/useThemeColors';

export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'textPrimary', size = 20, strokeWidth = 2 }: IconProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
