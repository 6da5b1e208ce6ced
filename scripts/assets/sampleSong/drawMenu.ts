import type { SKRSContext2D } from '@napi-rs/canvas';

import {
  createVerticalGradient,
  fillCircle,
  fillGlow,
  fillPolygon,
  strokePolyline,
  type Point,
} from '../drawing';
import { SAMPLE_SONG_GRID, SAMPLE_SONG_NOTES } from './chart';
import { CUE_TIMES_MS } from './cues';
import { drawSpark } from './drawHitEffects';
import { CAPTION_STYLE, drawText } from './drawText';

const COVER_SIZE_PX = 300;
const DETAILS_LEFT_PX = 556;
const DIFFICULTIES = ['EASY 5', 'HARD 14', 'EXPERT 22'];
const DARK_TEXT_COLOR = '#140A3A';
const INACTIVE_COLOR = '#FFFFFF1E';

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

function drawDifficulty(context: SKRSContext2D, index: number, isSelected: boolean): void {
  const leftPx = DETAILS_LEFT_PX + index * 166;
  context.beginPath();
  context.roundRect(leftPx, 280, 154, 46, 23);
  context.fillStyle = isSelected ? '#FF7AB0' : INACTIVE_COLOR;
  context.fill();
  drawText(context, DIFFICULTIES[index], [leftPx + 77, 310], {
    sizePx: 19,
    color: isSelected ? DARK_TEXT_COLOR : CAPTION_STYLE.color,
    letterSpacingPx: 2,
  });
}

/** The Player opens paused on the menu, where a drawn Start button would pass for a real one. */
function drawLoadingBar(context: SKRSContext2D, videoTimeMs: number): void {
  const progress = Math.min(0.2 + (0.8 * videoTimeMs) / CUE_TIMES_MS.songLoaded, 1);
  const getBarPoint = (fraction: number): Point => [DETAILS_LEFT_PX + 4 + fraction * 478, 424];
  drawText(context, 'GET READY', [DETAILS_LEFT_PX, 398], {
    sizePx: 28,
    color: '#6FE4FF',
    align: 'left',
    letterSpacingPx: 6,
  });
  strokePolyline(context, [getBarPoint(0), getBarPoint(1)], INACTIVE_COLOR, 8);
  strokePolyline(context, [getBarPoint(0), getBarPoint(progress)], '#6FE4FF', 8);
}

export function drawMenu(context: SKRSContext2D, videoTimeMs: number): void {
  drawCoverArt(context);
  const details = `${SAMPLE_SONG_GRID.bpm} BPM  ·  ${SAMPLE_SONG_NOTES.length} NOTES`;
  drawText(context, 'Starfall Circuit', [DETAILS_LEFT_PX, 196], { sizePx: 70, align: 'left' });
  drawText(context, details, [DETAILS_LEFT_PX, 238], { ...CAPTION_STYLE, align: 'left' });

  const selectedIndex = videoTimeMs < CUE_TIMES_MS.selectDifficulty ? 1 : 2;
  DIFFICULTIES.forEach((_, index) => drawDifficulty(context, index, index === selectedIndex));
  drawLoadingBar(context, videoTimeMs);
}
