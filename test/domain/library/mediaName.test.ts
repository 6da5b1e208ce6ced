import { createVideoTitle } from '../../../src/domain/library/mediaName';

const CONTEXT = {
  importedAt: new Date(2027, 0, 8, 21).getTime(),
  locale: 'en-US',
  existingTitles: [],
};

test.each([
  null,
  '   .mp4',
  'RPReplay_Final1799442843.MP4',
  'ScreenRecording_01-08-2027 21-14-03_1.mov',
  'Screen_Recording_20270108_211403.mp4',
  'Screen Recording 2027-01-08 at 21.14.03.mov',
  'screen-20270108-211403.mp4',
  'Screenrecorder-2027-01-08-21-14-03-512.mp4',
  'Record_2027-01-08-21-14-03_6012fa4d.mp4',
  'IMG_0042.MOV',
  '1000012345.mp4',
  '8F2C1A7E-3B4D-4E5F-9A6B-7C8D9E0F1A2B.mov',
])('titles the file name %s by its import date', (fileName) => {
  expect(createVideoTitle(fileName, CONTEXT)).toBe('Recording, Jan 8');
});

test.each([
  ['譜面 #3 100%.mp4', '譜面 #3 100%'],
  ['no-audio.mp4', 'no-audio'],
  ['Screen recording of the boss song.MOV', 'Screen recording of the boss song'],
  ['Record 2.mp4', 'Record 2'],
  ['1116.mp4', '1116'],
  ['Lv.32', 'Lv.32'],
])('keeps the typed file name %s', (fileName, expected) => {
  expect(createVideoTitle(fileName, CONTEXT)).toBe(expected);
});

test('formats the date for the locale', () => {
  expect(createVideoTitle(null, { ...CONTEXT, locale: 'ja-JP' })).toBe('Recording, 1月8日');
});

test('numbers further recordings of the same day', () => {
  const existingTitles = ['Recording, Jan 8', 'Recording, Jan 8 (2)'];

  expect(createVideoTitle(null, { ...CONTEXT, existingTitles })).toBe('Recording, Jan 8 (3)');
});

test('cuts a long file name to 200 whole characters', () => {
  expect(createVideoTitle(`${'🎵'.repeat(230)}.mp4`, CONTEXT)).toBe('🎵'.repeat(200));
});
