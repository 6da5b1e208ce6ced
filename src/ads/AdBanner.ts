import type { ComponentType } from 'react';

import type { Unsubscribe } from '../domain/primitives/Emitter';
import type { AdConsent } from '../domain/settings';

export type AdBannerEvent = 'loaded' | 'failedToLoad';

/** The boundary to an advertising service. */
export interface AdBanner {
  init(consent: Exclude<AdConsent, 'unknown'>): void;
  /** Emits exactly one AdBannerEvent for each call. */
  loadBanner(): void;
  subscribe(listener: (event: AdBannerEvent) => void): Unsubscribe;
  /** Rendered only after `loaded`. */
  BannerView: ComponentType;
}
