import type { Subdivision } from '../domain/beatGrid';

export const SUBDIVISION_LABELS: Record<Subdivision, string> = {
  1: 'Beat',
  2: '8ths',
  3: '12ths',
  4: '16ths',
  6: '24ths',
  8: '32nds',
};
