import type { Bar, ChordName } from './score';

/** Bar patterns. `x` plays; a digit selects the bass's octave or the bell's chord tone. */
export type Accompaniment = Record<'kick' | 'snare' | 'hiHat' | 'bass' | 'chord' | 'bell', string>;

export const ACCOMPANIMENTS: Record<Bar['part'], Accompaniment> = {
  intro: {
    kick: 'x x x x',
    snare: '.',
    hiHat: 'x x x x x x x x',
    bass: '0 0 0 0',
    chord: 'x',
    bell: '0 1 2 1 0 1 2 1',
  },
  verse: {
    kick: 'x x x x',
    snare: '. x . x',
    hiHat: 'x x x x x x x x',
    bass: '0 0 0 0 0 0 1 0',
    chord: 'x - - x - - x -',
    bell: '.',
  },
  build: {
    kick: 'x x x x',
    snare: 'x x x x',
    hiHat: 'x x x x x x x x',
    bass: '0 0 0 0 0 0 0 0',
    chord: 'x x x x',
    bell: '0 1 2 1',
  },
  stream: {
    kick: 'x x x x',
    snare: '. x . x',
    hiHat: 'x . x x x . x x x . x x x . x x',
    bass: '0 1 0 1 0 1 0 1',
    chord: 'x x',
    bell: '.',
  },
  chorus: {
    kick: 'x x x x',
    snare: '. x . x',
    hiHat: 'x . x x x . x x x . x x x . x x',
    bass: '0 1 0 1 0 1 0 1',
    chord: 'x - - x - - x -',
    bell: '2 1 0 1 2 1 0 1',
  },
  ending: { kick: 'x', snare: 'x', hiHat: '.', bass: '0', chord: 'x', bell: '.' },
};

/** Replaces the snare pattern in the last bar of each part. */
export const SNARE_FILL = '. . . . x . . . x . x . x x x x';

export const CHORD_VOICINGS: Record<ChordName, { root: string; tones: readonly string[] }> = {
  C: { root: 'C2', tones: ['E4', 'G4', 'C5'] },
  Dm: { root: 'D2', tones: ['A3', 'D4', 'F4'] },
  Em: { root: 'E2', tones: ['B3', 'E4', 'G4'] },
  F: { root: 'F2', tones: ['C4', 'F4', 'A4'] },
  G: { root: 'G2', tones: ['D4', 'G4', 'B4'] },
  Am: { root: 'A2', tones: ['C4', 'E4', 'A4'] },
};
