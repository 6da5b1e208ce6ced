import { useThemeName } from '../state/useThemeName';
import { ACCENT_COLORS } from './tokens';

interface Theme {
  accent: string;
  /** The accent at 16% opacity. */
  tint: string;
}

const TINT_ALPHA_HEX = '29';

export function useTheme(): Theme {
  const accent = ACCENT_COLORS[useThemeName()];
  return { accent, tint: `${accent}${TINT_ALPHA_HEX}` };
}
