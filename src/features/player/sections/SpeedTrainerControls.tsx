import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLoopRange } from '../../../domain/practice/loop';
import { MAX_SPEED_PCT, MIN_SPEED_PCT, SPEED_STEP_PCT } from '../../../domain/practice/speed';
import {
  FAILURE_COUNT_PER_STEP,
  type SpeedTrainerSettings,
} from '../../../domain/practice/speedTrainer';
import { listNotesInRange } from '../../../domain/reference/chartLookups';
import { EMPTY_REFERENCE_CHART } from '../../../domain/reference/referenceChart';
import { useReferenceChartQuery } from '../../../state/queries';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Stepper } from '../../../ui/inputs/Stepper';
import { ToggleRow } from '../../../ui/lists/ToggleRow';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';
import { usePractice, usePracticeActions } from '../usePlayer';
import { SpeedStepChart } from './SpeedStepChart';

const MAX_PASS_COUNT_PER_STEP = 10;

export function SpeedTrainerControls(): ReactNode {
  const { formatCount, formatNumber, formatPercent } = useFormatter();
  const { updateVideo } = usePracticeActions();
  const video = usePractice((data) => data.video);
  const { data: chart = EMPTY_REFERENCE_CHART } = useReferenceChartQuery(video.id);

  const { isEnabled, startSpeedPct, targetSpeedPct, passCountPerStep } = video.speedTrainer;
  const loopRange = getLoopRange(video);
  const isJudged = loopRange !== null && listNotesInRange(chart, loopRange).length > 0;
  const isLoopMissing = loopRange === null || (isEnabled && !video.loopEnabled);
  const hasSingleStep = targetSpeedPct - startSpeedPct <= SPEED_STEP_PCT;
  const stepText = formatPercent(SPEED_STEP_PCT);
  const passCountText = isJudged
    ? formatCount(passCountPerStep, 'full combo')
    : formatCount(passCountPerStep, 'pass', 'passes');

  function updateTrainer(patch: Partial<SpeedTrainerSettings>): void {
    updateVideo({ speedTrainer: { ...video.speedTrainer, ...patch } });
  }

  function setEnabled(shouldEnable: boolean): void {
    if (shouldEnable) updateVideo({ loopEnabled: true });
    updateTrainer({ isEnabled: shouldEnable });
  }

  return (
    <View style={styles.container}>
      <ToggleRow
        icon={TrendingUp}
        title="Speed trainer"
        subtitle={
          isLoopMissing ? 'Needs a loop from A to B' : `${stepText} faster after ${passCountText}`
        }

        isOn={isEnabled}
        isDisabled={isLoopMissing && !isEnabled}
        onChange={setEnabled}
      />
      {isEnabled && (
        <View style={styles.settings}>
          <SpeedStepChart
            startSpeedPct={startSpeedPct}
            targetSpeedPct={targetSpeedPct}
            speedPct={video.speedPct}
          />
          <View style={styles.speedRange}>
            <Stepper
              label="Start speed"
              prefix="From"
              valueText={formatNumber(startSpeedPct)}
              isAtMin={startSpeedPct <= MIN_SPEED_PCT}
              isAtMax={hasSingleStep}
              onStep={(direction) =>
                updateTrainer({ startSpeedPct: startSpeedPct + direction * SPEED_STEP_PCT })
              }
              style={styles.speedStepper}
            />
            <Stepper
              label="Target speed"
              prefix="To"
              valueText={formatNumber(targetSpeedPct)}
              isAtMin={hasSingleStep}
              isAtMax={targetSpeedPct >= MAX_SPEED_PCT}
              onStep={(direction) =>
                updateTrainer({ targetSpeedPct: targetSpeedPct + direction * SPEED_STEP_PCT })
              }
              style={styles.speedStepper}
            />
          </View>
          <Stepper
            label="Passes per step"
            prefix="After"
            valueText={passCountText}
            isAtMin={passCountPerStep <= 1}
            isAtMax={passCountPerStep >= MAX_PASS_COUNT_PER_STEP}
            onStep={(direction) =>
              updateTrainer({ passCountPerStep: passCountPerStep + direction })
            }
          />
          <Text variant="small" color={COLORS.textSecondary}>
            {isJudged
              ? `${stepText} slower after ${FAILURE_COUNT_PER_STEP} failed passes in a row. A pass that you only watch doesn’t count.`
              : 'To speed up on full combos only, record a slow take and choose Use as reference.'}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.sm },
  settings: { gap: SPACING.sm },
  speedRange: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  speedStepper: { flexGrow: 1, minWidth: '45%' },
});
