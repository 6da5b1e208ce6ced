import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OffsetStrip } from '../../components/results/OffsetStrip';
import { useTakeAnalysis } from '../../components/results/useTakeAnalysis';
import type { ReferenceChart } from '../../domain/reference/referenceChart';
import type { TakeDetail } from '../../domain/take';
import { useTakeDetailQuery } from '../../state/queries';
import { Text } from '../../ui/Text';
import { COLORS } from '../../ui/tokens';

const HEIGHT_PT = 48;

/** Loads the take's events. The list mounts only the rows near the viewport, so only those load. */
export function TakeRowStrip({
  takeId,
  chart,
}: {
  takeId: string;
  chart: ReferenceChart;
}): ReactNode {
  const { data: detail, isError } = useTakeDetailQuery(takeId);
  if (detail) return <LoadedStrip detail={detail} chart={chart} />;
  return (
    <View style={styles.placeholder}>
      {isError && (
        <Text variant="small" color={COLORS.textTertiary}>
          These taps couldn’t be loaded.
        </Text>
      )}
    </View>
  );
}

function LoadedStrip({ detail, chart }: { detail: TakeDetail; chart: ReferenceChart }): ReactNode {
  const analysis = useTakeAnalysis(detail, chart);
  return <OffsetStrip analysis={analysis} heightPt={HEIGHT_PT} />;
}

const styles = StyleSheet.create({
  placeholder: { minHeight: HEIGHT_PT, justifyContent: 'center' },
});
