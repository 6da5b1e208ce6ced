import type { TakeAnalysis } from '../../domain/analysis/analyzeTake';
import { ON_TIME_WINDOW_MS, type EventOffset } from '../../domain/analysis/eventOffset';
import { clamp } from '../../domain/primitives/clamp';
import type { TimeRange } from '../../domain/primitives/timeRange';
import { getOffsetColor } from './getOffsetColor';

/** Keeps a marker at the limit of either axis inside the plot. */
const PLOT_INSET_PT = 5;
const MAX_DOT_RADIUS_PT = 3.2;
const MIN_DOT_RADIUS_PT = 1.1;
/** Share of the plot's area that the dots may cover before they shrink. */
const MAX_DOT_COVERAGE = 0.09;
/** Gives a diamond about the area of a circle. */
const DIAMOND_RADIUS_RATIO = 1.4;
const CROSS_SIZE_PT = 8;

export interface PlotScale {
  widthPt: number;
  heightPt: number;
  range: TimeRange;
  /** Offset at the top (early) and bottom (late) edges. Larger offsets are drawn there. */
  limitMs: number;
}

export function getPlotXPt({ widthPt, range }: PlotScale, videoTimeMs: number): number {
  'worklet';
  const fraction = (videoTimeMs - range.startMs) / Math.max(range.endMs - range.startMs, 1);
  return PLOT_INSET_PT + clamp(fraction, 0, 1) * (widthPt - 2 * PLOT_INSET_PT);
}

export function getPlotYPt({ heightPt, limitMs }: PlotScale, offsetVideoMs: number): number {
  return heightPt / 2 + clamp(offsetVideoMs / limitMs, -1, 1) * (heightPt / 2 - PLOT_INSET_PT);
}

/** Returns SVG path data by color, with a circle for each tap or hold and a diamond for each flick. */
export function buildDotPaths(
  offsets: readonly EventOffset[],
  scale: PlotScale,
): Map<string, string> {
  const areaPerDot = (scale.widthPt * scale.heightPt * MAX_DOT_COVERAGE) / offsets.length;
  const radiusPt = roundPt(
    clamp(Math.sqrt(areaPerDot / Math.PI), MIN_DOT_RADIUS_PT, MAX_DOT_RADIUS_PT),
  );
  const circle = buildCircleCommands(radiusPt);
  const diamond = buildDiamondCommands(roundPt(radiusPt * DIAMOND_RADIUS_RATIO));

  const commandsByColor = new Map<string, string[]>();
  for (const { type, videoTimeMs, offsetVideoMs } of offsets) {
    const color = getOffsetColor(offsetVideoMs, ON_TIME_WINDOW_MS);
    const commands = commandsByColor.get(color) ?? [];
    commands.push(
      buildMoveCommand(scale, videoTimeMs, offsetVideoMs),
      type === 'flick' ? diamond : circle,
    );
    commandsByColor.set(color, commands);
  }
  return new Map([...commandsByColor].map(([color, commands]) => [color, commands.join('')]));
}

/** Returns SVG path data with a cross at the bottom edge for each missed note. */
export function buildMissPath({ judgements }: TakeAnalysis, scale: PlotScale): string {
  const missTimesMs = new Set(
    judgements.flatMap(({ verdicts }) =>
      verdicts.filter(({ isHit }) => !isHit).map(({ note }) => note.videoTimeMs),
    ),
  );
  const cross = buildCrossCommands(CROSS_SIZE_PT);
  return [...missTimesMs]
    .map((timeMs) => buildMoveCommand(scale, timeMs, scale.limitMs) + cross)
    .join('');
}

// Each shape is centered on the current point. Both dots wind clockwise, so overlaps leave no hole.

function buildCircleCommands(radiusPt: number): string {
  const arc = `a${radiusPt} ${radiusPt} 0 1 1`;
  return `m-${radiusPt} 0${arc} ${2 * radiusPt} 0${arc} -${2 * radiusPt} 0z`;
}

function buildDiamondCommands(radiusPt: number): string {
  return `m-${radiusPt} 0l${radiusPt} -${radiusPt} ${radiusPt} ${radiusPt} -${radiusPt} ${radiusPt}z`;
}

function buildCrossCommands(sizePt: number): string {
  return `m-${sizePt / 2} -${sizePt / 2}l${sizePt} ${sizePt}m0 -${sizePt}l-${sizePt} ${sizePt}`;
}

function buildMoveCommand(scale: PlotScale, videoTimeMs: number, offsetVideoMs: number): string {
  return `M${roundPt(getPlotXPt(scale, videoTimeMs))} ${roundPt(getPlotYPt(scale, offsetVideoMs))}`;
}

function roundPt(valuePt: number): number {
  return Math.round(valuePt * 10) / 10;
}
