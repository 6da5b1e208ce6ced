import type { SKRSContext2D } from '@napi-rs/canvas';

import { getBeatTimeMs } from '../../../src/domain/beatGrid';
import { applyOpacity, fillPolygon, strokePolyline } from '../drawing';
import {
  BEATS_PER_BAR,
  LANE_COUNT,
  SAMPLE_SONG_GRID,
  SAMPLE_SONG_NOTES,
  type ChartNote,
} from './chart';
import {
  BOTTOM_LEAD_MS,
  getPerspectiveScale,
  NOTE_COLORS,
  projectPoint,
  projectRectangle,
  TOP_LEAD_MS,
} from './highway';
import { SCORE } from './score';

/** Gap between a note and each edge of its lane, in lanes. */
const NOTE_INSET = 0.1;
const NOTE_HALF_DEPTH_MS = 15;

/** Draws a pair of lights beside the highway for each beat, and a line across it for each bar. */
function drawBeatMarkers(context: SKRSContext2D, videoTimeMs: number): void {
  const lastBeatIndex = (SCORE.length - 1) * BEATS_PER_BAR;
  for (let beatIndex = 0; beatIndex <= lastBeatIndex; beatIndex++) {
    const leadMs = getBeatTimeMs(SAMPLE_SONG_GRID, beatIndex) - videoTimeMs;
    if (leadMs < BOTTOM_LEAD_MS || leadMs > TOP_LEAD_MS) continue;

    for (const position of [-0.14, LANE_COUNT + 0.14]) {
      const light = projectRectangle(position - 0.05, position + 0.05, leadMs - 12, leadMs + 12);
      fillPolygon(context, light, '#F2A6FF');
    }
    if (beatIndex % BEATS_PER_BAR === 0) {
      fillPolygon(context, projectRectangle(0, LANE_COUNT, leadMs - 3, leadMs + 3), '#B9AEFF30');
    }
  }
}

function drawNoteHead(
  context: SKRSContext2D,
  { type, laneIndex }: ChartNote,
  leadMs: number,
): void {
  const corners = projectRectangle(
    laneIndex + NOTE_INSET,
    laneIndex + 1 - NOTE_INSET,
    leadMs - NOTE_HALF_DEPTH_MS,
    leadMs + NOTE_HALF_DEPTH_MS,
  );
  fillPolygon(context, corners, NOTE_COLORS[type]);
  fillPolygon(context, corners, '#FFFFFFB8');
  strokePolyline(
    context,
    [...corners, corners[0]],
    NOTE_COLORS[type],
    8 * getPerspectiveScale(leadMs),
  );
}

function drawFlickArrow(context: SKRSContext2D, { laneIndex }: ChartNote, leadMs: number): void {
  const arrow = [
    [-38, -32],
    [0, -60],
    [38, -32],
  ] as const;
  context.save();
  context.translate(...projectPoint(laneIndex + 0.5, leadMs));
  context.scale(getPerspectiveScale(leadMs), getPerspectiveScale(leadMs));
  strokePolyline(context, arrow, NOTE_COLORS.flick, 18);
  strokePolyline(context, arrow, '#FFE3EC', 7);
  context.restore();
}

function drawNote(context: SKRSContext2D, note: ChartNote, videoTimeMs: number): void {
  const headLeadMs = Math.max(0, note.videoTimeMs - videoTimeMs);
  const tailLeadMs = note.videoTimeMs + note.durationMs - videoTimeMs;
  if (tailLeadMs < 0 || headLeadMs > TOP_LEAD_MS + NOTE_HALF_DEPTH_MS) return;

  if (note.type === 'hold') {
    const body = projectRectangle(
      note.laneIndex + NOTE_INSET,
      note.laneIndex + 1 - NOTE_INSET,
      headLeadMs,
      tailLeadMs,
    );
    fillPolygon(context, body, applyOpacity(NOTE_COLORS.hold, headLeadMs === 0 ? 0.55 : 0.4));
    drawNoteHead(context, note, tailLeadMs);
  }
  drawNoteHead(context, note, headLeadMs);
  if (note.type === 'flick') drawFlickArrow(context, note, headLeadMs);
}

export function drawNotes(context: SKRSContext2D, videoTimeMs: number): void {
  drawBeatMarkers(context, videoTimeMs);
  // Far notes first, so that near ones cover them.
  for (const note of SAMPLE_SONG_NOTES.toReversed()) drawNote(context, note, videoTimeMs);
}
