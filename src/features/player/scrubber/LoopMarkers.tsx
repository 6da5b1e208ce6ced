import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '../../../domain/primitives/clamp';
import { Text } from '../../../ui/Text';
import { COLORS } from '../../../ui/tokens';
import { useTheme } from '../../../ui/useTheme';
import { usePractice } from '../usePlayer';

export const MARKER_LABEL_HEIGHT_PT = 18;
const LABEL_WIDTH_PT = 19;
const LINE_WIDTH_PT = 2;

/** The labels point away from the loop and stay inside the track, so they never overlap. */
export function LoopMarkers({ widthPt }: { widthPt: number }): ReactNode {
  const loopStartS = usePractice(({ video }) => video.loopStartS);
  const loopEndS = usePractice(({ video }) => video.loopEndS);
  const scalePtPerS = usePractice(({ video }) => (widthPt * 1000) / video.durationMs);
  const startPt = (loopStartS ?? 0) * scalePtPerS - LINE_WIDTH_PT / 2;
  const endPt = (loopEndS ?? 0) * scalePtPerS - LINE_WIDTH_PT / 2;
  const startLabelPt = startPt + LINE_WIDTH_PT - LABEL_WIDTH_PT;

  return (
    <>
      {loopStartS !== null && (
        <Marker
          label="A"
          linePt={startPt}
          labelPt={clamp(startLabelPt, 0, widthPt - 2 * LABEL_WIDTH_PT)}
        />
      )}
      {loopEndS !== null && (
        <Marker
          label="B"
          linePt={endPt}
          labelPt={clamp(endPt, LABEL_WIDTH_PT, widthPt - LABEL_WIDTH_PT)}
        />
      )}
    </>
  );
}

interface MarkerProps {
  label: string;
  /** Both are left edges. */
  linePt: number;
  labelPt: number;
}

function Marker({ label, linePt, labelPt }: MarkerProps): ReactNode {
  const { accent } = useTheme();
  return (
    <>
      <View style={[styles.line, { left: linePt, backgroundColor: accent }]} />
      <View aria-hidden style={[styles.label, { left: labelPt, backgroundColor: accent }]}>
        <Text variant="caption" weight="bold" color={COLORS.onAccent} allowFontScaling={false}>
          {label}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: MARKER_LABEL_HEIGHT_PT / 2, bottom: 0, width: LINE_WIDTH_PT },
  label: {
    position: 'absolute',
    top: 0,
    width: LABEL_WIDTH_PT,
    height: MARKER_LABEL_HEIGHT_PT - 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
  },
});
