import { createFormatter } from '../../../src/ui/formatting/createFormatter';

const english = createFormatter('en-US');
const german = createFormatter('de-DE');
const NOW_MS = new Date(2027, 0, 8, 0, 30).getTime();

test.each([
  [-11.4, '11 ms early'],
  [8.6, '9 ms late'],
  [-0.4, 'On time'],
])('formats an offset of %d ms as "%s"', (offsetMs, expected) => {
  expect(english.formatOffset(offsetMs)).toBe(expected);
});

test.each([
  [-11.4, '−11 ms'],
  [8.6, '+9 ms'],
  [-0.4, '0 ms'],
])('formats %d ms with a sign as "%s"', (valueMs, expected) => {
  expect(english.formatSignedMs(valueMs)).toBe(expected);
});

test.each([
  [74_359, 2, '1:14.35'],
  [59_999, 2, '0:59.99'],
  [9999.9999, 2, '0:10.00'],
  [8214, 3, '0:08.214'],
  [-40, 3, '−0:00.040'],
  [3_738_000, 2, '1:02:18.00'],
])('formats the video time %d ms with %d decimals as "%s"', (timeMs, digitCount, expected) => {
  expect(english.formatVideoTime(timeMs, digitCount)).toBe(expected);
});

test.each([
  [1, '1 tap'],
  [0, '0 taps'],
  [2000, '2,000 taps'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(english.formatCount(count, 'tap')).toBe(expected);
});

test.each([
  [2_540_000, '2.5 MB'],
  [340_200_000, '340 MB'],
  [1_240_000_000, '1.2 GB'],
])('formats %d bytes as "%s"', (sizeBytes, expected) => {
  expect(english.formatBytes(sizeBytes)).toBe(expected);
});

test.each([
  ['today', new Date(2027, 0, 8, 0, 5)],
  ['yesterday', new Date(2027, 0, 7, 23, 55)],
  ['Dec 29', new Date(2026, 11, 29)],
  ['Jan 4, 2026', new Date(2026, 0, 4)],
])('formats a date by calendar day as "%s"', (expected, date) => {
  expect(english.formatRelativeDate(date.getTime(), NOW_MS)).toBe(expected);
});

test.each([
  ['222,22 BPM', german.formatBpm(222.22)],
  ['1:14,35', german.formatVideoTime(74_350)],
  ['75\u00A0%', german.formatPercent(75)],
  ['29. Dez.', german.formatRelativeDate(new Date(2026, 11, 29).getTime(), NOW_MS)],
])('follows the German locale in "%s"', (expected, actual) => {
  expect(actual).toBe(expected);
});

test('pads fixed seconds to two decimals in the locale', () => {
  expect(german.formatFixedSeconds(3000)).toBe('3,00 s');
});
