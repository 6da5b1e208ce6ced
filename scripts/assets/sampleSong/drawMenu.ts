import type { SKRSContext2D } from '@napi-rs/canvas';

import {
  createVerticalGradient,
  fillCircle,
  fillGlow,
  fillPolygon,
  strokePolyline,
} from '../drawing';
import { SAMPLE_SONG_GRID, SAMPLE_SONG_NOTES } from './chart';
import { CUE_TIMES_MS } from './cues';
import { drawSpark } from './drawHitEffects';
import { CAPTION_STYLE, drawText } from './drawText';

const COVER_SIZE_PX = 300;
const DETAILS_LEFT_PX = 556;
const DIFFICULTIES = ['EASY 5', 'HARD 14', 'EXPERT 22'];
const DARK_TEXT_COLOR = '#140A3A';

function drawCoverArt(context: SKRSContext2D): void {
  context.save();
  context.translate(208, 130);
  context.beginPath();
  context.roundRect(0, 0, COVER_SIZE_PX, COVER_SIZE_PX, 28);
  context.strokeStyle = '#FFFFFFB0';
  context.lineWidth = 6;
  context.stroke();
  context.clip();
  context.fillStyle = createVerticalGradient(context, 0, 240, ['#160C52', '#8A2BD9', '#FF7AA8']);
  context.fillRect(0, 0, COVER_SIZE_PX, COVER_SIZE_PX);

  fillGlow(context, [150, 190], 160, '#FFB36B', 0.8);
  fillCircle(
    context,
    [150, 190],
    74,
    createVerticalGradient(context, 116, 240, ['#FFF1A8', '#FF6B9A']),
  );
  fillPolygon(
    context,
    [
      [0, 190],
      [44, 160],
      [110, 222],
      [190, 222],
      [246, 172],
      [300, 204],
      [300, 300],
      [0, 300],
    ],
    DARK_TEXT_COLOR,
  );
  for (const offset of [-2, -1, 0, 1, 2]) {
    strokePolyline(
      context,
      [
        [150 + offset * 10, 224],
        [150 + offset * 66, 300],
      ],
      '#6FE4FF',
      2,
    );
  }
  strokePolyline(
    context,
    [
      [290, 10],
      [214, 66],
    ],
    '#FFFFFF70',
    3,
  );
  drawSpark(context, [214, 66], 22, '#FFFFFF');
  drawSpark(context, [58, 58], 11, '#FFFFFF');
  drawSpark(context, [120, 32], 7, '#FFFFFF');
  context.restore();
}

function drawButton(
  context: SKRSContext2D,
  label: string,
  [leftPx, topPx, widthPx, heightPx]: readonly number[],
  fillColor: string | null,
): void {
  context.beginPath();
  context.roundRect(leftPx, topPx, widthPx, heightPx, heightPx / 2);
  context.fillStyle = fillColor ?? '#FFFFFF1E';
  context.fill();
  const sizePx = Math.round(heightPx * 0.42);
  drawText(context, label, [leftPx + widthPx / 2, topPx + heightPx / 2 + sizePx * 0.35], {
    sizePx,
    color: fillColor === null ? CAPTION_STYLE.color : DARK_TEXT_COLOR,
    letterSpacingPx: 2,
  });
}

export function drawMenu(context: SKRSContext2D, videoTimeMs: number): void {
  drawCoverArt(context);
  const details = `${SAMPLE_SONG_GRID.bpm} BPM  ·  ${SAMPLE_SONG_NOTES.length} NOTES`;
  drawText(context, 'Starfall Circuit', [DETAILS_LEFT_PX, 196], { sizePx: 70, align: 'left' });
  drawText(context, details, [DETAILS_LEFT_PX, 238], { ...CAPTION_STYLE, align: 'left' });

  const selectedIndex = videoTimeMs < CUE_TIMES_MS.selectDifficulty ? 1 : 2;
  DIFFICULTIES.forEach((label, index) => {
    const fillColor = index === selectedIndex ? '#FF7AB0' : null;
    drawButton(context, label, [DETAILS_LEFT_PX + index * 166, 280, 154, 46], fillColor);
  });
  const startColor = videoTimeMs < CUE_TIMES_MS.pressStart ? '#6FE4FF' : '#FFFFFF';
  drawButton(context, 'START', [DETAILS_LEFT_PX, 360, 486, 70], startColor);
}
