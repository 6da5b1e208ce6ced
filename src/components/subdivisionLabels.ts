import { SUBDIVISIONS, type Subdivision } from '../domain/beatGrid';

export const SUBDIVISION_LABELS: Record<Subdivision, string> = {
  1: 'Beat',
  2: '8ths',
  3: '12ths',
  4: '16ths',
  6: '24ths',
  8: '32nds',
};

export const SUBDIVISION_SETTING_LABEL = 'Measure taps against';

/** Null selects the automatic subdivision. */
export const SUBDIVISION_OPTIONS = [
  { value: null, label: 'Auto' },
  ...SUBDIVISIONS.map((value) => ({ value, label: SUBDIVISION_LABELS[value] })),
];
