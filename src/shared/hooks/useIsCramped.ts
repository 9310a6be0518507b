import { useWindowDimensions } from 'react-native';

/** In points of normal-sized text: a phone 390 wide is cramped above 150% text. */
const LEAST_ROOMY_WIDTH = 260;

/** Whether text is so large for this phone that a layout should give it the whole width. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_ROOMY_WIDTH;
}
