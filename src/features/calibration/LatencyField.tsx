import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_LATENCY_MS, MIN_LATENCY_MS } from '../../domain/latency/calibration';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { Stepper } from '../../ui/inputs/Stepper';
import { Card } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { COLORS, SPACING } from '../../ui/tokens';

interface LatencyFieldProps {
  label: string;
  description: string;
  latencyMs: number;
  onChange: (latencyMs: number) => void;
}

export function LatencyField({
  label,
  description,
  latencyMs,
  onChange,
}: LatencyFieldProps): ReactNode {
  const { formatMs } = useFormatter();
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant="row" weight="medium">
          {label}
        </Text>
        <Text variant="small" color={COLORS.textSecondary}>
          {description}
        </Text>
      </View>
      <Stepper
        label={label}
        valueText={formatMs(latencyMs)}
        isAtMin={latencyMs <= MIN_LATENCY_MS}
        isAtMax={latencyMs >= MAX_LATENCY_MS}
        onStep={(direction) => onChange(latencyMs + direction)}
        style={styles.stepper}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
  stepper: { flexGrow: 1, flexBasis: 160 },
});
