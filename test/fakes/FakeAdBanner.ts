import type { ComponentType } from 'react';

import type { AdBanner, AdBannerEvent } from '../../src/ads/AdBanner';
import { Emitter } from '../../src/domain/primitives/Emitter';
import type { AdConsent } from '../../src/domain/settings';
import type { HostClock } from '../../src/services/HostClock';

/** Emits `loadResult` on a timer. The preview and the tests share it. */
export class FakeAdBanner implements AdBanner {
  private readonly events = new Emitter<AdBannerEvent>();
  readonly subscribe = this.events.subscribe;
  readonly loadDelayMs = 300;
  /** The argument of the latest `init` call. */
  consent: AdConsent = 'unknown';
  loadCount = 0;

  constructor(
    private readonly hostClock: HostClock,
    public loadResult: AdBannerEvent,
    readonly BannerView: ComponentType,
  ) {}

  init(consent: Exclude<AdConsent, 'unknown'>): void {
    this.consent = consent;
  }

  loadBanner(): void {
    if (this.consent === 'unknown') throw new Error('loadBanner was called before init');
    this.loadCount += 1;
    this.hostClock.startTimer(this.loadDelayMs, () => this.events.emit(this.loadResult));
  }
}
