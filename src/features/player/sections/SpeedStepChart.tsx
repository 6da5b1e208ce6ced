import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPEED_STEP_PCT } from '../../../domain/practice/speed';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';
import { useTheme } from '../../../ui/useTheme';

interface SpeedStepChartProps {
  startSpeedPct: number;
  targetSpeedPct: number;
  speedPct: number;
}

const MIN_BAR_HEIGHT_PT = 16;
const MAX_BAR_HEIGHT_PT = 56;
const LABEL_WIDTH_PT = 36;
/** As many as fit on a 320 pt screen. */
const MAX_LABEL_COUNT = 9;

/** Draws one bar for each of the speed trainer's steps, and marks the current speed. */
export function SpeedStepChart({
  startSpeedPct,
  targetSpeedPct,
  speedPct,
}: SpeedStepChartProps): ReactNode {
  const { accent } = useTheme();
  const { formatNumber, formatPercent } = useFormatter();
  const stepCount = (targetSpeedPct - startSpeedPct) / SPEED_STEP_PCT + 1;
  const stepSpeedsPct = Array.from(
    { length: stepCount },
    (_, index) => startSpeedPct + index * SPEED_STEP_PCT,
  );
  const labelInterval = Math.ceil(stepCount / MAX_LABEL_COUNT);
  const stepHeightPt = (MAX_BAR_HEIGHT_PT - MIN_BAR_HEIGHT_PT) / (stepCount - 1);
  const rangeText = `${formatPercent(startSpeedPct)} to ${formatPercent(targetSpeedPct)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Speed steps from ${rangeText}, now at ${formatPercent(speedPct)}`}
      style={[styles.chart, { gap: SPACING.xs / labelInterval }]}
    >
      {stepSpeedsPct.map((stepSpeedPct, index) => (
        <View key={stepSpeedPct} style={styles.column}>
          <View style={styles.barArea}>
            <View
              style={[
                styles.bar,
                { height: MIN_BAR_HEIGHT_PT + index * stepHeightPt },
                stepSpeedPct <= speedPct && { backgroundColor: accent },
                stepSpeedPct < speedPct && styles.passedBar,
              ]}
            />
          </View>
          {index % labelInterval === 0 && (
            <Text
              variant="caption"
              align="center"
              color={stepSpeedPct === speedPct ? COLORS.textPrimary : COLORS.textSecondary}
              isCompact
              style={styles.label}
            >
              {formatNumber(stepSpeedPct)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  barArea: { alignSelf: 'stretch', height: MAX_BAR_HEIGHT_PT, justifyContent: 'flex-end' },
  bar: { borderRadius: 6, backgroundColor: COLORS.border },
  passedBar: { opacity: 0.45 },
  // A label can be wider than its bar.
  label: { minWidth: LABEL_WIDTH_PT },
});
