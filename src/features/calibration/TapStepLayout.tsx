import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../ui/layout/useHasLargeText';
import { useIsLandscape } from '../../ui/layout/useIsLandscape';
import { GUTTER_PT, SPACING } from '../../ui/tokens';

type TapStepLayoutProps = Record<'instructions' | 'pad' | 'statistics' | 'action', ReactNode>;

/** Only the text scrolls, because a scroll view would delay or cancel the pad's touches. */
export function TapStepLayout({
  instructions,
  pad,
  statistics,
  action,
}: TapStepLayoutProps): ReactNode {
  const isLandscape = useIsLandscape();
  const shouldScrollStatistics = useHasLargeText() || isLandscape;
  const text = (
    <ScrollView
      alwaysBounceVertical={false}
      style={!isLandscape && styles.portraitText}
      contentContainerStyle={styles.textContent}
    >
      {instructions}
      {shouldScrollStatistics && <View style={styles.scrolledStatistics}>{statistics}</View>}
    </ScrollView>
  );

  if (isLandscape) {
    return (
      <View style={[styles.layout, styles.row]}>
        <View style={styles.sideColumn}>
          {text}
          {action}
        </View>
        {pad}
      </View>
    );
  }
  return (
    <View style={styles.layout}>
      {text}
      {pad}
      {!shouldScrollStatistics && statistics}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: SPACING.md, paddingHorizontal: GUTTER_PT, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.xl },
  sideColumn: { flex: 1, maxWidth: 360, gap: SPACING.md },
  portraitText: { flexGrow: 0 },
  textContent: { flexGrow: 1, gap: SPACING.md },
  scrolledStatistics: { marginTop: 'auto' },
});
