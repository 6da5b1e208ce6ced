import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlotScale } from '../../../components/results/offsetPlotGeometry';
import { Text } from '../../../ui/Text';
import { COLORS, RADII, SPACING } from '../../../ui/tokens';
import { useTheme } from '../../../ui/useTheme';
import { getPointPosition, type StripPoint } from './stripPoints';

const RING_RADIUS_PT = 9;

interface StripSelectionProps {
  point: StripPoint;
  scale: PlotScale;
  label: string;
}

/** Circles `point` and shows `label` at the opposite edge, where it hides neither dot nor finger. */
export function StripSelection({ point, scale, label }: StripSelectionProps): ReactNode {
  const { accent } = useTheme();
  const { xPt, yPt } = getPointPosition(point, scale);
  return (
    <>
      <View
        style={[
          styles.ring,
          { left: xPt - RING_RADIUS_PT, top: yPt - RING_RADIUS_PT, borderColor: accent },
        ]}
      />
      <View style={[styles.label, yPt < scale.heightPt / 2 ? { bottom: 0 } : { top: 0 }]}>
        <Text variant="small" weight="semibold" isCompact>
          {label}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: 2 * RING_RADIUS_PT,
    height: 2 * RING_RADIUS_PT,
    borderRadius: RING_RADIUS_PT,
    borderWidth: 2,
  },
  label: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.selected,
  },
});
