import { describeTrainerResult } from '../../../../src/features/player/sections/describeTrainerResult';
import { createFormatter } from '../../../../src/ui/formatting/createFormatter';

const SETTINGS = { isEnabled: true, startSpeedPct: 60, targetSpeedPct: 100, passCountPerStep: 2 };
const FULL_COMBO = { isFullCombo: true, missCount: 0 };

test.each([
  ['Full combo · 1 of 2', FULL_COMBO, 70, { speedPct: 70, successCount: 1 }],
  ['Full combo · up to 75%', FULL_COMBO, 70, { speedPct: 75 }],
  ['Full combo at 100%', FULL_COMBO, 100, { speedPct: 100, successCount: 1 }],
  ['2 misses', { missCount: 2 }, 70, { speedPct: 70, failureCount: 1 }],
  ['1 miss · down to 65%', { missCount: 1 }, 70, { speedPct: 65 }],
  ['Too many extra taps', { missCount: 0 }, 70, { speedPct: 70, failureCount: 1 }],
  ['Pass done · 1 of 2', null, 70, { speedPct: 70, successCount: 1 }],
  [null, null, 100, { speedPct: 100, successCount: 1 }],
])('returns %p', (expectedText, judgement, passSpeedPct, state) => {
  const result = { judgement, passSpeedPct, state: { successCount: 0, failureCount: 0, ...state } };

  expect(describeTrainerResult(result, SETTINGS, createFormatter('en-US'))).toBe(expectedText);
});
