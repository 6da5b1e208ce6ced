import { MS_PER_DAY } from '../../domain/primitives/timeUnits';
import { formatDuration, formatSecondFraction } from './formatTime';
import { getOffsetWord } from './getOffsetWord';

/** The examples are for en-US. */
export interface Formatter {
  /** `1,234.56`, with at most two decimals. */
  formatNumber: (value: number) => string;
  /** `1 take`, `2,000 taps`. */
  formatCount: (count: number, singular: string, plural?: string) => string;
  /** `75%`. */
  formatPercent: (valuePct: number) => string;
  /** `222.22 BPM`. */
  formatBpm: (bpm: number) => string;
  /** `15 ms`, `−4 ms`. */
  formatMs: (valueMs: number) => string;
  /** `+9 ms`, `−11 ms`. */
  formatSignedMs: (valueMs: number) => string;
  /** `11 ms early`, `9 ms late`, `On time`. */
  formatOffset: (offsetMs: number) => string;
  /** `14 s`, `0.18 s`. */
  formatSeconds: (durationMs: number) => string;
  /** `3.00 s`, `0.18 s`: always two decimals, for a column. */
  formatFixedSeconds: (durationMs: number) => string;
  /** `1:14.35`, or `0:08.214` with three digits. */
  formatVideoTime: (videoTimeMs: number, fractionDigitCount?: 2 | 3) => string;
  /** `340 MB`, `1.2 GB`. */
  formatBytes: (sizeBytes: number) => string;
  /** `today`, `yesterday`, `Jan 4`, or `Jan 4, 2025` after a year. */
  formatRelativeDate: (unixTimeMs: number, nowUnixTimeMs: number) => string;
  /** `Today, 9:14 PM`, `Yesterday`, `Jan 4`. */
  formatRelativeDateTime: (unixTimeMs: number, nowUnixTimeMs: number) => string;
}

const MINUS_SIGN = '−';
const DAYS_PER_YEAR = 365;
const BYTES_PER_MB = 1e6;
const BYTES_PER_GB = 1e9;

/** Counts local midnights. Rounding absorbs the 23- and 25-hour days of daylight saving. */
function countDaysSince(unixTimeMs: number, nowUnixTimeMs: number): number {
  const getMidnightMs = (timeMs: number): number => new Date(timeMs).setHours(0, 0, 0, 0);
  return Math.round((getMidnightMs(nowUnixTimeMs) - getMidnightMs(unixTimeMs)) / MS_PER_DAY);
}

/** Uses only NumberFormat and DateTimeFormat: Hermes lacks RelativeTimeFormat and PluralRules. */
export function createFormatter(locale: string): Formatter {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const fixedFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const dayOptions = { month: 'short', day: 'numeric' } as const;
  const dayFormat = new Intl.DateTimeFormat(locale, dayOptions);
  const fullDateFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' });
  const decimalSeparator = numberFormat.format(1.5).charAt(1);

  const formatNumber = (value: number): string => numberFormat.format(value);

  function formatMs(valueMs: number): string {
    const sign = getOffsetWord(valueMs) === 'early' ? MINUS_SIGN : '';
    return `${sign}${formatNumber(Math.round(Math.abs(valueMs)))} ms`;
  }

  function formatDate(unixTimeMs: number, nowUnixTimeMs: number): string {
    const isRecent = Math.abs(countDaysSince(unixTimeMs, nowUnixTimeMs)) < DAYS_PER_YEAR;
    return (isRecent ? dayFormat : fullDateFormat).format(unixTimeMs);
  }

  return {
    formatNumber,
    formatMs,
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,
    formatPercent: (valuePct) => percentFormat.format(valuePct / 100),
    formatBpm: (bpm) => `${formatNumber(bpm)} BPM`,
    formatSignedMs: (valueMs) =>
      `${getOffsetWord(valueMs) === 'late' ? '+' : ''}${formatMs(valueMs)}`,
    formatOffset: (offsetMs) => {
      const word = getOffsetWord(offsetMs);
      return word === null ? 'On time' : `${formatMs(Math.abs(offsetMs))} ${word}`;
    },
    formatSeconds: (durationMs) => `${formatNumber(durationMs / 1000)} s`,
    formatFixedSeconds: (durationMs) => `${fixedFormat.format(durationMs / 1000)} s`,
    formatVideoTime: (videoTimeMs, fractionDigitCount = 2) => {
      const sign = Math.round(videoTimeMs) < 0 ? MINUS_SIGN : '';
      const timeMs = Math.abs(Math.round(videoTimeMs));
      const fraction = formatSecondFraction(timeMs, fractionDigitCount);
      return `${sign}${formatDuration(timeMs)}${decimalSeparator}${fraction}`;
    },
    formatBytes: (sizeBytes) => {
      const isGigabytes = sizeBytes >= BYTES_PER_GB;
      const size = sizeBytes / (isGigabytes ? BYTES_PER_GB : BYTES_PER_MB);
      return `${formatNumber(Number(size.toFixed(size < 10 ? 1 : 0)))} ${isGigabytes ? 'GB' : 'MB'}`;
    },
    formatRelativeDate: (unixTimeMs, nowUnixTimeMs) => {
      const dayCount = countDaysSince(unixTimeMs, nowUnixTimeMs);
      if (dayCount === 0) return 'today';
      return dayCount === 1 ? 'yesterday' : formatDate(unixTimeMs, nowUnixTimeMs);
    },
    formatRelativeDateTime: (unixTimeMs, nowUnixTimeMs) => {
      const dayCount = countDaysSince(unixTimeMs, nowUnixTimeMs);
      if (dayCount === 0) return `Today, ${timeFormat.format(unixTimeMs)}`;
      return dayCount === 1 ? 'Yesterday' : formatDate(unixTimeMs, nowUnixTimeMs);
    },
  };
}
