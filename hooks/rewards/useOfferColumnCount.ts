import { useWindowDimensions } from 'react-native';

/** The narrowest screen, at normal text size, on which two tiles fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 300;

export function useOfferColumnCount(): 1 | 2 {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
}
