import type { SKRSContext2D } from '@napi-rs/canvas';

import {
  applyOpacity,
  createVerticalGradient,
  fillGlow,
  fillPolygon,
  type Point,
} from '../drawing';
import { SAMPLE_SONG_NOTES, type ChartNote } from './chart';
import { NOTE_COLORS, projectPoint, projectRectangle } from './highway';

// Light and sparks only: a ring or a disc would be mistaken for one of the pad's own effects.

const EFFECT_DURATION_MS = 260;
const BEAM_LEAD_MS = 420;
const SPARK_ANGLES_DEG = [25, 58, 90, 122, 155];

export function drawSpark(
  context: SKRSContext2D,
  [xPx, yPx]: Point,
  radiusPx: number,
  color: string,
): void {
  const vertices = Array.from({ length: 8 }, (_, index): Point => {
    const distancePx = index % 2 === 0 ? radiusPx : radiusPx * 0.3;
    const angleRad = (index * Math.PI) / 4;
    return [xPx + distancePx * Math.cos(angleRad), yPx + distancePx * Math.sin(angleRad)];
  });
  fillPolygon(context, vertices, color);
}

function drawLaneLight(
  context: SKRSContext2D,
  { type, laneIndex }: ChartNote,
  intensity: number,
): void {
  const color = NOTE_COLORS[type];
  const [centerXPx, lineYPx] = projectPoint(laneIndex + 0.5, 0);
  const [, beamTopPx] = projectPoint(laneIndex, BEAM_LEAD_MS);
  const beam = createVerticalGradient(context, beamTopPx, lineYPx, [
    applyOpacity(color, 0),
    applyOpacity(color, 0.3 * intensity),
  ]);
  fillPolygon(context, projectRectangle(laneIndex, laneIndex + 1, 0, BEAM_LEAD_MS), beam);

  context.save();
  context.translate(centerXPx, lineYPx);
  context.scale(1, 0.36);
  fillGlow(context, [0, 0], 150, color, intensity);
  fillGlow(context, [0, 0], 80, '#FFFFFF', intensity);
  context.restore();
}

function drawSparkBurst(
  context: SKRSContext2D,
  { type, laneIndex }: ChartNote,
  progress: number,
): void {
  const [centerXPx, lineYPx] = projectPoint(laneIndex + 0.5, 0);
  const distancePx = 30 + 80 * (1 - (1 - progress) ** 2);
  const verticalScale = type === 'flick' ? 1.7 : 0.85;
  for (const angleDeg of SPARK_ANGLES_DEG) {
    const angleRad = (angleDeg * Math.PI) / 180;
    const position: Point = [
      centerXPx + distancePx * Math.cos(angleRad),
      lineYPx - distancePx * Math.sin(angleRad) * verticalScale,
    ];
    drawSpark(context, position, 15 * (1 - progress), NOTE_COLORS[type]);
  }
  drawSpark(context, [centerXPx, lineYPx], 54 * (1 - progress) ** 2, '#FFFFFF');
}

export function drawHitEffects(context: SKRSContext2D, videoTimeMs: number): void {
  for (const note of SAMPLE_SONG_NOTES) {
    const elapsedMs = videoTimeMs - note.videoTimeMs;
    const fadeProgress = Math.max(0, elapsedMs - note.durationMs) / EFFECT_DURATION_MS;
    if (elapsedMs < 0 || fadeProgress >= 1) continue;

    drawLaneLight(context, note, (1 - fadeProgress) ** 2);
    const isHeld = elapsedMs < note.durationMs;
    drawSparkBurst(context, note, isHeld ? (elapsedMs % 200) / EFFECT_DURATION_MS : fadeProgress);
  }
}
