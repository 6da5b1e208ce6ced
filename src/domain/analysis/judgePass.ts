import { getLoopRange } from '../loop';
import { matchNotes } from '../noteMatching';
import type { ReferenceChart, ReferenceNote } from '../referenceChart';
import type { TakeConditions, TakePass, TapEvent } from '../take';
import { containsTime, type TimeRange } from '../timeRange';
import { coversTime, listNotesInRange } from './chartQueries';
import { createEventOffset, type EventOffset } from './eventOffset';
import {
  correctEvents,
  getInputLatencyVideoMs,
  getMatchWindowVideoMs,
  getScoredRange,
  type CorrectedEvent,
} from './passTiming';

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
  const windowMs = getMatchWindowVideoMs(pass);
  // Notes outside the scored range take part, so that their taps match no scored note instead.
  const notes = listNotesInRange(chart, expandRange(pass, windowMs));
  const isScored = (note: ReferenceNote): boolean => containsTime(scoredRange, note.videoTimeMs);
  if (!notes.some(isScored)) return null;

  const events = correctEvents(conditions, pass, passEvents);
  const validEvents = events.filter(({ event }) => event.hasValidTiming);
  const result = matchNotes(notes, validEvents, windowMs);
  const offsets = new Array<EventOffset | null>(notes.length).fill(null);
  for (const { noteIndex, eventIndex } of result.matches) {
    const { videoTimeMs, isSnapped } = notes[noteIndex];
    offsets[noteIndex] = createEventOffset(validEvents[eventIndex], videoTimeMs, isSnapped);
  }

  const unmatchedNotes = result.missedNoteIndexes.map((index) => notes[index]);
  const untimedNotes = new Set(listUntimedNotes(unmatchedNotes, events, windowMs).filter(isScored));
  const playableRange = getPlayableRange(conditions, pass);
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
      isJudgedTime(videoTimeMs - windowMs) && isJudgedTime(videoTimeMs + windowMs),
  ).length;

  const noteCount = verdicts.length;
  const hitCount = verdicts.filter(({ isHit }) => isHit).length;
  const isComplete =
    noteCount > 0 && untimedNotes.size === 0 && isWholePass(conditions, pass, chart);
  return {
    passIndex: pass.passIndex,
    speedPct: pass.speedPct,
    noteCount,
    hitCount,
    missCount: noteCount - hitCount,
    extraCount,
    longestCombo: getLongestCombo(verdicts),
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
  windowMs: number,
): ReferenceNote[] {
  const invalidEvents = events.filter(({ event }) => !event.hasValidTiming);
  const { matches } = matchNotes(unmatchedNotes, invalidEvents, windowMs);
  return matches.map(({ noteIndex }) => unmatchedNotes[noteIndex]);
}

/** Returns the note times whose whole match window was recorded. */
function getPlayableRange(conditions: TakeConditions, pass: TakePass): TimeRange {
  const windowMs = getMatchWindowVideoMs(pass);
  const { startMs, endMs } = expandRange(pass, -windowMs);
  const loopRange = getLoopRange(conditions);
  if (loopRange !== null && pass.endMs + windowMs >= loopRange.endMs) return { startMs, endMs };
  // Unlike a loop wrap, a stop loses the taps that the input latency was still delaying.
  return { startMs, endMs: endMs - Math.max(0, getInputLatencyVideoMs(conditions, pass)) };
}

function isWholePass(conditions: TakeConditions, pass: TakePass, chart: ReferenceChart): boolean {
  const requiredRange = getLoopRange(conditions) ?? {
    startMs: chart.notes[0].videoTimeMs,
    endMs: chart.notes[chart.notes.length - 1].videoTimeMs,
  };
  const { startMs, endMs } = expandRange(pass, getMatchWindowVideoMs(pass));
  return startMs <= requiredRange.startMs && endMs >= requiredRange.endMs;
}

function expandRange({ startMs, endMs }: TimeRange, marginMs: number): TimeRange {
  return { startMs: startMs - marginMs, endMs: endMs + marginMs };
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
