import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AxisLabel } from '../../../ui/display/AxisLabel';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { COLORS } from '../../../ui/tokens';

export function StripAxis({ limitMs }: { limitMs: number }): ReactNode {
  const { formatMs, formatNumber } = useFormatter();
  return (
    <View aria-hidden style={styles.axis}>
      <View>
        <AxisLabel text="Early" color={COLORS.early} />
        <AxisLabel text={`−${formatNumber(limitMs)}`} />
      </View>
      <AxisLabel text={formatMs(0)} />
      <View>
        <AxisLabel text={`+${formatNumber(limitMs)}`} />
        <AxisLabel text="Late" color={COLORS.late} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { justifyContent: 'space-between' },
});
