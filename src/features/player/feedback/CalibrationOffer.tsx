import Headphones from 'lucide-react-native/icons/headphones';
import { useEffect, useState, type ReactNode } from 'react';

import { selectActiveLatencyProfile } from '../../../state/preferencesStore';
import { usePreferenceActions, usePreferences } from '../../../state/usePreferences';
import { ListRow } from '../../../ui/ListRow';

/** Appears once, on the first result of a user who has not calibrated. */
export function CalibrationOffer({ onPress }: { onPress: () => void }): ReactNode {
  const { updateSettings } = usePreferenceActions();
  const shouldOffer = usePreferences(
    (preferences) =>
      !preferences.settings.hasOfferedCalibration &&
      selectActiveLatencyProfile(preferences) === null,
  );
  // Keeps its initial value, because showing the offer makes `shouldOffer` false.
  const [isVisible] = useState(shouldOffer);

  useEffect(() => {
    if (isVisible) updateSettings({ hasOfferedCalibration: true });
  }, [isVisible, updateSettings]);

  if (!isVisible) return null;
  return (
    <ListRow
      icon={Headphones}
      title="Calibrate timing"
      subtitle="Take your phone’s delay out of your results"
      hasChevron
      onPress={onPress}
    />
  );
}
