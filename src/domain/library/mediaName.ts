import { MAX_NAME_LENGTH } from '../limits';

// Only known extensions are removed, so a track called "Vol.2" keeps its title.
const MEDIA_EXTENSION_PATTERN =
  /\.(mp4|m4v|mov|mkv|webm|3gp|avi|wav|mp3|m4a|aac|flac|ogg|oga|opus|aiff?|caf)$/i;

const GENERATED_VIDEO_NAME_PATTERNS = [
  // Screen recorders and cameras: a fixed prefix, then a date, a timestamp or a counter.
  /^(rpreplay(_final)?|screen[ _-]?(record(ing|er)?)?|record(ing)?|s?vid|img|pxl)[ _-]?\d[\d-]{3}/i,
  // Android's photo picker: a media id or a timestamp.
  /^\d{5}[\d_-]*$/,
  // The iOS picker: a UUID.
  /^(trim\.)?[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i,
];

/** Returns `fileName` without its extension, cut to MAX_NAME_LENGTH, or null if that is blank. */
export function getNameFromFileName(fileName: string): string | null {
  const name = fileName.replace(MEDIA_EXTENSION_PATTERN, '').trim();
  return name === '' ? null : [...name].slice(0, MAX_NAME_LENGTH).join('');
}

/** Returns `name`, or the first of "name (2)", "name (3)" and so on that is not in use. */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  const usedNames = new Set(existingNames);
  let candidate = name;
  for (let suffix = 2; usedNames.has(candidate); suffix++) candidate = `${name} (${suffix})`;
  return candidate;
}

interface TitleContext {
  importedAt: number;
  locale: string;
  existingTitles: readonly string[];
}

/** Keeps a name that a person typed. A missing or generated one becomes "Recording, Jan 8". */
export function createVideoTitle(
  fileName: string | null,
  { importedAt, locale, existingTitles }: TitleContext,
): string {
  const name = getNameFromFileName(fileName ?? '');
  if (name !== null && !GENERATED_VIDEO_NAME_PATTERNS.some((pattern) => pattern.test(name))) {
    return name;
  }
  const date = new Date(importedAt).toLocaleDateString(locale, { month: 'short', day: 'numeric' });
  return createUniqueName(`Recording, ${date}`, existingTitles);
}
