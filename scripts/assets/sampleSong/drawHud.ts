import type { SKRSContext2D } from '@napi-rs/canvas';

import { clamp } from '../../../src/domain/primitives/clamp';
import { fillGlow } from '../drawing';
import { SAMPLE_SONG_GRID, SAMPLE_SONG_NOTES } from './chart';
import { CUE_TIMES_MS } from './cues';
import { drawSpark } from './drawHitEffects';
import { CAPTION_STYLE, drawText } from './drawText';
import { WIDTH_PX } from './highway';

const MAX_SCORE = 1_000_000;
const SCORE_X_PX = 76;
const COMBO_X_PX = WIDTH_PX - 150;
const HIGHLIGHT_COLOR = '#FFE27A';

function drawCounters(context: SKRSContext2D, videoTimeMs: number): void {
  const hitNotes = SAMPLE_SONG_NOTES.filter((note) => note.videoTimeMs <= videoTimeMs);
  const score = Math.round((MAX_SCORE * hitNotes.length) / SAMPLE_SONG_NOTES.length);
  drawText(context, 'SCORE', [SCORE_X_PX, 160], { ...CAPTION_STYLE, align: 'left' });
  drawText(context, String(score).padStart(7, '0'), [SCORE_X_PX, 204], {
    sizePx: 42,
    align: 'left',
  });

  const lastHit = hitNotes.at(-1);
  if (lastHit === undefined) return;
  const emphasis = Math.max(0, 1 - (videoTimeMs - lastHit.videoTimeMs) / 80);
  drawText(context, 'COMBO', [COMBO_X_PX, 160], CAPTION_STYLE);
  drawText(context, String(hitNotes.length), [COMBO_X_PX, 238 - Math.round(6 * emphasis)], {
    sizePx: 84,
  });
  drawText(context, 'PERFECT', [COMBO_X_PX, 270], { ...CAPTION_STYLE, color: HIGHLIGHT_COLOR });
}

function drawResult(context: SKRSContext2D, elapsedMs: number): void {
  const progress = 1 - (1 - clamp(elapsedMs / 400, 0, 1)) ** 3;
  context.save();
  context.globalAlpha = progress;
  context.translate(WIDTH_PX / 2, 310);
  context.scale(0.7 + 0.3 * progress, 0.7 + 0.3 * progress);
  fillGlow(context, [0, -10], 260, '#7A2BFF', 0.6);
  drawText(context, 'FULL COMBO', [0, 14], {
    sizePx: 80,
    color: HIGHLIGHT_COLOR,
    letterSpacingPx: 3,
  });
  drawText(context, 'NOW IT’S YOUR TURN', [0, 62], { ...CAPTION_STYLE, sizePx: 24 });
  drawSpark(context, [0, -104], 32, HIGHLIGHT_COLOR);
  drawSpark(context, [-58, -92], 18, HIGHLIGHT_COLOR);
  drawSpark(context, [58, -92], 18, HIGHLIGHT_COLOR);
  context.restore();
}

/** Text stays out of the top quarter of the picture, which the app's controls cover. */
export function drawHud(context: SKRSContext2D, videoTimeMs: number): void {
  drawCounters(context, videoTimeMs);
  if (videoTimeMs >= CUE_TIMES_MS.menuHidden && videoTimeMs < SAMPLE_SONG_GRID.firstBeatMs) {
    drawText(context, 'READY', [WIDTH_PX / 2, 320], { sizePx: 64, letterSpacingPx: 12 });
  }
  if (videoTimeMs >= CUE_TIMES_MS.showResult) {
    drawResult(context, videoTimeMs - CUE_TIMES_MS.showResult);
  }
}
