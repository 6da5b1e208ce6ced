import type { ViewStyle } from 'react-native';

import type { NoteShape, NoteStyle } from '../../domain/pad/noteStyle';

/** Side lengths that give the four shapes a similar visual weight. */
const SIDE_RATIOS: Record<NoteShape, number> = { circle: 1, ring: 1, square: 0.92, diamond: 0.86 };
const CORNER_RADIUS_RATIO = 0.16;
const RING_WIDTH_RATIO = 0.07;
const MIN_RING_WIDTH_PT = 2.5;
const OUTLINE_SIZE_RATIO = 1.42;
const GLOW_RADIUS_RATIO = 0.3;

function getGeometryStyle(shape: NoteShape, sizePt: number): ViewStyle {
  const sidePt = sizePt * SIDE_RATIOS[shape];
  const isRound = shape === 'circle' || shape === 'ring';
  return {
    width: sidePt,
    height: sidePt,
    borderRadius: isRound ? sidePt / 2 : sidePt * CORNER_RADIUS_RATIO,
    transform: [{ rotate: shape === 'diamond' ? '45deg' : '0deg' }],
  };
}

export function getShapeStyle(shape: NoteShape, sizePt: number, color: string): ViewStyle {
  const borderWidth = Math.max(MIN_RING_WIDTH_PT, sizePt * RING_WIDTH_RATIO);
  const paint = shape === 'ring' ? { borderWidth, borderColor: color } : { backgroundColor: color };
  return { ...getGeometryStyle(shape, sizePt), ...paint };
}

export function getGlowingShapeStyle({ shape, sizePt, color }: NoteStyle): ViewStyle {
  const glow = `0 0 ${Math.round(sizePt * GLOW_RADIUS_RATIO)}px ${color}99`;
  // A filled shape is slightly translucent, so the note under it stays visible.
  return shape === 'ring'
    ? { ...getShapeStyle(shape, sizePt, color), boxShadow: `${glow}, inset ${glow}` }
    : { ...getShapeStyle(shape, sizePt, `${color}E0`), boxShadow: glow };
}

/** Returns the style of the thin outline that surrounds a note's shape. */
export function getOutlineStyle({ shape, sizePt, color }: NoteStyle): ViewStyle {
  return {
    ...getGeometryStyle(shape, sizePt * OUTLINE_SIZE_RATIO),
    borderWidth: 2,
    borderColor: `${color}80`,
  };
}
