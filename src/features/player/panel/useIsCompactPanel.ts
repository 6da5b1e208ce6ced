import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH_PT = 375;
const MIN_REGULAR_HEIGHT_PT = 740;

/** Returns true on small phones, where the control panel gives up spacing to keep every control. */
export function useIsCompactPanel(): boolean {
  const { width, height } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH_PT || height < MIN_REGULAR_HEIGHT_PT;
}
