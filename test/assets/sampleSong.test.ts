import { readFileSync } from 'node:fs';

import {
  parsePattern,
  SAMPLE_SONG_NOTES,
  SAMPLE_SONG_PATH,
} from '../../scripts/assets/sampleSong/chart';
import { SCORE } from '../../scripts/assets/sampleSong/score';

test('the file is under 3 MB', () => {
  expect(readFileSync(SAMPLE_SONG_PATH).length).toBeLessThan(3_000_000);
});

test('the moov box precedes the media data', () => {
  const bytes = readFileSync(SAMPLE_SONG_PATH);

  const secondBoxOffset = bytes.readUInt32BE(0);

  expect(bytes.toString('ascii', secondBoxOffset + 4, secondBoxOffset + 8)).toBe('moov');
});

test('parsePattern extends a token over the dashes that follow it', () => {
  expect(parsePattern('h1 - . t2', 1)).toEqual([
    { token: 'h1', startMs: 4850, endMs: 5650 },
    { token: 't2', startMs: 6050, endMs: 6450 },
  ]);
});

test('the chart uses every note type', () => {
  expect(new Set(SAMPLE_SONG_NOTES.map(({ type }) => type))).toEqual(
    new Set(['tap', 'hold', 'flick']),
  );
});

test('the stream is 64 consecutive 16th notes', () => {
  const noteTimesMs = SAMPLE_SONG_NOTES.map(({ videoTimeMs }) => videoTimeMs);

  const streamTimesMs = noteTimesMs.filter((timeMs) => timeMs > 22_000 && timeMs < 28_800);

  expect(streamTimesMs).toEqual(Array.from({ length: 64 }, (_, index) => 22_450 + index * 100));
});

test('every note starts with a melody note', () => {
  const melodyTimesMs = SCORE.flatMap(({ melody }, barIndex) => parsePattern(melody, barIndex)).map(
    ({ startMs }) => startMs,
  );

  const silentNotes = SAMPLE_SONG_NOTES.filter(
    ({ videoTimeMs }) => !melodyTimesMs.includes(videoTimeMs),
  );

  expect(silentNotes).toEqual([]);
});
