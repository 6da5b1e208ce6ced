import type { ReactNode } from 'react';

import { useAdConsent } from '../../../state/useAdConsent';
import { AdConsentSheet } from './AdConsentSheet';
import { BannerSlot } from './BannerSlot';

/** The advertising service is not initialized until a required consent has been answered. */
export function LibraryAds(): ReactNode {
  const consent = useAdConsent();
  return (
    <>
      {/* The key discards a banner that was loaded under the previous consent. */}
      {consent !== 'unknown' && <BannerSlot key={consent} consent={consent} />}
      <AdConsentSheet isRequired={consent === 'unknown'} />
    </>
  );
}
