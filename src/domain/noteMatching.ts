import { compareByVideoTime } from './primitives/timedItems';

/** Largest real-time offset at which an event can match a note. */
export const MATCH_WINDOW_REAL_MS = 120;
/** Largest horizontal distance at which an event can match a note, as a fraction of the width. */
export const MAX_MATCH_DISTANCE_X = 0.15;

/** Notes this close horizontally are played by one finger, so they never form a chord. */
const SAME_LANE_DISTANCE_X = 0.05;
/** Notes in different lanes form a chord when at most this fraction of the match window apart. */
const CHORD_WINDOW_FRACTION = 0.5;
/**
 * Each note in an event's window takes one bit of a 32-bit mask. This allows 125 notes a second.
 */
const MAX_WINDOW_NOTE_COUNT = 30;
/** Bounds the work per event. Only chords of five or more notes reach it. */
const MAX_MATCHING_COUNT = 64;

export interface TimedPosition {
  videoTimeMs: number;
  x: number;
}

export interface NoteMatch {
  noteIndex: number;
  eventIndex: number;
}

export interface NoteMatchResult {
  /** Ordered by `noteIndex`. */
  matches: NoteMatch[];
  missedNoteIndexes: number[];
  extraEventIndexes: number[];
}

interface IndexedPosition extends TimedPosition {
  inputIndex: number;
}

/** A note that the current event can match. Bit 0 is the first note of the event's window. */
interface Candidate extends NoteMatch {
  errorMs: number;
  noteMask: number;
  /** The note itself and every note that would be out of order after it. */
  closedMask: number;
}

/** A linked list of matches with its totals. */
interface Matching {
  matchCount: number;
  errorMs: number;
  lastMatch: NoteMatch | null;
  previous: Matching | null;
}

/** The best matching for each mask of closed notes, which later events can no longer match. */
type MatchingsByMask = Map<number, Matching>;

const EMPTY_MATCHING: Matching = { matchCount: 0, errorMs: 0, lastMatch: null, previous: null };

/**
 * Pairs events with notes one to one and in order, for the most matches and then the least total
 * absolute offset. The notes of a chord match in any order, and so do events of equal time. The
 * inputs need not be sorted.
 *
 * This is dynamic programming over the events. Its state covers only the notes within
 * `maxOffsetVideoMs` of the current event, so the cost is linear in the number of events.
 */
export function matchNotes(
  notes: readonly TimedPosition[],
  events: readonly TimedPosition[],
  maxOffsetVideoMs: number,
): NoteMatchResult {
  const sortedNotes = sortByTime(notes);
  let matchings: MatchingsByMask = new Map([[0, EMPTY_MATCHING]]);
  let windowStartIndex = 0;
  let previousTimeMs = -Infinity;
  // The candidates of the events at `previousTimeMs`. Simultaneous events match in any order, so
  // their `closedMask` takes effect only at the next later event.
  let pendingCandidates: Candidate[] = [];

  for (const event of sortByTime(events)) {
    const previousStartIndex = windowStartIndex;
    while (
      windowStartIndex < sortedNotes.length &&
      event.videoTimeMs - sortedNotes[windowStartIndex].videoTimeMs > maxOffsetVideoMs
    ) {
      windowStartIndex += 1;
    }
    const maskShift = Math.min(windowStartIndex - previousStartIndex, MAX_WINDOW_NOTE_COUNT);
    const candidates = listCandidates(sortedNotes, windowStartIndex, event, maxOffsetVideoMs);
    const isSimultaneous = event.videoTimeMs === previousTimeMs;
    const closingCandidates = isSimultaneous ? [] : pendingCandidates;
    matchings = extendMatchings(matchings, closingCandidates, maskShift, candidates);
    pendingCandidates = isSimultaneous ? [...pendingCandidates, ...candidates] : candidates;
    previousTimeMs = event.videoTimeMs;
  }

  const [bestMatching] = [...matchings.values()].sort(compareMatchings);
  return buildResult(bestMatching, notes, events);
}

function sortByTime(positions: readonly TimedPosition[]): IndexedPosition[] {
  return positions
    .map(({ videoTimeMs, x }, inputIndex) => ({ videoTimeMs, x, inputIndex }))
    .sort(compareByVideoTime);
}

function listCandidates(
  notes: readonly IndexedPosition[],
  windowStartIndex: number,
  event: IndexedPosition,
  maxOffsetVideoMs: number,
): Candidate[] {
  const candidates: Candidate[] = [];
  const bitCount = Math.min(notes.length - windowStartIndex, MAX_WINDOW_NOTE_COUNT);
  for (let bit = 0; bit < bitCount; bit += 1) {
    const note = notes[windowStartIndex + bit];
    if (note.videoTimeMs - event.videoTimeMs > maxOffsetVideoMs) break;
    const distanceX = Math.abs(note.x - event.x);
    if (distanceX > MAX_MATCH_DISTANCE_X + Number.EPSILON) continue;

    let closedMask = 1 << bit;
    for (let earlierBit = 0; earlierBit < bit; earlierBit += 1) {
      const earlierNote = notes[windowStartIndex + earlierBit];
      if (!isChord(earlierNote, note, maxOffsetVideoMs)) closedMask |= 1 << earlierBit;
    }
    candidates.push({
      noteIndex: note.inputIndex,
      eventIndex: event.inputIndex,
      // The distance adds less than a microsecond, so it only breaks ties within a chord.
      errorMs: Math.abs(event.videoTimeMs - note.videoTimeMs) + distanceX / 1000,
      noteMask: 1 << bit,
      closedMask,
    });
  }
  return candidates;
}

function isChord(earlier: TimedPosition, later: TimedPosition, maxOffsetVideoMs: number): boolean {
  return (
    later.videoTimeMs - earlier.videoTimeMs <= maxOffsetVideoMs * CHORD_WINDOW_FRACTION &&
    Math.abs(later.x - earlier.x) > SAME_LANE_DISTANCE_X
  );
}

/** Returns the matchings after one more event, which is either extra or matches a candidate. */
function extendMatchings(
  matchings: MatchingsByMask,
  closingCandidates: readonly Candidate[],
  maskShift: number,
  candidates: readonly Candidate[],
): MatchingsByMask {
  const extended: MatchingsByMask = new Map();
  matchings.forEach((matching, previousMask) => {
    const mask = closeEarlierNotes(previousMask, closingCandidates) >> maskShift;
    storeIfBetter(extended, mask, matching);
    for (const candidate of candidates) {
      if ((mask & candidate.noteMask) !== 0) continue;
      storeIfBetter(extended, mask | candidate.noteMask, {
        matchCount: matching.matchCount + 1,
        errorMs: matching.errorMs + candidate.errorMs,
        lastMatch: candidate,
        previous: matching,
      });
    }
  });
  if (extended.size <= MAX_MATCHING_COUNT) return extended;
  const rankedEntries = [...extended].sort((left, right) => compareMatchings(left[1], right[1]));
  return new Map(rankedEntries.slice(0, MAX_MATCHING_COUNT));
}

function closeEarlierNotes(mask: number, candidates: readonly Candidate[]): number {
  let closedMask = mask;
  for (const candidate of candidates) {
    if ((mask & candidate.noteMask) !== 0) closedMask |= candidate.closedMask;
  }
  return closedMask;
}

function storeIfBetter(matchings: MatchingsByMask, mask: number, matching: Matching): void {
  const stored = matchings.get(mask);
  if (stored === undefined || compareMatchings(matching, stored) < 0) matchings.set(mask, matching);
}

/** Orders the better matching first. */
function compareMatchings(left: Matching, right: Matching): number {
  return right.matchCount - left.matchCount || left.errorMs - right.errorMs;
}

function buildResult(
  matching: Matching,
  notes: readonly TimedPosition[],
  events: readonly TimedPosition[],
): NoteMatchResult {
  const eventIndexByNote = new Int32Array(notes.length).fill(-1);
  const isEventMatched = new Uint8Array(events.length);
  for (let node: Matching | null = matching; node?.lastMatch; node = node.previous) {
    const { noteIndex, eventIndex } = node.lastMatch;
    eventIndexByNote[noteIndex] = eventIndex;
    isEventMatched[eventIndex] = 1;
  }
  const noteIndexes = [...notes.keys()];
  return {
    matches: noteIndexes
      .filter((noteIndex) => eventIndexByNote[noteIndex] >= 0)
      .map((noteIndex) => ({ noteIndex, eventIndex: eventIndexByNote[noteIndex] })),
    missedNoteIndexes: noteIndexes.filter((noteIndex) => eventIndexByNote[noteIndex] < 0),
    extraEventIndexes: [...events.keys()].filter((index) => isEventMatched[index] === 0),
  };
}
