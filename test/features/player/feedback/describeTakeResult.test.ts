import { analyzeTake } from '../../../../src/domain/analysis/analyzeTake';
import { EMPTY_REFERENCE_CHART } from '../../../../src/domain/reference/referenceChart';
import { describeTakeResult } from '../../../../src/features/player/feedback/describeTakeResult';
import { createFormatter } from '../../../../src/ui/formatting/createFormatter';
import {
  buildReferenceChart,
  buildTakeDetail,
  buildTakePass,
  buildTapEvents,
} from '../../../support/takeBuilders';

const NOTE_TIMES_MS = [1000, 2000, 3000, 4000];

function describeTake(
  { isGridAligned = true, ...content },
  chart = buildReferenceChart(NOTE_TIMES_MS),
) {
  const detail = buildTakeDetail(content);
  return describeTakeResult(
    { eventCount: detail.take.eventCount, analysis: analyzeTake(detail, chart, 60), isGridAligned },
    createFormatter('en-US'),
  );
}

test('shows no offsets without a BPM', () => {
  expect(describeTake({ take: { bpm: null } }, EMPTY_REFERENCE_CHART)).toMatchObject({
    stats: [{ label: 'Tap', value: '1' }],
    captions: ['Set the song’s BPM to see how early or late you tap.'],
  });
});

test('claims no hits without reference notes', () => {
  const events = buildTapEvents([970, 2010]);

  expect(describeTake({ events }, EMPTY_REFERENCE_CHART)).toMatchObject({
    title: 'Take saved',
    stats: [
      { label: 'Mean, early', value: '−10 ms' },
      { label: 'Mean absolute', value: '20 ms' },
      { label: 'Taps', value: '2' },
    ],
  });
});

test('qualifies offsets from a grid that is not aligned', () => {
  expect(describeTake({ isGridAligned: false }, EMPTY_REFERENCE_CHART).captions).toEqual([
    'Measured from the metronome, which isn’t lined up with the song.',
  ]);
});

test.each([
  { tapCount: 4, captions: ['Measured from the nearest whole beat.'] },
  { tapCount: 32, captions: [] },
])('captions $tapCount taps on 16th notes with $captions', ({ tapCount, captions }) => {
  const events = buildTapEvents(Array.from({ length: tapCount }, (_, index) => 1000 + index * 125));

  expect(describeTake({ events }, EMPTY_REFERENCE_CHART).captions).toEqual(captions);
});

test('qualifies a take that reference notes cover in part', () => {
  const chart = buildReferenceChart(NOTE_TIMES_MS, { startMs: 0, endMs: 5000 });
  const events = buildTapEvents([...NOTE_TIMES_MS, 8000]);

  expect(describeTake({ events }, chart).captions).toContain(
    'Only the part with reference notes is judged.',
  );
});

test('adds the real-time mean at half speed', () => {
  const content = { passes: [buildTakePass({ speedPct: 50 })], events: buildTapEvents([990]) };

  expect(describeTake(content, EMPTY_REFERENCE_CHART).captions).toContain(
    'The mean is −20 ms in real time.',
  );
});

test.each([
  { tapTimesMs: [1000, 2000, 3000, 4000], title: 'Full combo at 100%' },
  { tapTimesMs: [1000, 2000, 3000], title: '1 note from a full combo' },
  { tapTimesMs: [1000, 2000], title: '2 notes from a full combo' },
  { tapTimesMs: [1000, 1500, 2000, 3000, 4000], title: 'Too many extra taps' },
])('titles taps at $tapTimesMs "$title"', ({ tapTimesMs, title }) => {
  expect(describeTake({ events: buildTapEvents(tapTimesMs) }).title).toBe(title);
});

test.each([
  { speedPct: 75, endMs: 10_000, nextSpeedPct: 80 },
  { speedPct: 200, endMs: 10_000, nextSpeedPct: null },
  { speedPct: 75, endMs: 2500, nextSpeedPct: null },
])('offers $nextSpeedPct after a pass at $speedPct to $endMs ms', ({ nextSpeedPct, ...pass }) => {
  const content = { passes: [buildTakePass(pass)], events: buildTapEvents(NOTE_TIMES_MS) };

  expect(describeTake(content).nextSpeedPct).toBe(nextSpeedPct);
});

test('describes only the best of several passes', () => {
  const passes = [buildTakePass(), buildTakePass({ passIndex: 1 })];
  const events = [
    ...buildTapEvents([1040]),
    ...buildTapEvents([991, 1991, 3991], { passIndex: 1 }),
  ];

  expect(describeTake({ passes, events })).toMatchObject({
    captions: ['Best of 2 passes.'],
    stats: [
      { label: 'Notes hit', value: '3 / 4' },
      { label: 'Longest combo', value: '2' },
      { label: 'Extra taps', value: '0' },
      { label: 'Mean, early', value: '−9 ms' },
    ],
  });
});
