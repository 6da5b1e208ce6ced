import { resolveAdConsent } from '../../src/ads/resolveAdConsent';

test.each(['DE', 'GR', 'NO', 'IS', 'LI', 'RE', 'GB', 'CH', null])(
  'requires a choice in region %s',
  (regionCode) => {
    expect(resolveAdConsent('unknown', regionCode)).toBe('unknown');
  },
);

test.each(['US', 'JP', 'TR', 'UA'])('defaults to nonPersonalized in region %s', (regionCode) => {
  expect(resolveAdConsent('unknown', regionCode)).toBe('nonPersonalized');
});

test.each([
  ['personalized', 'DE'],
  ['personalized', 'US'],
  ['nonPersonalized', 'DE'],
])('keeps the stored choice %s in region %s', (consent, regionCode) => {
  expect(resolveAdConsent(consent, regionCode)).toBe(consent);
});
