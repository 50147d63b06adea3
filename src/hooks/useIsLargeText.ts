import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 290;

/** True when the text is so large for the window that a label needs the whole width of its row. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
