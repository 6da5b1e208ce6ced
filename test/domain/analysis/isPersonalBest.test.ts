import { isPersonalBest } from '../../../src/domain/analysis/isPersonalBest';
import { buildTake, buildTakeSummary } from '../../support/takeBuilders';

function buildFullCombo(bestFullComboSpeedPct, [loopStartS, loopEndS]) {
  return buildTake({ loopStartS, loopEndS, summary: buildTakeSummary({ bestFullComboSpeedPct }) });
}

test.each([
  { loop: [10, 16], otherLoop: [10, 16], otherSpeedPct: 70, expected: true },
  { loop: [10, 16], otherLoop: [10, 16], otherSpeedPct: 80, expected: false },
  { loop: [10, 16], otherLoop: [5, 20], otherSpeedPct: 80, expected: false },
  { loop: [10, 16], otherLoop: [12, 14], otherSpeedPct: 80, expected: true },
  { loop: [null, null], otherLoop: [null, null], otherSpeedPct: 80, expected: false },
  { loop: [null, null], otherLoop: [10, 16], otherSpeedPct: 80, expected: true },
])(
  'returns $expected for speedPct 75 on $loop beside $otherSpeedPct on $otherLoop',
  ({ loop, otherLoop, otherSpeedPct, expected }) => {
    const take = buildFullCombo(75, loop);

    expect(isPersonalBest(take, [take, buildFullCombo(otherSpeedPct, otherLoop)])).toBe(expected);
  },
);

test('returns false for a take without a full combo', () => {
  expect(isPersonalBest(buildTake(), [])).toBe(false);
});
