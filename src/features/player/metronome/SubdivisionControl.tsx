import type { ReactNode } from 'react';

import { SUBDIVISION_LABELS } from '../../../components/subdivisionLabels';
import { SUBDIVISIONS } from '../../../domain/beatGrid';
import { SegmentedControl } from '../../../ui/inputs/SegmentedControl';
import { SectionLabel } from '../../../ui/lists/SectionLabel';
import { usePractice, usePracticeActions } from '../usePlayer';

const LABEL = 'Measure taps against';
const OPTIONS = [
  { value: null, label: 'Auto' },
  ...SUBDIVISIONS.map((value) => ({ value, label: SUBDIVISION_LABELS[value] })),
];

export function SubdivisionControl(): ReactNode {
  const { updateVideo } = usePracticeActions();
  const subdivision = usePractice(({ video }) => video.subdivision);
  return (
    <>
      <SectionLabel>{LABEL}</SectionLabel>
      <SegmentedControl
        label={LABEL}
        variant="inset"
        options={OPTIONS}
        value={subdivision}
        onChange={(value) => updateVideo({ subdivision: value })}
      />
    </>
  );
}
