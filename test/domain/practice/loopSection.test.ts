import {
  containsLoop,
  findGridSection,
  findSelectedSection,
} from '../../../src/domain/practice/loopSection';
import { UNSET_TEMPO_SETTINGS } from '../../../src/domain/practice/tempoSettings';

function buildSection(id, loopStartS, loopEndS, bpm) {
  return { ...UNSET_TEMPO_SETTINGS, id, videoId: 'video-1', name: id, loopStartS, loopEndS, bpm };
}

const SECTIONS = [
  buildSection('outer', 0, 60, 120),
  buildSection('middle', 10, 30, 180),
  buildSection('inner', 12, 18, null),
];

describe('containsLoop', () => {
  test.each([
    [10, 30, true],
    [12, 18, true],
    [9, 18, false],
    [12, 31, false],
    [null, null, false],
  ])('for a loop of %p to %p s inside 10 to 30 s returns %p', (loopStartS, loopEndS, expected) => {
    expect(containsLoop(SECTIONS[1], { loopStartS, loopEndS })).toBe(expected);
  });
});

describe('findSelectedSection', () => {
  test('returns the section with equal points', () => {
    expect(findSelectedSection(SECTIONS, { loopStartS: 12, loopEndS: 18 })?.id).toBe('inner');
  });

  test('returns null for an unsaved loop', () => {
    expect(findSelectedSection(SECTIONS, { loopStartS: 12, loopEndS: 17 })).toBeNull();
  });
});

describe('findGridSection', () => {
  test('returns the shortest containing section that has a bpm', () => {
    expect(findGridSection(SECTIONS, { loopStartS: 12, loopEndS: 18, loopEnabled: true })?.id).toBe(
      'middle',
    );
  });

  test('returns null while the loop is off', () => {
    expect(
      findGridSection(SECTIONS, { loopStartS: 12, loopEndS: 18, loopEnabled: false }),
    ).toBeNull();
  });
});
