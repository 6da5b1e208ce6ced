import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactNode } from 'react';

import { useTakeAnalysis } from '../../../components/results/useTakeAnalysis';
import { isPersonalBest } from '../../../domain/analysis/isPersonalBest';
import type { ReferenceChart } from '../../../domain/reference/referenceChart';
import type { TakeDetail } from '../../../domain/take';
import { selectTempoSettings } from '../../../state/practiceStore';
import { useTakeListQuery } from '../../../state/queries';
import type { ButtonProps } from '../../../ui/buttons/Button';
import { ButtonGroup } from '../../../ui/buttons/ButtonGroup';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { useIsLandscape } from '../../../ui/layout/useIsLandscape';
import { ListRow } from '../../../ui/lists/ListRow';
import { usePractice } from '../usePlayer';
import { describeTakeResult } from './describeTakeResult';
import { TakeResultSummary } from './TakeResultSummary';
import { useCalibrationOffer } from './useCalibrationOffer';

const CALIBRATE_LABEL = 'Calibrate timing';

interface TakeResultContentProps {
  detail: TakeDetail;
  chart: ReferenceChart;
  onCalibrate: () => void;
  onReview: () => void;
  onAgain: (speedPct: number | null) => void;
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
  const isLandscape = useIsLandscape();
  const isCalibrationOffered = useCalibrationOffer();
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
  const actions: ButtonProps[] = [
    { label: 'Review', variant: 'secondary', onPress: onReview },
    { label: againLabel, variant: 'primary', onPress: () => onAgain(nextSpeedPct) },
  ];
  // A phone in landscape has no height for another row.
  if (isCalibrationOffered && isLandscape) {
    actions.unshift({ label: CALIBRATE_LABEL, variant: 'secondary', onPress: onCalibrate });
  }

  return (
    <>
      <TakeResultSummary
        {...result}
        isPersonalBest={videoTakes !== undefined && isPersonalBest(take, videoTakes)}
      />
      {isCalibrationOffered && !isLandscape && (
        <ListRow
          icon={Headphones}
          title={CALIBRATE_LABEL}
          subtitle="Take your phone’s delay out of your results"
          hasChevron
          onPress={onCalibrate}
        />
      )}
      <ButtonGroup direction="row" actions={actions} />
    </>
  );
}
