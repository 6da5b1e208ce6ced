import {
  getBestFullComboSpeedPct,
  getOffsetTrendRealMs,
  listSectionTakes,
} from '../../../src/domain/analysis/sectionProgress';
import { buildTake, buildTakeSummary } from '../../support/takeBuilders';

const SECTION = { loopStartS: 10, loopEndS: 20 };

function buildFullComboTake(id, loopStartS, loopEndS, bestFullComboSpeedPct) {
  return buildTake({
    id,
    loopStartS,
    loopEndS,
    summary: buildTakeSummary({ bestFullComboSpeedPct }),
  });
}

const TAKES = [
  buildFullComboTake('equal', 10, 20, 70),
  buildFullComboTake('narrower', 12, 14, 100),
  buildFullComboTake('wider', 5, 25, 80),
  buildFullComboTake('unlooped', null, null, 90),
];

describe('section progress', () => {
  test('lists the takes whose loop lies within the section', () => {
    expect(listSectionTakes(TAKES, SECTION).map((take) => take.id)).toEqual(['equal', 'narrower']);
  });

  test('reads the record only from loops that cover the section', () => {
    expect(getBestFullComboSpeedPct(TAKES, SECTION)).toBe(80);
  });

  test('has no record without a full combo', () => {
    expect(getBestFullComboSpeedPct([buildTake(SECTION)], SECTION)).toBeNull();
  });

  test('orders the trend of measured takes oldest first', () => {
    const takes = [
      buildTake({ createdAt: 3, summary: buildTakeSummary({ meanAbsoluteOffsetRealMs: 20 }) }),
      buildTake({ createdAt: 2 }),
      buildTake({ createdAt: 1, summary: buildTakeSummary({ meanAbsoluteOffsetRealMs: 43 }) }),
    ];

    expect(getOffsetTrendRealMs(takes)).toEqual([43, 20]);
  });
});
