import fc from 'fast-check';

import { matchNotes } from '../../src/domain/noteMatching';

/** Each entry is `[videoTimeMs, x]`, or a time in the center lane. */
function buildPositions(entries) {
  return entries.map((entry) =>
    Array.isArray(entry) ? { videoTimeMs: entry[0], x: entry[1] } : { videoTimeMs: entry, x: 0.5 },
  );
}

function listMatchedPairs(notes, events) {
  return matchNotes(buildPositions(notes), buildPositions(events), 120).matches.map(
    ({ noteIndex, eventIndex }) => [noteIndex, eventIndex],
  );
}

describe('matchNotes', () => {
  test('reports unmatched indexes of both inputs', () => {
    expect(matchNotes(buildPositions([1000, 2000]), buildPositions([500, 2010]), 120)).toEqual({
      matches: [{ noteIndex: 1, eventIndex: 1 }],
      missedNoteIndexes: [0],
      extraEventIndexes: [0],
    });
  });

  test.each([
    ['no notes', [], [1000]],
    ['no events', [1000], []],
    ['an event 121 ms late', [1000], [1121]],
    ['an event 121 ms early', [1000], [879]],
    ['an event 0.16 of the width away', [1000], [[1000, 0.66]]],
  ])('matches nothing with %s', (_, notes, events) => {
    expect(listMatchedPairs(notes, events)).toEqual([]);
  });

  test.each([
    [1120, 0.5],
    [880, 0.5],
    [1000, 0.65],
    [1000, 0.35],
  ])('matches an event at the limit: %i ms, x %d', (videoTimeMs, x) => {
    expect(listMatchedPairs([1000], [[videoTimeMs, x]])).toEqual([[0, 0]]);
  });

  test('prefers more matches to less error', () => {
    expect(listMatchedPairs([1000, 1077], [1070, 1147])).toEqual([
      [0, 0],
      [1, 1],
    ]);
  });

  test('matches the closer of two events', () => {
    expect(listMatchedPairs([1000], [950, 1010])).toEqual([[0, 1]]);
  });

  test('returns the indexes of unsorted inputs', () => {
    expect(listMatchedPairs([2000, 1000], [1005, 3000, 1995])).toEqual([
      [0, 2],
      [1, 0],
    ]);
  });

  test.each([1000, 1015])(
    'matches a chord in reverse order when its second note is at %i ms',
    (secondNoteMs) => {
      expect(
        listMatchedPairs(
          [
            [1000, 0.2],
            [secondNoteMs, 0.8],
          ],
          [
            [970, 0.8],
            [1040, 0.2],
          ],
        ),
      ).toEqual([
        [0, 1],
        [1, 0],
      ]);
    },
  );

  test('matches each finger of a ten-note chord to its own note', () => {
    const notes = Array.from({ length: 10 }, (_, index) => [1000, 0.05 + index / 10]);

    const pairs = listMatchedPairs(notes, [...notes].reverse());

    expect(pairs.map(([, eventIndex]) => eventIndex)).toEqual([9, 8, 7, 6, 5, 4, 3, 2, 1, 0]);
  });

  test('matches only one of two separate notes that are played in reverse order', () => {
    expect(
      listMatchedPairs(
        [
          [1000, 0.2],
          [1100, 0.8],
        ],
        [
          [1000, 0.8],
          [1090, 0.2],
        ],
      ),
    ).toEqual([[0, 1]]);
  });

  test('matches two simultaneous events to separate notes in either input order', () => {
    expect(
      listMatchedPairs(
        [
          [1000, 0.2],
          [1077, 0.8],
        ],
        [
          [1040, 0.8],
          [1040, 0.2],
        ],
      ),
    ).toEqual([
      [0, 1],
      [1, 0],
    ]);
  });

  test('reports each event as matched or extra at over 100 notes a second', () => {
    const positions = fc.array(
      fc.record({
        videoTimeMs: fc.integer({ min: 0, max: 400 }),
        x: fc.nat(100).map((value) => value / 100),
      }),
      { minLength: 40, maxLength: 80 },
    );

    fc.assert(
      fc.property(positions, positions, (notes, events) => {
        const { matches, extraEventIndexes } = matchNotes(notes, events, 120);

        expect(matches.length + extraEventIndexes.length).toBe(events.length);
      }),
      { seed: 1, numRuns: 15 },
    );
  });
});
