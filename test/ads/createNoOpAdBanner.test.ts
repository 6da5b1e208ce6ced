import { createNoOpAdBanner } from '../../src/ads/createNoOpAdBanner';

test('reports failedToLoad once for a load', () => {
  const adBanner = createNoOpAdBanner();
  const events = [];
  adBanner.subscribe((event) => events.push(event));

  adBanner.init('nonPersonalized');
  adBanner.loadBanner();

  expect(events).toEqual(['failedToLoad']);
});
