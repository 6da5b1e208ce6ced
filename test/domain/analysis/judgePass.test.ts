import { judgePass } from '../../../src/domain/analysis/judgePass';
import {
  buildReferenceChart,
  buildTakeConditions,
  buildTakePass,
  buildTapEvent,
  buildTapEvents,
} from '../../support/takeBuilders';

const TEN_NOTES_MS = [2500, 3000, 3500, 4000, 4500, 5000, 5500, 6000, 6500, 7000];

/** Judges one pass of a loop from 2 s to 8 s. */
function judgeLoop({
  notes = [3000, 4000],
  events,
  conditions = {},
  pass = {},
  range = {},
  hitWindowRealMs = 60,
}) {
  return judgePass(
    buildTakeConditions({ loopStartS: 2, loopEndS: 8, ...conditions }),
    buildTakePass({ startMs: 2000, endMs: 8000, ...pass }),
    events,
    buildReferenceChart(notes, range),
    hitWindowRealMs,
  );
}

describe('grading', () => {
  test('returns null when the loop has no notes', () => {
    expect(judgeLoop({ notes: [9000], events: buildTapEvents([3000]) })).toBeNull();
  });

  test('awards a full combo when every note is hit', () => {
    expect(judgeLoop({ events: buildTapEvents([2940, 4060]) })).toMatchObject({
      hitCount: 2,
      missCount: 0,
      isFullCombo: true,
    });
  });

  test('ends the combo at a miss', () => {
    const events = buildTapEvents(TEN_NOTES_MS.filter((timeMs) => timeMs !== 4000));

    expect(judgeLoop({ notes: TEN_NOTES_MS, events })).toMatchObject({
      missCount: 1,
      longestCombo: 6,
      isFullCombo: false,
    });
  });

  test.each([
    [40, 0],
    [60, 1],
    [120, 2],
  ])('grades the same matches within %i ms as %i hits', (hitWindowRealMs, hitCount) => {
    expect(judgeLoop({ events: buildTapEvents([3050, 4100]), hitWindowRealMs })).toMatchObject({
      hitCount,
      extraCount: 0,
      verdicts: [{ offset: { offsetRealMs: 50 } }, { offset: { offsetRealMs: 100 } }],
    });
  });

  test('applies the hit window in real time', () => {
    expect(
      judgeLoop({ events: buildTapEvents([3030, 4031]), pass: { speedPct: 50 } })?.hitCount,
    ).toBe(1);
  });

  test.each([
    [[3250], true],
    [[3250, 3750], false],
  ])('with extra taps %j on ten notes sets isFullCombo to %p', (extraTimesMs, isFullCombo) => {
    const events = buildTapEvents([...TEN_NOTES_MS, ...extraTimesMs]);

    expect(judgeLoop({ notes: TEN_NOTES_MS, events })).toMatchObject({ hitCount: 10, isFullCombo });
  });

  test.each([
    [0.8, 1],
    [0.2, 0],
  ])('gives a mirrored tap at x %d on a left note %i hits', (x, expectedCount) => {
    const judgement = judgeLoop({
      notes: [{ videoTimeMs: 3000, x: 0.2 }],
      events: buildTapEvents([3000], { x }),
      conditions: { mirrored: true },
    });

    expect(judgement?.hitCount).toBe(expectedCount);
  });
});

describe('pass edges', () => {
  test.each([{ startMs: 2500 }, { endMs: 6000 }])(
    'gives no full combo to the partial pass %j',
    (pass) => {
      expect(judgeLoop({ events: buildTapEvents([3000, 4000]), pass })).toMatchObject({
        missCount: 0,
        isComplete: false,
        isFullCombo: false,
      });
    },
  );

  test.each([2050, 7950])('counts no miss for an unplayed note at %i ms', (edgeNoteMs) => {
    const notes = [4000, edgeNoteMs].sort();

    expect(judgeLoop({ notes, events: buildTapEvents([4000]) })).toMatchObject({
      noteCount: 1,
      isFullCombo: true,
    });
  });

  test.each([
    ['after the last tap, 2 s before Stop', [3000, 4000], [3000], { endMs: 6000 }, 0],
    ['after the last tap, 3 s before Stop', [3000, 4000], [3000], { endMs: 7000 }, 1],
    ['between two taps just before Stop', [3000, 3500, 4000], [3000, 4000], { endMs: 4500 }, 1],
    ['before the first tap, just after Record', [3000, 4000], [4000], { startMs: 2500 }, 0],
    ['after the last tap of a whole pass', [3000, 7500], [3000], {}, 1],
  ])('grades an unplayed note %s', (_, notes, tapTimesMs, pass, expectedMissCount) => {
    expect(judgeLoop({ notes, events: buildTapEvents(tapTimesMs), pass })?.missCount).toBe(
      expectedMissCount,
    );
  });

  test('counts a miss at A when a pre-roll made the note playable', () => {
    expect(
      judgeLoop({ notes: [2000, 4000], events: buildTapEvents([4000]), pass: { startMs: 1000 } })
        ?.missCount,
    ).toBe(1);
  });

  test('counts an early tap on a note at A', () => {
    expect(judgeLoop({ notes: [2000], events: buildTapEvents([1970]) })?.hitCount).toBe(1);
  });

  test('counts a late tap after B on the last note', () => {
    expect(judgeLoop({ notes: [7990], events: buildTapEvents([8030]) })?.hitCount).toBe(1);
  });

  test('does not score the pre-roll', () => {
    const judgement = judgeLoop({
      notes: [1500, 4000],
      events: buildTapEvents([1200, 1500, 4000]),
      pass: { startMs: 1000 },
    });

    expect(judgement).toMatchObject({ noteCount: 1, extraCount: 0 });
  });

  test('counts no miss for a tap that latency delayed past the stop', () => {
    const judgement = judgeLoop({
      events: buildTapEvents([3300]),
      conditions: {
        loopStartS: null,
        loopEndS: null,
        latencyProfile: { inputLatencyMs: 300, outputLatencyMs: 0 },
      },
      pass: { endMs: 4200 },
    });

    expect(judgement).toMatchObject({ hitCount: 1, missCount: 0 });
  });

  test('counts no extra tap where the notes are unknown', () => {
    expect(
      judgeLoop({ events: buildTapEvents([3000, 4000, 6000]), range: { endMs: 5000 } })?.extraCount,
    ).toBe(0);
  });

  test('makes a pass partial when a note was played without valid timing', () => {
    const events = [
      buildTapEvent({ videoTimeMs: 3000, hasValidTiming: false }),
      buildTapEvent({ videoTimeMs: 4000 }),
    ];

    expect(judgeLoop({ events })).toMatchObject({ hitCount: 1, missCount: 0, isComplete: false });
  });
});
