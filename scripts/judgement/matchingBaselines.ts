import {
  MAX_MATCH_DISTANCE_X,
  type NoteMatch,
  type TimedPosition,
} from '../../src/domain/noteMatching';

export type NoteMatcher = (
  notes: readonly TimedPosition[],
  events: readonly TimedPosition[],
  maxOffsetVideoMs: number,
) => { matches: NoteMatch[] };

/** Accuracy baseline: each event, in time order, matches the nearest note that is still free. */
export const matchNearestFirst: NoteMatcher = (notes, events, maxOffsetVideoMs) => {
  const freeNoteIndexes = new Set(notes.keys());
  const matches: NoteMatch[] = [];
  events.forEach((event, eventIndex) => {
    let nearest = { noteIndex: -1, errorMs: maxOffsetVideoMs };
    for (const noteIndex of freeNoteIndexes) {
      const errorMs = Math.abs(event.videoTimeMs - notes[noteIndex].videoTimeMs);
      if (errorMs > nearest.errorMs) continue;
      if (Math.abs(event.x - notes[noteIndex].x) <= MAX_MATCH_DISTANCE_X)
        nearest = { noteIndex, errorMs };
    }
    if (freeNoteIndexes.delete(nearest.noteIndex))
      matches.push({ noteIndex: nearest.noteIndex, eventIndex });
  });
  return { matches };
};

/**
 * Time baseline: sequence alignment over the whole table of notes and events. It returns only the
 * number of matches, which spares it the table's memory and the traceback.
 */
export function countMatchesUnbanded(
  notes: readonly TimedPosition[],
  events: readonly TimedPosition[],
  maxOffsetVideoMs: number,
): number {
  // One more match outweighs any total error.
  const matchScore = maxOffsetVideoMs * notes.length + 1;
  const scores = new Float64Array(events.length + 1);
  for (const note of notes) {
    let diagonalScore = 0;
    for (let index = 0; index < events.length; index += 1) {
      const errorMs = Math.abs(events[index].videoTimeMs - note.videoTimeMs);
      const isMatch =
        errorMs <= maxOffsetVideoMs && Math.abs(events[index].x - note.x) <= MAX_MATCH_DISTANCE_X;
      const matchedScore = isMatch ? diagonalScore + matchScore - errorMs : 0;
      diagonalScore = scores[index + 1];
      scores[index + 1] = Math.max(matchedScore, diagonalScore, scores[index]);
    }
  }
  return Math.ceil(scores[events.length] / matchScore);
}
