import type { ComponentProps } from 'react';
import { AppText } from '../../components/AppText';

/** Three columns share the phone's width, so a price in larger text would break across lines. */
const MAX_COLUMN_FONT_SCALE = 1.3;

export function ColumnText(props: ComponentProps<typeof AppText>) {
  return <AppText variant="caption" className="text-center" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} {...props} />;
}
