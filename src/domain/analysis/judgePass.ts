import { matchNotes } from '../noteMatching';
import { containsTime } from '../primitives/timeRange';
import { coversTime, listNotesInRange } from '../reference/chartLookups';
import type { ReferenceChart, ReferenceNote } from '../reference/referenceChart';
import type { TakeConditions, TakePass, TapEvent } from '../take';
import { createEventOffset, type EventOffset } from './eventOffset';
import {
  getMatchableRange,
  getPlayableRange,
  getScoredRange,
  spansRequiredRange,
} from './passRanges';
import { correctEvents, getMatchWindowVideoMs, type CorrectedEvent } from './passTiming';

/** More extra taps than this fraction of the notes forfeit a full combo. */
const MAX_EXTRA_FRACTION = 0.1;

interface NoteVerdict {
  note: ReferenceNote;
  isHit: boolean;
  /** Null when no event matched. A match outside the hit window is a miss with an offset. */
  offset: EventOffset | null;
}

export interface PassJudgement {
  passIndex: number;
  speedPct: number;
  noteCount: number;
  hitCount: number;
  missCount: number;
  extraCount: number;
  longestCombo: number;
  /** False when the user only watched: no tap matched a judged note or counted as extra. */
  isAttempted: boolean;
  /** True when the pass played the whole loop, or without a loop all notes, with valid timing. */
  isComplete: boolean;
  /** Never true for a partial pass. */
  isFullCombo: boolean;
  /** One for each judged note, ordered by time. */
  verdicts: NoteVerdict[];
  /** The events with valid timing that matched no note. Not all of them count as extra. */
  unmatchedEvents: CorrectedEvent[];
}

/** Judges the events of one pass. Returns null when the pass contains no reference note. */
export function judgePass(
  conditions: TakeConditions,
  pass: TakePass,
  passEvents: readonly TapEvent[],
  chart: ReferenceChart,
  hitWindowRealMs: number,
): PassJudgement | null {
  const scoredRange = getScoredRange(conditions, pass);
  const windowVideoMs = getMatchWindowVideoMs(pass);
  // Includes the notes just outside `scoredRange`, whose taps could otherwise match a scored note.
  const notes = listNotesInRange(chart, getMatchableRange(pass));
  const isScored = (note: ReferenceNote): boolean => containsTime(scoredRange, note.videoTimeMs);
  if (!notes.some(isScored)) return null;

  const events = correctEvents(conditions, pass, passEvents);
  const validEvents = events.filter(({ event }) => event.hasValidTiming);
  const result = matchNotes(notes, validEvents, windowVideoMs);
  const offsets = new Array<EventOffset | null>(notes.length).fill(null);
  for (const { noteIndex, eventIndex } of result.matches) {
    const { videoTimeMs, isSnapped } = notes[noteIndex];
    offsets[noteIndex] = createEventOffset(validEvents[eventIndex], videoTimeMs, isSnapped);
  }

  const unmatchedNotes = result.missedNoteIndexes.map((index) => notes[index]);
  const untimedNotes = new Set(
    listUntimedNotes(unmatchedNotes, events, windowVideoMs).filter(isScored),
  );
  const playableRange = getPlayableRange(conditions, pass, events, chart);
  const verdicts = notes
    .map((note, index) => gradeNote(note, offsets[index], hitWindowRealMs))
    .filter(({ note }) => isScored(note) && !untimedNotes.has(note))
    .filter(({ note, isHit }) => isHit || containsTime(playableRange, note.videoTimeMs));

  // A tap near the edge of the judged time can belong to an unknown note beyond it.
  const isJudgedTime = (videoTimeMs: number): boolean =>
    containsTime(scoredRange, videoTimeMs) && coversTime(chart, videoTimeMs);
  const unmatchedEvents = result.extraEventIndexes.map((index) => validEvents[index]);
  const extraCount = unmatchedEvents.filter(
    ({ videoTimeMs }) =>
      isJudgedTime(videoTimeMs - windowVideoMs) && isJudgedTime(videoTimeMs + windowVideoMs),
  ).length;

  const noteCount = verdicts.length;
  const hitCount = verdicts.filter(({ isHit }) => isHit).length;
  const isComplete =
    noteCount > 0 && untimedNotes.size === 0 && spansRequiredRange(conditions, pass, chart);
  return {
    passIndex: pass.passIndex,
    speedPct: pass.speedPct,
    noteCount,
    hitCount,
    missCount: noteCount - hitCount,
    extraCount,
    longestCombo: getLongestCombo(verdicts),
    isAttempted: extraCount > 0 || verdicts.some(({ offset }) => offset !== null),
    isComplete,
    isFullCombo:
      isComplete && hitCount === noteCount && extraCount <= noteCount * MAX_EXTRA_FRACTION,
    verdicts,
    unmatchedEvents,
  };
}

function gradeNote(
  note: ReferenceNote,
  offset: EventOffset | null,
  hitWindowRealMs: number,
): NoteVerdict {
  return {
    note,
    offset,
    isHit: offset !== null && Math.abs(offset.offsetRealMs) <= hitWindowRealMs,
  };
}

/** Returns the notes that were played by an event without valid timing. They get no verdict. */
function listUntimedNotes(
  unmatchedNotes: readonly ReferenceNote[],
  events: readonly CorrectedEvent[],
  windowVideoMs: number,
): ReferenceNote[] {
  const invalidEvents = events.filter(({ event }) => !event.hasValidTiming);
  const { matches } = matchNotes(unmatchedNotes, invalidEvents, windowVideoMs);
  return matches.map(({ noteIndex }) => unmatchedNotes[noteIndex]);
}

function getLongestCombo(verdicts: readonly NoteVerdict[]): number {
  let combo = 0;
  let longestCombo = 0;
  for (const { isHit } of verdicts) {
    combo = isHit ? combo + 1 : 0;
    longestCombo = Math.max(longestCombo, combo);
  }
  return longestCombo;
}
