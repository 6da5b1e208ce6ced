import { createCanvas, type Canvas } from '@napi-rs/canvas';

import { CUE_TIMES_MS } from './cues';
import { drawHitEffects } from './drawHitEffects';
import { drawHud } from './drawHud';
import { drawMenu } from './drawMenu';
import { drawNotes } from './drawNotes';
import { drawHighway, drawSky } from './drawStage';
import { registerFont } from './drawText';
import { HEIGHT_PX, WIDTH_PX } from './highway';

const MENU_FADE_MS = 300;

function renderMenu(videoTimeMs: number): Canvas {
  const canvas = createCanvas(WIDTH_PX, HEIGHT_PX);
  drawSky(canvas.getContext('2d'));
  drawMenu(canvas.getContext('2d'), videoTimeMs);
  return canvas;
}

/** Returns a function that draws the picture at `videoTimeMs` and returns its RGBA pixels. */
export function createFrameRenderer(): (videoTimeMs: number) => Uint8Array {
  registerFont();
  const context = createCanvas(WIDTH_PX, HEIGHT_PX).getContext('2d');
  drawSky(context);
  drawHighway(context);
  const stageImage = context.getImageData(0, 0, WIDTH_PX, HEIGHT_PX);

  return (videoTimeMs) => {
    context.reset();
    context.putImageData(stageImage, 0, 0);
    drawNotes(context, videoTimeMs);
    drawHitEffects(context, videoTimeMs);
    drawHud(context, videoTimeMs);
    if (videoTimeMs < CUE_TIMES_MS.menuHidden) {
      context.globalAlpha = Math.min(1, (CUE_TIMES_MS.menuHidden - videoTimeMs) / MENU_FADE_MS);
      context.drawImage(renderMenu(videoTimeMs), 0, 0);
    }
    return Uint8Array.from(context.canvas.data());
  };
}
