import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useThemeColors } from '../theme/useThemeColors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function AppText({ variant = 'body', color = 'textPrimary', style, ...textProps }: AppTextProps) {
  const colors = useThemeColors();
  return <Text {...textProps} style={[TEXT_STYLES[variant], { color: colors[color] }, style]} />;
}
