import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER_PT, SPACING } from '../../../ui/tokens';
import { PracticeTip } from '../tips/PracticeTip';
import { useIsTipVisible } from '../tips/useIsTipVisible';
import { useIsPlaying, useIsRecordingActive, useRecordingState } from '../usePlayer';
import { BottomBar } from './BottomBar';
import { CollapsedBottomBar } from './CollapsedBottomBar';
import { getOverlayWidthClass } from './getOverlayWidthClass';
import { PausedTopBar } from './PausedTopBar';
import { PlayingTopBar } from './PlayingTopBar';
import { ProgressLine } from './ProgressLine';
import { useGuardedGoBack } from './useGuardedGoBack';

const MIN_FULL_GUTTER_SCREEN_PT = 375;

/** The controls over a full-screen video. While it plays or records, they keep to the top edge. */
export function OverlayControls(): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isPlaying = useIsPlaying();
  const isRecordingActive = useIsRecordingActive();
  const isTipVisible = useIsTipVisible();
  const { status } = useRecordingState();
  const goBack = useGuardedGoBack();
  const [isCollapsed, setIsCollapsed] = useState(false);

  const gutterPt = Math.min(width, height) < MIN_FULL_GUTTER_SCREEN_PT ? SPACING.sm : GUTTER_PT;
  const padding = {
    paddingTop: Math.max(insets.top, SPACING.md),
    paddingBottom: Math.max(insets.bottom, gutterPt),
    paddingLeft: Math.max(insets.left, gutterPt),
    paddingRight: Math.max(insets.right, gutterPt),
  };
  const widthClass = getOverlayWidthClass(width - padding.paddingLeft - padding.paddingRight);

  // Otherwise the paused controls would flash between Stop and the result card.
  if (status === 'saving' || status === 'saved') return null;
  if (isPlaying || isRecordingActive) {
    return (
      <View style={[styles.overlay, padding]}>
        <ProgressLine />
        <PlayingTopBar widthClass={widthClass} />
      </View>
    );
  }
  return (
    <View style={[styles.overlay, padding]}>
      <PausedTopBar widthClass={widthClass} onBack={goBack} />
      <View style={styles.bottom}>
        {isTipVisible && !isCollapsed && <PracticeTip isLarge={widthClass === 'extraWide'} />}
        {isCollapsed ? (
          <CollapsedBottomBar onExpand={() => setIsCollapsed(false)} />
        ) : (
          <BottomBar widthClass={widthClass} onCollapse={() => setIsCollapsed(true)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, gap: SPACING.sm, pointerEvents: 'box-none' },
  bottom: { marginTop: 'auto', gap: SPACING.sm, pointerEvents: 'box-none' },
});
