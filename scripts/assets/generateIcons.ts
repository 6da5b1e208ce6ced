import { writeFileSync } from 'node:fs';

import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import { createVerticalGradient, fillGlow } from './drawing';
import { drawLogo, LOGO_RADIUS_PX } from './drawLogo';

const ICON_SIZE_PX = 1024;
/** Android's masks always keep a 66 dp circle of the 108 dp layer. */
const ANDROID_SAFE_ZONE_FRACTION = 66 / 108;

function drawBackground(context: SKRSContext2D): void {
  context.fillStyle = createVerticalGradient(context, 0, ICON_SIZE_PX, ['#1B1252', '#0B0C10']);
  context.fillRect(0, 0, ICON_SIZE_PX, ICON_SIZE_PX);
  fillGlow(context, [ICON_SIZE_PX / 2, 0], ICON_SIZE_PX * 0.8, '#6A2BF0', 0.7);
}

function drawCenteredLogo(context: SKRSContext2D, diameterFraction: number): void {
  const scale = (ICON_SIZE_PX * diameterFraction) / (2 * LOGO_RADIUS_PX);
  context.save();
  context.translate(ICON_SIZE_PX / 2, ICON_SIZE_PX / 2);
  context.scale(scale, scale);
  drawLogo(context);
  context.restore();
}

function writeIcon(name: string, drawIcon: (context: SKRSContext2D) => void): void {
  const canvas = createCanvas(ICON_SIZE_PX, ICON_SIZE_PX);
  drawIcon(canvas.getContext('2d'));
  writeFileSync(`assets/icons/${name}.png`, canvas.encodeSync('png'));
}

writeIcon('icon', (context) => {
  drawBackground(context);
  drawCenteredLogo(context, 0.86);
});
writeIcon('adaptive-icon', (context) => drawCenteredLogo(context, ANDROID_SAFE_ZONE_FRACTION));
writeIcon('adaptive-icon-background', drawBackground);
writeIcon('monochrome-icon', (context) => {
  drawCenteredLogo(context, ANDROID_SAFE_ZONE_FRACTION);
  context.globalCompositeOperation = 'source-in';
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, ICON_SIZE_PX, ICON_SIZE_PX);
});
// Android 12 and later crop the splash icon to a circle.
writeIcon('splash-icon', (context) => drawCenteredLogo(context, 0.9));
