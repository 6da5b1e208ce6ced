import type { AdConsent } from '../domain/settings';

const CONSENT_REGION_CODES = new Set(
  [
    // European Union
    'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK',
    // Parts of member states that devices report under their own code
    'AX EA GF GP IC MF MQ RE YT',
    // Rest of the EEA, United Kingdom and Switzerland
    'IS LI NO GB CH',
  ].flatMap((codes) => codes.split(' ')),
);

/**
 * Returns the mode in which ads load. `'unknown'` means that the user must be asked first, which
 * includes a device that reports no region. Ads are never personalized without a choice.
 */
export function resolveAdConsent(storedConsent: AdConsent, regionCode: string | null): AdConsent {
  if (storedConsent !== 'unknown') return storedConsent;
  const isConsentRequired = regionCode === null || CONSENT_REGION_CODES.has(regionCode);
  return isConsentRequired ? 'unknown' : 'nonPersonalized';
}
