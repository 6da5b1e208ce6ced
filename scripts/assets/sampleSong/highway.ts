import type { NoteType } from '../../../src/domain/pad/noteStyle';
import type { Point } from '../drawing';
import { JUDGEMENT_LINE_Y, LANE_COUNT, LANE_WIDTH } from './chart';

/** 19.5:9, in whole 16 px macroblocks. */
export const WIDTH_PX = 1248;
export const HEIGHT_PX = 576;

/** Time left until the judgement line for a note at the picture's top and bottom edges. */
export const TOP_LEAD_MS = 1600;
export const BOTTOM_LEAD_MS = -150;

export const NOTE_COLORS: Record<NoteType, string> = {
  tap: '#6FE4FF',
  hold: '#5CF2A5',
  flick: '#FF5C93',
};

const VANISHING_POINT_Y = -0.1;
const TOP_SCALE = -VANISHING_POINT_Y / (JUDGEMENT_LINE_Y - VANISHING_POINT_Y);

/** Returns the size of an object `leadMs` before the judgement line, where it is 1. */
export function getPerspectiveScale(leadMs: number): number {
  return TOP_SCALE ** (leadMs / TOP_LEAD_MS);
}

/** `lanePosition` runs from 0 at the highway's left edge to LANE_COUNT at its right edge. */
export function projectPoint(lanePosition: number, leadMs: number): Point {
  const scale = getPerspectiveScale(leadMs);
  return [
    WIDTH_PX * (0.5 + (lanePosition - LANE_COUNT / 2) * LANE_WIDTH * scale),
    HEIGHT_PX * (VANISHING_POINT_Y + (JUDGEMENT_LINE_Y - VANISHING_POINT_Y) * scale),
  ];
}

export function projectRectangle(
  leftPosition: number,
  rightPosition: number,
  nearLeadMs: number,
  farLeadMs: number,
): Point[] {
  return [
    projectPoint(leftPosition, farLeadMs),
    projectPoint(rightPosition, farLeadMs),
    projectPoint(rightPosition, nearLeadMs),
    projectPoint(leftPosition, nearLeadMs),
  ];
}
