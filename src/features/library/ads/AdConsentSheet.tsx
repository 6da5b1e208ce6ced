import { useIsFocused } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePreferenceActions } from '../../../state/usePreferences';
import type { ButtonProps } from '../../../ui/buttons/Button';
import { ButtonGroup } from '../../../ui/buttons/ButtonGroup';
import { Message } from '../../../ui/display/Message';
import { useIsLandscape } from '../../../ui/layout/useIsLandscape';
import { Sheet } from '../../../ui/modals/Sheet';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';

const TITLE = 'Your choice about ads';
const EXPLANATION =
  'This app collects no personal data. If a banner shows in the Library, the ad service may use your advertising ID to personalize it. You can change this in Settings.';

/** Closing it without a choice leaves ads off until the next launch asks again. */
export function AdConsentSheet({ isRequired }: { isRequired: boolean }): ReactNode {
  const { updateSettings } = usePreferenceActions();
  const isFocused = useIsFocused();
  const isLandscape = useIsLandscape();
  const [isDismissed, setIsDismissed] = useState(false);
  const actions: ButtonProps[] = [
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
  ];

  return (
    <Sheet
      isVisible={isRequired && isFocused && !isDismissed}
      title={isLandscape ? TITLE : undefined}
      onClose={() => setIsDismissed(true)}
    >
      {/* Declining must be as visible as accepting, and in landscape the icon would displace it. */}
      {isLandscape ? (
        <>
          <Text color={COLORS.textSecondary} style={styles.explanation}>
            {EXPLANATION}
          </Text>
          <ButtonGroup actions={actions} />
        </>
      ) : (
        <Message icon={ShieldCheck} title={TITLE} message={EXPLANATION} actions={actions} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { marginBottom: SPACING.xl },
});
