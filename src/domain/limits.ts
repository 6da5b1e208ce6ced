import { MS_PER_MINUTE } from './primitives/timeUnits';

export const MIN_VIDEO_DURATION_MS = 1000;
export const MAX_VIDEO_DURATION_MS = 180 * MS_PER_MINUTE;
/** Decoding is whole-file and cannot be canceled, so duration bounds its memory. */
export const MAX_ANALYSIS_DURATION_MS = 10 * MS_PER_MINUTE;
export const MAX_SOUND_SOURCE_DURATION_MS = 15 * MS_PER_MINUTE;
/** The audio library copies a sound's whole buffer on every touch. */
export const MAX_CUSTOM_SOUND_DURATION_MS = 3000;
export const MAX_NAME_LENGTH = 200;
export const MAX_TAKE_EVENT_COUNT = 100_000;
