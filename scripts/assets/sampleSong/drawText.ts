import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import type { Point } from '../drawing';

interface TextStyle {
  sizePx: number;
  color?: string;
  align?: 'left' | 'center';
  letterSpacingPx?: number;
}

const FONT_FAMILY = 'Outfit Bold';

export const CAPTION_STYLE = { sizePx: 19, color: '#C9BFFF', letterSpacingPx: 4 };

export function registerFont(): void {
  GlobalFonts.registerFromPath(
    require.resolve('@expo-google-fonts/outfit/700Bold/Outfit_700Bold.ttf'),
    FONT_FAMILY,
  );
}

/** `position` is on the text's baseline. */
export function drawText(
  context: SKRSContext2D,
  text: string,
  position: Point,
  { sizePx, color = '#FFFFFF', align = 'center', letterSpacingPx = 0 }: TextStyle,
): void {
  context.font = `${sizePx}px "${FONT_FAMILY}"`;
  context.letterSpacing = `${letterSpacingPx}px`;
  context.textAlign = align;
  context.fillStyle = color;
  context.fillText(text, ...position);
}
