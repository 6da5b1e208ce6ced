import type { ReactNode } from 'react';

import { findGridSection } from '../../../domain/practice/loopSection';
import { getBeatGrid } from '../../../domain/practice/tempoSettings';
import { Chip } from '../../../ui/buttons/Chip';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Callout } from '../Callout';
import { useReview } from '../useReview';
import { useTakeGridMutation } from './useTakeGridMutation';

/** Explains a missing or mismatched BPM, and offers the video's current grid when it differs. */
export function GridCallout(): ReactNode {
  const {
    detail: { take },
    practice,
    takeAnalysis: { basis },
    openPlayer,
  } = useReview();
  const { formatBpm } = useFormatter();
  const gridMutation = useTakeGridMutation();
  const isBpmMismatch = basis.kind === 'grid' && basis.isBpmMismatch;
  if (basis.kind !== 'none' && !isBpmMismatch) return null;

  const currentGrid = getBeatGrid(
    findGridSection(practice.sections, { ...take, loopEnabled: true }) ?? practice.video,
  );
  const hasOtherGrid =
    currentGrid !== null &&
    (currentGrid.bpm !== take.bpm || currentGrid.firstBeatMs !== take.firstBeatMs);

  const texts =
    take.bpm === null
      ? {
          title: 'This take has no BPM',
          message:
            'The song’s BPM, set in the Player’s metronome, shows how early or late each tap was.',
        }
      : {
          title: `Your taps don’t follow ${formatBpm(take.bpm)}`,
          message:
            'Either the BPM is wrong or the taps are too uneven to place, so these figures mean little. Check the BPM, or try a slower speed.',
        };

  return (
    <Callout {...texts}>
      {hasOtherGrid ? (
        <Chip
          label={`Use the video’s ${formatBpm(currentGrid.bpm)}`}
          variant="tinted"
          onPress={() => gridMutation.mutate(currentGrid)}
        />
      ) : (
        <Chip label="Open Player" variant="tinted" onPress={openPlayer} />
      )}
    </Callout>
  );
}
