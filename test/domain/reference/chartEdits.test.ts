import {
  containsReference,
  mergeReference,
  removeReferenceNote,
} from '../../../src/domain/reference/chartEdits';
import { buildReferenceChart, buildReferenceNote } from '../../support/takeBuilders';

const CHART = buildReferenceChart([1000, 4000, 6000], { sourceTakeId: 'old' });

describe('mergeReference', () => {
  const reference = {
    range: { startMs: 4000, endMs: 6000, sourceTakeId: 'new' },
    notes: [buildReferenceNote({ videoTimeMs: 5000 })],
  };

  test('replaces only the notes in its range', () => {
    expect(mergeReference(CHART, reference).notes.map((note) => note.videoTimeMs)).toEqual([
      1000, 5000, 6000,
    ]);
  });

  test('splits the range that it overlaps', () => {
    expect(mergeReference(CHART, reference).ranges).toMatchObject([
      { startMs: 0, endMs: 4000, sourceTakeId: 'old' },
      { startMs: 4000, endMs: 6000, sourceTakeId: 'new' },
      { startMs: 6000, endMs: 10_000, sourceTakeId: 'old' },
    ]);
  });
});

describe('containsReference', () => {
  test.each([
    ['its unchanged notes', CHART, true],
    ['notes of which one was removed', removeReferenceNote(CHART, 1), false],
    [
      'notes at other times',
      buildReferenceChart([1000, 4010, 6000], { sourceTakeId: 'old' }),
      false,
    ],
    ['equal notes from another take', buildReferenceChart([1000, 4000, 6000]), false],
  ])('compares a reference with %s', (_, chart, expected) => {
    expect(containsReference(chart, { range: CHART.ranges[0], notes: CHART.notes })).toBe(expected);
  });
});

describe('removeReferenceNote', () => {
  test('removes the note at noteIndex', () => {
    expect(removeReferenceNote(CHART, 1)).toEqual(
      buildReferenceChart([1000, 6000], { sourceTakeId: 'old' }),
    );
  });

  test('removes a range with its last note', () => {
    expect(removeReferenceNote(buildReferenceChart([1000]), 0)).toEqual({ ranges: [], notes: [] });
  });
});
