// The package root would bundle all nine weights.
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';

import { FONT_FAMILIES } from './tokens';

export const FONT_SOURCES: Record<string, number> = {
  [FONT_FAMILIES.regular]: Outfit_400Regular,
  [FONT_FAMILIES.medium]: Outfit_500Medium,
  [FONT_FAMILIES.semibold]: Outfit_600SemiBold,
  [FONT_FAMILIES.bold]: Outfit_700Bold,
};
