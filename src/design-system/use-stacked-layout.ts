import { useWindowDimensions } from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 360;
const STACKED_FONT_SCALE = 1.3;

/** Whether grids and side-by-side rows stack, because the screen is narrow or the text is large. */
export function useStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_SIDE_BY_SIDE_WIDTH || fontScale >= STACKED_FONT_SCALE;
}
