import { Dimensions } from 'react-native';

export const PORTRAIT_SIZE = { width: 390, height: 844 };
export const LANDSCAPE_SIZE = { width: 844, height: 390 };

/** Call it inside `act` while a screen is mounted. */
export function setWindowSize({ width, height, fontScale = 1 }) {
  const metrics = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: metrics, screen: metrics });
}
