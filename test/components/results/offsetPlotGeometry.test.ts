import { simulateStreamTake } from '../../../scripts/judgement/simulatePlay';
import { SeededRandom } from '../../../scripts/SeededRandom';
import {
  buildDotPaths,
  buildMissPath,
  getPlotXPt,
  getPlotYPt,
} from '../../../src/components/results/offsetPlotGeometry';
import { analyzeTake } from '../../../src/domain/analysis/analyzeTake';
import { buildReferenceChart, buildTakeDetail } from '../../support/takeBuilders';

const SCALE = { widthPt: 110, heightPt: 50, range: { startMs: 0, endMs: 10_000 }, limitMs: 60 };

test.each([
  [-50, 5],
  [5000, 55],
  [10_050, 105],
])('maps video time %i ms to x %i', (videoTimeMs, expectedPt) => {
  expect(getPlotXPt(SCALE, videoTimeMs)).toBe(expectedPt);
});

test.each([
  [-200, 5],
  [-30, 15],
  [0, 25],
  [60, 45],
])('maps an offset of %i ms to y %i', (offsetMs, expectedPt) => {
  expect(getPlotYPt(SCALE, offsetMs)).toBe(expectedPt);
});

test('draws all of 20,000 dots in three paths', () => {
  const { detail, chart } = simulateStreamTake(20_000, 1, new SeededRandom(1));
  const { offsets, range } = analyzeTake(detail, chart, 60);

  const paths = [...buildDotPaths(offsets, { ...SCALE, range }).values()];

  expect(paths).toHaveLength(3);
  expect(paths.join('').match(/M/g)).toHaveLength(20_000);
});

test('draws a cross at each missed note', () => {
  const analysis = analyzeTake(buildTakeDetail(), buildReferenceChart([1000, 2000, 5000]), 60);

  expect(buildMissPath(analysis, SCALE).match(/M[\d ]+/g)).toEqual(['M25 45', 'M55 45']);
});
