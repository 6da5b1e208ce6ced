import type { SKRSContext2D } from '@napi-rs/canvas';

export type Point = readonly [xPx: number, yPx: number];
export type Paint = SKRSContext2D['fillStyle'];

/** Appends an alpha channel to a `#RRGGBB` color. `opacity` is in [0, 1]. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

function tracePath(context: SKRSContext2D, points: readonly Point[]): void {
  context.beginPath();
  points.forEach((point) => context.lineTo(...point));
}

export function fillPolygon(context: SKRSContext2D, points: readonly Point[], paint: Paint): void {
  tracePath(context, points);
  context.fillStyle = paint;
  context.fill();
}

export function strokePolyline(
  context: SKRSContext2D,
  points: readonly Point[],
  paint: Paint,
  widthPx: number,
): void {
  tracePath(context, points);
  context.strokeStyle = paint;
  context.lineWidth = widthPx;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke();
}

export function fillCircle(
  context: SKRSContext2D,
  center: Point,
  radiusPx: number,
  paint: Paint,
): void {
  context.beginPath();
  context.arc(...center, radiusPx, 0, 2 * Math.PI);
  context.fillStyle = paint;
  context.fill();
}

export function strokeCircle(
  context: SKRSContext2D,
  center: Point,
  radiusPx: number,
  paint: Paint,
  widthPx: number,
): void {
  context.beginPath();
  context.arc(...center, radiusPx, 0, 2 * Math.PI);
  context.strokeStyle = paint;
  context.lineWidth = widthPx;
  context.stroke();
}

export function fillGlow(
  context: SKRSContext2D,
  center: Point,
  radiusPx: number,
  color: string,
  opacity: number,
): void {
  const gradient = context.createRadialGradient(...center, 0, ...center, radiusPx);
  gradient.addColorStop(0, applyOpacity(color, opacity));
  gradient.addColorStop(0.5, applyOpacity(color, opacity * 0.4));
  gradient.addColorStop(1, applyOpacity(color, 0));
  fillCircle(context, center, radiusPx, gradient);
}

/** Spaces `colors` evenly from `topPx` to `bottomPx`. */
export function createVerticalGradient(
  context: SKRSContext2D,
  topPx: number,
  bottomPx: number,
  colors: readonly string[],
): Paint {
  const gradient = context.createLinearGradient(0, topPx, 0, bottomPx);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}
