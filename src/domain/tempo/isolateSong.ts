import type { SlicedTask } from '../primitives/runInTimeSlices';
import type { TimeRange } from '../primitives/timeRange';
import { sliceFeatures, type RhythmFeatures } from './features/rhythmFeatures';
import { BAND_COUNT, FRAME_INTERVAL_MS } from './features/SpectrumAnalyzer';
import { sumValues } from './signal/sumValues';

/** The longest run of sound in a recording. */
export interface Song extends RhythmFeatures {
  /** The other long runs: menus, more of the song after a rest or a pause, or another song. */
  otherParts: RhythmFeatures[];
}

/** About 28 dB below the mean level. */
const SILENCE_LEVEL_RATIO = 0.2;
/** Longer than a rest in a song, shorter than a loading screen. */
const MIN_SILENCE_DURATION_MS = 1200;
/** A run of sound shorter than this fraction of the longest is ignored. */
const MIN_PART_DURATION_RATIO = 0.25;
const MIN_SONG_DURATION_MS = 2000;
/** A steady tone aliases with the frame rate into a faint periodic flux. Music has about 0.1. */
const MIN_MEAN_FLUX = 0.03;

function getRangeDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

function* findAudibleRanges({ startMs, bandLevels }: RhythmFeatures): SlicedTask<TimeRange[]> {
  const frameLevels = new Float32Array(bandLevels.length / BAND_COUNT);
  for (let frameIndex = 0; frameIndex < frameLevels.length; frameIndex += 1) {
    const startIndex = frameIndex * BAND_COUNT;
    frameLevels[frameIndex] = sumValues(bandLevels.subarray(startIndex, startIndex + BAND_COUNT));
    yield;
  }
  const silenceLevel = (sumValues(frameLevels) / frameLevels.length) * SILENCE_LEVEL_RATIO;

  const ranges: TimeRange[] = [];
  for (let frameIndex = 0; frameIndex < frameLevels.length; frameIndex += 1) {
    const isAudible = frameLevels[frameIndex] > silenceLevel;
    if (!isAudible) continue;
    const timeMs = startMs + frameIndex * FRAME_INTERVAL_MS;
    const lastRange = ranges.at(-1);
    if (lastRange !== undefined && timeMs - lastRange.endMs < MIN_SILENCE_DURATION_MS) {
      lastRange.endMs = timeMs + FRAME_INTERVAL_MS;
    } else {
      ranges.push({ startMs: timeMs - FRAME_INTERVAL_MS, endMs: timeMs + FRAME_INTERVAL_MS });
    }
    yield;
  }
  return ranges;
}

/**
 * Returns the song within `range`, without the menu sounds and menu music that silence separates
 * from it. Null for silence, a steady tone, or too little sound to have a tempo.
 */
export function* isolateSong(
  features: RhythmFeatures,
  range: TimeRange | null,
): SlicedTask<Song | null> {
  const audibleRanges = yield* findAudibleRanges(
    range === null ? features : sliceFeatures(features, range),
  );
  if (audibleRanges.length === 0) return null;
  const [songRange, ...otherRanges] = audibleRanges.sort(
    (left, right) => getRangeDurationMs(right) - getRangeDurationMs(left),
  );
  if (getRangeDurationMs(songRange) < MIN_SONG_DURATION_MS) return null;

  const song = sliceFeatures(features, songRange);
  const meanFlux = sumValues(song.spectralFlux) / song.spectralFlux.length;
  if (meanFlux < MIN_MEAN_FLUX) return null;

  const otherParts: RhythmFeatures[] = [];
  for (const partRange of otherRanges) {
    if (getRangeDurationMs(partRange) < getRangeDurationMs(songRange) * MIN_PART_DURATION_RATIO)
      break;
    yield;
    otherParts.push(sliceFeatures(features, partRange));
  }
  return { ...song, otherParts };
}
