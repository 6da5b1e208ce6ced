import {
  advanceSpeedTrainer,
  createSpeedTrainerState,
  getEffectivePreRollS,
} from '../../../src/domain/practice/speedTrainer';

const SETTINGS = { isEnabled: true, startSpeedPct: 60, targetSpeedPct: 100, passCountPerStep: 2 };
const COMBO = { isAttempted: true, isComplete: true, isFullCombo: true };
const FAILURE = { ...COMBO, isFullCombo: false };
const PARTIAL = { ...FAILURE, isComplete: false };
const WATCHED = { ...FAILURE, isAttempted: false };

function getSpeedAfterPassesPct(speedPct, judgements) {
  return judgements.reduce(
    (state, judgement) => advanceSpeedTrainer(state, SETTINGS, judgement),
    createSpeedTrainerState(speedPct),
  ).speedPct;
}

describe('advanceSpeedTrainer', () => {
  test.each([
    ['keeps the speed after too few full combos', 70, [COMBO], 70],
    ['adds 5% after passCountPerStep full combos', 70, [COMBO, COMBO], 75],
    ['counts full combos across a failure', 70, [COMBO, FAILURE, COMBO], 75],
    ['restarts the count at a new speed', 70, [COMBO, COMBO, COMBO], 75],
    ['steps by pass count without reference notes', 70, [null, null], 75],
    ['subtracts 5% after three consecutive failures', 70, [FAILURE, FAILURE, FAILURE], 65],
    ['resets the failures on a full combo', 70, [FAILURE, FAILURE, COMBO, FAILURE], 70],
    ['ignores partial passes', 70, [PARTIAL, PARTIAL, PARTIAL], 70],
    ['ignores passes without a tap', 70, [WATCHED, WATCHED, WATCHED], 70],
    ['stops at the target speed', 100, [COMBO, COMBO], 100],
    ['stops at the minimum speed', 10, [FAILURE, FAILURE, FAILURE], 10],
  ])('%s', (_, speedPct, judgements, expectedPct) => {
    expect(getSpeedAfterPassesPct(speedPct, judgements)).toBe(expectedPct);
  });
});

describe('getEffectivePreRollS', () => {
  test.each([
    [0, true, 1],
    [3, true, 3],
    [0, false, 0],
  ])('maps %i s with isEnabled %p to %i s', (preRollS, isEnabled, expectedS) => {
    expect(getEffectivePreRollS(preRollS, { ...SETTINGS, isEnabled })).toBe(expectedS);
  });
});
