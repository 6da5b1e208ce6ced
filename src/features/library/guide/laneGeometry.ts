// A note highway in perspective, in the illustration's SVG units. A lane edge is 0 at the left.

export const SCREEN_WIDTH = 300;
export const SCREEN_HEIGHT = 144;
export const LANE_COUNT = 6;

const TOP_LANE_WIDTH = 4.6;
const BOTTOM_LANE_WIDTH = 50;

export function getLaneEdgeX(laneEdge: number, y: number): number {
  const laneWidth = TOP_LANE_WIDTH + ((BOTTOM_LANE_WIDTH - TOP_LANE_WIDTH) * y) / SCREEN_HEIGHT;
  return SCREEN_WIDTH / 2 + (laneEdge - LANE_COUNT / 2) * laneWidth;
}

function formatPoint(laneEdge: number, y: number): string {
  return `${getLaneEdgeX(laneEdge, y)} ${y}`;
}

export function createLaneEdgePath(laneEdge: number): string {
  return `M${formatPoint(laneEdge, 0)}L${formatPoint(laneEdge, SCREEN_HEIGHT)}`;
}

/** Returns the trapezoid that covers `laneCount` lanes from `laneIndex`, between two heights. */
export function createLanePath(
  laneIndex: number,
  topY: number,
  bottomY: number,
  laneCount = 1,
): string {
  const rightEdge = laneIndex + laneCount;
  const corners = [
    formatPoint(laneIndex, topY),
    formatPoint(rightEdge, topY),
    formatPoint(rightEdge, bottomY),
    formatPoint(laneIndex, bottomY),
  ];
  return `M${corners.join('L')}Z`;
}

/** A note is thicker the nearer it is to the bottom. */
export function createNotePath({ laneIndex, y }: { laneIndex: number; y: number }): string {
  return createLanePath(laneIndex + 0.04, y, y + 1.3 + y * 0.045, 0.92);
}
