export const MIN_BPM = 20;
export const MAX_BPM = 300;

const BPM_PATTERN = /^(?:bpm:?\s*)?(\d+(?:[.,]\d*)?)(?:\s*bpm)?$/i;

export function isValidBpm(bpm: number): boolean {
  return bpm >= MIN_BPM && bpm <= MAX_BPM;
}

/** Rounds to the two decimals that are stored. */
export function roundBpm(bpm: number): number {
  return Math.round(bpm * 100) / 100;
}

/** Returns the typed BPM, or null when `text` is not a number in [MIN_BPM, MAX_BPM]. */
export function parseBpm(text: string): number | null {
  // NFKC maps full-width digits, letters and punctuation to ASCII.
  const match = BPM_PATTERN.exec(text.normalize('NFKC').trim());
  if (match === null) return null;
  const bpm = roundBpm(Number(match[1].replace(',', '.')));
  return isValidBpm(bpm) ? bpm : null;
}
