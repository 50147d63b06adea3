import { createContext, type ReactNode } from 'react';
import { MAX_FONT_SCALE } from '../theme/typography';

export const PINNED_MAX_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

interface FontScaleLimitProps {
  maxScale?: number;
  children: ReactNode;
}

/** Limits text scaling in a part that does not scroll, which would otherwise leave no room for the content. */
export function FontScaleLimit({ maxScale = PINNED_MAX_FONT_SCALE, children }: FontScaleLimitProps) {
  return <MaxFontScaleContext value={maxScale}>{children}</MaxFontScaleContext>;
}
