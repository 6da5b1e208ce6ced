import {
  createLicenseCatalog,
  unwrapParagraphs,
} from '../../../scripts/licenses/createLicenseCatalog';
import bundledCatalog from '../../../src/features/settings/licenses/licenses.json';

test('licenses.json equals the output of `npm run generate-licenses`', () => {
  expect(bundledCatalog).toEqual(createLicenseCatalog());
});

test.each([
  ['expo-video', true],
  ['@tanstack/query-core', true],
  ['@babel/runtime', true],
  ['@babel/traverse', false],
  ['jest', false],
])('lists %s: %s', (packageName, isListed) => {
  expect(bundledCatalog.works.some(({ name }) => name === packageName)).toBe(isListed);
});

test('names the author of a package that has no license file', () => {
  const { textIndex } = bundledCatalog.works.find(({ name }) => name === 'fft.js');

  expect(bundledCatalog.texts[textIndex]).toMatch(
    /^MIT License\n\nCopyright \(c\) Fedor Indutny.*\n\nPermission/,
  );
});

test('unwrapParagraphs keeps only the line breaks between paragraphs', () => {
  expect(unwrapParagraphs('Title\r\n-----\r\n  one\r\n  two\r\n\r\n\r\nthree\n')).toBe(
    'Title\n\none two\n\nthree',
  );
});
