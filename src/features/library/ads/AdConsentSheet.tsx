import { useIsFocused } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';

import { usePreferenceActions } from '../../../state/usePreferences';
import { MessageSheet } from '../../../ui/MessageSheet';

/** Closing it without a choice leaves ads off until the next launch asks again. */
export function AdConsentSheet({ isRequired }: { isRequired: boolean }): ReactNode {
  const { updateSettings } = usePreferenceActions();
  const isFocused = useIsFocused();
  const [isDismissed, setIsDismissed] = useState(false);

  return (
    <MessageSheet
      isVisible={isRequired && isFocused && !isDismissed}
      onClose={() => setIsDismissed(true)}
      icon={ShieldCheck}
      title="Your choice about ads"
      message="This app collects no personal data. If a banner shows in the Library, the ad service may use your advertising ID to personalize it. You can change this in Settings."
      actions={[
        {
          label: 'Allow personalized ads',
          variant: 'secondary',
          onPress: () => updateSettings({ adConsent: 'personalized' }),
        },
        {
          label: 'Don’t personalize',
          variant: 'secondary',
          onPress: () => updateSettings({ adConsent: 'nonPersonalized' }),
        },
      ]}
    />
  );
}
