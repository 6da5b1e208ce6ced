import { createContext, useContext } from 'react';

import { DEFAULT_PREFERENCES, type ThemeName } from '../domain/settings';

/** Has a default value because start-up errors render before the settings can be read. */
export const ThemeNameContext = createContext<ThemeName>(DEFAULT_PREFERENCES.settings.theme);

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext);
}
