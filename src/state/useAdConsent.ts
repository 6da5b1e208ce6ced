import { resolveAdConsent } from '../ads/resolveAdConsent';
import type { AdConsent } from '../domain/settings';
import { usePreferences } from './usePreferences';
import { useServices } from './useServices';

/** Returns the consent in force, which is `'unknown'` only while a required choice is missing. */
export function useAdConsent(): AdConsent {
  const { regionCode } = useServices().deviceInfo;
  return usePreferences(({ settings }) => resolveAdConsent(settings.adConsent, regionCode));
}
