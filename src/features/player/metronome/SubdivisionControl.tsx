import type { ReactNode } from 'react';

import {
  SUBDIVISION_OPTIONS,
  SUBDIVISION_SETTING_LABEL,
} from '../../../components/subdivisionLabels';
import { SegmentedControl } from '../../../ui/inputs/SegmentedControl';
import { SectionLabel } from '../../../ui/lists/SectionLabel';
import { usePractice, usePracticeActions } from '../usePlayer';

export function SubdivisionControl(): ReactNode {
  const { updateVideo } = usePracticeActions();
  const subdivision = usePractice(({ video }) => video.subdivision);
  return (
    <>
      <SectionLabel>{SUBDIVISION_SETTING_LABEL}</SectionLabel>
      <SegmentedControl
        label={SUBDIVISION_SETTING_LABEL}
        variant="inset"
        options={SUBDIVISION_OPTIONS}
        value={subdivision}
        onChange={(value) => updateVideo({ subdivision: value })}
      />
    </>
  );
}
