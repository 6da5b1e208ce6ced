import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../ui/layout/Card';
import { Screen } from '../../ui/layout/Screen';
import { useHasLargeText } from '../../ui/layout/useHasLargeText';
import { useIsLandscape } from '../../ui/layout/useIsLandscape';
import { useScrollEndStyle } from '../../ui/layout/useScrollEndStyle';
import { GUTTER_PT, RADII, READABLE_WIDTH_STYLE, SPACING } from '../../ui/tokens';
import { BasisChip } from './basis/BasisChip';
import { GridCallout } from './basis/GridCallout';
import { SubdivisionMenu } from './basis/SubdivisionMenu';
import { ReferenceAction } from './reference/ReferenceAction';
import { ReferenceSettings } from './reference/ReferenceSettings';
import { ReferenceSourceCallout } from './reference/ReferenceSourceCallout';
import { ReplayControls } from './replay/ReplayControls';
import { ReplayVideo } from './replay/ReplayVideo';
import { BreakdownCards } from './results/BreakdownCards';
import { FindingCard } from './results/FindingCard';
import { LatencyCallout } from './results/LatencyCallout';
import { SummaryCard } from './results/SummaryCard';
import { ReviewHeader } from './ReviewHeader';
import { ReviewStrip } from './strip/ReviewStrip';
import { useReview } from './useReview';

/** Of the window's height, in portrait. */
const MAX_VIDEO_HEIGHT_FRACTION = 0.42;
const PORTRAIT_STRIP_HEIGHT_PT = 124;
const LANDSCAPE_STRIP_HEIGHT_FRACTION = 0.3;
/** A narrower window has no room for the time between the controls, or a chip beside the title. */
const MIN_WIDE_WINDOW_PT = { portrait: 375, landscape: 780 };
const GAP_PT = 10;

/** Both orientations share one tree, so that rotating does not remount the video. */
export function ReviewLayout(): ReactNode {
  const { practice, takeAnalysis, findings } = useReview();
  const { width, height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const scrollEndStyle = useScrollEndStyle();
  const hasLargeText = useHasLargeText();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const { widthPx, heightPx } = practice.video;
  const videoHeightPt = Math.min((width * heightPx) / widthPx, height * MAX_VIDEO_HEIGHT_FRACTION);
  const isWide = width >= MIN_WIDE_WINDOW_PT[isLandscape ? 'landscape' : 'portrait'];
  const isTimeInline = isWide && !hasLargeText;
  const isBasisInHeader = isTimeInline && !isLandscape;
  const isJudged = takeAnalysis.basis.kind === 'reference';
  const hasStrip = isJudged || takeAnalysis.offsets.length > 0;
  const basisChip = <BasisChip onOpenSubdivisionMenu={() => setIsMenuVisible(true)} />;

  return (
    <Screen isFullWidth hasBottomInset={isLandscape}>
      <View style={[styles.fill, isLandscape && styles.columns]}>
        <View style={isLandscape && styles.videoColumn}>
          <ReviewHeader isOverVideo={isLandscape} accessory={isBasisInHeader && basisChip} />
          <View style={isLandscape ? styles.landscapeVideo : { height: videoHeightPt }}>
            <ReplayVideo hasTime={!isTimeInline} />
          </View>
          {isLandscape && hasStrip && (
            <Card style={styles.stripCard}>
              <ReviewStrip heightPt={height * LANDSCAPE_STRIP_HEIGHT_FRACTION} />
            </Card>
          )}
        </View>
        <View
          style={
            isLandscape
              ? [styles.sideColumn, isWide && styles.wideSideColumn]
              : [styles.fill, READABLE_WIDTH_STYLE]
          }
        >
          <View style={!isLandscape && styles.portraitControls}>
            <ReplayControls hasTime={isTimeInline} />
          </View>
          <ScrollView
            contentContainerStyle={[
              styles.results,
              !isLandscape && [styles.portraitResults, scrollEndStyle],
            ]}
          >
            {!isBasisInHeader && basisChip}
            <GridCallout />
            <SummaryCard>
              {!isLandscape && hasStrip && <ReviewStrip heightPt={PORTRAIT_STRIP_HEIGHT_PT} />}
            </SummaryCard>
            <LatencyCallout />
            {findings.map((finding) => (
              <FindingCard key={`${finding.kind}-${finding.range.startMs}`} finding={finding} />
            ))}
            <ReferenceSourceCallout />
            {!isJudged && <ReferenceAction />}
            <BreakdownCards />
            {isJudged && <ReferenceSettings />}
            {isJudged && <ReferenceAction />}
          </ScrollView>
        </View>
      </View>
      <SubdivisionMenu isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  videoColumn: { flex: 1, gap: GAP_PT },
  landscapeVideo: { flex: 1, borderRadius: RADII.control, overflow: 'hidden' },
  stripCard: { paddingVertical: SPACING.sm },
  sideColumn: {
    width: '40%',
    minWidth: 244,
    maxWidth: 400,
    flexDirection: 'column-reverse',
    gap: GAP_PT,
  },
  wideSideColumn: { minWidth: 334 },
  portraitControls: { paddingHorizontal: GUTTER_PT, paddingVertical: GAP_PT },
  results: { gap: GAP_PT },
  portraitResults: { paddingHorizontal: GUTTER_PT },
});
