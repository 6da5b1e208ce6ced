import { createReference } from '../../../src/domain/reference/createReference';
import {
  buildTakeDetail,
  buildTakePass,
  buildTapEvent,
  buildTapEvents,
} from '../../support/takeBuilders';

/** At 120 BPM, each beat followed by an 8th and a 16th note. */
const GALLOP_NOTES_MS = [1000, 1250, 1375, 1500, 1750, 1875, 2000, 2250, 2375, 2500, 2750, 2875];

function createNotes(overrides) {
  return createReference(buildTakeDetail(overrides), 0)?.notes;
}

function listNoteTimesMs(overrides) {
  return createNotes(overrides)?.map((note) => note.videoTimeMs);
}

describe('createReference', () => {
  test('subtracts the median offset before snapping', () => {
    expect(listNoteTimesMs({ events: buildTapEvents([1060, 1570, 2085]) })).toEqual([
      1000, 1500, 2000,
    ]);
  });

  test('leaves a note far from the grid unsnapped', () => {
    expect(createNotes({ events: buildTapEvents([1010, 1510, 2010, 2180]) })?.[3]).toMatchObject({
      videoTimeMs: 2170,
      isSnapped: false,
    });
  });

  test('snaps 16th notes although the fixed subdivision is the beat', () => {
    const events = buildTapEvents([1003, 1121, 1252, 1378, 1497, 1626, 1748, 1879]);

    expect(listNoteTimesMs({ take: { subdivision: 1 }, events })).toEqual([
      1000, 1125, 1250, 1375, 1500, 1625, 1750, 1875,
    ]);
  });

  test.each([
    ['on both sides of half a line interval late', [55, 70]],
    ['nearer to the next line', [75, 85]],
    ['early', [-30, -20]],
  ])('recovers the notes from taps that are %s', (_, offsetsMs) => {
    const events = buildTapEvents(
      GALLOP_NOTES_MS.map((timeMs, index) => timeMs + offsetsMs[index % 2]),
    );

    expect(listNoteTimesMs({ events })).toEqual(GALLOP_NOTES_MS);
  });

  test('keeps accurately played off-beat notes off the beat', () => {
    const notesMs = GALLOP_NOTES_MS.map((timeMs) => timeMs + 125);

    expect(listNoteTimesMs({ events: buildTapEvents(notesMs) })).toEqual(notesMs);
  });

  test('subtracts only the latency without a BPM', () => {
    const notes = createNotes({
      take: { bpm: null, latencyProfile: { inputLatencyMs: 80, outputLatencyMs: 0 } },
      passes: [buildTakePass({ speedPct: 50 })],
      events: buildTapEvents([1047]),
    });

    expect(notes).toMatchObject([{ videoTimeMs: 1007, isSnapped: false }]);
  });

  test('does not shift notes by more than the match window', () => {
    expect(listNoteTimesMs({ events: buildTapEvents([1200, 1700]) })).toEqual([1200, 1700]);
  });

  test('stores the unmirrored position', () => {
    expect(
      createNotes({ take: { mirrored: true }, events: [buildTapEvent({ x: 0.25 })] })?.[0].x,
    ).toBe(0.75);
  });

  test('keeps only the notes inside the loop', () => {
    expect(
      listNoteTimesMs({
        take: { loopStartS: 2, loopEndS: 3 },
        events: buildTapEvents([1490, 1985, 2495, 2990]),
      }),
    ).toEqual([2000, 2500]);
  });

  test('starts the range after leading events without valid timing', () => {
    const events = [
      buildTapEvent({ videoTimeMs: 500, hasValidTiming: false }),
      buildTapEvent({ videoTimeMs: 1000 }),
    ];

    expect(createReference(buildTakeDetail({ events }), 0)?.range).toEqual({
      startMs: 500,
      endMs: 2000,
      sourceTakeId: 'take-1',
      sourcePassIndex: 0,
    });
  });

  test('limits the range of an unlooped take to 1 s around its taps', () => {
    const detail = buildTakeDetail({ events: buildTapEvents([4000, 5000]) });

    expect(createReference(detail, 0)?.range).toMatchObject({ startMs: 3000, endMs: 6000 });
  });

  test('returns null for a pass without a valid event', () => {
    expect(
      createReference(buildTakeDetail({ events: [buildTapEvent({ hasValidTiming: false })] }), 0),
    ).toBeNull();
  });
});
