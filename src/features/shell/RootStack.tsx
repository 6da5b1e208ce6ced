import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { COLORS } from '../../ui/tokens';
import { ScreenErrorView } from './ScreenErrorView';

/** A flick to the right would count as a swipe back on these. */
const PAD_ROUTE_NAMES = ['videos/[videoId]/index', 'sounds', 'calibration'];

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background },
};

export function RootStack(): ReactNode {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack
        unstable_screenErrorBoundary={ScreenErrorView}
        screenOptions={({ route }) => ({
          headerShown: false,
          statusBarStyle: 'light',
          gestureEnabled: !PAD_ROUTE_NAMES.includes(route.name),
          // From iOS 26 the default covers the whole screen, and competes with every slider.
          fullScreenGestureEnabled: false,
        })}
      />
    </ThemeProvider>
  );
}
