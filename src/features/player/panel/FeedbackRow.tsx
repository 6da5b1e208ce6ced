import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER_PT, SPACING } from '../../../ui/tokens';
import { LiveMeter } from '../controls/LiveMeter';
import { PracticeTip } from '../tips/PracticeTip';
import { useIsTipVisible } from '../tips/useIsTipVisible';

/** In a lower window, the row floats over the top of the video. */
const MIN_INLINE_WINDOW_HEIGHT_PT = 640;

/** The early/late meter below the video. A tip covers it, so that the video never moves. */
export function FeedbackRow(): ReactNode {
  const isOverVideo = useWindowDimensions().height < MIN_INLINE_WINDOW_HEIGHT_PT;
  const isTipVisible = useIsTipVisible();

  return (
    <View style={[styles.row, isOverVideo && styles.floatingRow]}>
      <LiveMeter isOverVideo={isOverVideo} isCovered={isTipVisible} />
      {isTipVisible && (
        <View style={[styles.tip, isOverVideo ? styles.topAligned : styles.bottomAligned]}>
          <PracticeTip />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.xs, pointerEvents: 'box-none' },
  floatingRow: { position: 'absolute', top: 0, left: 0, right: 0 },
  tip: { position: 'absolute', left: GUTTER_PT, right: GUTTER_PT, pointerEvents: 'box-none' },
  topAligned: { top: SPACING.xs },
  bottomAligned: { bottom: -SPACING.xs },
});
