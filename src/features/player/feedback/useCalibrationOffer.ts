import { useEffect, useState } from 'react';

import { selectActiveLatencyProfile } from '../../../domain/settings';
import { usePreferenceActions, usePreferences } from '../../../state/usePreferences';

/** Returns true once, on the first result of a user who has not calibrated. */
export function useCalibrationOffer(): boolean {
  const { updateSettings } = usePreferenceActions();
  const shouldOffer = usePreferences(
    (preferences) =>
      !preferences.settings.hasOfferedCalibration &&
      selectActiveLatencyProfile(preferences) === null,
  );
  // Keeps its initial value, because showing the offer makes `shouldOffer` false.
  const [isOffered] = useState(shouldOffer);

  useEffect(() => {
    if (isOffered) updateSettings({ hasOfferedCalibration: true });
  }, [isOffered, updateSettings]);

  return isOffered;
}
