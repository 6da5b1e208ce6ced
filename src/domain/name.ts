import { MAX_NAME_LENGTH } from './limits';

export type NameResult = { status: 'valid'; name: string } | { status: 'blank' | 'tooLong' };

/** Validates the typed name of a video, take, section or sound. Length counts code points. */
export function parseName(text: string): NameResult {
  const name = text.trim();
  if (name === '') return { status: 'blank' };
  if ([...name].length > MAX_NAME_LENGTH) return { status: 'tooLong' };
  return { status: 'valid', name };
}
