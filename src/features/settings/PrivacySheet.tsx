import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAdConsent } from '../../state/useAdConsent';
import { usePreferenceActions } from '../../state/usePreferences';
import { Divider } from '../../ui/lists/Divider';
import { ListRow } from '../../ui/lists/ListRow';
import { SectionLabel } from '../../ui/lists/SectionLabel';
import type { ClosableModalProps } from '../../ui/modals/ModalLayer';
import { Sheet } from '../../ui/modals/Sheet';
import { Text } from '../../ui/Text';
import { COLORS } from '../../ui/tokens';

export function PrivacySheet(modalProps: ClosableModalProps): ReactNode {
  const consent = useAdConsent();
  const { updateSettings } = usePreferenceActions();

  return (
    <Sheet {...modalProps} title="Privacy and ads">
      <Text color={COLORS.textSecondary}>
        This app collects no personal data. It has no account and uploads none of your videos, takes
        or sounds. If a banner shows in the Library, the ad service may process your advertising ID.
      </Text>
      <SectionLabel>Ads</SectionLabel>
      <View role="radiogroup" aria-label="Ads">
        <ListRow
          title="Allow personalized ads"
          subtitle="Ads may be chosen using your advertising ID"
          isSelected={consent === 'personalized'}
          onPress={() => updateSettings({ adConsent: 'personalized' })}
        />
        <Divider />
        <ListRow
          title="Don’t personalize"
          subtitle="Ads are not based on your activity"
          isSelected={consent === 'nonPersonalized'}
          onPress={() => updateSettings({ adConsent: 'nonPersonalized' })}
        />
      </View>
    </Sheet>
  );
}
