import type { ReactNode } from 'react';

import { getEffectivePreRollS } from '../../../domain/practice/speedTrainer';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { SegmentedControl } from '../../../ui/inputs/SegmentedControl';
import { SectionLabel } from '../../../ui/lists/SectionLabel';
import { usePractice, usePracticeActions } from '../usePlayer';

const PRE_ROLL_OPTIONS_S = [0, 1, 2, 3];
const LABEL = 'Run-up before A';

/** Omits Off while the speed trainer, which needs a pre-roll, is on. */
export function PreRollControl(): ReactNode {
  const { formatSeconds } = useFormatter();
  const { updateVideo } = usePracticeActions();
  const { preRollS, speedTrainer } = usePractice((data) => data.video);
  const minPreRollS = getEffectivePreRollS(0, speedTrainer);

  return (
    <>
      <SectionLabel>{LABEL}</SectionLabel>
      <SegmentedControl
        label={LABEL}
        variant="inset"
        options={PRE_ROLL_OPTIONS_S.filter((value) => value >= minPreRollS).map((value) => ({
          value,
          label: value === 0 ? 'Off' : formatSeconds(value * 1000),
        }))}
        value={getEffectivePreRollS(preRollS, speedTrainer)}
        onChange={(value) => updateVideo({ preRollS: value })}
      />
    </>
  );
}
