import { parseBpm } from '../../src/domain/bpm';

describe('parseBpm', () => {
  test.each([
    ['195', 195],
    ['195.5', 195.5],
    ['195,5', 195.5],
    [' 195 BPM', 195],
    ['bpm: 195', 195],
    ['１９５', 195],
    ['１９５．５', 195.5],
    ['１９５。５', 195.5],
    ['BPM = 195', 195],
    ['195\u00a0BPM', 195],
    ['\u200e195', 195],
    ['١٩٥٫٥', 195.5],
    ['222.222', 222.22],
    ['20', 20],
    ['300', 300],
  ])('reads %j as %d', (text, expectedBpm) => {
    expect(parseBpm(text)).toBe(expectedBpm);
  });

  test.each(['ar-EG', 'bn-BD', 'de-DE', 'dz-BT', 'fa-IR', 'mr-IN', 'my-MM', 'th-TH-u-nu-thai'])(
    'reads a number formatted for %s',
    (locale) => {
      expect(parseBpm(new Intl.NumberFormat(locale).format(190.75))).toBe(190.75);
    },
  );

  test.each(['', ' ', 'fast', '19.99', '300.01', '-120', '1e2', '0x78', '120 130', '1.2.3'])(
    'rejects %j',
    (text) => {
      expect(parseBpm(text)).toBeNull();
    },
  );
});
