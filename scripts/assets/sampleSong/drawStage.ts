import type { SKRSContext2D } from '@napi-rs/canvas';

import { SeededRandom } from '../../SeededRandom';
import {
  applyOpacity,
  createVerticalGradient,
  fillCircle,
  fillGlow,
  fillPolygon,
  strokeCircle,
  strokePolyline,
  type Point,
} from '../drawing';
import { LANE_COUNT } from './chart';
import {
  BOTTOM_LEAD_MS,
  HEIGHT_PX,
  projectPoint,
  projectRectangle,
  TOP_LEAD_MS,
  WIDTH_PX,
} from './highway';

const STAR_COUNT = 130;

export function drawSky(context: SKRSContext2D): void {
  context.fillStyle = createVerticalGradient(context, 0, HEIGHT_PX, [
    '#1B1668',
    '#12134E',
    '#080822',
  ]);
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);

  const center: Point = [WIDTH_PX / 2, -20];
  fillGlow(context, center, 640, '#7A2BFF', 1);
  fillGlow(context, center, 260, '#FF6BD6', 0.7);
  for (const radiusPx of [230, 350, 490]) strokeCircle(context, center, radiusPx, '#C9B2FF1C', 2);

  const random = new SeededRandom(7);
  for (let index = 0; index < STAR_COUNT; index++) {
    const position: Point = [random.sampleUniform(0, WIDTH_PX), random.sampleUniform(0, HEIGHT_PX)];
    const color = applyOpacity('#DCD8FF', random.sampleUniform(0.2, 0.75));
    fillCircle(context, position, random.sampleUniform(0.8, 2), color);
  }
}

function drawNeonLine(
  context: SKRSContext2D,
  points: Point[],
  color: string,
  widthPx: number,
): void {
  context.save();
  context.shadowColor = color;
  context.shadowBlur = 22;
  strokePolyline(context, points, color, widthPx);
  strokePolyline(context, points, '#FFFFFFC0', widthPx / 2);
  context.restore();
}

export function drawHighway(context: SKRSContext2D): void {
  const surface = createVerticalGradient(context, 0, HEIGHT_PX, ['#220B52', '#0C0830', '#06061A']);
  fillPolygon(context, projectRectangle(0, LANE_COUNT, BOTTOM_LEAD_MS, TOP_LEAD_MS), surface);
  fillPolygon(context, projectRectangle(0, LANE_COUNT, -28, 28), '#C65CFF22');

  for (let position = 0; position <= LANE_COUNT; position++) {
    const edge = [projectPoint(position, TOP_LEAD_MS), projectPoint(position, BOTTOM_LEAD_MS)];
    const isOuterEdge = position === 0 || position === LANE_COUNT;
    if (isOuterEdge) drawNeonLine(context, edge, '#9D8CFF', 4);
    else strokePolyline(context, edge, '#B9AEFF38', 2);
  }
  drawNeonLine(context, [projectPoint(0, 0), projectPoint(LANE_COUNT, 0)], '#F27BFF', 6);
}
