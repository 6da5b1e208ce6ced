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
    ['222.222', 222.22],
    ['20', 20],
    ['300', 300],
  ])('reads %j as %d', (text, expectedBpm) => {
    expect(parseBpm(text)).toBe(expectedBpm);
  });

  test.each(['', ' ', 'fast', '19.99', '300.01', '-120', '1e2', '0x78', '120 130', '1.2.3'])(
    'rejects %j',
    (text) => {
      expect(parseBpm(text)).toBeNull();
    },
  );
});
