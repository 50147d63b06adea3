import { useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { MAX_FONT_SCALE_BY_VARIANT, TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useThemeColors } from '../theme/useThemeColors';
import { MaxFontScaleContext } from './FontScaleLimit';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function AppText({ variant = 'body', color = 'textPrimary', style, ...textProps }: AppTextProps) {
  const colors = useThemeColors();
  const maxFontScale = Math.min(useContext(MaxFontScaleContext), MAX_FONT_SCALE_BY_VARIANT[variant] ?? Infinity);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
