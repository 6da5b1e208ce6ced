import type { Settings } from '../settings';
import type { Video } from '../video';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Normalizes case, character width, accents, quotes and kana, which a search ignores. */
function foldSearchText(text: string): string {
  return (
    text
      // NFKD maps full-width and half-width forms to the standard ones, and splits off accents.
      .normalize('NFKD')
      .toLowerCase()
      // Accents and emoji variation selectors.
      .replace(/[\u0300-\u036f]|\ufe0f/g, '')
      // The iOS keyboard types curly quotes.
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/[ァ-ヶ]/g, (katakana) =>
        String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
      )
  );
}

/**
 * Returns the videos whose title contains every word of `searchText`. No character is a wildcard.
 */
export function filterVideos<Item extends Video>(
  videos: readonly Item[],
  searchText: string,
): Item[] {
  const words = foldSearchText(searchText).match(/\S+/g) ?? [];
  return videos.filter((video) =>
    words.every((word) => foldSearchText(video.title).includes(word)),
  );
}

/** A video that was never opened sorts by its import time. */
export function sortVideos<Item extends Video>(
  videos: readonly Item[],
  sortOrder: Settings['librarySortOrder'],
  locale: string,
): Item[] {
  if (sortOrder === 'title') {
    const collator = new Intl.Collator(locale, { numeric: true });
    return [...videos].sort((left, right) => collator.compare(left.title, right.title));
  }
  const getLastUsedAt = (video: Video): number => video.lastOpenedAt ?? video.importedAt;
  return [...videos].sort((left, right) => getLastUsedAt(right) - getLastUsedAt(left));
}
