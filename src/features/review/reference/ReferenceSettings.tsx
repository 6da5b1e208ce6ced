import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HIT_WINDOWS_REAL_MS } from '../../../domain/settings';
import { usePreferenceActions, usePreferences } from '../../../state/usePreferences';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { SegmentedControl } from '../../../ui/inputs/SegmentedControl';
import { Card } from '../../../ui/layout/Card';
import { SectionLabel } from '../../../ui/lists/SectionLabel';
import { ToggleRow } from '../../../ui/lists/ToggleRow';
import { useReview } from '../useReview';

export function ReferenceSettings(): ReactNode {
  const { isOverlayVisible, setIsOverlayVisible } = useReview();
  const { formatMs } = useFormatter();
  const { updateSettings } = usePreferenceActions();
  const hitWindowRealMs = usePreferences(({ settings }) => settings.hitWindowRealMs);

  return (
    <>
      <View>
        <SectionLabel isInset>A hit is within</SectionLabel>
        <SegmentedControl
          label="A hit is within"
          options={HIT_WINDOWS_REAL_MS.map((value) => ({ value, label: formatMs(value) }))}
          value={hitWindowRealMs}
          onChange={(value) => updateSettings({ hitWindowRealMs: value })}
        />
      </View>
      <Card isList>
        <ToggleRow
          title="Show notes"
          subtitle="Dashed rings over the replay"
          isOn={isOverlayVisible}
          onChange={setIsOverlayVisible}
        />
      </Card>
    </>
  );
}
