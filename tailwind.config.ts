import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { darkColors, lightColors, type ThemeColors } from './src/theme/colors';

function toCssVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--${token}`, color]));
}

export default {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(lightColors).map(token => [token, `var(--${token})`])),
    },
    extend: { borderRadius: { badge: '8px', thumbnail: '12px', field: '14px', card: '20px', sheet: '28px' } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': toCssVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(darkColors) },
      }),
    ),
  ],
} satisfies Config;
