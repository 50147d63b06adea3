import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 700;
const MIN_WIDE_WIDTH = 360;
const MIN_SCALED_WIDTH = 290;

/** True on a small phone, or with large text, where decoration would push the main content out of view. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_HEIGHT;
}

/** True on a small phone, or with larger text, where a row of controls needs its shorter form. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_WIDTH;
}

/** True when the text is so large for the window that a label needs the whole width of its row. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
