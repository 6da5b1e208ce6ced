import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { AdConsent } from '../../../domain/settings';
import { useServices } from '../../../state/useServices';

/** Takes no space until a banner has loaded. */
export function BannerSlot({ consent }: { consent: Exclude<AdConsent, 'unknown'> }): ReactNode {
  const { adBanner } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const unsubscribe = adBanner.subscribe((event) => setIsLoaded(event === 'loaded'));
    adBanner.init(consent);
    adBanner.loadBanner();
    return unsubscribe;
  }, [adBanner, consent]);

  if (!isLoaded) return null;
  return (
    <View role="group" aria-label="Advertisement">
      <adBanner.BannerView />
    </View>
  );
}
