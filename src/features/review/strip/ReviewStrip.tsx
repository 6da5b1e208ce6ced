import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { describeOffsets } from '../../../components/results/describeOffsets';
import { OffsetPlot } from '../../../components/results/OffsetPlot';
import { usePlotScale } from '../../../components/results/usePlotScale';
import { ScrubDetector } from '../../../components/video/ScrubDetector';
import {
  getAdjustableProps,
  type StepDirection,
} from '../../../ui/accessibility/getAdjustableProps';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { SPACING } from '../../../ui/tokens';
import { useReview } from '../useReview';
import { StripAxis } from './StripAxis';
import { StripBands } from './StripBands';
import { StripPlayhead } from './StripPlayhead';
import { findNearestPoint, listStripPoints, type StripPoint } from './stripPoints';
import { StripSelection } from './StripSelection';

/** The offset strip with its axis and playhead. Selecting a dot shows its offset and seeks to it. */
export function ReviewStrip({ heightPt }: { heightPt: number }): ReactNode {
  const {
    tappedPassIndexes,
    filteredAnalysis,
    findings,
    playback: { controller },
    replayer,
    selectionStore,
  } = useReview();
  const formatter = useFormatter();
  const [scale, onLayout] = usePlotScale(filteredAnalysis, heightPt);
  const points = useMemo(() => listStripPoints(filteredAnalysis), [filteredAnalysis]);
  const summary = useMemo(
    () => describeOffsets(filteredAnalysis, formatter),
    [filteredAnalysis, formatter],
  );
  const { point: lastSelectedPoint } = useStore(selectionStore);
  // The pass filter can remove the selected point.
  const selectedIndex = points.findIndex(
    (point) =>
      point.videoTimeMs === lastSelectedPoint?.videoTimeMs && shallow(point, lastSelectedPoint),
  );
  const selectedPoint = selectedIndex < 0 ? null : lastSelectedPoint;

  function selectPoint(point: StripPoint | null): void {
    if (point === null) return;
    selectionStore.setState({ point });
    controller.pause();
    replayer.seekToEvent(point);
  }

  function stepSelection(direction: StepDirection): void {
    selectPoint(points[selectedIndex + direction] ?? null);
  }

  function describePoint({ passIndex, videoTimeMs, offsetVideoMs }: StripPoint): string {
    const offsetText = offsetVideoMs === null ? 'Missed' : formatter.formatOffset(offsetVideoMs);
    const passText =
      tappedPassIndexes.length > 1 ? `, pass ${formatter.formatNumber(passIndex + 1)}` : '';
    return `${offsetText} at ${formatter.formatVideoTime(videoTimeMs)}${passText}`;
  }

  const valueText = selectedPoint === null ? 'No tap selected' : describePoint(selectedPoint);
  return (
    <View style={[styles.strip, { height: heightPt }]}>
      <StripAxis limitMs={scale.limitMs} />
      <ScrubDetector
        controller={controller}
        onDrag={(xPt, yPt) => selectPoint(findNearestPoint(points, scale, { xPt, yPt }))}
      >
        <View
          {...getAdjustableProps({ label: summary, valueText, onStep: stepSelection })}
          onLayout={onLayout}
          style={styles.plot}
        >
          <StripBands
            scale={scale}
            ranges={findings.filter(({ kind }) => kind === 'offsetRange').map(({ range }) => range)}
          />
          <View style={StyleSheet.absoluteFill}>
            <OffsetPlot analysis={filteredAnalysis} scale={scale} />
          </View>
          <StripPlayhead controller={controller} scale={scale} />
          {selectedPoint && (
            <StripSelection point={selectedPoint} scale={scale} label={valueText} />
          )}
        </View>
      </ScrubDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACING.xs },
  plot: { flex: 1, pointerEvents: 'box-only' },
});
