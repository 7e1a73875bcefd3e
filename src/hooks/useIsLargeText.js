import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** Returns whether the system text size is so large that text needs the full width of its row. */
export default function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
