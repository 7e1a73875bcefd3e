import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 740;

/** Returns whether the window, at the current text size, is too short for the full exercise layout. */
export default function useIsShortScreen() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
}
