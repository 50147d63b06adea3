import { useContext, type ComponentProps } from 'react';
import { AppText } from '../../components/AppText';
import { MaxFontScaleContext, PINNED_MAX_FONT_SCALE } from '../../components/FontScaleLimit';

/** Three columns share the phone's width, so a price in larger text would break across lines. */
export function ColumnText(props: ComponentProps<typeof AppText>) {
  const maxScale = Math.min(useContext(MaxFontScaleContext), PINNED_MAX_FONT_SCALE);
  return <AppText variant="caption" className="text-center" maxFontSizeMultiplier={maxScale} {...props} />;
}
