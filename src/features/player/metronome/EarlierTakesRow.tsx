import { useMutation } from '@tanstack/react-query';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import type { ReactNode } from 'react';

import { selectTempoSettings } from '../../../state/practiceStore';
import { useTakeListQuery } from '../../../state/queries';
import { useRuntime } from '../../../state/useRuntime';
import { Chip } from '../../../ui/buttons/Chip';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { ListRow } from '../../../ui/lists/ListRow';
import { usePractice } from '../usePlayer';
import { listApplicableTakes } from './gridOwner';

/** Stays when the takes are up to date, so that an edit does not move the controls above it. */
export function EarlierTakesRow(): ReactNode {
  const { storage } = useRuntime();
  const { formatCount } = useFormatter();
  const practiceData = usePractice((data) => data);
  const { data: takes = [] } = useTakeListQuery(practiceData.video.id);

  const { bpm, firstBeatMs } = selectTempoSettings(practiceData);
  const { subdivision } = practiceData.video;
  const applicableTakes = listApplicableTakes(practiceData, takes);
  const outdatedTakeIds = applicableTakes
    .filter(
      (take) =>
        take.bpm !== bpm || take.firstBeatMs !== firstBeatMs || take.subdivision !== subdivision,
    )
    .map((take) => take.id);
  const applyMutation = useMutation({
    mutationFn: () => storage.takes.applyGrid(outdatedTakeIds, { bpm, firstBeatMs, subdivision }),
  });

  if (applicableTakes.length === 0) return null;
  if (bpm === null || outdatedTakeIds.length === 0) {
    return (
      <ListRow
        icon={ChartScatter}
        title={formatCount(applicableTakes.length, 'earlier take')}
        subtitle={
          bpm === null ? 'Can be measured once there is a BPM' : 'Measured with these settings'
        }
      />
    );
  }
  return (
    <ListRow
      icon={ChartScatter}
      title={formatCount(outdatedTakeIds.length, 'earlier take')}
      subtitle="Not measured with these settings"
      trailing={
        <Chip
          label="Apply"
          aria-label="Apply to earlier takes"
          variant="tinted"
          isDisabled={applyMutation.isPending}
          onPress={() => applyMutation.mutate()}
        />
      }
    />
  );
}
