export const MIN_BPM = 20;
export const MAX_BPM = 300;

const BPM_PATTERN = /^(?:bpm\s*[:=]?\s*)?(\d+(?:\.\d*)?)(?:\s*bpm)?$/i;
/** The comma, the Arabic decimal separator and the ideographic full stop. */
const DECIMAL_SEPARATOR_PATTERN = /[,\u066b\u3002]/;
/** Zero-width spaces and direction marks, which pasted text can contain. */
const INVISIBLE_CHARACTER_PATTERN = /[\u061c\u200b-\u200f]/g;
/** Arabic-Indic, Persian, Devanagari, Bengali, Thai, Tibetan and Myanmar keypads type these. */
const ZERO_DIGIT_CODES = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xf20, 0x1040];

export function isValidBpm(bpm: number): boolean {
  return bpm >= MIN_BPM && bpm <= MAX_BPM;
}

/** Rounds to the two decimals that are stored. */
export function roundBpm(bpm: number): number {
  return Math.round(bpm * 100) / 100;
}

function convertToAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zeroCode = ZERO_DIGIT_CODES.find((startCode) => code >= startCode && code <= startCode + 9);
  return zeroCode === undefined ? character : String(code - zeroCode);
}

function normalizeNumberText(text: string): string {
  // NFKC maps full-width digits, letters and punctuation to ASCII.
  return Array.from(text.normalize('NFKC'), convertToAsciiDigit)
    .join('')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(DECIMAL_SEPARATOR_PATTERN, '.')
    .trim();
}

/** Returns the typed BPM, or null when `text` is not a number in [MIN_BPM, MAX_BPM]. */
export function parseBpm(text: string): number | null {
  const match = BPM_PATTERN.exec(normalizeNumberText(text));
  if (match === null) return null;
  const bpm = roundBpm(Number(match[1]));
  return isValidBpm(bpm) ? bpm : null;
}
