import fc from 'fast-check';

import { matchNotes } from '../../src/domain/noteMatching';

const WINDOW_MS = 120;
const CHORD_WINDOW_MS = 60;
/** Exceeds any total error, so that one more match always scores higher. */
const MATCH_SCORE = 10_000;

function getDistancePct(left, right) {
  return Math.round(Math.abs(left.x - right.x) * 100);
}

function isOutOfOrder(left, right) {
  const noteIntervalMs = right.note.videoTimeMs - left.note.videoTimeMs;
  const eventIntervalMs = right.event.videoTimeMs - left.event.videoTimeMs;
  const isChord = Math.abs(noteIntervalMs) <= CHORD_WINDOW_MS && left.note.x !== right.note.x;
  return noteIntervalMs * eventIntervalMs < 0 && !isChord;
}

/** Returns -Infinity when `pair` is out of range or conflicts with one of `otherPairs`. */
function scorePair(pair, otherPairs) {
  const errorMs = Math.abs(pair.note.videoTimeMs - pair.event.videoTimeMs);
  const hasConflict = otherPairs.some(
    (other) => other.note === pair.note || other.event === pair.event || isOutOfOrder(other, pair),
  );
  const isInRange = errorMs <= WINDOW_MS && getDistancePct(pair.note, pair.event) <= 15;
  return isInRange && !hasConflict ? MATCH_SCORE - errorMs : -Infinity;
}

/** Tries every assignment of `events` to `notes`. */
function searchBestScore(notes, [event, ...laterEvents], pairs = []) {
  if (event === undefined) return 0;
  const matchedScores = notes.map((note) => {
    const score = scorePair({ note, event }, pairs);
    if (score === -Infinity) return score;
    return score + searchBestScore(notes, laterEvents, [...pairs, { note, event }]);
  });
  return Math.max(searchBestScore(notes, laterEvents, pairs), ...matchedScores);
}

function scoreMatchNotes(notes, events) {
  return matchNotes(notes, events, WINDOW_MS)
    .matches.map(({ noteIndex, eventIndex }) => ({
      note: notes[noteIndex],
      event: events[eventIndex],
    }))
    .reduce((sum, pair, index, pairs) => sum + scorePair(pair, pairs.slice(0, index)), 0);
}

/** Generates unsorted lists of 0 to 6 positions. Coarse steps make ties and exact limits common. */
function generatePositions(stepMs, maxTimeMs, xs) {
  const videoTimeMs = fc.nat(maxTimeMs / stepMs).map((stepCount) => stepCount * stepMs);
  return fc.array(fc.record({ videoTimeMs, x: fc.constantFrom(...xs) }), { maxLength: 6 });
}

test.each([
  ['one lane', 1, 600, [0.5], [0.5]],
  ['separate lanes', 1, 300, [0.2, 0.5, 0.8], [0.2, 0.5, 0.8]],
  ['chords with simultaneous fingers', 40, 160, [0.2, 0.5, 0.8], [0.2, 0.5, 0.8]],
  ['overlapping lanes at the limits', 20, 260, [0.3, 0.4, 0.5], [0.15, 0.25, 0.45, 0.55, 0.66]],
])('matchNotes equals exhaustive search on %s', (_, stepMs, maxTimeMs, noteXs, eventXs) => {
  fc.assert(
    fc.property(
      generatePositions(stepMs, maxTimeMs, noteXs),
      generatePositions(stepMs, maxTimeMs, eventXs),
      (notes, events) => {
        expect(scoreMatchNotes(notes, events)).toBe(searchBestScore(notes, events));
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
