import { findNearestPoint } from '../../../../src/features/review/strip/stripPoints';

const SCALE = { widthPt: 110, heightPt: 50, range: { startMs: 0, endMs: 10_000 }, limitMs: 60 };
const POINTS = [
  { passIndex: 0, videoTimeMs: 5000, offsetVideoMs: -30 },
  { passIndex: 1, videoTimeMs: 5000, offsetVideoMs: 10 },
  { passIndex: 2, videoTimeMs: 5000, offsetVideoMs: null },
];

test.each([
  [12, 0],
  [30, 1],
  [48, 2],
])('a touch at y %i selects the point of pass %i', (yPt, expectedPassIndex) => {
  expect(findNearestPoint(POINTS, SCALE, { xPt: 52, yPt })?.passIndex).toBe(expectedPassIndex);
});

test('selects nothing in an empty strip', () => {
  expect(findNearestPoint([], SCALE, { xPt: 0, yPt: 0 })).toBeNull();
});
