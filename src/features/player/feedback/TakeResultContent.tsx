import type { ReactNode } from 'react';

import { useTakeAnalysis } from '../../../components/useTakeAnalysis';
import { isPersonalBest } from '../../../domain/analysis/isPersonalBest';
import type { ReferenceChart } from '../../../domain/referenceChart';
import type { TakeDetail } from '../../../domain/take';
import { selectTempoSettings } from '../../../state/practiceStore';
import { useTakeListQuery } from '../../../state/queries';
import { ButtonGroup } from '../../../ui/ButtonGroup';
import { useFormatter } from '../../../ui/useFormatter';
import { usePractice } from '../usePlayer';
import { CalibrationOffer } from './CalibrationOffer';
import { describeTakeResult } from './describeTakeResult';
import { TakeResultSummary } from './TakeResultSummary';

export interface TakeResultActions {
  onCalibrate: () => void;
  onReview: () => void;
  onAgain: (speedPct: number | null) => void;
}

interface TakeResultContentProps extends TakeResultActions {
  detail: TakeDetail;
  chart: ReferenceChart;
}

export function TakeResultContent({
  detail,
  chart,
  onCalibrate,
  onReview,
  onAgain,
}: TakeResultContentProps): ReactNode {
  const { take } = detail;
  const formatter = useFormatter();
  const isTrainerEnabled = usePractice(({ video }) => video.speedTrainer.isEnabled);
  const { data: videoTakes } = useTakeListQuery(take.videoId);
  const isGridAligned = usePractice((data) => selectTempoSettings(data).isGridAligned);
  const analysis = useTakeAnalysis(detail, chart);
  const result = describeTakeResult(
    { eventCount: take.eventCount, analysis, isGridAligned },
    formatter,
  );

  // The speed trainer chooses the next speed itself.
  const nextSpeedPct = isTrainerEnabled ? null : result.nextSpeedPct;
  const againLabel =
    nextSpeedPct === null ? 'Again' : `Again at ${formatter.formatPercent(nextSpeedPct)}`;
  return (
    <>
      <TakeResultSummary
        {...result}
        isPersonalBest={videoTakes !== undefined && isPersonalBest(take, videoTakes)}
      />
      <CalibrationOffer onPress={onCalibrate} />
      <ButtonGroup
        direction="row"
        actions={[
          { label: 'Review', variant: 'secondary', onPress: onReview },
          { label: againLabel, variant: 'primary', onPress: () => onAgain(nextSpeedPct) },
        ]}
      />
    </>
  );
}
