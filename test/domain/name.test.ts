import { parseName } from '../../src/domain/name';

describe('parseName', () => {
  test('trims surrounding whitespace', () => {
    expect(parseName('  Chorus \n')).toEqual({ status: 'valid', name: 'Chorus' });
  });

  test.each([`It's "fast"`, '100%', '../a/b', '🎵'])('keeps %s unchanged', (name) => {
    expect(parseName(name)).toEqual({ status: 'valid', name });
  });

  test.each(['', '   ', '\u3000'])('rejects %j as blank', (text) => {
    expect(parseName(text)).toEqual({ status: 'blank' });
  });

  test.each([
    [200, 'a', 'valid'],
    [201, 'a', 'tooLong'],
    [200, '🎵', 'valid'],
  ])('classifies %i repetitions of %s as %s', (count, character, expectedStatus) => {
    expect(parseName(character.repeat(count)).status).toBe(expectedStatus);
  });
});
