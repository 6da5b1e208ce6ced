import { Emitter } from '../domain/primitives/Emitter';
import type { AdBanner, AdBannerEvent } from './AdBanner';

/** Reports `failedToLoad` synchronously, so no banner shows and no network is used. */
export function createNoOpAdBanner(): AdBanner {
  const events = new Emitter<AdBannerEvent>();
  return {
    init: () => {},
    loadBanner: () => events.emit('failedToLoad'),
    subscribe: events.subscribe,
    BannerView: () => null,
  };
}
