import type { SKRSContext2D } from '@napi-rs/canvas';

import {
  createVerticalGradient,
  fillPolygon,
  strokePolyline,
  type Paint,
  type Point,
} from './drawing';
import { NOTE_COLORS } from './sampleSong/highway';

/** Every part of the logo lies within this distance of its center. */
export const LOGO_RADIUS_PX = 420;

const LOOP_RADIUS_PX = 330;
const LOOP_WIDTH_PX = 72;
const LOOP_START_RAD = -0.42;
const LOOP_END_RAD = 2 * Math.PI - 1.13;
const VANISHING_POINT_Y_PX = -400;
const JUDGEMENT_LINE_Y_PX = 156;
const HIGHWAY_HALF_WIDTH_PX = 262;
const HIGHWAY_CLIP_RADIUS_PX = 300;

/** `position` runs from -1 at the highway's left edge to 1 at its right edge. */
function projectLogoPoint(position: number, yPx: number): Point {
  const scale = (yPx - VANISHING_POINT_Y_PX) / (JUDGEMENT_LINE_Y_PX - VANISHING_POINT_Y_PX);
  return [position * HIGHWAY_HALF_WIDTH_PX * scale, yPx];
}

function fillRoundedPolygon(context: SKRSContext2D, corners: Point[], paint: Paint): void {
  fillPolygon(context, corners, paint);
  strokePolyline(context, [...corners, corners[0]], paint, 24);
}

function drawLoopArrow(context: SKRSContext2D): void {
  const paint = createVerticalGradient(context, -LOOP_RADIUS_PX, LOOP_RADIUS_PX, [
    '#FFB259',
    '#FF8A3D',
    '#FF6F3D',
  ]);
  context.beginPath();
  context.arc(0, 0, LOOP_RADIUS_PX, LOOP_START_RAD, LOOP_END_RAD);
  context.strokeStyle = paint;
  context.lineWidth = LOOP_WIDTH_PX;
  context.lineCap = 'round';
  context.stroke();

  const [cosine, sine] = [Math.cos(LOOP_END_RAD), Math.sin(LOOP_END_RAD)];
  const getHeadPoint = (radialPx: number, tangentialPx: number): Point => [
    (LOOP_RADIUS_PX + radialPx) * cosine - tangentialPx * sine,
    (LOOP_RADIUS_PX + radialPx) * sine + tangentialPx * cosine,
  ];
  fillRoundedPolygon(
    context,
    [getHeadPoint(76, 4), getHeadPoint(-14, 104), getHeadPoint(-76, -16)],
    paint,
  );
}

function drawLogoNote(
  context: SKRSContext2D,
  side: -1 | 1,
  topPx: number,
  bottomPx: number,
  color: string,
): void {
  const corners = [
    projectLogoPoint(side * 0.17, topPx),
    projectLogoPoint(side * 0.76, topPx),
    projectLogoPoint(side * 0.76, bottomPx),
    projectLogoPoint(side * 0.17, bottomPx),
  ];
  fillRoundedPolygon(context, corners, color);
}

function drawLogoHighway(context: SKRSContext2D): void {
  context.save();
  context.beginPath();
  context.arc(0, 0, HIGHWAY_CLIP_RADIUS_PX, 0, 2 * Math.PI);
  context.clip();
  const [leftEdge, centerLine, rightEdge] = [-1, 0, 1].map((position) => [
    projectLogoPoint(position, -HIGHWAY_CLIP_RADIUS_PX),
    projectLogoPoint(position, HIGHWAY_CLIP_RADIUS_PX),
  ]);
  const createFade = (color: string): Paint =>
    createVerticalGradient(context, -HIGHWAY_CLIP_RADIUS_PX, JUDGEMENT_LINE_Y_PX, [
      '#9D8CFF00',
      color,
    ]);

  fillPolygon(context, [...leftEdge, ...rightEdge.toReversed()], createFade('#7A4BFF48'));
  strokePolyline(context, centerLine, createFade('#C9BFFF50'), 6);
  strokePolyline(context, leftEdge, createFade('#D9D2FF'), 12);
  strokePolyline(context, rightEdge, createFade('#D9D2FF'), 12);
  const judgementLine = [-1, 1].map((position) => projectLogoPoint(position, JUDGEMENT_LINE_Y_PX));
  strokePolyline(context, judgementLine, '#F4F5F8', 26);
  context.restore();
}

/** Draws three notes falling down a highway inside a loop arrow, centered on the origin. */
export function drawLogo(context: SKRSContext2D): void {
  drawLogoHighway(context);
  drawLogoNote(context, -1, -150, -138, NOTE_COLORS.hold);
  drawLogoNote(context, 1, -66, -40, NOTE_COLORS.flick);
  drawLogoNote(context, -1, 40, 86, NOTE_COLORS.tap);
  drawLoopArrow(context);
}
